import { expiringThrough } from '@shared-compliance/contract/validity';
import sql, { join } from 'sql-template-tag';
import { selectCountedPage } from '../../db/paging.js';
import { matches } from '../../db/search.js';
import { factsOf } from '../documents/facts.js';

/**
 * @import { listHostedDocuments } from '@shared-compliance/contract/host/library'
 * @import { Parsed } from '@shared-compliance/contract/route'
 * @import { Sql } from 'sql-template-tag'
 * @import { Tx } from '../../db/database.js'
 * @import { Listing, Paging } from '../../db/paging.js'
 * @typedef {Parsed<typeof listHostedDocuments, 'query'>} DocumentQuery
 */

// The conditions below are on `doc`. The embedded database keeps no statistics, so they use subqueries
// whose plan does not depend on any: a lookup for each document, or under `is true` one hashed set.

/** @param {Sql} column */
const ofVersion = (column) =>
  sql`(select ${column} from document_versions v where v.document_id = doc.id and v.version = doc.version)`;

export const VALID_UNTIL = ofVersion(sql`(v.details ->> 'validUntil')::date`);
const SEARCHED = sql`doc.title || ${ofVersion(sql`concat_ws(' ', '', v.details ->> 'reference', v.details ->> 'product',
  v.details ->> 'lot', v.details ->> 'language', v.details ->> 'assessor', v.details ->> 'validUntil')`)}`;

/**
 * On deliveries `d`. For a published document it means `state = 'current'`. Written that way, a lookup by
 * document may be planned as a scan of the whole partial index that serves guests.
 */
export const HELD = sql`d.state <> 'removed'`;

export const PUBLISHED = sql`doc.status = 'published'`;

/** Someone whose access was revoked never will open it, so nobody waits for them. @param {Sql} condition On deliveries `d`. */
const waitsFor = (condition) => sql`(
  select true from deliveries d
  where d.document_id = doc.id and ${HELD} and d.read_at is null and ${condition}
    and (select status from memberships where id = d.membership_id) <> 'revoked' limit 1)`;

export const WAITING = waitsFor(sql`true`);
export const READ_ONLY_EARLIER = sql`doc.version > 1 and ${waitsFor(sql`(
  select true from delivery_events e
  where e.document_id = d.document_id and e.membership_id = d.membership_id and e.kind = 'opened' limit 1)`)}`;

/** Dates in ISO 8601 compare as text. @param {string} companyId @param {'expiring' | 'expired'} validity @param {string} today */
export const hasValidity = (companyId, validity, today) => sql`((doc.id, doc.version) in (
  select document_id, version from document_versions where company_id = ${companyId} and details ->> 'validUntil'
    ${validity === 'expired' ? sql`< ${today}` : sql`between ${today} and ${expiringThrough(today)}`})) is true`;

/** @param {Sql} members On memberships `m`. @param {Sql} deliveries On their deliveries `d`. */
const sentTo = (members, deliveries) => sql`(doc.id in (
  select unnest(array(select document_id from deliveries d where d.membership_id = m.id and ${deliveries}))
  from memberships m where ${members})) is true`;

/** @param {string} companyId @param {Sql[]} conditions */
export const documentsOf = (companyId, conditions) =>
  sql`from documents doc where ${join([sql`doc.company_id = ${companyId}`, ...conditions], ' and ')}`;

const READERS = sql`from deliveries d where document_id = page.id and ${HELD}`;

/**
 * A page of HostedDocuments.
 * @param {Tx} tx @param {Omit<Listing, 'extras'>} listing Its rows have the columns of `documents`. @param {Paging} paging
 */
export async function selectHosted(tx, listing, paging) {
  const extras = sql`
    (select json_build_object('issuerName', issuer_name, 'sha256', sha256, 'fileSizeBytes', file_size_bytes,
        'pageCount', page_count, 'reason', reason, 'details', details)
      from document_versions v where v.document_id = page.id and v.version = page.version) as file,
    (select json_build_object('recipientCount', count(*), 'openedCount', count(read_at)) ${READERS}) as readers`;
  const page = await selectCountedPage(tx, { ...listing, extras }, paging);
  return {
    ...page,
    items: page.items.map((row) => ({ ...factsOf({ ...row, ...row.file }, 'host'), ...row.readers })),
  };
}

export const BY_PUBLICATION = /** @type {const} */ ({ published_at: 'timestamptz', id: 'uuid' });

/** @param {Tx} tx @param {Sql} documents @param {Paging} paging */
const selectNewest = (tx, documents, paging) =>
  selectHosted(tx, { rows: sql`select doc.* ${documents}`, order: BY_PUBLICATION, descending: true }, paging);

/** @param {Tx} tx @param {string} companyId @param {DocumentQuery} query @param {string} today */
export function selectDocuments(tx, companyId, query, today) {
  const { search, type, status, opened, validity, membershipId, organisationId } = query;
  const conditions = [
    matches(SEARCHED, search),
    type && sql`doc.type = ${type}`,
    status && sql`doc.status = ${status}`,
    (opened || validity) && PUBLISHED,
    opened && (opened === 'waiting' ? WAITING : sql`${WAITING} is null`),
    validity && hasValidity(companyId, validity, today),
    membershipId && sentTo(sql`m.id = ${membershipId}`, HELD),
    organisationId && sentTo(sql`m.organisation_id = ${organisationId}`, HELD),
  ];
  return selectNewest(
    tx,
    documentsOf(
      companyId,
      conditions.flatMap((condition) => condition || []),
    ),
    query,
  );
}

/**
 * Former colleagues count, since a newcomer often replaces one. What a colleague received before being
 * moved into the organisation does not, nor does a document that was taken back from this customer.
 * @param {{ id: string, companyId: string, organisationId: string | null }} customer
 */
const earlierFor = ({ id, companyId, organisationId }) =>
  documentsOf(companyId, [
    PUBLISHED,
    sentTo(
      sql`m.organisation_id = ${organisationId}`,
      sql`d.state = 'current' and (m.moved_at is null or m.moved_at < (
        select min(at) from delivery_events e where e.document_id = d.document_id and e.membership_id = m.id))`,
    ),
    sql`not (${sentTo(sql`m.id = ${id}`, sql`true`)})`,
  ]);

/** @param {Tx} tx @param {Parameters<typeof earlierFor>[0]} customer @param {Paging} paging */
export const selectEarlier = (tx, customer, paging) => selectNewest(tx, earlierFor(customer), paging);

/** @param {Tx} tx @param {Parameters<typeof earlierFor>[0]} customer @param {string[]} ids @returns {Promise<{ id: string }[]>} */
export const earlierAmong = (tx, customer, ids) =>
  tx.rows(sql`select doc.id ${earlierFor(customer)} and doc.id = any (${ids})`);
