/** The fixtures' tokens and signing key are made for them, and open nothing else. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { observe } from '../support/full-scene.js';
import { startTestServer } from '../support/server.js';
import { testSettings } from '../support/settings.js';
import { runCommand } from '../support/spawn.js';

const FIXTURES = fileURLToPath(new URL('../fixtures', import.meta.url));

/** Leaves out the fields that a later release has added. */
function trimmedTo(expected, actual) {
  if (!expected || !actual || typeof actual !== 'object') return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => trimmedTo(expected[index], item));
  return Object.fromEntries(Object.keys(expected).map((key) => [key, trimmedTo(expected[key], actual[key])]));
}

for (const name of readdirSync(FIXTURES).filter((name) => name.startsWith('format-'))) {
  test(`what was stored as ${name} opens whole, and can be added to`, async (t) => {
    const { at, scene, replies } = JSON.parse(readFileSync(join(FIXTURES, name, 'expected.json'), 'utf8'));
    const env = await testSettings();
    await runCommand(env, 'restore', join(FIXTURES, name, 'backup.zip'));
    const server = await startTestServer({ env, at });
    t.after(() => server.close());
    assert.deepEqual(trimmedTo(replies, await observe(server.world, scene)), replies);
    assert.equal((await server.world.publish(scene.company, [scene.guest])).recipientCount, 1);
  });
}

test('the embedded engine is the PostgreSQL major version that wrote released data folders', async () => {
  const server = await startTestServer({ env: { DATABASE_URL: '' } });
  await server.close();
  assert.equal(readFileSync(join(server.dataDir, 'database', 'PG_VERSION'), 'utf8').trim(), '19');
});
