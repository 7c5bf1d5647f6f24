import * as z from 'zod/mini';
import { User } from '../auth.js';
import { Company } from '../companies.js';
import { Name } from '../fields.js';
import { NewCompany } from '../operator.js';
import { route } from '../route.js';

export const FirstCompany = z.extend(NewCompany, { hostName: Name });
/** @typedef {z.infer<typeof FirstCompany>} FirstCompany */

export const getSetup = route({
  method: 'GET',
  path: '/setup',
  access: 'public',
  summary: 'Whether this server still has no company',
  reply: z.object({ needed: z.boolean() }),
});

export const completeSetup = route({
  method: 'POST',
  path: '/setup',
  access: 'public',
  summary:
    'Spend the link that an empty server prints: create the first company and sign its host in to the console',
  body: z.extend(FirstCompany, {
    token: z.string({ error: 'must be text' }).check(z.maxLength(200, 'is too long')),
  }),
  reply: z.object({ user: User, company: Company }),
  status: 201,
});
