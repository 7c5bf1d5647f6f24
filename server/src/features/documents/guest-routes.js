import { getDocument, getDocumentFile, markRead, syncDocuments } from '@shared-compliance/contract/documents';
import { sendPdf } from '../../http/send-pdf.js';
import { changesSince, heldDocumentJson, heldFile, recordRead } from './guest-service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function guestRoutes({ handle, transact }, ctx) {
  handle(syncDocuments, ({ credential, params, query }) => changesSince(ctx, credential, params.id, query));
  handle(markRead, ({ credential, params, body }) => recordRead(ctx, credential, params.id, body?.version));
  transact(getDocument, (tx, { params }) => heldDocumentJson(tx, params.id));
  handle(getDocumentFile, async (call) =>
    sendPdf(ctx.storage, call, await call.asCaller((tx) => heldFile(tx, call.params.id, call.query.version))),
  );
}
