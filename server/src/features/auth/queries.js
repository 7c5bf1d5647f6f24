import {
  SESSION_IDLE_DAYS,
  SIGN_IN_CODE_ATTEMPTS,
  SIGN_IN_MAIL_WINDOW_MINUTES,
  SIGN_IN_VALID_MINUTES,
} from '@shared-compliance/contract/limits';
import sql from 'sql-template-tag';

/**
 * @import { Scope, User } from '@shared-compliance/contract/auth'
 * @import { Language } from '@shared-compliance/contract/fields'
 * @import { Tx } from '../../db/database.js'
 * @typedef {{ displayName: string, organisation: string, language: Language | null }} Profile
 */

const DAY_MINUTES = 24 * 60;

/** @param {Tx} tx @param {number} minutes */
const inMinutes = (tx, minutes) => new Date(tx.now.getTime() + minutes * 60_000);

/** @param {Tx} tx */
const unspent = (tx) => sql`spent_at is null and expires_at > ${tx.now}`;

/** Makes an address's limits hold when requests race. @param {Tx} tx @param {string} email */
export const lockAddress = (tx, email) =>
  tx.rows(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`);

/**
 * Any live membership allows a guest session; only a host's allows a host session.
 * @param {Tx} tx @param {string} email @param {Scope} scope
 * @returns {Promise<Profile | undefined>}
 */
export const firstInvitation = (tx, email, scope) =>
  tx.row(sql`
    select m.display_name, coalesce(o.name, c.name) as organisation, m.language
    from memberships m join companies c on c.id = m.company_id left join organisations o on o.id = m.organisation_id
    where m.invited_email = ${email} and m.status <> 'revoked' and m.role in ('host', ${scope})
    order by m.invited_at limit 1`);

/** @param {Tx} tx @param {string} email @returns {Promise<number>} */
export async function countRecentChallenges(tx, email) {
  const { count } = await tx.row(sql`
    select count(*) from sign_in_challenges
    where email = ${email} and created_at > ${inMinutes(tx, -SIGN_IN_MAIL_WINDOW_MINUTES)}`);
  return count;
}

/** @param {Tx} tx @param {string} email @returns {Promise<number>} */
export async function countRecentFailures(tx, email) {
  const { count } = await tx.row(sql`
    select coalesce(sum(failures), 0) as count from sign_in_challenges
    where email = ${email} and expires_at > ${inMinutes(tx, -DAY_MINUTES)}`);
  return count;
}

/** @param {Tx} tx @param {{ email: string, scope: Scope, language?: Language }} request @returns {Promise<string>} */
export async function insertChallenge(tx, { email, scope, language }) {
  const { id } = await tx.row(sql`
    insert into sign_in_challenges (email, scope, language, created_at)
    values (${email}, ${scope}, coalesce(${language}, (select language from users where email = ${email})), ${tx.now})
    returning id`);
  return id;
}

/**
 * @param {Tx} tx @param {string} id @param {{ tokenHash: Buffer, codeHash: Buffer }} secrets
 * @returns {Promise<{ email: string, scope: Scope, language: Language | null } | undefined>}
 */
export const armChallenge = (tx, id, { tokenHash, codeHash }) =>
  tx.row(sql`
    update sign_in_challenges
    set token_hash = ${tokenHash}, code_hash = ${codeHash}, expires_at = ${inMinutes(tx, SIGN_IN_VALID_MINUTES)}
    where id = ${id} and spent_at is null returning email, scope, language`);

/** @param {Tx} tx @param {import('sql-template-tag').Sql} match @returns {Promise<string | undefined>} The address proved. */
const spend = async (tx, match) =>
  (
    await tx.row(
      sql`update sign_in_challenges set spent_at = ${tx.now} where ${match} and ${unspent(tx)} returning email`,
    )
  )?.email;

/** @param {Tx} tx @param {Buffer} tokenHash */
export const spendByToken = (tx, tokenHash) => spend(tx, sql`token_hash = ${tokenHash}`);

/** @param {Tx} tx @param {string} email @param {Buffer} codeHash */
export const spendByCode = (tx, email, codeHash) =>
  spend(tx, sql`email = ${email} and code_hash = ${codeHash} and attempts < ${SIGN_IN_CODE_ATTEMPTS}`);

/** @param {Tx} tx @param {string} email */
export const recordFailure = (tx, email) =>
  tx.rows(sql`
    with live as (
      select id, row_number() over (order by expires_at desc) as n from sign_in_challenges
      where email = ${email} and ${unspent(tx)})
    update sign_in_challenges c set attempts = attempts + 1, failures = failures + (live.n = 1)::int
    from live where c.id = live.id`);

/** @param {Tx} tx @param {string} email @param {Profile} profile @returns {Promise<User>} */
export const ensureUser = (tx, email, { displayName, organisation, language }) =>
  tx.row(sql`
    insert into users (email, display_name, organisation, language, created_at)
    values (${email}, ${displayName}, ${organisation}, ${language}, ${tx.now})
    on conflict (email) do update set email = excluded.email returning *`);

/** @param {Tx} tx @param {User} user */
export const activateInvitations = (tx, user) =>
  tx.rows(sql`
    update memberships set status = 'active', user_id = ${user.id}
    where invited_email = ${user.email} and status = 'invited'`);

/** @param {Tx} tx @param {{ tokenHash: Buffer, scope: Scope, userId: string }} session */
export const insertSession = (tx, { tokenHash, scope, userId }) =>
  tx.rows(sql`
    insert into sessions (token_hash, scope, user_id, created_at, last_used_at, expires_at)
    values (${tokenHash}, ${scope}, ${userId}, ${tx.now}, ${tx.now}, ${inMinutes(tx, SESSION_IDLE_DAYS * DAY_MINUTES)})`);

/** @param {Tx} tx @param {string} id */
export const deleteSession = (tx, id) => tx.rows(sql`delete from sessions where id = ${id}`);

/** @param {Tx} tx @param {string} id @returns {Promise<User>} */
export const findUser = (tx, id) => tx.row(sql`select * from users where id = ${id}`);

/** @param {Tx} tx @param {string} id @param {Language} language */
export const updateLanguage = (tx, id, language) =>
  tx.rows(sql`update users set language = ${language} where id = ${id}`);

/** Challenges outlive their expiry, because the daily limit on wrong codes counts them. @param {Tx} tx */
export async function deleteExpired(tx) {
  await tx.rows(sql`delete from sessions where expires_at < ${tx.now}`);
  await tx.rows(
    sql`delete from sign_in_challenges where coalesce(expires_at, created_at) < ${inMinutes(tx, -2 * DAY_MINUTES)}`,
  );
}
