import sql from 'sql-template-tag';

/**
 * @import { CallerTx, Tx } from '../../db/database.js'
 * @import { Reader } from './kinds.js'
 */

/**
 * Notes that people should hear of something by push or mail.
 * @param {Tx} tx
 * @param {{ companyId: string, kind: string, subjectId: string }} notice kinds.js lists the kinds.
 * @param {(string | null)[]} membershipIds Null stands for the host team.
 */
export const addNotices = (tx, { companyId, kind, subjectId }, membershipIds) =>
  tx.rows(sql`
    insert into notices (company_id, membership_id, kind, subject_id, created_at)
    select ${companyId}, unnest(${membershipIds}::uuid[]), ${kind}, ${subjectId}, ${tx.now}`);

/** @param {Tx} tx @param {string} pushToken */
export const insertOwnDevice = (tx, pushToken) => tx.rows(sql`select register_device(${pushToken})`);

/** @param {CallerTx} tx */
export const deleteOwnDevice = (tx) =>
  tx.rows(sql`delete from devices where session_id = ${tx.caller.sessionId}`);

/** @param {Tx} tx @param {string} pushToken */
export const deleteToken = (tx, pushToken) =>
  tx.rows(sql`delete from devices where push_token = ${pushToken}`);

/** @param {Tx} tx @param {Reader} reader @returns {Promise<{ enabled: boolean }>} */
export const findMailPreference = (tx, { membershipId }) =>
  tx.row(
    sql`select coalesce(bool_and(enabled), true) as enabled from mail_preferences where membership_id = ${membershipId}`,
  );

/** @param {Tx} tx @param {Reader} reader @param {boolean} enabled */
export const saveMailPreference = (tx, { companyId, membershipId }, enabled) =>
  tx.rows(sql`
    insert into mail_preferences (membership_id, company_id, enabled) values (${membershipId}, ${companyId}, ${enabled})
    on conflict (membership_id, company_id) do update set enabled = ${enabled}`);

/** @param {Tx} tx @param {Reader} reader @returns {Promise<{ enabled: boolean, unsubscribeId: string }>} */
export const ensureMailPreference = (tx, { companyId, membershipId }) =>
  tx.row(sql`
    insert into mail_preferences (membership_id, company_id) values (${membershipId}, ${companyId})
    on conflict (membership_id, company_id) do update set enabled = mail_preferences.enabled
    returning enabled, unsubscribe_id`);

/** @param {Tx} tx @param {string} unsubscribeId @returns {Promise<Reader & { enabled: boolean } | undefined>} */
export const findSubscription = (tx, unsubscribeId) =>
  tx.row(
    sql`select company_id, membership_id, enabled from mail_preferences where unsubscribe_id = ${unsubscribeId}`,
  );
