import * as z from 'zod/mini';
import { Id } from './fields.js';
import { route } from './route.js';

/** The Android channel that the app creates and the server names. */
export const PUSH_CHANNEL_ID = 'updates';

/** All that a push carries besides a generic line of text. `pass-ended` and `revoked` show nothing. */
export const PushData = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('messages'), companyId: Id }),
  z.object({ kind: z.literal('documents'), companyId: Id, documentId: z.optional(Id) }),
  z.object({ kind: z.literal('visits'), companyId: Id, visitId: z.optional(Id) }),
  z.object({ kind: z.literal('requests'), companyId: Id }),
  z.object({ kind: z.literal('pass-ended'), passId: Id }),
  z.object({ kind: z.literal('revoked'), companyId: Id }),
]);
/** @typedef {z.infer<typeof PushData>} PushData */

export const registerDevice = route({
  method: 'POST',
  path: '/devices',
  access: 'guest',
  summary: 'Push to this token for as long as this session lasts. It is taken from whoever had it before.',
  body: z.object({
    pushToken: z
      .string({ error: 'must be text' })
      .check(z.regex(/^[!-~]{1,2000}$/, 'must be a push token of at most 2000 characters')),
  }),
});

export const unregisterDevice = route({
  method: 'DELETE',
  path: '/devices',
  access: 'guest',
  summary: "Stop pushing to this session's device. Signing out does the same.",
});

const MailPreference = z.object({ enabled: z.boolean({ error: 'must be true or false' }) });

export const getMailPreference = route({
  method: 'GET',
  path: '/companies/:id/mail-preference',
  access: 'session',
  summary: 'Whether the caller, guest or host, is mailed about news in this company',
  reply: MailPreference,
});

export const setMailPreference = route({
  method: 'PUT',
  path: '/companies/:id/mail-preference',
  access: 'session',
  summary: 'Turn that mail on or off. Sign-in and account mail is always sent.',
  body: MailPreference,
  reply: MailPreference,
});

export const showUnsubscribe = route({
  method: 'GET',
  path: '/unsubscribe/:id',
  access: 'public',
  summary: 'The page behind the link in a mail. It changes nothing, because mail scanners open links.',
  produces: 'text/html',
});

export const unsubscribe = route({
  method: 'POST',
  path: '/unsubscribe/:id',
  access: 'public',
  summary: "Turn that mail off: the page's button, and a mail program's one-click unsubscribe",
  produces: 'text/html',
});
