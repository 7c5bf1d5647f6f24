import { Refusal } from '@shared-compliance/contract/errors';
import { dateIn } from '@shared-compliance/contract/time-zone';
import { findCompany } from '../company/queries.js';
import { requireMembership, requirePresent } from '../customers/service.js';
import { addRecipients } from '../documents/host-service.js';
import * as queries from './document-queries.js';

/**
 * @import { Context } from '../../context.js'
 * @import { Tx } from '../../db/database.js'
 * @import { Transact } from '../documents/delivery-service.js'
 */

/** @param {Tx} tx @param {string} companyId @param {queries.DocumentQuery} query */
export async function list(tx, companyId, query) {
  const { timeZone } = await findCompany(tx, companyId);
  return queries.selectDocuments(tx, companyId, query, dateIn(timeZone, tx.now));
}

/** @param {Tx} tx @param {string} membershipId @param {import('../../db/paging.js').Paging} paging */
export async function listEarlier(tx, membershipId, paging) {
  const customer = await requireMembership(tx, membershipId);
  if (customer.status === 'revoked') return { items: [], cursor: null, hasMore: false, total: 0 };
  return queries.selectEarlier(tx, customer, paging);
}

/** @param {Context} ctx @param {Transact} transact @param {string} membershipId @param {string[]} documentIds */
export async function sendEarlier(ctx, transact, membershipId, documentIds) {
  const offered = await transact(async (tx) =>
    queries.earlierAmong(tx, await requirePresent(tx, membershipId), documentIds),
  );
  let sent = 0;
  for (const { id } of offered) {
    try {
      await addRecipients(ctx, transact, id, { membershipIds: [membershipId], organisationIds: [] });
      sent += 1;
    } catch (error) {
      const withdrawnOrFull = error instanceof Refusal && ['conflict', 'too_large'].includes(error.code);
      if (!withdrawnOrFull) throw error;
    }
  }
  return { sent, skipped: new Set(documentIds).size - sent };
}
