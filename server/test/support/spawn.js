import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { testSettings } from './settings.js';
import { until } from './wait.js';

export const COMMAND = fileURLToPath(new URL('../../bin/shared-compliance.js', import.meta.url));

/** Runs an operator command with a server's settings, and resolves to what it printed. */
export const runCommand = async (env, ...args) =>
  (await promisify(execFile)(process.execPath, [COMMAND, ...args], { env })).stdout;

const children = new Set();
process.on('exit', () => children.forEach((child) => child.kill('SIGKILL')));

/**
 * The real server as a child process. To restart it on the same data and port, pass the `env` it returns.
 * `stop('SIGKILL')` is a crash.
 */
export async function spawnServer({ env: given, args = [], command = COMMAND } = {}) {
  const env = await testSettings(given);
  const child = spawn(process.execPath, [command, 'start', ...args], {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  children.add(child);
  let output = '';
  let ended = false;
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const exit = once(child, 'close').then(([code]) => {
    ended = true;
    children.delete(child);
    return code;
  });

  const url = await until(
    () => {
      if (ended) throw new Error(`The server stopped:\n${output}`);
      return /is listening on (\S+)\n/.exec(output)?.[1];
    },
    'the server to start',
    180_000,
  );

  return {
    url,
    pid: child.pid,
    env: { ...env, PORT: new URL(url).port },
    dataDir: env.DATA_DIR + (args.includes('--demo') ? '-demo' : ''),
    operatorToken: env.OPERATOR_TOKEN,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
