/** What gate staff call. They have no account: the token of their link, kept in its fragment, is their key. */
import * as z from 'zod/mini';
import { Language } from './fields.js';
import { route } from './route.js';

export const GATE_CHECKS_PER_MINUTE = 30;
export const GATE_CHECKS_PER_DAY = 2000;

const GateKey = z.object({
  token: z.string({ error: 'must be text' }).check(z.maxLength(200, 'is too long')),
});

export const gatePage = route({
  method: 'GET',
  path: '/gate',
  access: 'public',
  summary: 'The page on which gate staff check a pass code',
  query: z.object({ language: z.catch(z.optional(Language), undefined) }),
  produces: 'text/html',
});

export const openGate = route({
  method: 'POST',
  path: '/gate/open',
  access: 'public',
  summary: 'The site and day of a gate link. 404 once it is revoked or its day is over.',
  body: GateKey,
  reply: z.object({
    companyName: z.string(),
    siteName: z.string(),
    visitDate: z.string(),
    isToday: z.boolean(),
  }),
});

export const checkPassCode = route({
  method: 'POST',
  path: '/gate/check',
  access: 'public',
  summary: "Whose pass a code is, and whether it is valid now at the link's site. Nothing is recorded.",
  body: z.extend(GateKey, {
    /** Letter case, spaces and dashes do not matter. */
    code: z.string({ error: 'must be text' }).check(
      z.overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase()),
      z.regex(/^[A-Z\d]{6}$/, 'must be 6 letters and digits'),
    ),
  }),
  /** `name` is null when no pass for this site and day has the code. */
  reply: z.object({ valid: z.boolean(), name: z.nullable(z.string()) }),
});
