import sql from 'sql-template-tag';

/**
 * @import { Sql } from 'sql-template-tag'
 * @import { Tx } from '../../db/database.js'
 * @import { DocumentRow } from './facts.js'
 */

/** @param {Tx} tx @param {Sql} query @returns {Promise<string[]>} */
const membershipIdsFrom = async (tx, query) => (await tx.rows(query)).map((row) => row.membershipId);

/** @param {Tx} tx @param {{ id: string, companyId: string }} document @param {string[]} membershipIds */
export const queueDeliveries = (tx, { id, companyId }, membershipIds) =>
  tx.rows(sql`
    insert into pending_deliveries (document_id, membership_id, company_id)
    select ${id}, unnest(${membershipIds}::uuid[]), ${companyId} on conflict do nothing`);

/** Queues everyone who holds the document now, after it has changed. @param {Tx} tx @param {string} id */
export const queueHolders = (tx, id) =>
  tx.rows(sql`
    insert into pending_deliveries (document_id, membership_id, company_id)
    select document_id, membership_id, company_id from deliveries where document_id = ${id} and state = 'current'
    on conflict do nothing`);

/** Those who hold the document or are about to. @param {Tx} tx @param {string} id @returns {Promise<number>} */
export async function countRecipients(tx, id) {
  const { count } = await tx.row(sql`
    select count(*) from (
      select membership_id from deliveries where document_id = ${id} and state = 'current'
      union select membership_id from pending_deliveries where document_id = ${id}) everyone`);
  return count;
}

/** @param {Tx} tx @returns {Promise<{ documentId: string }[]>} */
export const pendingDocuments = (tx) => tx.rows(sql`select distinct document_id from pending_deliveries`);

/** @param {Tx} tx @param {string} id @param {number} limit */
export const takePending = (tx, id, limit) =>
  membershipIdsFrom(
    tx,
    sql`
    delete from pending_deliveries where document_id = ${id} and membership_id = any (array(
      select membership_id from pending_deliveries where document_id = ${id} order by membership_id limit ${limit}))
    returning membership_id`,
  );

/** @param {Tx} tx @param {string} id @param {string} membershipId */
export const dropPending = (tx, id, membershipId) =>
  tx.rows(sql`delete from pending_deliveries where document_id = ${id} and membership_id = ${membershipId}`);

/**
 * Advances the feeds of the memberships that a query selects, as `(membership_id, company_id, seq)`.
 * They are locked in order, so that two documents being delivered at once cannot deadlock.
 * @param {Sql} selected
 */
const advanceFeeds = (selected) => sql`
  update feeds set seq = seq + 1 where membership_id = any (array(
    select membership_id from feeds where membership_id = any (array(${selected}))
    order by membership_id for no key update))
  returning membership_id, company_id, seq`;

/**
 * Sends the current version to those who do not hold it yet, and returns them. Someone who was removed
 * and added again keeps the time they first opened it.
 * @param {Tx} tx @param {DocumentRow} document @param {string} factsJson @param {string[]} membershipIds
 */
export const sendVersion = (tx, { id, version, publishedAt, details }, factsJson, membershipIds) =>
  membershipIdsFrom(
    tx,
    sql`
    with advanced as (${advanceFeeds(sql`
      select m.id from memberships m
      where m.id = any (${membershipIds}) and m.status <> 'revoked' and (
        select version from deliveries where document_id = ${id} and membership_id = m.id and state = 'current'
      ) is distinct from ${version}`)}
    ), addressed as (
      select advanced.*, (
        select o.name from memberships m join organisations o on o.id = m.organisation_id where m.id = membership_id
      ) as organisation from advanced
    ), delivered as (
      insert into deliveries as d
        (document_id, membership_id, company_id, seq, published_at, version, valid_until, state, item)
      select ${id}, membership_id, company_id, seq, ${publishedAt}, ${version}, ${details.validUntil}, 'current',
        ${factsJson.slice(0, -1)} || ',"recipientOrgName":' || to_json(organisation)::text
      from addressed
      on conflict (document_id, membership_id, company_id) do update set
        seq = excluded.seq, published_at = excluded.published_at, version = excluded.version,
        valid_until = excluded.valid_until, state = 'current', item = excluded.item,
        read_at = case when d.version = excluded.version then d.read_at end
    )
    insert into delivery_events (document_id, membership_id, company_id, at, version, kind, organisation)
    select ${id}, membership_id, company_id, ${tx.now}, ${version}, 'sent', organisation from addressed
    returning membership_id`,
  );

/**
 * Takes a document from those of `membershipIds` who hold it, and returns them.
 * @param {Tx} tx @param {string} id @param {string[]} membershipIds @param {'withdrawn' | 'removed'} state
 */
export const endDeliveries = (tx, id, membershipIds, state) =>
  membershipIdsFrom(
    tx,
    sql`
    with advanced as (${advanceFeeds(sql`
      select membership_id from deliveries
      where document_id = ${id} and membership_id = any (${membershipIds}) and state = 'current'`)}
    ), ended as (
      update deliveries d set state = ${state}, item = null, seq = advanced.seq from advanced
      where d.document_id = ${id} and d.membership_id = any (${membershipIds}) and d.membership_id = advanced.membership_id
      returning d.membership_id, d.company_id, d.version
    )
    insert into delivery_events (document_id, membership_id, company_id, at, version, kind)
    select ${id}, membership_id, company_id, ${tx.now}, version, ${state} from ended
    returning membership_id`,
  );
