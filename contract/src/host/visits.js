import * as z from 'zod/mini';
import { CalendarDate, freeText, Id, line, listOf, Name, Timestamp } from '../fields.js';
import { TITLE_MAX_LENGTH } from '../limits.js';
import { ArrivalMethod } from '../passes.js';
import { route } from '../route.js';
import { VisitFacts } from '../visits.js';
import { countedPageOf, Paging, Search } from './paging.js';
import { SiteDetails } from './sites.js';

const VISIT_GUESTS_MAX = 500;
export const VISIT_LIST_MAX = 50;
export const VISIT_CONTACTS_MAX = 10;

/**
 * @template {z.ZodMiniType} T
 * @param {T} item @param {number} max
 */
const upTo = (item, max) =>
  z.array(item, { error: 'must be a list' }).check(z.maxLength(max, `must have at most ${max} entries`));

/** @param {string[]} values */
const distinct = (values) => [...new Set(values)];

const Stop = z.object({
  time: z
    .string({ error: 'must be a time' })
    .check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time, written HH:mm')),
  title: line(TITLE_MAX_LENGTH),
  notes: z._default(freeText(1000), ''),
});

const Contact = z.object({
  /** A team, such as "Quality team". */
  name: Name,
  phone: z._default(freeText(40).check(z.regex(/^(\+?[\d ()./-]{3,})?$/, 'must be a phone number')), ''),
});

/** What a visit adds to its site. */
const VisitPlan = z.object({
  visitDate: CalendarDate.check(z.refine((date) => date < '2200', 'must be before the year 2200')),
  membershipIds: upTo(Id, VISIT_GUESTS_MAX).check(
    z.minLength(1, 'must name at least one guest'),
    z.overwrite(distinct),
  ),
  /** Kept in order of time. */
  stops: z.optional(upTo(Stop, VISIT_LIST_MAX).check(z.overwrite((stops) => [...stops].sort(byTime)))),
  /** A guest's ticks follow an item's text, so a repeated item is kept once. */
  bringItems: z.optional(upTo(line(TITLE_MAX_LENGTH), VISIT_LIST_MAX).check(z.overwrite(distinct))),
  contacts: z.optional(upTo(Contact, VISIT_CONTACTS_MAX)),
  /** Linking a document does not send it: each guest sees only those that they were sent. */
  documentIds: z.optional(upTo(Id, VISIT_LIST_MAX).check(z.overwrite(distinct))),
});

/** @param {{ time: string }} a @param {{ time: string }} b */
function byTime(a, b) {
  return a.time.localeCompare(b.time);
}

export const NewVisit = z.extend(SiteDetails, VisitPlan.shape);
/** @typedef {z.infer<typeof NewVisit>} NewVisit */

export const VisitChange = z.partial(NewVisit);
/** @typedef {z.infer<typeof VisitChange>} VisitChange */

export const VisitGuest = z.object({
  membershipId: Id,
  displayName: z.string(),
  organisation: z.string(),
  revoked: z.boolean(),
  rulesAcknowledgedAt: z.nullable(Timestamp),
  passState: z.enum(['off', 'armed', 'arrived', 'ended']),
  /** Only while the pass is live. */
  passCode: z.nullable(z.string()),
  /** The guest's first arrival on the day. */
  arrivedAt: z.nullable(Timestamp),
  arrivalMethod: z.nullable(ArrivalMethod),
});
/** @typedef {z.infer<typeof VisitGuest>} VisitGuest */

export const HostedVisit = z.extend(VisitFacts, {
  siteId: Id,
  guests: z.array(VisitGuest),
  /** `unsentTo` are the guests who were not sent the document, and so do not see it. */
  documents: z.array(z.object({ id: Id, title: z.string(), unsentTo: z.array(Id) })),
});
/** @typedef {z.infer<typeof HostedVisit>} HostedVisit */

const VISIT_FILTERS = /** @type {const} */ (['upcoming', 'today', 'past', 'cancelled']);

export const listHostedVisits = route({
  method: 'GET',
  path: '/host/companies/:id/visits',
  access: 'host',
  summary: 'Visits with their guests and arrivals. The search covers site, guest and organisation.',
  query: z.extend(Paging, {
    /** `today` goes by each site's clock and is part of `upcoming`. Those two come soonest first, others latest first. */
    when: z.optional(z.enum(VISIT_FILTERS, { error: `must be one of ${VISIT_FILTERS.join(', ')}` })),
    /** The day's list: visits on this date that were not cancelled. */
    date: z.optional(CalendarDate),
    search: Search,
  }),
  reply: countedPageOf(HostedVisit),
});

export const planVisit = route({
  method: 'POST',
  path: '/host/companies/:id/visits',
  access: 'host',
  summary: 'Plan a visit and tell its guests. A site name that is new is also saved as a site.',
  body: NewVisit,
  reply: HostedVisit,
  status: 201,
});

export const getHostedVisit = route({
  method: 'GET',
  path: '/host/visits/:id',
  access: 'host',
  summary: 'One visit, with its guests and arrivals',
  reply: HostedVisit,
});

export const changeVisit = route({
  method: 'PATCH',
  path: '/host/visits/:id',
  access: 'host',
  summary:
    'Change a scheduled visit and tell its guests. Moving it to another day, or removing a guest, ends their passes.',
  body: VisitChange,
  reply: HostedVisit,
});

export const cancelVisit = route({
  method: 'POST',
  path: '/host/visits/:id/cancel',
  access: 'host',
  summary: 'Cancel a visit, end its passes and tell its guests. Repeating it changes nothing.',
  reply: HostedVisit,
});

export const GateLink = z.object({ id: Id, siteId: Id, visitDate: z.string(), createdAt: Timestamp });
/** @typedef {z.infer<typeof GateLink>} GateLink */

export const listGateLinks = route({
  method: 'GET',
  path: '/host/visits/:id/gate-links',
  access: 'host',
  summary: "The gate links for a visit's site and day that have not been revoked",
  reply: listOf(GateLink),
});

export const createGateLink = route({
  method: 'POST',
  path: '/host/visits/:id/gate-links',
  access: 'host',
  summary:
    "A link on which gate staff check the codes of every visit at this visit's site and day. Its url is given only once.",
  reply: z.extend(GateLink, { url: z.string() }),
  status: 201,
});

export const revokeGateLink = route({
  method: 'POST',
  path: '/host/gate-links/:id/revoke',
  access: 'host',
  summary: 'Stop a gate link from working',
});
