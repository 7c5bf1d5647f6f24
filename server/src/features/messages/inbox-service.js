import { audit } from '../../db/audit.js';
import { findInboxThread, stopWaiting } from './inbox-queries.js';
import { noSuchThread } from './service.js';

/** @import { CallerTx } from '../../db/database.js' */

export { selectInbox as inbox, selectUnanswered as unanswered } from './inbox-queries.js';

/** @param {CallerTx} tx @param {string} threadId */
export async function inboxThread(tx, threadId) {
  const thread = await findInboxThread(tx, threadId);
  if (!thread) throw noSuchThread();
  return thread;
}

/** @param {import('../../context.js').Context} ctx @param {CallerTx} tx @param {string} threadId @param {number} seq */
export async function answerWithoutReply({ live }, tx, threadId, seq) {
  const { companyId } = await inboxThread(tx, threadId);
  if (await stopWaiting(tx, threadId, seq)) {
    await audit(tx, companyId, 'message.marked_answered', threadId);
    live.changed(tx, companyId, 'messages');
  }
  return inboxThread(tx, threadId);
}
