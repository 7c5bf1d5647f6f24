import moment from 'moment-timezone';
import * as z from 'zod/mini';
import { DocumentFacts } from './documents.js';
import { CalendarDate, Id, Language, PageLimit, pageOf, Timestamp } from './fields.js';
import { route } from './route.js';
import { dateIn } from './time-zone.js';
import { SentVersion } from './versions.js';

const AsOf = z.union([CalendarDate, z.iso.datetime({ offset: true })], {
  error: 'must be a real date, written YYYY-MM-DD, or an ISO 8601 time with its offset',
});

/** How far ahead of the company a caller's own calendar or clock can honestly be. */
const AHEAD_HOURS = 26;

/**
 * The last moment that an as-of answer covers. A date means the end of that day in the company's time
 * zone, and nothing later than now is ever vouched for.
 * @param {string | undefined} asOf Now by default.
 * @param {string} timeZone
 * @param {Date} now
 * @returns {{ asOf: string, until: string } | undefined} Nothing for a date in the future.
 */
export function cutOff(asOf, timeZone, now) {
  const from = moment.tz(asOf ?? now, timeZone);
  if (from.diff(now, 'hours', true) > AHEAD_HOURS) return undefined;
  const end = CalendarDate.safeParse(asOf).success ? from.endOf('day') : from;
  const until = new Date(Math.min(end.valueOf(), now.getTime()));
  return { asOf: dateIn(timeZone, until), until: until.toISOString() };
}

/** One document as a guest held it on a date. Its details are those of `version`. */
export const Holding = z.extend(
  z.omit(DocumentFacts, { companyId: true, fileUrl: true, status: true, reason: true }),
  {
    /** On that date. */
    status: z.enum(['current', 'withdrawn']),
    /** The guest's organisation, as it was called when `version` was sent. */
    recipientOrgName: z.string(),
    /** Those sent by that date, oldest first and ending with `version`. Later openings are left out. */
    versions: z.array(SentVersion),
    /** What it cited on that date, among the guest's own documents. */
    cites: z.array(z.object({ documentId: Id, title: z.string(), version: z.number() })),
    /** When a later version was sent. This is always after that date. */
    supersededAt: z.nullable(Timestamp),
    /** Before or after that date. Either way its file is no longer given out. */
    withdrawnAt: z.nullable(Timestamp),
    withdrawalReason: z.nullable(z.string()),
  },
);
/** @typedef {z.infer<typeof Holding>} Holding */

/** How many documents the app asks for at a time. */
export const HOLDINGS_PAGE_ITEMS = 50;

/** Most recently sent first. The counts are of all pages together. */
export const Holdings = z.extend(pageOf(Holding), {
  /** The date in the company's time zone, and the last moment covered. A cursor keeps its first page's. */
  asOf: z.string(),
  until: Timestamp,
  total: z.number(),
  /** The size of the PDFs that a bundle would hold. */
  bundleBytes: z.number(),
  /** Documents held then that the host has since taken back from this guest, who may no longer read them. */
  takenBack: z.number(),
});
/** @typedef {z.infer<typeof Holdings>} Holdings */

export const listHoldings = route({
  method: 'GET',
  path: '/companies/:id/holdings',
  access: 'guest',
  summary: 'What the caller held on a date: which version was current, and when each was sent and opened',
  query: z.object({
    asOf: z.optional(AsOf),
    cursor: z.optional(z.string().check(z.maxLength(200, 'is too long'))),
    limit: PageLimit,
  }),
  reply: Holdings,
});

export const exportEvidence = route({
  method: 'GET',
  path: '/companies/:id/evidence',
  access: 'guest',
  summary: 'All of the same as a signed ZIP, with the PDFs and a readable index',
  query: z.object({ asOf: z.optional(AsOf), language: z.optional(Language) }),
  produces: 'application/zip',
});
