import { Refusal } from '@shared-compliance/contract/errors';
import { membershipIn } from '../../db/database.js';
import { requireHeld } from '../documents/guest-service.js';
import * as queries from './guest-queries.js';

/**
 * @import { FileCheck } from '@shared-compliance/contract/versions'
 * @import { Context } from '../../context.js'
 * @import { CallerTx } from '../../db/database.js'
 */

/** @param {CallerTx} tx @param {string} documentId */
export async function versionsOf(tx, documentId) {
  const { membershipId } = await requireHeld(tx, documentId);
  return { items: await queries.selectSentVersions(tx, membershipId, [documentId]) };
}

/** @param {Context} ctx @param {CallerTx} tx @param {string} documentId @param {number} version */
export async function acknowledge({ live }, tx, documentId, version) {
  const held = await requireHeld(tx, documentId);
  const sent = await queries.selectSentVersions(tx, held.membershipId, [documentId]);
  const position = sent.findIndex((one) => one.version === version);
  if (position < 0) throw new Refusal('not_found', 'That version was not sent to you.');
  if (position === 0)
    throw new Refusal('conflict', 'That version replaced none that was sent to you.', 'version');
  await queries.insertAcknowledgement(tx, held, version);
  live.changed(tx, held.companyId, 'documents', [held.membershipId]);
  return versionsOf(tx, documentId);
}

/** @param {CallerTx} tx @param {string} companyId @param {string} sha256 @returns {Promise<FileCheck>} */
export async function checkFile(tx, companyId, sha256) {
  const match = await queries.findByHash(tx, companyId, membershipIn(tx.caller, companyId), sha256);
  return match ? { status: match.status, match } : { status: 'unknown' };
}
