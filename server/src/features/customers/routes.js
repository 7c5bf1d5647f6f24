import * as api from '@shared-compliance/contract/host/customers';
import * as customers from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function customerRoutes({ handle, transact }, ctx) {
  handle(api.listCustomers, ({ asCaller, params, query }) => customers.list(asCaller, params.id, query));
  transact(api.getCustomer, (tx, { params }) => customers.requireCustomer(tx, params.id));
  transact(api.updateCustomer, (tx, { params, body }) => customers.update(ctx, tx, params.id, body));
  transact(api.resendInvitation, (tx, { params }) => customers.resend(ctx, tx, params.id));
  transact(api.listOrganisations, (tx, { params, query }) =>
    customers.selectOrganisations(tx, params.id, query),
  );
  transact(api.renameOrganisation, (tx, { params, body }) =>
    customers.renameOrganisation(ctx, tx, params.id, body.name),
  );
}
