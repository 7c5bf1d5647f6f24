import * as z from 'zod/mini';
import { Id, Name } from '../fields.js';
import { route } from '../route.js';
import { HostedMembership } from './memberships.js';
import { countedPageOf, Paging, Search } from './paging.js';

export const Customer = z.extend(HostedMembership, {
  /** Published documents addressed to this customer, and how many of them they opened in the current version. */
  documentCount: z.number(),
  openedCount: z.number(),
});
/** @typedef {z.infer<typeof Customer>} Customer */

export const CUSTOMER_FILTERS = /** @type {const} */ (['current', 'invited', 'active', 'revoked']);

export const listCustomers = route({
  method: 'GET',
  path: '/host/companies/:id/customers',
  access: 'host',
  summary: 'Customers by organisation, then name. The search covers name, address and organisation.',
  query: z.extend(Paging, {
    search: Search,
    /** `current` is invited or active. `revoked` leaves out people who have since been invited again. */
    status: z._default(
      z.enum(CUSTOMER_FILTERS, { error: `must be one of ${CUSTOMER_FILTERS.join(', ')}` }),
      'current',
    ),
    organisationId: z.optional(Id),
  }),
  reply: z.extend(countedPageOf(Customer), {
    /** Matches of the search and organisation under each status. */
    counts: z.object({ invited: z.number(), active: z.number(), revoked: z.number() }),
  }),
});

export const getCustomer = route({
  method: 'GET',
  path: '/host/memberships/:id',
  access: 'host',
  summary: 'One customer or team member',
  reply: Customer,
});

export const CustomerDetails = z.object({ displayName: Name, organisation: Name });
/** @typedef {z.infer<typeof CustomerDetails>} CustomerDetails */

export const updateCustomer = route({
  method: 'PATCH',
  path: '/host/memberships/:id',
  access: 'host',
  summary:
    "Change a customer's name or organisation, or a team member's name. Documents already sent keep the organisation they were issued to.",
  body: z.partial(CustomerDetails),
  reply: Customer,
});

export const RESEND_GAP_MINUTES = 10;

export const resendInvitation = route({
  method: 'POST',
  path: '/host/memberships/:id/resend',
  access: 'host',
  summary: `Mail the invitation again. Refused for a revoked membership, and within ${RESEND_GAP_MINUTES} minutes of a resend.`,
});

export const Organisation = z.object({
  id: Id,
  companyId: Id,
  name: z.string(),
  /** Invited or active. */
  customerCount: z.number(),
  joinedCount: z.number(),
});
/** @typedef {z.infer<typeof Organisation>} Organisation */

export const listOrganisations = route({
  method: 'GET',
  path: '/host/companies/:id/organisations',
  access: 'host',
  summary: 'Organisations that have an invited or active customer, by name',
  query: z.extend(Paging, { search: Search }),
  reply: countedPageOf(Organisation),
});

export const renameOrganisation = route({
  method: 'PATCH',
  path: '/host/organisations/:id',
  access: 'host',
  summary: 'Rename an organisation. Documents already sent keep the name they were issued to.',
  body: z.object({ name: Name }),
  reply: Organisation,
});
