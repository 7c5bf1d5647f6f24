import sql from 'sql-template-tag';
import { countOf, selectPage } from '../../db/paging.js';
import { organisationsOf } from '../customers/organisation-queries.js';
import { customersOf } from '../customers/queries.js';
import {
  BY_PUBLICATION,
  documentsOf,
  hasValidity,
  HELD,
  PUBLISHED,
  selectHosted,
  VALID_UNTIL,
} from '../library/document-queries.js';

/**
 * @import { Sql } from 'sql-template-tag'
 * @import { Tx } from '../../db/database.js'
 */

const MOST_PRESSING = { limit: 5 };

/** @param {Tx} tx @param {string} companyId */
export const countTotals = async (tx, companyId) => ({
  organisations: await countOf(tx, organisationsOf(companyId)),
  documents: await countOf(tx, sql`select ${documentsOf(companyId, [PUBLISHED])}`),
});

/** @param {Tx} tx @param {string} companyId @param {Sql} condition */
export async function longestWaiting(tx, companyId, condition) {
  const rows = sql`select doc.* ${documentsOf(companyId, [PUBLISHED, condition])}`;
  const { items, total } = await selectHosted(tx, { rows, order: BY_PUBLICATION }, MOST_PRESSING);
  return { count: total, items };
}

/** Those nearest to today come first. @param {Tx} tx @param {string} companyId @param {'expiring' | 'expired'} validity @param {string} today */
export async function nearestExpiry(tx, companyId, validity, today) {
  const rows = sql`
    select doc.*, abs(${VALID_UNTIL} - ${today}::date) as days
    ${documentsOf(companyId, [PUBLISHED, hasValidity(companyId, validity, today)])}`;
  const { items, total } = await selectHosted(
    tx,
    { rows, order: { days: 'bigint', id: 'uuid' } },
    MOST_PRESSING,
  );
  return { count: total, items };
}

/** @param {Tx} tx @param {string} companyId */
export async function longestInvited(tx, companyId) {
  const rows = sql`${customersOf(companyId)} and status = 'invited'`;
  return (await selectPage(tx, { rows, order: { invited_at: 'timestamptz', id: 'uuid' } }, MOST_PRESSING))
    .items;
}

/**
 * @param {Tx} tx @param {string} companyId @param {Date} from @param {Date} until
 * @returns {Promise<{ sent: number, opened: number }>}
 */
export const countCopies = (tx, companyId, from, until) =>
  tx.row(sql`
    select coalesce(sum(copies.sent), 0)::int as sent, coalesce(sum(copies.opened), 0)::int as opened
    from documents doc, lateral (
      select count(*) as sent, count(read_at) as opened from deliveries d where document_id = doc.id and ${HELD}
    ) copies
    where doc.company_id = ${companyId} and ${PUBLISHED} and doc.published_at >= ${from} and doc.published_at < ${until}`);
