import { Refusal } from '@shared-compliance/contract/errors';
import { Id, jsonField } from '@shared-compliance/contract/fields';
import sql, { empty, join, raw } from 'sql-template-tag';
import * as z from 'zod/mini';

/**
 * @import { Sql } from 'sql-template-tag'
 * @import { Tx } from './database.js'
 * @typedef {{ cursor?: string, limit: number }} Paging
 */

const KEY_TYPES = {
  text: z.string().check(z.refine((value) => !value.includes('\0'))),
  uuid: Id,
  timestamptz: z.iso.datetime().check(z.refine((value) => value >= '1900')),
  bigint: z.int(),
};

/**
 * @typedef {object} Listing
 * @property {Sql} rows Every row, in any order.
 * @property {Record<string, keyof typeof KEY_TYPES>} order Columns of `rows` that together are unique and never null.
 * @property {boolean} [descending]
 * @property {Sql} [extras] Costly columns, worked out only for the rows of `page`.
 */

/** @param {string} cursor @param {Listing['order']} order */
function positionOf(cursor, order) {
  const types = Object.values(order);
  const [first, ...rest] = types.map((type) => KEY_TYPES[type]);
  const parsed = jsonField(z.tuple([first, ...rest])).safeParse(Buffer.from(cursor, 'base64url').toString());
  if (!parsed.success) {
    throw new Refusal(
      'invalid_request',
      'cursor must be the cursor of an earlier page of this list',
      'cursor',
    );
  }
  return join(types.map((type, index) => sql`${parsed.data[index]}::${raw(type)}`));
}

/**
 * The page after a cursor. The cursor holds the last row's place in the order, so rows that are added or
 * removed meanwhile neither repeat nor hide others.
 * @param {Tx} tx @param {Listing} listing @param {Paging} paging
 */
export async function selectPage(tx, { rows, order, descending, extras }, { cursor, limit }) {
  const names = Object.keys(order);
  const key = raw(names.join(', '));
  const place = raw(names.map((name) => (order[name] === 'timestamptz' ? `iso(${name})` : name)).join(', '));
  const sorted = raw(names.map((name) => `page.${name}${descending ? ' desc' : ''}`).join(', '));
  const after = cursor
    ? sql`where (${key}) ${raw(descending ? '<' : '>')} (${positionOf(cursor, order)})`
    : empty;
  const found = await tx.rows(sql`
    select page.*, json_build_array(${place}) as page_key ${extras ? sql`, ${extras}` : empty}
    from (select * from (${rows}) page ${after} order by ${sorted} limit ${limit + 1}) page
    order by ${sorted}`);
  const hasMore = found.length > limit;
  return {
    items: found.slice(0, limit),
    cursor: hasMore ? Buffer.from(JSON.stringify(found[limit - 1].pageKey)).toString('base64url') : null,
    hasMore,
  };
}

/** @param {Tx} tx @param {Sql} rows @returns {Promise<number>} */
export const countOf = async (tx, rows) => (await tx.row(sql`select count(*) from (${rows}) counted`)).count;

/** @param {Tx} tx @param {Listing} listing @param {Paging} paging */
export async function selectCountedPage(tx, listing, paging) {
  const page = await selectPage(tx, listing, paging);
  return {
    ...page,
    total: paging.cursor || page.hasMore ? await countOf(tx, listing.rows) : page.items.length,
  };
}
