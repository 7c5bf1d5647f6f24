import { setTimeout as sleep } from 'node:timers/promises';
import { BATCH_SIZE } from '../../db/batches.js';
import { gatherNotices, takeDueDigests, takeTurn } from './digest-queries.js';
import { sendDigestMail } from './mail.js';
import { pushJobFor } from './push.js';

/**
 * @import { Context } from '../../context.js'
 * @import { Tx } from '../../db/database.js'
 */

const PAUSE_MS = 1000;
const PAUSE_AFTER_FAILURE_MS = 10_000;

/** @param {Context} ctx @param {Tx} tx @returns {Promise<boolean>} Whether more may be waiting. */
async function flushBatch({ config, jobs }, tx) {
  await takeTurn(tx);
  const gathered = await gatherNotices(tx, Boolean(config.fcmCredentials), BATCH_SIZE);
  const due = await takeDueDigests(tx, BATCH_SIZE);
  const digests = due.flatMap(({ membershipIds, ...digest }) =>
    membershipIds.map((membershipId) => ({ ...digest, membershipId })),
  );
  for (const lane of new Set(digests.map((digest) => digest.lane))) {
    const job = lane === 'mail' ? sendDigestMail : pushJobFor(lane);
    await jobs.enqueue(
      tx,
      job,
      digests.filter((digest) => digest.lane === lane),
    );
  }
  return gathered === BATCH_SIZE || due.length === BATCH_SIZE;
}

/**
 * Turns notices into digests, and due digests into jobs. Each step is one transaction and touches no network,
 * so any server may run it, and be killed during it.
 * @param {Context} ctx @param {AbortSignal} [signal]
 */
export async function flushNotices(ctx, signal) {
  while (!signal?.aborted && (await ctx.db.system((tx) => flushBatch(ctx, tx))));
}

/**
 * A periodic job would write to the queue every second, even with nothing to do.
 * @param {Context} ctx
 * @returns {() => Promise<void>} Stops it.
 */
export function keepFlushing(ctx) {
  const stopper = new AbortController();
  const { signal } = stopper;
  async function run() {
    let pauseMs = PAUSE_MS;
    while (await sleep(pauseMs, true, { signal }).catch(() => false)) {
      pauseMs = await flushNotices(ctx, signal).then(
        () => PAUSE_MS,
        (error) => (ctx.report(error, 'notices'), PAUSE_AFTER_FAILURE_MS),
      );
    }
  }
  const running = run();
  return () => (stopper.abort(), running);
}
