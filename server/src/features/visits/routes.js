import * as api from '@shared-compliance/contract/host/visits';
import { acknowledgeRules, listVisits } from '@shared-compliance/contract/visits';
import * as guests from './guest-service.js';
import * as hosts from './host-service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function visitRoutes({ transact }, ctx) {
  transact(listVisits, (tx, { params, query }) => guests.list(tx, params.id, query));
  transact(acknowledgeRules, (tx, { params, body }) =>
    guests.acknowledge(ctx, tx, params.id, body.rulesVersion),
  );

  transact(api.listHostedVisits, (tx, { params, query }) => hosts.list(tx, params.id, query));
  transact(api.planVisit, (tx, { params, body }) => hosts.plan(ctx, tx, params.id, body));
  transact(api.getHostedVisit, (tx, { params }) => hosts.hostedVisit(tx, params.id));
  transact(api.changeVisit, (tx, { params, body }) => hosts.change(ctx, tx, params.id, body));
  transact(api.cancelVisit, (tx, { params }) => hosts.cancel(ctx, tx, params.id));
}
