import * as z from 'zod/mini';
import { Id, Timestamp } from './fields.js';
import { route } from './route.js';

/** Of each pair of look-alikes (0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V) at most one is used. */
export const PASS_CODE_ALPHABET = 'ACDEFHJKMNPRTUWXY23456789';
export const PASS_CODE_LENGTH = 6;
export const PASSES_PER_GUEST_MAX = 50;

export const ArrivalMethod = z.enum(['geofence', 'beacon'], { error: 'must be geofence, beacon or null' });
/** @typedef {z.infer<typeof ArrivalMethod>} ArrivalMethod */

export const EndReason = z.enum(['switched_off', 'day_over', 'cancelled', 'moved', 'removed', 'revoked']);
/** @typedef {z.infer<typeof EndReason>} EndReason */

/** A pass exists from the moment it is armed. Of an arrival only the time and method are kept. */
export const VisitorPass = z.object({
  id: Id,
  visitId: Id,
  userId: Id,
  passCode: z.string(),
  state: z.enum(['armed', 'arrived', 'ended']),
  armedAt: Timestamp,
  /** 23:59 at the site. */
  expiresAt: Timestamp,
  arrivedAt: z.nullable(Timestamp),
  /** Null also when the guest said so by hand. */
  arrivalMethod: z.nullable(ArrivalMethod),
  endedAt: z.nullable(Timestamp),
  endReason: z.nullable(EndReason),
});
/** @typedef {z.infer<typeof VisitorPass>} VisitorPass */

export const armPass = route({
  method: 'POST',
  path: '/visits/:id/pass',
  access: 'guest',
  summary: "Arm the caller's pass on the day of the visit. While one is live, it is returned unchanged.",
  reply: VisitorPass,
});

export const PassReport = z.object({
  state: z.enum(['off', 'armed', 'arrived', 'ended'], { error: 'must be arrived or ended' }),
  arrivalMethod: z.nullish(ArrivalMethod),
  /** When it happened, for a phone that was offline then. */
  at: z.optional(z.iso.datetime({ offset: true, error: 'must be an ISO 8601 time' })),
});
/** @typedef {z.infer<typeof PassReport>} PassReport */

export const reportPass = route({
  method: 'PATCH',
  path: '/passes/:id',
  access: 'guest',
  summary: 'Report an arrival, or switch the pass off. Repeating either changes nothing.',
  body: PassReport,
  reply: VisitorPass,
});
