import sql from 'sql-template-tag';

/**
 * @import { VisitorPass } from '@shared-compliance/contract/passes'
 * @import { Sql } from 'sql-template-tag'
 * @import { CallerTx, Tx } from '../../db/database.js'
 * @typedef {Omit<VisitorPass, 'userId'> & { companyId: string, membershipId: string, serial: number }} PassRow
 * @typedef {{ visitId: string, membershipIds?: string[] } | { visitId?: string, membershipIds: string[] }} Holders
 */

/** A PassRow, from passes as `p`. */
export const PASS_JSON = sql`json_build_object(
  'id', p.id, 'companyId', p.company_id, 'visitId', p.visit_id, 'membershipId', p.membership_id, 'serial', p.serial,
  'passCode', p.pass_code, 'state', p.state, 'armedAt', iso(p.armed_at), 'expiresAt', iso(p.expires_at),
  'arrivedAt', iso(p.arrived_at), 'arrivalMethod', p.arrival_method,
  'endedAt', iso(p.ended_at), 'endReason', p.end_reason)`;

/** @param {Tx} tx @param {Sql} condition @param {number} [limit] @returns {Promise<PassRow[]>} */
async function lockPasses(tx, condition, limit) {
  const rows = await tx.rows(sql`
    select ${PASS_JSON} as pass from passes p where ${condition} order by p.id limit ${limit} for no key update`);
  return rows.map(({ pass }) => pass);
}

/** @param {CallerTx} tx @param {string} id @returns {Promise<PassRow | undefined>} */
export const lockOwnPass = async (tx, id) =>
  (await lockPasses(tx, sql`p.id = ${id} and p.membership_id = any (${tx.caller.membershipIds})`))[0];

/** @param {Tx} tx @param {Holders} holders */
export const lockUnended = (tx, { visitId, membershipIds }) =>
  lockPasses(
    tx,
    sql`p.state <> 'ended' and ${visitId ? sql`p.visit_id = ${visitId}` : sql`true`}
      and ${membershipIds ? sql`p.membership_id = any (${membershipIds})` : sql`true`}`,
  );

/** @param {Tx} tx @param {number} limit */
export const lockExpired = (tx, limit) =>
  lockPasses(tx, sql`p.state <> 'ended' and p.expires_at <= ${tx.now}`, limit);

/**
 * @param {Tx} tx
 * @param {{ id: string, companyId: string, membershipId: string, visitDate: string }} visit
 * @param {{ serial: number, passCode: string, expiresAt: Date }} pass
 * @returns {Promise<PassRow | undefined>} Nothing if the code is taken.
 */
export async function insertPass(
  tx,
  { id, companyId, membershipId, visitDate },
  { serial, passCode, expiresAt },
) {
  const row = await tx.row(sql`
    insert into passes as p (company_id, visit_id, membership_id, serial, visit_date, pass_code, state, armed_at, expires_at)
    values (${companyId}, ${id}, ${membershipId}, ${serial}, ${visitDate}, ${passCode}, 'armed', ${tx.now}, ${expiresAt})
    on conflict (company_id, pass_code) do nothing returning ${PASS_JSON} as pass`);
  return row?.pass;
}

/** @param {Tx} tx @param {PassRow} pass */
export const savePass = (tx, { id, state, arrivedAt, arrivalMethod, endedAt, endReason }) =>
  tx.rows(sql`
    update passes set state = ${state}, arrived_at = ${arrivedAt}, arrival_method = ${arrivalMethod},
      ended_at = ${endedAt}, end_reason = ${endReason}
    where id = ${id}`);

/** Follows a change of time zone. @param {Tx} tx @param {string} visitId @param {Date} expiresAt */
export const setExpiry = (tx, visitId, expiresAt) =>
  tx.rows(sql`
    update passes set expires_at = ${expiresAt}
    where visit_id = ${visitId} and state <> 'ended' and expires_at <> ${expiresAt}`);
