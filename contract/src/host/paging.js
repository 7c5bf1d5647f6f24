import * as z from 'zod/mini';
import { freeText, PageLimit, pageOf } from '../fields.js';

/** Send back the `cursor` of one page, with the same filters, to get the next. */
export const Paging = z.object({
  cursor: z.optional(z.string().check(z.maxLength(2000, 'is too long'))),
  limit: PageLimit,
});

/** Every word must appear somewhere in the record, in any letter case. */
export const Search = z._default(freeText(200), '');

/**
 * A page with `total`, the number of records that match the filters on all pages.
 * @template {z.ZodMiniType} T
 * @param {T} item
 */
export const countedPageOf = (item) => z.extend(pageOf(item), { total: z.number() });
