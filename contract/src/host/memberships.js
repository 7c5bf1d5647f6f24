import * as z from 'zod/mini';
import { Membership } from '../companies.js';
import { Email, Id, Language, Name, Timestamp } from '../fields.js';
import { route } from '../route.js';

/** A membership as its company's hosts see it: `invited`, with no `userId`, until the guest opens the company. */
export const HostedMembership = z.extend(Membership, {
  organisationId: z.nullable(Id),
  joinedAt: z.nullable(Timestamp),
});
/** @typedef {z.infer<typeof HostedMembership>} HostedMembership */

export const Invitation = z.object({
  email: Email,
  displayName: Name,
  organisation: Name,
  language: z.optional(Language),
});
/** @typedef {z.infer<typeof Invitation>} Invitation */

export const inviteGuest = route({
  method: 'POST',
  path: '/host/companies/:id/invitations',
  access: 'host',
  summary:
    'Invite a customer by mail. An address that is already invited gets its membership back, unchanged.',
  body: Invitation,
  reply: HostedMembership,
  status: 201,
});

export const revokeMembership = route({
  method: 'POST',
  path: '/host/memberships/:id/revoke',
  access: 'host',
  summary: "End a guest's or team member's access at once. The last team member cannot be removed.",
  reply: HostedMembership,
});
