/** A throwaway PostgreSQL cluster for tests and benchmarks, from the programs installed on this machine. */
import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Debian keeps the server's programs off the PATH.
const DEBIAN_HOME = '/usr/lib/postgresql';

/** @param {string} name */
function program(name) {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort().reverse() : [];
  return versions.map((version) => join(DEBIAN_HOME, version, 'bin', name)).find(existsSync) ?? name;
}

/** Below the range that systems hand to outgoing connections, so it stays free while its server restarts. */
export async function freePort() {
  for (;;) {
    const port = randomInt(12_000, 32_000);
    const probe = createServer().listen(port, '127.0.0.1');
    if (!(await once(probe, 'listening').catch(() => false))) continue;
    await once(probe.close(), 'close');
    return port;
  }
}

/** PostgreSQL refuses to run as root. */
function account() {
  if (process.getuid?.() !== 0) return undefined;
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'postgres'])));
  return { uid, gid };
}

/** @param {string[]} [settings] Such as `fsync=off`. */
export async function startPostgres(settings = []) {
  const folder = mkdtempSync(join(tmpdir(), 'postgres-'));
  const data = join(folder, 'data');
  const user = account();
  if (user) chownSync(folder, user.uid, user.gid);
  /** @param {string} name @param {string[]} args */
  const run = (name, args) =>
    execFileSync(program(name), args, { ...user, cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });

  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${folder}`,
    'max_connections=300',
    ...settings,
  ];
  const flags = options.map((option) => `-c ${option}`).join(' ');
  const start = () => void run('pg_ctl', ['-D', data, '-l', join(folder, 'log'), '-w', '-o', flags, 'start']);
  const stop = () => void run('pg_ctl', ['-D', data, '-m', 'immediate', '-w', 'stop']);

  run('initdb', ['-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync']);
  start();
  const superuserUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  run('psql', [
    superuserUrl,
    '-c',
    'create role tester login createdb createrole',
    '-c',
    'create database tests owner tester',
  ]);

  function remove() {
    if (existsSync(join(data, 'postmaster.pid'))) stop();
    rmSync(folder, { recursive: true, force: true });
  }
  // PostgreSQL detaches itself, so it would outlive a run that ends early.
  process.on('exit', remove);

  return {
    url: `postgres://tester@127.0.0.1:${port}/tests`,
    superuserUrl,
    pid: () => parseInt(readFileSync(join(data, 'postmaster.pid'), 'utf8')),
    start,
    stop,
    remove,
  };
}
