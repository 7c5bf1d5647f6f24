import { dayEndsAt, dayOpensAt } from '@shared-compliance/contract/visit-day';
import sql from 'sql-template-tag';
import { selectCountedPage } from '../../db/paging.js';
import { matches } from '../../db/search.js';
import { PASS_JSON } from '../passes/queries.js';
import { dayOf } from './facts.js';
import { VISIT_COLUMNS } from './queries.js';

/**
 * @import { HostedVisit, listHostedVisits, VisitGuest } from '@shared-compliance/contract/host/visits'
 * @import { Parsed } from '@shared-compliance/contract/route'
 * @import { Tx } from '../../db/database.js'
 * @import { PassRow } from '../passes/queries.js'
 * @import { VisitRow } from './facts.js'
 * @typedef {Parsed<typeof listHostedVisits, 'query'>} Filters
 * @typedef {Pick<VisitGuest, 'membershipId' | 'displayName' | 'organisation' | 'revoked' | 'rulesAcknowledgedAt'>
 *   & { passes: PassRow[] }} GuestRow
 * @typedef {VisitRow & { guests: GuestRow[], documents: HostedVisit['documents'] }} HostedRow
 */

const GUESTS = sql`
  visit_guests g join memberships m on m.id = g.membership_id join organisations o on o.id = m.organisation_id`;

const EXTRAS = sql`
  to_json(array(
    select json_build_object(
      'membershipId', m.id, 'displayName', m.display_name, 'organisation', o.name, 'revoked', m.status = 'revoked',
      'rulesAcknowledgedAt', case when g.acknowledged_version = page.rules_version then iso(g.acknowledged_at) end,
      'passes', array(
        select ${PASS_JSON} from passes p
        where p.visit_id = page.id and p.membership_id = m.id and p.visit_date = page.visit_date order by p.serial))
    from ${GUESTS} where g.visit_id = page.id order by o.name_key, m.display_name, m.id
  )) as guests,
  to_json(array(
    select json_build_object('id', doc.id, 'title', doc.title, 'unsentTo', array(
      select g.membership_id from visit_guests g where g.visit_id = page.id and (
        select state from deliveries where document_id = doc.id and membership_id = g.membership_id
      ) is distinct from 'current'))
    from visit_documents l join documents doc on doc.id = l.document_id
    where l.visit_id = page.id and doc.status = 'published' order by l.position
  )) as documents`;

/** @param {Tx} tx @param {string} id @returns {Promise<HostedRow | undefined>} */
export const findHosted = (tx, id) =>
  tx.row(sql`select page.*, ${EXTRAS} from (select ${VISIT_COLUMNS} from visits v where v.id = ${id}) page`);

/**
 * @param {Tx} tx @param {string} companyId @param {Filters} filters
 * @returns {Promise<{ items: HostedRow[], cursor: string | null, hasMore: boolean, total: number }>}
 */
export function selectHosted(tx, companyId, { when, date, search, ...paging }) {
  const upcoming = sql`v.status = 'scheduled' and v.ends_at > ${tx.now}`;
  const periods = {
    all: sql`true`,
    upcoming,
    today: sql`${upcoming} and v.opens_at <= ${tx.now}`,
    past: sql`v.status <> 'cancelled' and v.ends_at <= ${tx.now}`,
    cancelled: sql`v.status = 'cancelled'`,
  };
  const words = sql`concat_ws(' ', v.site_name,
    (select string_agg(m.display_name || ' ' || o.name, ' ') from ${GUESTS} where g.visit_id = v.id))`;
  const rows = sql`
    select ${VISIT_COLUMNS}, v.opens_at, coalesce(v.plan #>> '{stops,0,time}', '') as first_stop from visits v
    where v.company_id = ${companyId} and ${periods[when ?? 'all']} and ${matches(words, search)}
      and ${date ? sql`v.visit_date = ${date} and v.status <> 'cancelled'` : sql`true`}`;
  const descending = !date && when !== 'upcoming' && when !== 'today';
  return selectCountedPage(
    tx,
    { rows, order: { opens_at: 'timestamptz', first_stop: 'text', id: 'uuid' }, descending, extras: EXTRAS },
    paging,
  );
}

/** Adds a visit, or replaces what it says. @param {Tx} tx @param {VisitRow} row */
export const saveVisit = (tx, row) =>
  tx.rows(sql`
    insert into visits (id, company_id, site_id, site, visit_date, opens_at, ends_at, status, plan, rules_version, changed_at)
    values (${row.id}, ${row.companyId}, ${row.siteId}, ${row.site}, ${row.visitDate},
      ${new Date(dayOpensAt(dayOf(row)))}, ${new Date(dayEndsAt(dayOf(row)))}, ${row.status}, ${row.plan},
      ${row.rulesVersion}, ${row.changedAt})
    on conflict (id) do update set
      site_id = excluded.site_id, site = excluded.site, visit_date = excluded.visit_date,
      opens_at = excluded.opens_at, ends_at = excluded.ends_at, status = excluded.status, plan = excluded.plan,
      rules_version = excluded.rules_version, changed_at = excluded.changed_at`);

/** @param {Tx} tx @param {VisitRow} visit @param {string[]} membershipIds */
export const insertGuests = (tx, { id, companyId }, membershipIds) =>
  tx.rows(sql`
    insert into visit_guests (visit_id, membership_id, company_id)
    select ${id}, unnest(${membershipIds}::uuid[]), ${companyId}`);

/** @param {Tx} tx @param {VisitRow} visit @param {string[]} membershipIds */
export const deleteGuests = (tx, { id }, membershipIds) =>
  tx.rows(sql`delete from visit_guests where visit_id = ${id} and membership_id = any (${membershipIds})`);

/**
 * Replaces a visit's links with those of `documentIds` that the company has published, and returns them.
 * @param {Tx} tx @param {VisitRow} visit @param {string[]} documentIds @returns {Promise<{ documentId: string }[]>}
 */
export async function replaceDocuments(tx, { id, companyId }, documentIds) {
  await tx.rows(sql`delete from visit_documents where visit_id = ${id}`);
  return tx.rows(sql`
    insert into visit_documents (visit_id, document_id, company_id, position)
    select ${id}, doc.id, doc.company_id, array_position(${documentIds}::uuid[], doc.id) from documents doc
    where doc.id = any (${documentIds}) and doc.company_id = ${companyId} and doc.status = 'published'
    returning document_id`);
}

/** @param {Tx} tx @param {string} companyId @param {number} limit @returns {Promise<{ id: string }[]>} */
export const newestDocuments = (tx, companyId, limit) =>
  tx.rows(sql`
    select id from documents where company_id = ${companyId} and status = 'published'
    order by published_at desc limit ${limit}`);
