import * as host from '@shared-compliance/contract/host/requests';
import * as guest from '@shared-compliance/contract/requests';
import * as requests from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function requestRoutes({ transact }, ctx) {
  transact(guest.createRequest, (tx, { params, body }) => requests.ask(ctx, tx, params.id, body));
  transact(guest.listRequests, (tx, { params }) => requests.ownRequests(tx, params.id));
  transact(guest.cancelRequest, (tx, { params }) => requests.cancel(ctx, tx, params.id));

  transact(host.listHostedRequests, (tx, { params, query }) => requests.hostedRequests(tx, params.id, query));
  transact(host.fulfilRequest, (tx, { params, body }) =>
    requests.fulfil(ctx, tx, params.id, body.documentId),
  );
  transact(host.declineRequest, (tx, { params, body }) => requests.decline(ctx, tx, params.id, body.reason));
}
