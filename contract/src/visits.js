import * as z from 'zod/mini';
import { Id, PageLimit, pageOf, Timestamp } from './fields.js';
import { VisitorPass } from './passes.js';
import { route } from './route.js';

/** Where a visit takes place. Text that was not given is empty. */
export const SiteFacts = z.object({
  siteName: z.string(),
  siteAddress: z.string(),
  /** How to get in: which gate, where to park. */
  siteNotes: z.string(),
  siteRules: z.string(),
  siteLat: z.number(),
  siteLng: z.number(),
  timeZone: z.string(),
  geofenceRadiusM: z.number(),
  /** The 128-bit service UUID that the gate's beacon advertises. */
  beaconUuid: z.nullable(z.string()),
});
/** @typedef {z.infer<typeof SiteFacts>} SiteFacts */

export const ItineraryStop = z.object({
  visitId: Id,
  /** From 1. */
  order: z.number(),
  /** HH:mm at the site. */
  time: z.string(),
  title: z.string(),
  notes: z.string(),
});
/** @typedef {z.infer<typeof ItineraryStop>} ItineraryStop */

/** What hosts and guests both see. */
export const VisitFacts = z.extend(SiteFacts, {
  id: Id,
  companyId: Id,
  visitDate: z.string(),
  status: z.enum(['scheduled', 'cancelled', 'completed']),
  stops: z.array(ItineraryStop),
  bringItems: z.array(z.string()),
  contacts: z.array(z.object({ name: z.string(), phone: z.string() })),
  /** Rises whenever the site rules change, after which they must be acknowledged again. */
  rulesVersion: z.number(),
  /** When the hosts last changed it, or null if they never have. */
  changedAt: z.nullable(Timestamp),
});
/** @typedef {z.infer<typeof VisitFacts>} VisitFacts */

/** A visit as one guest sees it. Nothing in it tells of any other guest. */
export const Visit = z.extend(VisitFacts, {
  guestUserIds: z.array(Id),
  /** The linked documents that this guest holds. */
  documentIds: z.array(Id),
  rulesAcknowledgedAt: z.nullable(Timestamp),
  /** The guest's latest pass. Null is the state `off`. */
  pass: z.nullable(VisitorPass),
});
/** @typedef {z.infer<typeof Visit>} Visit */

export const listVisits = route({
  method: 'GET',
  path: '/companies/:id/visits',
  access: 'guest',
  summary: "The caller's visits to a company, latest date first",
  query: z.object({
    cursor: z.optional(z.string().check(z.maxLength(200, 'is too long'))),
    limit: PageLimit,
  }),
  reply: pageOf(Visit),
});

export const acknowledgeRules = route({
  method: 'POST',
  path: '/visits/:id/acknowledge',
  access: 'guest',
  summary: 'Acknowledge the site rules. Refused if they have changed since the version that was read.',
  body: z.object({ rulesVersion: z.int({ error: 'must be a whole number' }) }),
  reply: Visit,
});
