/**
 * Runs a command with a throwaway PostgreSQL on loopback, named by TEST_DATABASE_URL. As on a managed
 * database, its role may create databases and roles but is no superuser.
 *
 *     node scripts/with-postgres.mjs npm test -w server
 */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './postgres.mjs';

const [command, ...args] = process.argv.slice(2);
const postgres = await startPostgres(['fsync=off']);
try {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM']))
    process.on(signal, () => child.kill(signal));
  process.exitCode = (await once(child, 'exit'))[0] ?? 1;
} finally {
  postgres.remove();
}
