import * as z from 'zod/mini';
import { Email, Id, Language, Timestamp } from './fields.js';
import { SIGN_IN_CODE_DIGITS } from './limits.js';
import { route } from './route.js';

export const Scope = z.enum(['guest', 'host'], { error: 'must be guest or host' });
/** @typedef {z.infer<typeof Scope>} Scope */

export const User = z.object({
  id: Id,
  email: z.string(),
  displayName: z.string(),
  organisation: z.string(),
  createdAt: Timestamp,
});
/** @typedef {z.infer<typeof User>} User */

/** Spaces and dashes are dropped, since people type them. */
export const SignInCode = z.string({ error: 'must be text' }).check(
  z.overwrite((code) => code.replace(/[\s-]/g, '')),
  z.regex(new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`), `must be ${SIGN_IN_CODE_DIGITS} digits`),
);

/** What a sign-in mail proves: its link's `token`, or `email` with its `code`. */
const Proof = z
  .object({
    token: z.optional(z.string({ error: 'must be text' }).check(z.maxLength(200, 'is too long'))),
    email: z.optional(Email),
    code: z.optional(SignInCode),
    scope: z._default(Scope, 'guest'),
  })
  .check(
    z.refine((proof) => Boolean(proof.token || (proof.email && proof.code)), {
      path: ['token'],
      error: 'is required, unless email and code are given',
    }),
  );

export const requestLink = route({
  method: 'POST',
  path: '/auth/link',
  access: 'public',
  summary:
    'Mail a sign-in link and code, if the address is invited. With scope host, the link opens the console.',
  body: z.object({ email: Email, scope: z.optional(Scope), language: z.optional(Language) }),
  reply: z.object({ message: z.string() }),
  status: 202,
});

export const verify = route({
  method: 'POST',
  path: '/auth/verify',
  access: 'public',
  summary: 'Spend a sign-in link or code for a session token',
  body: Proof,
  reply: z.object({ token: z.string(), user: User }),
});

export const openConsoleSession = route({
  method: 'POST',
  path: '/auth/console',
  access: 'public',
  summary: 'Spend a sign-in link or code for a host session kept in an HttpOnly cookie',
  body: Proof,
  reply: z.object({ user: User }),
});

/** A call that relies on the console's cookie must carry this header, which another site cannot set. */
export const CONSOLE_HEADER = 'x-console';

export const signOut = route({
  method: 'POST',
  path: '/auth/sign-out',
  access: 'session',
  summary: 'End this session',
});

export const getMe = route({
  method: 'GET',
  path: '/me',
  access: 'session',
  summary: 'The signed-in user',
  reply: User,
});

export const setLanguage = route({
  method: 'PUT',
  path: '/me/language',
  access: 'session',
  summary: 'Choose the language of mail and notifications',
  body: z.object({ language: Language }),
});
