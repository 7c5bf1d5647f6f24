import { actAsHost, createCompany, findGuests, listAllCompanies } from '@shared-compliance/contract/operator';
import { allCompanies, foundCompany, guestsByAddress, lendHostToken } from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function operatorRoutes({ handle }, ctx) {
  handle(createCompany, ({ body }) => ctx.db.system((tx) => foundCompany(ctx, tx, body)));
  handle(listAllCompanies, async () => ({ items: await ctx.db.system(allCompanies) }));
  handle(actAsHost, ({ params }) => ctx.db.system((tx) => lendHostToken(tx, params.id)));
  handle(findGuests, ({ params, body }) =>
    ctx.db.system((tx) => guestsByAddress(tx, params.id, body.emails)),
  );
}
