import sql, { empty } from 'sql-template-tag';
import { selectPage } from '../../db/paging.js';
import { matches } from '../../db/search.js';
import { HOSTED_MEMBERSHIPS } from '../memberships/queries.js';

/**
 * @import { Customer, listCustomers } from '@shared-compliance/contract/host/customers'
 * @import { Parsed } from '@shared-compliance/contract/route'
 * @import { Tx } from '../../db/database.js'
 * @typedef {Parsed<typeof listCustomers, 'query'>} CustomerQuery
 */

/**
 * Joins one HostedMembership, as `person`. The limit keeps this a lookup by key: as a plain join under a
 * filter that the planner misjudges, it compares every customer with every organisation.
 * @param {import('sql-template-tag').Sql} id
 */
export const personOf = (id) => sql`lateral (${HOSTED_MEMBERSHIPS} where m.id = ${id} limit 1) person`;

/** For rows that have a HostedMembership's columns. */
export const PERSON_TEXT = sql`display_name || ' ' || invited_email || ' ' || organisation`;
export const PERSON_KEYS = sql`lower(organisation) as organisation_key, lower(display_name) as name_key`;
export const PERSON_ORDER = /** @type {const} */ ({ organisation_key: 'text', name_key: 'text', id: 'uuid' });

const RECEIVED = sql`from deliveries where membership_id = page.id and state = 'current'`;
const DOCUMENT_COUNTS = sql`
  (select count(*) ${RECEIVED}) as document_count, (select count(read_at) ${RECEIVED}) as opened_count`;

/** Of someone invited more than once, only the latest membership, and none of someone erased. */
const LISTED = sql`m.role = 'guest' and m.invited_email <> '' and (m.status <> 'revoked' or m.id = (
  select id from memberships
  where company_id = m.company_id and role = 'guest' and invited_email = m.invited_email
  order by revoked_at desc nulls first, invited_at desc, id limit 1))`;

/**
 * Goes organisation by organisation, which the offset enforces, so that a page can stop when it is full.
 * @param {string} companyId @param {Partial<CustomerQuery>} filter
 */
export const customersOf = (companyId, { search = '', organisationId } = {}) => sql`
  select person.*, org.name_key as organisation_key, lower(display_name) as name_key
  from organisations org, lateral (${HOSTED_MEMBERSHIPS} where m.organisation_id = org.id and ${LISTED} offset 0) person
  where org.company_id = ${companyId} ${organisationId ? sql`and org.id = ${organisationId}` : empty}
    and ${matches(PERSON_TEXT, search)}`;

/** @param {Tx} tx @param {string} companyId @param {CustomerQuery} query */
export const selectCustomers = (tx, companyId, query) =>
  selectPage(
    tx,
    {
      rows: sql`${customersOf(companyId, query)}
        and ${query.status === 'current' ? sql`status <> 'revoked'` : sql`status = ${query.status}`}`,
      order: PERSON_ORDER,
      extras: DOCUMENT_COUNTS,
    },
    query,
  );

/**
 * @param {Tx} tx @param {string} companyId @param {Partial<CustomerQuery>} [filter]
 * @returns {Promise<{ invited: number, active: number, revoked: number }>}
 */
export const countCustomers = (tx, companyId, filter) =>
  tx.row(sql`
    select count(*) filter (where status = 'invited') as invited, count(*) filter (where status = 'active') as active,
      count(*) filter (where status = 'revoked') as revoked
    from (${customersOf(companyId, filter)}) customers`);

/** @param {Tx} tx @param {string} id @returns {Promise<Pick<Customer, 'documentCount' | 'openedCount'>>} */
export const countDocuments = (tx, id) =>
  tx.row(sql`select ${DOCUMENT_COUNTS} from (select ${id}::uuid as id) page`);

/** @param {Tx} tx @param {string} id */
export const lockMembership = (tx, id) =>
  tx.rows(sql`select id from memberships where id = ${id} for no key update`);

/** @param {Tx} tx @param {string} id @param {string} displayName */
export const renameMember = (tx, id, displayName) =>
  tx.rows(sql`update memberships set display_name = ${displayName} where id = ${id}`);

/** @param {Tx} tx @param {string} id @param {string} organisationId */
export const moveMember = (tx, id, organisationId) =>
  tx.rows(
    sql`update memberships set organisation_id = ${organisationId}, moved_at = ${tx.now} where id = ${id}`,
  );
