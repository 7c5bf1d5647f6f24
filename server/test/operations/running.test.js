import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { assertSafeToServe, readConfig } from '../../src/config.js';
import { createWorld, makePdf, spawnServer, until } from '../support/index.js';
import { startTestServer } from '../support/server.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = await startTestServer({
  env: {
    DATABASE_URL: '',
    IOS_APP_ID: 'ABCDE12345.com.example.app',
    ANDROID_APP_ID: 'com.example.app',
    ANDROID_CERT_SHA256: FINGERPRINT,
  },
});
after(() => server.close());
const { world } = server;
const operator = { token: server.operatorToken };
const company = await world.createCompany();
const guest = await world.addGuest(company);

test('wrong settings are all named at once, in plain words', () => {
  assert.throws(
    () =>
      readConfig({
        PORT: '80a',
        PUBLIC_URL: 'https://example.com/docs',
        S3_BUCKET: 'b',
        S3_ACCESS_KEY_ID: 'k',
      }),
    {
      message: [
        'PORT must be a port number.',
        'PUBLIC_URL must look like https://documents.example.com, with no path.',
        'S3_BUCKET needs S3_SECRET_ACCESS_KEY too.',
      ].join('\n'),
    },
  );
  assert.throws(() => assertSafeToServe(readConfig({ WORKERS: '2' })), /WORKERS needs DATABASE_URL/);
  assert.throws(() => assertSafeToServe(readConfig({ HOST: '0.0.0.0' })), /SMTP_URL must be set/);
});

test('the demo ignores settings that reach real data or other machines', () => {
  const config = readConfig(
    { HOST: '0.0.0.0', DATABASE_URL: 'postgres://real', DATA_DIR: '/srv/data' },
    { demo: true },
  );
  assert.deepEqual(
    [config.host, config.databaseUrl, config.dataDir],
    ['127.0.0.1', undefined, '/srv/data-demo'],
  );
});

test('a file that would pass the quota is refused and not kept, until the operator raises it', async () => {
  const quota = (megabytes) =>
    world.call('PUT', `/operator/companies/${company.id}/quota`, { ...operator, body: { megabytes } });
  const file = await makePdf({ padBytes: 600_000 });
  await quota(1);
  await world.publish(company, [guest], { file });
  await assert.rejects(world.publish(company, [guest], { file }), /413.*storage quota of 1024 kB/);
  assert.equal(readdirSync(join(server.dataDir, 'files', company.id)).length, 1);
  assert.deepEqual(await quota(2), { usedBytes: file.length, quotaBytes: 2 * 2 ** 20 });
  await world.publish(company, [guest], { file });
});

test('metrics count requests by route pattern, never by id', async () => {
  await world.call('GET', `/companies/${company.id}/documents`, guest);
  const metrics = String(await world.call('GET', '/metrics', operator));
  assert.match(
    metrics,
    /^http_request_duration_seconds_count\{method="GET",route="\/companies\/:id\/documents",status="200"\} 1$/m,
  );
  assert.match(metrics, /^jobs\{state="failed"\} 0$/m);
  assert.ok(!metrics.includes(company.id));
});

test('iOS and Android are told that the app opens sign-in links', async () => {
  const { applinks } = await world.call('GET', '/.well-known/apple-app-site-association');
  assert.deepEqual(applinks.details, [
    { appIDs: ['ABCDE12345.com.example.app'], components: [{ '/': '/sign-in' }, { '/': '/app/*' }] },
  ]);
  const [{ target }] = await world.call('GET', '/.well-known/assetlinks.json');
  assert.deepEqual(
    [target.package_name, target.sha256_cert_fingerprints],
    ['com.example.app', [FINGERPRINT]],
  );
});

test('the embedded database is vacuumed and analysed as it changes', async () => {
  await server.sql(
    `insert into organisations (company_id, name, name_key) select $1, n, n from generate_series(1, 500) n`,
    [company.id],
  );
  await until(async () => {
    await server.runJob('embedded-upkeep');
    return (await server.sql(`select from pg_class where relname = 'organisations' and reltuples > 500`))
      .length;
  }, 'statistics');
});

test('on SIGTERM an upload in flight is finished before the server stops', async (t) => {
  const child = await spawnServer();
  t.after(() => child.stop('SIGKILL'));
  const there = createWorld(child);
  const supplier = await there.createCompany();
  const form = new FormData();
  form.set('type', 'inspection');
  form.set('title', 'Slow');
  form.set('membershipIds', JSON.stringify([(await there.invite(supplier)).id]));
  form.set('file', new Blob([await makePdf({ padBytes: 50_000 })]));
  const encoded = new Response(form);
  const headers = {
    authorization: `Bearer ${supplier.hostToken}`,
    'content-type': encoded.headers.get('content-type'),
  };
  const bytes = Buffer.from(await encoded.arrayBuffer());

  let exit;
  async function* slowly() {
    yield bytes.subarray(0, 20_000);
    await until(() => readdirSync(join(child.dataDir, 'uploads')).length);
    exit = child.stop();
    await until(() =>
      fetch(`${child.url}/healthz`).then(
        ({ ok }) => !ok,
        () => true,
      ),
    );
    yield bytes.subarray(20_000);
  }
  const reply = await fetch(`${child.url}/host/companies/${supplier.id}/documents`, {
    method: 'POST',
    headers,
    body: slowly(),
    duplex: 'half',
  });
  assert.deepEqual([reply.status, await exit], [201, 0]);
});

test('a server refuses a database newer than itself', async () => {
  const newer = await startTestServer();
  await newer.sql('insert into schemaversion (version) values (9999)');
  await newer.close();
  await assert.rejects(startTestServer({ env: newer.env }), /format 9999.*Run a newer release/);
});
