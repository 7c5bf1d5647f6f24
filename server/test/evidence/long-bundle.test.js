import assert from 'node:assert/strict';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { sha256Of } from '../../src/features/evidence/bundle/format.js';
import { streamZip } from '../../src/features/evidence/bundle/zip.js';
import { unzip } from '../support/evidence.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(() => server.close());
const { world } = server;

test('a bundle holds every document of every page and batch, in the order of the list', async () => {
  const company = await world.createCompany();
  const guest = await world.addGuest(company);
  const file = await world.makePdf();
  for (let count = 0; count < 252; count++)
    await world.publish(company, [guest], { title: `Test ${count}`, file });

  const first = await world.call('GET', `/companies/${company.id}/holdings?limit=50`, guest);
  assert.deepEqual([first.items.length, first.total, first.hasMore], [50, 252, true]);
  const response = await fetch(`${server.url}/companies/${company.id}/evidence`, {
    headers: { authorization: `Bearer ${guest.token}` },
  });
  const files = await unzip(await buffer(response.body));
  const manifest = JSON.parse(files.get('manifest.json'));
  assert.equal(manifest.documents.length, 252);
  assert.deepEqual(
    manifest.documents.slice(0, 50).map(({ id }) => id),
    first.items.map(({ id }) => id),
  );
  for (const { file: path } of manifest.documents) assert.ok(files.get(path).equals(file), path);
  for (const { path, sha256 } of manifest.files) assert.equal(sha256Of(files.get(path)), sha256, path);
});

test('bytes leave before the records have been read, and a failure to read them cuts the download', async () => {
  const reported = [];
  async function* parts() {
    yield { records: new Map([['first.txt', Buffer.from('first')]]) };
    await once(zip, 'data');
    throw new Error('The database went away');
  }
  const zip = streamZip({}, parts(), new Date(), ({ message }) => reported.push(message));
  await assert.rejects(once(zip, 'end'), /went away/);
  assert.deepEqual(reported, ['The database went away']);
});
