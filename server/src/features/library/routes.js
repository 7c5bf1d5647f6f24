import * as api from '@shared-compliance/contract/host/library';
import contentDisposition from 'content-disposition';
import sanitize from 'sanitize-filename';
import * as documents from './document-service.js';
import * as recipients from './recipient-service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function libraryRoutes({ handle, transact }, ctx) {
  transact(api.listHostedDocuments, (tx, { params, query }) => documents.list(tx, params.id, query));
  transact(api.listEarlierDocuments, (tx, { params, query }) => documents.listEarlier(tx, params.id, query));
  handle(api.sendEarlierDocuments, ({ asCaller, params, body }) =>
    documents.sendEarlier(ctx, asCaller, params.id, body.documentIds),
  );

  handle(api.previewAddressing, ({ asCaller, params, body }) =>
    recipients.preview(asCaller, params.id, body),
  );
  transact(api.listRecipients, (tx, { params, query }) => recipients.list(tx, params.id, query));
  handle(api.remindRecipients, ({ asCaller, params, body }) =>
    recipients.remind(ctx, asCaller, params.id, body?.membershipIds),
  );

  handle(api.exportRecipients, async ({ asCaller, params, reply }) => {
    const { title, csv } = await recipients.exportCsv(asCaller, params.id);
    const name = sanitize(`Recipients of ${title}`, { replacement: '-' });
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', contentDisposition(`${name}.csv`))
      .send(csv);
  });
}
