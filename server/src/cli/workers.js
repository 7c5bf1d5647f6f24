import cluster from 'node:cluster';
import { aggregateWorkerMetrics } from '../adapters/metrics.js';

const RESTART_DELAY_MS = 1000;

/**
 * Runs this same command in several processes that share one port. One that dies while serving is
 * replaced; one that cannot start the first time stops them all.
 * @param {number} count
 */
export function superviseWorkers(count) {
  let stopping = false;
  let listening = 0;
  aggregateWorkerMetrics();

  /** @param {number} exitCode */
  function stop(exitCode) {
    stopping = true;
    process.exitCode = exitCode;
    for (const worker of Object.values(cluster.workers ?? {})) worker?.process.kill('SIGTERM');
  }

  // The first migrates and makes the operator token alone. The rest start once it listens.
  cluster.fork();
  cluster.on('listening', () => {
    if (++listening === 1 && !stopping) for (let started = 1; started < count; started++) cluster.fork();
    if (listening === count) console.log(`All ${count} workers are serving.`);
  });
  cluster.on('exit', () => {
    if (stopping) return;
    if (listening < count) stop(1);
    else setTimeout(() => stopping || cluster.fork(), RESTART_DELAY_MS);
  });
  // A terminal sends Ctrl-C to every worker itself, and a second signal would cut their shutdown short.
  process.on('SIGINT', () => (process.stdin.isTTY ? (stopping = true) : stop(0)));
  process.on('SIGTERM', () => stop(0));
}
