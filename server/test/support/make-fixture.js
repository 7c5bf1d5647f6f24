/** Saves a backup made by this release, with what the API said of it, for later releases to open. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { fillScene, observe } from './full-scene.js';
import { startTestServer } from './server.js';
import { runCommand } from './spawn.js';

const server = await startTestServer();
const scene = await fillScene(server.world);
const [{ version }] = await server.sql('select max(version) as version from schemaversion');
const folder = new URL(`../fixtures/format-${version}/`, import.meta.url);
mkdirSync(folder, { recursive: true });

const saved = { at: server.clock.now(), scene, replies: await observe(server.world, scene) };
writeFileSync(new URL('expected.json', folder), `${JSON.stringify(saved, null, 1)}\n`);
await runCommand(
  { ...server.env, PORT: new URL(server.url).port },
  'backup',
  fileURLToPath(new URL('backup.zip', folder)),
);
await server.close();
