import { Refusal } from '@shared-compliance/contract/errors';
import { Piscina } from 'piscina';

const TIME_LIMIT_SECONDS = 60;

// With no list to read it has no threads, so it never keeps the process alive.
const pool = new Piscina({
  filename: new URL('./guest-list/worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 30_000,
  resourceLimits: { maxOldGenerationSizeMb: 768 },
});

/**
 * Reads an uploaded list in a worker thread, so that a slow or hostile file cannot stall requests.
 * @param {string} path
 * @param {import('@shared-compliance/contract/host/imports').GuestListOptions} options
 */
export async function readOffThread(path, options) {
  const signal = AbortSignal.timeout(TIME_LIMIT_SECONDS * 1000);
  /** @type {Awaited<ReturnType<typeof import('./guest-list/worker.js').default>>} */
  const { list, refusal } = await pool.run({ path, options }, { signal }).catch((error) => {
    if (!signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    const limit = signal.aborted ? `${TIME_LIMIT_SECONDS} seconds` : 'the memory allowed';
    throw new Refusal(
      'too_large',
      `This list could not be read within ${limit}. Split it, or save it as CSV.`,
      'file',
    );
  });
  if (refusal) throw new Refusal(refusal.code, refusal.message, 'file');
  return list;
}
