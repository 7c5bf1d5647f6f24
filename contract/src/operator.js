import * as z from 'zod/mini';
import { Company } from './companies.js';
import { Email, Id, listOf, Name } from './fields.js';
import { route } from './route.js';
import { TimeZone } from './time-zone.js';

export const NewCompany = z.object({
  name: Name,
  timeZone: TimeZone,
  hostEmail: Email,
  hostName: z.optional(Name),
});
/** @typedef {z.infer<typeof NewCompany>} NewCompany */

export const createCompany = route({
  method: 'POST',
  path: '/operator/companies',
  access: 'operator',
  summary: 'Create a company and invite its first host',
  body: NewCompany,
  reply: Company,
  status: 201,
});

export const listAllCompanies = route({
  method: 'GET',
  path: '/operator/companies',
  access: 'operator',
  summary: 'Every company on this server',
  reply: listOf(Company),
});

export const actAsHost = route({
  method: 'POST',
  path: '/operator/companies/:id/session',
  access: 'operator',
  summary: "A one-hour host token for one company. Its audit log shows the operator's actions as such.",
  reply: z.object({ token: z.string() }),
  status: 201,
});

export const findGuests = route({
  method: 'POST',
  path: '/operator/companies/:id/guest-lookup',
  access: 'operator',
  summary: "The memberships of a company's guests, by address. One that is not invited is refused.",
  body: z.object({ emails: z.array(Email) }),
  reply: z.object({ membershipIds: z.array(Id) }),
});
