import { Refusal } from '@shared-compliance/contract/errors';
import { CHANGED } from '@shared-compliance/contract/live';
import {
  MESSAGE_NEW,
  MESSAGE_WINDOW_SECONDS,
  MESSAGES_PER_WINDOW,
} from '@shared-compliance/contract/messages';
import { rooms } from '../../adapters/live.js';
import { membershipIn } from '../../db/database.js';
import { oncePerServer } from '../../once-per-server.js';
import * as queries from './queries.js';

/**
 * @import { Sending } from '@shared-compliance/contract/messages'
 * @import { Context } from '../../context.js'
 * @import { CallerTx, Credential } from '../../db/database.js'
 */

const limiterOf = oncePerServer((ctx) =>
  ctx.createLimiter({ name: 'messages', points: MESSAGES_PER_WINDOW, seconds: MESSAGE_WINDOW_SECONDS }),
);

export const tooManyMessages = () =>
  new Refusal(
    'rate_limited',
    `At most ${MESSAGES_PER_WINDOW} messages can be sent in ${MESSAGE_WINDOW_SECONDS} seconds.`,
  );

export const noSuchThread = () => new Refusal('not_found', 'There is no such thread.');

/**
 * Resolves once the message has committed.
 * @param {Context} ctx @param {Credential} credential @param {Sending} sending
 * @param {import('socket.io').Socket} [origin] The socket it came by, which gets the acknowledgement instead.
 */
export async function send(ctx, credential, sending, origin) {
  if (!(await limiterOf(ctx)(credential.tokenHash.toString('base64')))) throw tooManyMessages();
  const { message, isNew } = await queries.storeMessage(ctx.db, credential, sending);
  const { threadId, companyId } = message;
  const audience = (origin ?? ctx.live.io).to([rooms.membership(threadId), rooms.hosts(companyId)]);
  // The server that stored a repeated message may have died before announcing it.
  if (isNew) audience.emit(MESSAGE_NEW, message);
  else audience.emit(CHANGED, { companyId, topic: 'messages' });
  return message;
}

/** @param {CallerTx} tx @param {string} companyId One of the caller's. */
export const threadWith = ({ caller }, companyId) => ({
  id: /** @type {string} */ (membershipIn(caller, companyId)),
  companyId,
  guestUserId: /** @type {string} */ (caller.userId),
});

/** @param {string} cursor */
function readCursor(cursor) {
  const [, generation, seq] = /^([\da-f-]{36}\.\d+)_(\d{1,9})$/.exec(cursor) ?? [];
  if (!seq) throw new Refusal('invalid_request', 'since must be the cursor of an earlier reply', 'since');
  return { generation, seq: Number(seq) };
}

/** Beyond the last message of any thread. */
const LATEST = 2 ** 31 - 1;

/**
 * A MessagePage as JSON text, since the database has rendered its items.
 * @param {Context} ctx @param {Credential} credential @param {string} threadId
 * @param {{ since?: string, before?: string, limit: number }} query
 */
export async function pageOfMessages({ db }, credential, threadId, { since, before, limit }) {
  const from = before
    ? { before: before === 'latest' ? LATEST : Number(before) }
    : since
      ? readCursor(since)
      : {};
  const { items, generation, throughSeq, ...rest } = await queries.selectMessages(
    db,
    credential,
    threadId,
    limit,
    from,
  );
  const tail = JSON.stringify({ cursor: `${generation}_${throughSeq}`, ...rest });
  return `{"items":[${items ?? ''}],${tail.slice(1)}`;
}

/** @param {Context} ctx @param {CallerTx} tx @param {string} threadId @param {number} seq */
export async function readThrough({ live }, tx, threadId, seq) {
  const thread = await queries.findThread(tx, threadId);
  if (!thread) throw noSuchThread();
  const moved = await queries.advanceRead(tx, threadId, seq);
  if (moved && tx.caller.scope === 'host') live.changed(tx, thread.companyId, 'messages');
}
