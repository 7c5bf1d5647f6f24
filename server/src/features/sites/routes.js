import * as api from '@shared-compliance/contract/host/sites';
import * as sites from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function siteRoutes({ transact }, ctx) {
  transact(api.listSites, (tx, { params }) => sites.list(tx, params.id));
  transact(api.addSite, (tx, { params, body }) => sites.add(ctx, tx, params.id, body));
  transact(api.changeSite, (tx, { params, body }) => sites.change(ctx, tx, params.id, body));
  transact(api.removeSite, (tx, { params }) => sites.remove(ctx, tx, params.id));
}
