import { Refusal } from '@shared-compliance/contract/errors';
import { passAt } from '@shared-compliance/contract/pass-rules';
import { factsOf } from './facts.js';
import * as queries from './guest-queries.js';
import { lockVisit } from './queries.js';

/**
 * @import { Context } from '../../context.js'
 * @import { CallerTx } from '../../db/database.js'
 */

/** The contract's VisitorPass. @param {CallerTx} tx @param {import('../passes/queries.js').PassRow} pass */
export const presentPass = (tx, pass) => ({
  ...passAt(pass, tx.now.getTime()),
  userId: /** @type {string} */ (tx.caller.userId),
});

/** The contract's Visit. @param {CallerTx} tx @param {queries.OwnVisit} row */
export const presentVisit = (tx, row) => ({
  ...factsOf(row, tx.now),
  guestUserIds: [/** @type {string} */ (tx.caller.userId)],
  documentIds: row.documentIds,
  rulesAcknowledgedAt: row.rulesAcknowledgedAt,
  pass: row.pass && presentPass(tx, row.pass),
});

/** @param {CallerTx} tx @param {string} companyId @param {import('../../db/paging.js').Paging} paging */
export async function list(tx, companyId, paging) {
  const page = await queries.selectOwnVisits(tx, companyId, paging);
  return { ...page, items: page.items.map((row) => presentVisit(tx, row)) };
}

/** Someone else's visit is refused like one that does not exist. @param {CallerTx} tx @param {string} id */
export async function lockOwnVisit(tx, id) {
  await lockVisit(tx, id);
  const row = await queries.findOwnVisit(tx, id);
  if (!row) throw new Refusal('not_found', 'There is no such visit.');
  return row;
}

/** @param {Context} ctx @param {CallerTx} tx @param {string} id @param {number} rulesVersion */
export async function acknowledge({ live }, tx, id, rulesVersion) {
  const row = await lockOwnVisit(tx, id);
  const visit = presentVisit(tx, row);
  if (rulesVersion !== row.rulesVersion) {
    throw new Refusal('conflict', 'The site rules have changed. Read them again.', 'rulesVersion');
  }
  if (visit.rulesAcknowledgedAt) return visit;
  if (!visit.siteRules || visit.status !== 'scheduled') {
    throw new Refusal('conflict', 'This visit has no site rules to acknowledge.');
  }
  await queries.markAcknowledged(tx, row);
  live.changed(tx, row.companyId, 'visits', [row.membershipId]);
  return { ...visit, rulesAcknowledgedAt: tx.now.toISOString() };
}
