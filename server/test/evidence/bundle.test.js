import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { generateKeyPairSync, sign } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { ZipFile } from 'yazl';
import {
  FINGERPRINT_COMMAND,
  pdfPathOf,
  sha256Of,
  VERIFY_COMMANDS,
} from '../../src/features/evidence/bundle/format.js';
import { verifyBundle } from '../../src/features/evidence/bundle/verify.js';
import { cite, correct, unzip } from '../support/evidence.js';
import { startTestServer } from '../support/server.js';
import { COMMAND } from '../support/spawn.js';
import { until } from '../support/wait.js';

const server = await startTestServer();
const scratch = await mkdtemp(join(tmpdir(), 'evidence-'));
after(() => Promise.all([server.close(), rm(scratch, { recursive: true })]));
const { world } = server;

const company = await world.createCompany();
const guest = await world.addGuest(company);
const report = await world.publish(company, [guest], {
  title: '../<script>Prüfung 50% / lot #4',
  lot: '<b>7',
});
const declaration = await world.publish(company, [guest], {
  type: 'packaging_declaration',
  title: '包装声明',
});
const withdrawn = await world.publish(company, [guest]);
await cite(world, company, declaration, report);
const firstDay = (await world.call('GET', `/companies/${company.id}/holdings`, guest)).asOf;
server.clock.advance(2 * 24 * 3600 * 1000);
const corrected = await correct(world, company, report);
await world.withdraw(company, withdrawn, 'Wrong customer');

const download = (who, query = '') => world.call('GET', `/companies/${company.id}/evidence${query}`, who);
const manifestOf = (files) => JSON.parse(files.get('manifest.json'));
const recordOf = (files, { id }) => manifestOf(files).documents.find((one) => one.id === id);
const publishedKeys = async () => (await world.call('GET', '/signing-keys')).items;
const bundle = await unzip(await download(guest));

function withByteChanged(path) {
  const bytes = Buffer.from(bundle.get(path));
  bytes[bytes.length >> 1] ^= 1;
  return new Map([...bundle, [path, bytes]]);
}

/** A changed PDF, with the checksums rewritten to match it. */
function withChecksumsForged(path) {
  const files = withByteChanged(path);
  const sums = files
    .get('SHA256SUMS')
    .toString()
    .replace(sha256Of(bundle.get(path)), sha256Of(files.get(path)));
  return files.set('SHA256SUMS', Buffer.from(sums));
}

async function zipped(files) {
  const zip = new ZipFile();
  for (const [path, bytes] of files) zip.addBuffer(bytes, path);
  zip.end();
  const path = join(await mkdtemp(join(scratch, 'zip-')), 'bundle.zip');
  await writeFile(path, await buffer(zip.outputStream));
  return path;
}

test('a bundle holds the version that was current on its date, and a withdrawn document without its file', async () => {
  const earlier = await unzip(await download(guest, `?asOf=${firstDay}`));
  assert.deepEqual(earlier.get(recordOf(earlier, report).file), report.file);
  assert.ok(recordOf(earlier, report).supersededAt);
  assert.deepEqual(bundle.get(recordOf(bundle, report).file), corrected.file);
  assert.deepEqual(recordOf(bundle, declaration).cites, [
    { documentId: report.id, title: report.title, version: 1 },
  ]);

  for (const [files, status] of [
    [earlier, 'current'],
    [bundle, 'withdrawn'],
  ]) {
    const record = recordOf(files, withdrawn);
    assert.deepEqual(
      [record.status, record.file, record.sha256, record.withdrawalReason],
      [status, null, withdrawn.sha256, 'Wrong customer'],
    );
    assert.equal([...files.keys()].filter((path) => path.endsWith('.pdf')).length, 2);
    assert.ok(!files.get('manifest.json').includes('fileKey'));
  }
});

test("the index says what the bundle proves, in the guest's language, and keeps titles as text", async () => {
  const index = bundle.get('index.html').toString();
  assert.match(index, /proves delivery.*does not prove that their content is true/);
  assert.ok(index.includes('&lt;script&gt;Prüfung') && !index.includes('<script>') && !index.includes('<b>'));
  for (const [language, words] of [
    ['de', 'belegt die Zustellung'],
    ['zh', '不证明文件内容属实'],
  ]) {
    const page = (await unzip(await download(guest, `?language=${language}`))).get('index.html').toString();
    assert.ok(page.includes(words) && !page.includes('undefined'), language);
  }
});

test("a colleague's bundle holds nothing of this guest's", async () => {
  const files = await unzip(await download(await world.addGuest(company)));
  assert.deepEqual(manifestOf(files).documents, []);
  const text = Buffer.concat([...files.values()]).toString();
  for (const mark of [guest.id, guest.email, report.id, declaration.title])
    assert.ok(!text.includes(mark), mark);
});

const hasStockTools =
  spawnSync('sh', ['-c', 'openssl version | grep -q "^OpenSSL [3-9]" && sha256sum /dev/null']).status === 0;

test(
  'stock openssl and sha256sum verify a bundle, and fail when one byte of a PDF or the manifest changes',
  { skip: !hasStockTools && 'OpenSSL 3 or sha256sum is not installed' },
  async () => {
    async function run(files, command = VERIFY_COMMANDS.join(' && ')) {
      const cwd = await mkdtemp(join(scratch, 'unpacked-'));
      for (const [path, bytes] of files) {
        await mkdir(dirname(join(cwd, path)), { recursive: true });
        await writeFile(join(cwd, path), bytes);
      }
      return spawnSync('sh', ['-c', command], { cwd, encoding: 'utf8' });
    }
    const { file } = recordOf(bundle, report);
    assert.equal((await run(bundle)).status, 0);
    assert.equal(
      (await run(bundle, FINGERPRINT_COMMAND)).stdout.slice(0, 64),
      (await publishedKeys())[0].fingerprint,
    );
    for (const path of [file, 'manifest.json', 'index.html'])
      assert.equal((await run(withByteChanged(path))).status, 1, path);
    assert.equal((await run(withChecksumsForged(file))).status, 1);
  },
);

