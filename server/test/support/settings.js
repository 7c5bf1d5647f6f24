import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);

const folders = [];
process.on('exit', () =>
  folders.forEach((folder) => rmSync(folder, { recursive: true, force: true, maxRetries: 3 })),
);

/** A folder that is deleted when this process ends. */
export function tempFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'shared-compliance-')));
  return folders.at(-1);
}

/** Creates an empty database in a cluster, and returns its address. */
export async function newDatabase(clusterUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return Object.assign(new URL(clusterUrl), { pathname: name }).href;
}

/**
 * Settings for an empty server on a free port: on PostgreSQL when TEST_DATABASE_URL is set, else embedded.
 * `DATABASE_URL: ''` insists on the embedded database. An earlier server's `env` reopens its data.
 */
export async function testSettings(env = {}) {
  return {
    PORT: '0',
    OPERATOR_TOKEN: 'operator-token-for-tests-only',
    LOG_LEVEL: 'error',
    DATA_DIR: env.DATA_DIR ?? join(tempFolder(), 'data'),
    DATABASE_URL: env.DATABASE_URL ?? (ON_POSTGRES ? await newDatabase(process.env.TEST_DATABASE_URL) : ''),
    ...env,
  };
}
