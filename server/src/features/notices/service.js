import { membershipIn } from '../../db/database.js';
import { personOf } from '../auth/service.js';
import { findProfile } from './digest-queries.js';
import * as queries from './queries.js';

/** @import { CallerTx, Tx } from '../../db/database.js' */

export { deleteOwnDevice as stopPushing, insertOwnDevice as startPushing } from './queries.js';

/** @param {CallerTx} tx @param {string} companyId One of the caller's. */
function readerIn(tx, companyId) {
  personOf(tx);
  return { companyId, membershipId: /** @type {string} */ (membershipIn(tx.caller, companyId)) };
}

/** @param {CallerTx} tx @param {string} companyId */
export const mailPreference = (tx, companyId) => queries.findMailPreference(tx, readerIn(tx, companyId));

/** @param {CallerTx} tx @param {string} companyId @param {boolean} enabled */
export async function chooseMail(tx, companyId, enabled) {
  await queries.saveMailPreference(tx, readerIn(tx, companyId), enabled);
  return { enabled };
}

/** Whose mail an unsubscribe link controls, if anyone's. @param {Tx} tx @param {string} unsubscribeId */
export async function subscription(tx, unsubscribeId) {
  const found = await queries.findSubscription(tx, unsubscribeId);
  const profile = found && (await findProfile(tx, found.membershipId));
  return profile && { ...profile, ...found };
}

/** @param {Tx} tx @param {string} unsubscribeId */
export async function endSubscription(tx, unsubscribeId) {
  const found = await subscription(tx, unsubscribeId);
  if (found) await queries.saveMailPreference(tx, found, false);
  return found && { ...found, enabled: false };
}
