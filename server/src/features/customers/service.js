import { Refusal } from '@shared-compliance/contract/errors';
import { RESEND_GAP_MINUTES } from '@shared-compliance/contract/host/customers';
import { audit } from '../../db/audit.js';
import { happenedSince } from '../audit/queries.js';
import { findMembership } from '../memberships/queries.js';
import { mailInvitations } from '../memberships/service.js';
import * as organisations from './organisation-queries.js';
import * as queries from './queries.js';

export { selectOrganisations } from './organisation-queries.js';

/**
 * @import { CustomerDetails } from '@shared-compliance/contract/host/customers'
 * @import { Context } from '../../context.js'
 * @import { Tx } from '../../db/database.js'
 */

/**
 * The page and the counts each read every customer, so guests are served in between.
 * @param {import('../documents/delivery-service.js').Transact} transact
 * @param {string} companyId @param {queries.CustomerQuery} query
 */
export async function list(transact, companyId, query) {
  const page = await transact((tx) => queries.selectCustomers(tx, companyId, query));
  const counts = await transact((tx) => queries.countCustomers(tx, companyId, query));
  const total = query.status === 'current' ? counts.invited + counts.active : counts[query.status];
  return { ...page, counts, total };
}

/** @param {Tx} tx @param {string} id */
export async function requireMembership(tx, id) {
  const membership = await findMembership(tx, id);
  if (!membership) throw new Refusal('not_found', 'There is no such membership.');
  return membership;
}

/** @param {Tx} tx @param {string} id */
export const requireCustomer = async (tx, id) => ({
  ...(await requireMembership(tx, id)),
  ...(await queries.countDocuments(tx, id)),
});

/** Makes changes to one membership take turns. @param {Tx} tx @param {string} id */
export async function requirePresent(tx, id) {
  await queries.lockMembership(tx, id);
  const customer = await requireMembership(tx, id);
  if (customer.status === 'revoked')
    throw new Refusal('conflict', 'This access was revoked. Invite them again first.');
  return customer;
}

/** @param {Context} ctx @param {Tx} tx @param {string} id @param {Partial<CustomerDetails>} changes */
export async function update({ live }, tx, id, { displayName, organisation }) {
  const { companyId, role, ...before } = await requirePresent(tx, id);
  if (organisation && role === 'host') {
    throw new Refusal('invalid_request', 'organisation cannot be set for a team member', 'organisation');
  }
  if (displayName && displayName !== before.displayName) {
    await queries.renameMember(tx, id, displayName);
    await audit(tx, companyId, `${role}.renamed`, id);
  }
  const target = organisation && (await organisations.ensureOrganisation(tx, companyId, organisation));
  if (target && target.id !== before.organisationId) {
    await queries.moveMember(tx, id, target.id);
    await audit(tx, companyId, 'guest.moved', id, { organisationId: target.id });
  }
  if (role === 'guest') live.changed(tx, companyId, 'customers');
  live.changed(tx, companyId, 'company', [id]);
  return requireCustomer(tx, id);
}

/** @param {Context} ctx @param {Tx} tx @param {string} id */
export async function resend(ctx, tx, id) {
  const { companyId, role } = await requirePresent(tx, id);
  const action = `${role}.invitation_resent`;
  if (await happenedSince(tx, id, action, new Date(tx.now.getTime() - RESEND_GAP_MINUTES * 60_000))) {
    throw new Refusal(
      'rate_limited',
      `This invitation was sent again in the last ${RESEND_GAP_MINUTES} minutes.`,
    );
  }
  await mailInvitations(ctx, tx, companyId, [{ id }]);
  await audit(tx, companyId, action, id);
}

/** @param {Context} ctx @param {Tx} tx @param {string} id @param {string} name */
export async function renameOrganisation({ live }, tx, id, name) {
  const organisation = await organisations.findOrganisation(tx, id);
  if (!organisation) throw new Refusal('not_found', 'There is no such organisation.');
  if (organisation.name === name) return organisation;
  if (!(await organisations.setOrganisationName(tx, id, name))) {
    throw new Refusal(
      'conflict',
      'Another organisation has or had that name. To join the two, edit each customer.',
      'name',
    );
  }
  await audit(tx, organisation.companyId, 'organisation.renamed', id);
  live.changed(tx, organisation.companyId, 'customers');
  live.changed(tx, organisation.companyId, 'company', await organisations.signedInMemberIds(tx, id));
  return { ...organisation, name };
}
