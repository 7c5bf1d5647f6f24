import * as guest from '@shared-compliance/contract/citations';
import * as host from '@shared-compliance/contract/host/citations';
import * as citations from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function citationRoutes({ transact }, ctx) {
  transact(guest.listCitations, (tx, { params }) => citations.ofHeld(tx, params.id));
  transact(guest.listFlaggedCitations, (tx, { params }) => citations.flaggedIn(tx, params.id));

  transact(host.listHostedCitations, (tx, { params }) => citations.ofHosted(tx, params.id));
  transact(host.listHostedFlaggedCitations, (tx, { params }) => citations.flaggedIn(tx, params.id));
  transact(host.cite, (tx, { params, body }) => citations.cite(ctx, tx, params.id, body));
  transact(host.removeCitation, (tx, { params }) =>
    citations.removeCitation(ctx, tx, params.id, params.citedId),
  );
}
