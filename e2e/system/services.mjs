/** The real programs that production uses, on loopback. `mailpit` and `weed` (SeaweedFS) must be on the PATH. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { freePort } from '../../scripts/postgres.mjs';
import { parseMail } from '../../server/test/support/outbox.js';
import { tempFolder } from '../../server/test/support/settings.js';
import { until } from '../../server/test/support/wait.js';

/** A program that can be killed and started again. It is killed when the test ends. */
async function service(t, command, args, isReady) {
  let child;
  const stop = async () =>
    child.exitCode === null && child.signalCode === null && (child.kill('SIGKILL'), once(child, 'exit'));
  async function start() {
    child = spawn(command, args, { stdio: 'ignore', cwd: tempFolder() });
    await once(child, 'spawn');
    await until(() => isReady().catch(() => false), `${command} to start`, 180_000);
  }
  t.after(stop);
  await start();
  return { start, stop };
}

export async function startMailpit(t) {
  const [smtp, http] = [`127.0.0.1:${await freePort()}`, `127.0.0.1:${await freePort()}`];
  const api = (path) => fetch(`http://${http}/api/v1/${path}`);
  const args = [
    '--smtp',
    smtp,
    '--listen',
    http,
    '--database',
    join(tempFolder(), 'mail.db'),
    '--disable-version-check',
    '--smtp-disable-rdns',
  ];
  return {
    ...(await service(t, 'mailpit', args, async () => (await api('messages')).ok)),
    env: { SMTP_URL: `smtp://${smtp}` },
    async mailTo(address) {
      const { messages } = await (await api(`search?query=${encodeURIComponent(`to:${address}`)}`)).json();
      return Promise.all(
        messages.reverse().map(async ({ ID }) => parseMail(await (await api(`message/${ID}/raw`)).text())),
      );
    },
  };
}

export async function startSeaweed(t) {
  const folder = tempFolder();
  const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
  const identity = {
    name: 'test',
    credentials: [{ accessKey: 'test-key', secretKey: 'test-secret' }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[`${part}.port`] = await freePort();
    ports[`${part}.port.grpc`] = await freePort();
  }
  const args = [
    ...[
      'server',
      '-s3',
      `-dir=${folder}`,
      `-s3.config=${join(folder, 's3.json')}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
    ],
    ...['-master.telemetry=false', '-s3.port.iceberg=0', '-master.volumeSizeLimitMB=256', '-volume.max=100'],
    ...Object.entries(ports).map(([name, port]) => `-${name}=${port}`),
  ];
  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const client = new S3Client({
    endpoint,
    credentials,
    region: 'us-east-1',
    forcePathStyle: true,
    maxAttempts: 1,
  });
  t.after(() => client.destroy());
  async function takesWrites() {
    await client.send(new CreateBucketCommand({ Bucket: 'documents' })).catch(() => {});
    return client.send(new PutObjectCommand({ Bucket: 'documents', Key: 'ready', Body: Buffer.alloc(4096) }));
  }

  return {
    ...(await service(t, 'weed', args, takesWrites)),
    client,
    env: {
      S3_BUCKET: 'documents',
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: 'test-key',
      S3_SECRET_ACCESS_KEY: 'test-secret',
    },
  };
}