test('the manual prints the commands that were just tested', async () => {
  const manual = await readFile(new URL('../../../docs/evidence.md', import.meta.url), 'utf8');
  for (const command of [FINGERPRINT_COMMAND, ...VERIFY_COMMANDS])
    assert.ok(manual.includes(command), command);
});

test('our verifier names what was changed, removed, added or signed by another key', async () => {
  const trusted = [manifestOf(bundle).key.fingerprint];
  const { file } = recordOf(bundle, report);
  const forger = generateKeyPairSync('ed25519');
  const resigned = withChecksumsForged(file).set(
    'public-key.pem',
    Buffer.from(forger.publicKey.export({ type: 'spki', format: 'pem' })),
  );
  resigned.set('SHA256SUMS.sig', sign(null, resigned.get('SHA256SUMS'), forger.privateKey));

  for (const [files, cause] of [
    [withByteChanged(file), /\.pdf was changed/],
    [withByteChanged('manifest.json'), /manifest\.json does not match its signature/],
    [withChecksumsForged(file), /SHA256SUMS does not match its signature/],
    [new Map([...bundle].filter(([path]) => path !== file)), /\.pdf is missing/],
    [new Map([...bundle, ['documents/extra.pdf', report.file]]), /extra\.pdf" was added/],
    [resigned, /a key that you did not name/],
  ]) {
    await assert.rejects(verifyBundle(await zipped(files), trusted), cause);
  }
});

test('the command verifies a bundle after its guest was revoked and its key was replaced', async () => {
  const leaver = await world.addGuest(company);
  await world.addRecipient(company, report, leaver);
  const path = join(scratch, 'leaver.zip');
  await writeFile(path, await download(leaver));
  await world.revoke(company, leaver);
  const newKey = await world.call('POST', '/operator/signing-keys', { token: server.operatorToken });

  const keys = await publishedKeys();
  assert.deepEqual(
    keys.map((key) => [key.fingerprint, Boolean(key.retiredAt)]),
    [
      [newKey.fingerprint, false],
      [manifestOf(bundle).key.fingerprint, true],
    ],
  );
  assert.ok(!JSON.stringify([keys, newKey]).includes('PRIVATE'));
  assert.equal(manifestOf(await unzip(await download(guest))).key.fingerprint, newKey.fingerprint);

  await writeFile(join(scratch, 'keys.json'), JSON.stringify({ items: keys }));
  const run = (key) =>
    spawnSync(process.execPath, [COMMAND, 'verify-bundle', path, '--key', key], { encoding: 'utf8' });
  const passed = run(join(scratch, 'keys.json'));
  assert.equal(passed.status, 0, passed.stderr);
  assert.match(passed.stdout, /^Verified: .*\nRecords: 1\. PDFs: 1\./);
  assert.equal(run(newKey.fingerprint).status, 1);
});

test('a stored file that is damaged or missing breaks the download instead of shortening the ZIP', async () => {
  const reader = await world.addGuest(company);
  const document = await world.publish(company, [reader]);
  const [{ file_key }] = await server.sql('select file_key from document_versions where document_id = $1', [
    document.id,
  ]);
  const path = join(server.dataDir, 'files', file_key);
  await writeFile(path, Buffer.from(document.file).reverse());
  await assert.rejects(download(reader));
  await rm(path);
  await assert.rejects(download(reader));
  assert.equal((await world.request('GET', '/healthz')).status, 200);
});

test('a stalled download holds one file and no transaction, and a dropped one holds nothing', async (t) => {
  const reader = await world.addGuest(company);
  const file = await world.makePdf({ padBytes: 8 * 2 ** 20 });
  for (let count = 0; count < 5; count++) await world.publish(company, [reader], { file });
  const { storage } = server.ctx;
  const read = storage.read.bind(storage);
  const streams = [];
  let mostOpen = 0;
  const stillOpen = () => streams.filter((stream) => !stream.destroyed).length;
  t.mock.method(storage, 'read', async (key) => {
    streams.push(await read(key));
    mostOpen = Math.max(mostOpen, stillOpen());
    return streams.at(-1);
  });

  const response = await fetch(`${server.url}/companies/${company.id}/evidence`, {
    headers: { authorization: `Bearer ${reader.token}` },
  });
  await until(() => streams.length > 0);
  assert.equal((await world.request('GET', '/healthz')).status, 200);
  await response.body.cancel();
  await until(() => stillOpen() === 0);
  assert.equal(mostOpen, 1);
  assert.ok(streams.length < 5);
});

test('no title makes an unsafe or colliding name', () => {
  const title = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200 }),
    fc.constantFrom('..', 'CON', 'a\\b', 'A', 'a', 'ﷺ'.repeat(200)),
  );
  fc.assert(
    fc.property(fc.array(title), (titles) => {
      const paths = titles.map((one, index) =>
        pdfPathOf({ title: one, type: 'test_result', version: 1 }, index + 1),
      );
      for (const path of paths) assert.match(path, /^documents\/\d{4}-[A-Za-z\d-]{1,60}-v1\.pdf$/);
      assert.equal(new Set(paths.map((path) => path.toLowerCase())).size, titles.length);
    }),
    { seed: 6 },
  );
});
