import * as z from 'zod/mini';
import { Id, listOf, Timestamp } from './fields.js';
import { route } from './route.js';

export const Company = z.object({
  id: Id,
  name: z.string(),
  /** A path on the server that needs no session. */
  logoUrl: z.nullable(z.string()),
  timeZone: z.string(),
});
/** @typedef {z.infer<typeof Company>} Company */

export const Membership = z.object({
  id: Id,
  companyId: Id,
  userId: z.nullable(Id),
  invitedEmail: z.string(),
  role: z.enum(['guest', 'host']),
  status: z.enum(['invited', 'active', 'revoked']),
  invitedAt: Timestamp,
  displayName: z.string(),
  organisation: z.string(),
});
/** @typedef {z.infer<typeof Membership>} Membership */

/** Inviting a revoked guest again makes a new membership: nothing held under the old id carries over. */
export const GuestMembership = z.extend(Membership, {
  company: Company,
  unreadDocuments: z.number(),
  unreadMessages: z.number(),
  expiringDocuments: z.number(),
  expiredDocuments: z.number(),
});
/** @typedef {z.infer<typeof GuestMembership>} GuestMembership */

export const listCompanies = route({
  method: 'GET',
  path: '/companies',
  access: 'guest',
  summary: "The guest's active memberships, with unread counts",
  reply: listOf(GuestMembership),
});
