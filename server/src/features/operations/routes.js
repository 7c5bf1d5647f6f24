import * as api from '@shared-compliance/contract/operations';
import { changeQuota, checkFiles, close, queueMetrics, quotaOf } from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function operationsRoutes({ handle }, ctx) {
  handle(api.getMetrics, async ({ reply }) => {
    const text = `${await ctx.metrics.render()}\n${await queueMetrics(ctx)}`;
    return reply.type('text/plain; version=0.0.4; charset=utf-8').send(text);
  });
  handle(api.getQuota, ({ params }) => ctx.db.system((tx) => quotaOf(tx, params.id)));
  handle(api.setQuota, ({ params, body }) =>
    ctx.db.system((tx) => changeQuota(tx, params.id, body.megabytes)),
  );
  handle(api.verifyFiles, ({ body }) => checkFiles(ctx, body.after));
  handle(api.closeCompany, ({ params, body }) => close(ctx, params.id, body.name));
}
