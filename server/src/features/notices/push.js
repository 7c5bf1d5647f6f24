import { findProfile, selectDevices, selectNews } from './digest-queries.js';
import { fcmOf } from './fcm.js';
import { LANES } from './kinds.js';
import { sendDigestMail } from './mail.js';
import { pushMessagesFor } from './push-messages.js';
import { deleteToken } from './queries.js';

/**
 * @import { Job } from '../../adapters/jobs.js'
 * @import { Context } from '../../context.js'
 * @import { Tx } from '../../db/database.js'
 * @import { Digest } from './digest-queries.js'
 * @import { PushResult } from './fcm.js'
 * @typedef {Digest & { retry?: { count: number, sessionIds: string[], reached: boolean } }} Push
 *   A retry goes only to the devices that are still owed it. `reached`: another device already has it.
 */

// Doubling from ten seconds, the retries span ten minutes. After that a mail is more use.
const FIRST_RETRY_SECONDS = 10;
const MAX_RETRIES = 6;
const LONGEST_WAIT_SECONDS = 3600;

/** @param {Tx} tx @param {Push} push */
async function prepare(tx, push) {
  const profile = await findProfile(tx, push.membershipId);
  const isWanted = profile && (profile.isLive || LANES[push.lane].silent);
  const devices = await selectDevices(tx, push.membershipId);
  return {
    messages: isWanted ? pushMessagesFor(push, profile, await selectNews(tx, push)) : [],
    devices: devices.filter(({ sessionId }) => push.retry?.sessionIds.includes(sessionId) ?? true),
  };
}

/** @param {Context} ctx @param {Tx} tx @param {Push} push @param {(PushResult & { sessionId: string, pushToken: string })[]} results */
async function followUp({ jobs }, tx, { retry, ...digest }, results) {
  for (const { outcome, pushToken } of results)
    if (outcome === 'unregistered') await deleteToken(tx, pushToken);

  const reached = retry?.reached || results.some(({ outcome }) => outcome === 'sent');
  const owed = results.filter(({ outcome }) => outcome === 'later');
  const count = retry?.count ?? 0;
  const delaySeconds = Math.max(
    Math.round(FIRST_RETRY_SECONDS * 2 ** count * (1 + Math.random() / 4)),
    ...owed.map(({ retryAfterSeconds = 0 }) => retryAfterSeconds),
  );
  if (owed.length > 0 && count < MAX_RETRIES && delaySeconds <= LONGEST_WAIT_SECONDS) {
    const next = { count: count + 1, sessionIds: owed.map(({ sessionId }) => sessionId), reached };
    // Retries never take the urgent queue, where an outage would hold up sign-in mail.
    await jobs.enqueue(tx, sendPush, [{ ...digest, retry: next }], { delaySeconds });
  } else if (!reached && !LANES[digest.lane].silent) {
    await jobs.enqueue(tx, sendDigestMail, [digest]);
  }
}

/** @type {Job<Push>} */
export const sendPush = {
  name: 'push',
  async run(ctx, push) {
    const { messages, devices } = await ctx.db.system((tx) => prepare(tx, push));
    if (messages.length === 0) return;
    const send = await fcmOf(ctx);
    const sendings = messages.flatMap((message) =>
      send
        ? devices.map(async (device) => ({
            ...device,
            ...(await send({ ...message, token: device.pushToken })),
          }))
        : [],
    );
    const results = await Promise.all(sendings);
    await ctx.db.system((tx) => followUp(ctx, tx, push, results));
  },
};

/** @type {Job<Push>} */
export const sendPushSoon = { ...sendPush, name: 'push-soon', urgent: true };

/** Only documents come in thousands, and nobody is waiting for them. @param {Digest['lane']} lane */
export const pushJobFor = (lane) => (lane === 'documents' ? sendPush : sendPushSoon);
