import { Refusal } from '@shared-compliance/contract/errors';
import { CITATIONS_MAX } from '@shared-compliance/contract/host/citations';
import { audit } from '../../db/audit.js';
import { requireHeld } from '../documents/guest-service.js';
import { findDocument } from '../documents/host-queries.js';
import { hostedFile, requirePublished } from '../documents/host-service.js';
import * as queries from './queries.js';

/**
 * @import { Context } from '../../context.js'
 * @import { CallerTx, Tx } from '../../db/database.js'
 */

/** @param {Tx} tx @param {string} id @param {{ companyId: string }} document */
const citationsOf = async (tx, id, { companyId }) => ({
  cites: await queries.selectCites(tx, companyId, [id]),
  citedBy: await queries.selectCitedBy(tx, companyId, id),
});

/** @param {CallerTx} tx @param {string} id */
export const ofHeld = async (tx, id) => citationsOf(tx, id, await requireHeld(tx, id));

/** @param {Tx} tx @param {string} id */
export const ofHosted = async (tx, id) => citationsOf(tx, id, await hostedFile(tx, id));

/** @param {Tx} tx @param {string} companyId */
export const flaggedIn = async (tx, companyId) => ({ items: await queries.selectFlagged(tx, companyId) });

/**
 * @param {Context} ctx @param {Tx} tx @param {{ id: string, companyId: string }} document Locked.
 * @param {string} citedId @param {number | null} citedVersion Null ends the citation.
 */
async function setCitation({ live }, tx, document, citedId, citedVersion) {
  const { id, companyId } = document;
  const cites = await queries.selectCites(tx, companyId, [id]);
  const before = cites.find((one) => one.citedId === citedId)?.citedVersion ?? null;
  if (before !== citedVersion) {
    if (!before && cites.length >= CITATIONS_MAX) {
      throw new Refusal('too_large', `A document can cite at most ${CITATIONS_MAX} others.`, 'citedId');
    }
    await queries.insertEvent(tx, document, citedId, citedVersion);
    if (citedVersion) await audit(tx, companyId, 'document.citation_set', id, { citedId, citedVersion });
    else await audit(tx, companyId, 'document.citation_removed', id, { citedId });
    const holders = await queries.selectHoldersOfBoth(tx, id, citedId);
    live.changed(
      tx,
      companyId,
      'documents',
      holders.map((holder) => holder.membershipId),
    );
  }
  return citationsOf(tx, id, document);
}

/** @param {Context} ctx @param {Tx} tx @param {string} id @param {{ citedId: string, citedVersion: number }} citation */
export async function cite(ctx, tx, id, { citedId, citedVersion }) {
  const document = await requirePublished(tx, id);
  if (citedId === id) throw new Refusal('invalid_request', 'A document cannot cite itself.', 'citedId');
  const cited = await findDocument(tx, citedId, citedVersion);
  // A host of two companies can read the documents of both.
  if (cited?.companyId !== document.companyId) {
    throw new Refusal('invalid_request', 'This company has no such document or version to cite.', 'citedId');
  }
  if (cited.status === 'withdrawn')
    throw new Refusal('conflict', 'A withdrawn document cannot be cited.', 'citedId');
  return setCitation(ctx, tx, document, citedId, citedVersion);
}

/** @param {Context} ctx @param {Tx} tx @param {string} id @param {string} citedId */
export const removeCitation = async (ctx, tx, id, citedId) =>
  setCitation(ctx, tx, await requirePublished(tx, id), citedId, null);
