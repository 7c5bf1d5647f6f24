import {
  countUnanswered,
  getInboxThread,
  listInbox,
  markAnswered,
} from '@shared-compliance/contract/host/inbox';
import { answerWithoutReply, inbox, inboxThread, unanswered } from './inbox-service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function inboxRoutes({ transact }, ctx) {
  transact(listInbox, (tx, { params, query }) => inbox(tx, params.id, query));
  transact(countUnanswered, (tx, { params }) => unanswered(tx, params.id));
  transact(getInboxThread, (tx, { params }) => inboxThread(tx, params.id));
  transact(markAnswered, (tx, { params, body }) => answerWithoutReply(ctx, tx, params.id, body.seq));
}
