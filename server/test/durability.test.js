import assert from 'node:assert/strict';
import fs from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { createWorld, spawnServer } from './support/index.js';
import { startTestServer } from './support/server.js';

const EMBEDDED = { DATABASE_URL: '' };

test('a publication is answered only after its file, and then its commit, were synced to disk', async (t) => {
  const server = await startTestServer({ env: EMBEDDED });
  t.after(() => server.close());
  const company = await server.world.createCompany();
  const guest = await server.world.invite(company);

  const synced = [];
  const { fsyncSync } = fs;
  t.mock.method(fs, 'fsyncSync', (fd) => (synced.push(fs.fstatSync(fd).ino), fsyncSync(fd)));
  const handle = await open(process.execPath);
  const { sync } = Object.getPrototypeOf(handle);
  t.mock.method(Object.getPrototypeOf(handle), 'sync', async function () {
    await sync.call(this);
    synced.push((await this.stat()).ino);
  });
  await handle.close();
  await server.world.publish(company, [guest]);

  const inodesIn = (folder) => fs.readdirSync(folder).map((name) => fs.statSync(join(folder, name)).ino);
  const folder = join(server.dataDir, 'files', company.id);
  const log = inodesIn(join(server.dataDir, 'database', 'pg_wal'));
  const order = [
    synced.indexOf(inodesIn(folder)[0]),
    synced.indexOf(fs.statSync(folder).ino),
    synced.findLastIndex((inode) => log.includes(inode)),
  ];
  assert.ok(
    order[0] >= 0 && order[0] < order[1] && order[1] < order[2],
    `file, folder and log were synced at ${order}`,
  );
});

test('the embedded database refuses a second process, and reopens whole after kill -9', async (t) => {
  const first = await spawnServer({ env: EMBEDDED });
  t.after(() => first.stop());
  await assert.rejects(spawnServer({ env: { ...first.env, PORT: '0' } }), /Another server is using/);
  assert.equal(fs.statSync(first.dataDir).mode & 0o777, 0o700);

  const world = createWorld(first);
  const company = await world.createCompany();
  const guest = await world.addGuest(company);
  const { id, file } = await world.publish(company, [guest]);
  await first.stop('SIGKILL');

  const second = await spawnServer({ env: { ...first.env, PORT: '0' } });
  t.after(() => second.stop());
  assert.deepEqual(
    await createWorld(second).call('GET', `/documents/${id}/file`, { token: guest.token }),
    file,
  );
});
