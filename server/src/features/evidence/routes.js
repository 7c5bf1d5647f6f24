import { exportEvidence, listHoldings } from '@shared-compliance/contract/evidence';
import contentDisposition from 'content-disposition';
import { bundleOf, holdingsOf } from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function evidenceRoutes({ handle }, ctx) {
  handle(listHoldings, ({ asCaller, params, query }) => holdingsOf(asCaller, params.id, query));
  handle(exportEvidence, async ({ asCaller, params, query, reply }) => {
    const { asOf, zip } = await bundleOf(ctx, asCaller, params.id, query);
    return reply
      .type('application/zip')
      .header('content-disposition', contentDisposition(`evidence-${asOf}.zip`))
      .send(zip);
  });
}
