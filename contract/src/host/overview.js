import moment from 'moment-timezone';
import * as z from 'zod/mini';
import { route } from '../route.js';
import { HostedDocument } from './documents.js';
import { HostedMembership } from './memberships.js';

const OVERVIEW_WEEKS = 12;

/** The chart's weeks, Monday to Sunday by the company's clocks, oldest first. @param {string} timeZone @param {Date} now */
export const overviewWeeks = (timeZone, now) =>
  Array.from({ length: OVERVIEW_WEEKS }, (_, index) => {
    const monday = moment
      .tz(now, timeZone)
      .startOf('isoWeek')
      .subtract(OVERVIEW_WEEKS - 1 - index, 'weeks');
    return {
      start: monday.format('YYYY-MM-DD'),
      from: monday.toDate(),
      until: monday.add(1, 'week').toDate(),
    };
  });

/**
 * How many there are, and the few most pressing.
 * @template {z.ZodMiniType} T
 * @param {T} item
 */
const attention = (item) => z.object({ count: z.number(), items: z.array(item) });

export const Overview = z.object({
  /** The date in the company's time zone. */
  today: z.string(),
  totals: z.object({
    customers: z.number(),
    joinedCustomers: z.number(),
    organisations: z.number(),
    documents: z.number(),
  }),
  /** Published documents that some recipient has not opened, longest waiting first. */
  unopened: attention(HostedDocument),
  /** Corrected documents of which some recipient has opened only an earlier version. */
  staleReaders: attention(HostedDocument),
  expiring: attention(HostedDocument),
  expired: attention(HostedDocument),
  /** Customers who have not opened the company, longest waiting first. */
  notJoined: attention(HostedMembership),
  /** Oldest first, ending with this week: recipients of the current versions published in the week from that Monday, and how many have opened them. */
  weeks: z.array(z.object({ start: z.string(), sent: z.number(), opened: z.number() })),
});
/** @typedef {z.infer<typeof Overview>} Overview */

export const getOverview = route({
  method: 'GET',
  path: '/host/companies/:id/overview',
  access: 'host',
  summary: 'What needs attention among documents and customers, and opened against sent by week',
  reply: Overview,
});
