import { getThread, listMessages, markThreadRead, postMessage } from '@shared-compliance/contract/messages';
import { pageOfMessages, readThrough, send, threadWith } from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function messageRoutes({ handle, transact }, ctx) {
  transact(getThread, async (tx, { params }) => threadWith(tx, params.id));
  handle(listMessages, ({ credential, params, query }) => pageOfMessages(ctx, credential, params.id, query));
  handle(postMessage, ({ credential, params, body }) =>
    send(ctx, credential, { ...body, threadId: params.id }),
  );
  transact(markThreadRead, (tx, { params, body }) => readThrough(ctx, tx, params.id, body.seq));
}
