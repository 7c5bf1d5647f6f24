import { armPass, reportPass } from '@shared-compliance/contract/passes';
import { arm, report } from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function passRoutes({ transact }, ctx) {
  transact(armPass, (tx, { params }) => arm(ctx, tx, params.id));
  transact(reportPass, (tx, { params, body }) => report(ctx, tx, params.id, body));
}
