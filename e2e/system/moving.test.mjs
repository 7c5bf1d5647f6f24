import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { fillScene, observe } from '../../server/test/support/full-scene.js';
import { newDatabase, tempFolder, testSettings } from '../../server/test/support/settings.js';
import { runCommand } from '../../server/test/support/spawn.js';
import { postgresFor, serve } from './scenes.mjs';
import { startSeaweed } from './services.mjs';

test('embedded, then PostgreSQL, then a restore onto S3 all give the same replies and files', async (t) => {
  const postgres = await postgresFor(t);
  const embedded = await serve(t, { DATABASE_URL: '' });
  const scene = await fillScene(embedded.world);
  const expected = await observe(embedded.world, scene);

  const env = { ...embedded.env, PORT: '0', DATABASE_URL: postgres.url };
  await assert.rejects(runCommand(env, 'move-to-postgres'), /Another server is using/);
  await embedded.stop();
  await runCommand(env, 'move-to-postgres');
  await assert.rejects(runCommand(env, 'move-to-postgres'), /already holds companies/);
  const moved = await serve(t, env);
  assert.deepEqual(await observe(moved.world, scene), expected);

  const backup = join(tempFolder(), 'backup.zip');
  await runCommand(moved.env, 'backup', backup);
  const elsewhere = await testSettings({
    DATABASE_URL: await newDatabase(postgres.url),
    ...(await startSeaweed(t)).env,
  });
  await runCommand(elsewhere, 'restore', backup);
  const restored = await serve(t, elsewhere);
  assert.deepEqual(await observe(restored.world, scene), expected);

  for (const { world } of [moved, restored]) assert.ok(await world.publish(scene.company, [scene.guest]));
});
