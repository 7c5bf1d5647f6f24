import * as api from '@shared-compliance/contract/host/documents';
import { PDF_MAX_BYTES } from '@shared-compliance/contract/limits';
import { sendPdf } from '../../http/send-pdf.js';
import { withUpload } from '../../http/upload.js';
import * as documents from './host-service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function hostRoutes({ handle, transact }, ctx) {
  handle(api.publishDocument, async ({ request, params, asCaller }) => {
    // Nobody but a host of this company gets to send 100 MB.
    await asCaller(async () => {});
    return withUpload(
      ctx.config,
      request,
      { form: api.Publication, maxBytes: PDF_MAX_BYTES },
      (fields, upload) => documents.publish(ctx, asCaller, params.id, fields, upload),
    );
  });

  transact(api.getHostedDocument, (tx, { params }) => documents.hostedDocument(tx, params.id));

  handle(api.getHostedFile, async (call) =>
    sendPdf(
      ctx.storage,
      call,
      await call.asCaller((tx) => documents.hostedFile(tx, call.params.id, call.query.version)),
    ),
  );

  handle(api.withdrawDocument, ({ asCaller, params, body }) =>
    documents.withdraw(ctx, asCaller, params.id, body.reason),
  );
  handle(api.addRecipients, ({ asCaller, params, body }) =>
    documents.addRecipients(ctx, asCaller, params.id, body),
  );
  transact(api.removeRecipient, (tx, { params }) =>
    documents.removeRecipient(ctx, tx, params.id, params.membershipId),
  );
}
