import { ERASURE_DAYS } from '@shared-compliance/contract/account';
import sql from 'sql-template-tag';

/**
 * @import { Deletion } from '@shared-compliance/contract/account'
 * @import { Language } from '@shared-compliance/contract/fields'
 * @import { DeletionRequest } from '@shared-compliance/contract/host/deletions'
 * @import { Tx } from '../../db/database.js'
 * @typedef {{ id: string, email: string, language: Language | null }} Addressee
 */

const REQUESTS = sql`
  select r.*, m.id, m.role, m.display_name, m.invited_email, coalesce(o.name, '') as organisation
  from deletion_requests r
  join memberships m on m.id = r.membership_id
  left join organisations o on o.id = m.organisation_id`;

/** @param {Tx} tx @param {string} userId @returns {Promise<Deletion | undefined>} */
export const findDeletion = (tx, userId) =>
  tx.row(sql`select * from account_deletions where user_id = ${userId}`);

/**
 * The name of a company whose other hosts, if any, are all leaving too. Its hosts stay locked, so that two
 * cannot leave at once.
 * @param {Tx} tx @param {string} email @returns {Promise<string | undefined>}
 */
export async function companyLeftWithoutHost(tx, email) {
  const hosts = sql`memberships where role = 'host' and status <> 'revoked'`;
  const theirs = sql`select company_id from ${hosts} and invited_email = ${email}`;
  await tx.rows(sql`select from ${hosts} and company_id in (${theirs}) order by id for no key update`);
  const company = await tx.row(sql`
    select name from companies where id in (${theirs}) and not exists (
      select from ${hosts} and company_id = companies.id and invited_email <> ${email}
        and not exists (select from account_deletions d where d.user_id = memberships.user_id))`);
  return company?.name;
}

/** @param {Tx} tx @param {string} userId @returns {Promise<object | undefined>} Undefined if it was there already. */
export const insertDeletion = (tx, userId) =>
  tx.row(sql`
    insert into account_deletions (user_id, requested_at, due_at)
    values (${userId}, ${tx.now}, ${tx.now}::timestamptz + make_interval(hours => ${ERASURE_DAYS * 24}))
    on conflict do nothing returning true`);

/** @param {Tx} tx @param {{ id: string, email: string }} user @returns {Promise<{ companyId: string, membershipId: string }[]>} */
export const insertRequests = (tx, user) =>
  tx.rows(sql`
    insert into deletion_requests (membership_id, company_id, user_id, requested_at, due_at)
    select m.id, m.company_id, d.user_id, d.requested_at, d.due_at from account_deletions d, memberships m
    where d.user_id = ${user.id} and m.invited_email = ${user.email} and m.status <> 'revoked'
    returning company_id, membership_id`);

/** @param {Tx} tx @param {string} userId @returns {Promise<string[]>} */
export const deleteSessions = async (tx, userId) =>
  (await tx.rows(sql`delete from sessions where user_id = ${userId} returning id`)).map(({ id }) => id);

/** @param {Tx} tx @param {string} userId @returns {Promise<string[]>} The companies that had been asked. */
export async function deleteDeletion(tx, userId) {
  const asked = await tx.rows(
    sql`select distinct company_id from deletion_requests where user_id = ${userId}`,
  );
  await tx.rows(sql`delete from account_deletions where user_id = ${userId}`);
  return asked.map(({ companyId }) => companyId);
}

/** @param {Tx} tx @param {string} companyId @returns {Promise<DeletionRequest[]>} */
export const selectRequests = (tx, companyId) =>
  tx.rows(sql`${REQUESTS} where r.company_id = ${companyId} order by r.requested_at, m.id`);

/** @param {Tx} tx @param {string} membershipId @returns {Promise<DeletionRequest & { companyId: string, userId: string } | undefined>} */
export const findRequest = (tx, membershipId) =>
  tx.row(sql`${REQUESTS} where r.membership_id = ${membershipId} for no key update of r`);

/** @param {Tx} tx @param {string} companyId @param {string} membershipId */
export const markConfirmed = (tx, companyId, membershipId) =>
  tx.rows(sql`
    update deletion_requests set confirmed_at = ${tx.now} where company_id = ${companyId} and membership_id = ${membershipId}`);

/** @param {Tx} tx */
const isErasable = (tx) => sql`(d.due_at <= ${tx.now} or not exists (
  select from deletion_requests r where r.user_id = d.user_id and r.confirmed_at is null))`;

/** @param {Tx} tx @returns {Promise<{ userId: string }[]>} */
export const selectErasable = (tx) =>
  tx.rows(sql`select user_id from account_deletions d where ${isErasable(tx)}`);

/** Locked, so that a cancellation comes wholly before or after. @param {Tx} tx @param {string} userId @returns {Promise<Addressee | undefined>} */
export const lockErasable = (tx, userId) =>
  tx.row(sql`
    select u.id, u.email, u.language from account_deletions d join users u on u.id = d.user_id
    where d.user_id = ${userId} and ${isErasable(tx)} for update of d`);

/** @param {Tx} tx @param {string} userId @returns {Promise<Addressee & { dueAt: string | null } | undefined>} */
export const findAddressee = (tx, userId) =>
  tx.row(sql`
    select id, email, language, due_at from users left join account_deletions on user_id = id where id = ${userId}`);

/** @param {Tx} tx @param {Addressee} user @returns {Promise<string>} */
export async function insertFarewell(tx, { email, language }) {
  const { id } = await tx.row(sql`
    insert into farewells (email, language, created_at) values (${email}, ${language}, ${tx.now}) returning id`);
  return id;
}

/** @param {Tx} tx @param {string} id @returns {Promise<Addressee | undefined>} */
export const findFarewell = (tx, id) => tx.row(sql`select * from farewells where id = ${id}`);

/** @param {Tx} tx @param {string} id */
export const deleteFarewell = (tx, id) => tx.rows(sql`delete from farewells where id = ${id}`);

/** The queue has given up on a mail by then. @param {Tx} tx */
export const deleteUndeliverableFarewells = (tx) =>
  tx.rows(sql`delete from farewells where created_at < ${tx.now}::timestamptz - interval '2 days'`);
