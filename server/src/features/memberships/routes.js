import { inviteGuest, revokeMembership } from '@shared-compliance/contract/host/memberships';
import { inviteOne, revoke } from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function membershipRoutes({ transact }, ctx) {
  transact(inviteGuest, (tx, { params, body }) => inviteOne(ctx, tx, params.id, 'guest', body));
  transact(revokeMembership, (tx, { params }) => revoke(ctx, tx, params.id));
}
