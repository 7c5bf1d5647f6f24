import * as z from 'zod/mini';
import { route } from '../route.js';
import { HostedDocument } from './documents.js';
import { HostedMembership } from './memberships.js';

export const OVERVIEW_WEEKS = 12;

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
  /** Oldest first, ending with this week: copies sent in the week from that Monday, and how many of those have been opened. */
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
