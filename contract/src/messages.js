import * as z from 'zod/mini';
import { Scope } from './auth.js';
import { freeText, Id, line, PageLimit, Timestamp } from './fields.js';
import { MESSAGE_MAX_LENGTH } from './limits.js';
import { route } from './route.js';

/** From a guest or a host, with {@link Sending}. Acknowledged with the stored Message, or with `{error}`. */
export const MESSAGE_SEND = 'message:send';

/** A Message, to the thread's guest and the company's hosts, except on the socket that sent it. */
export const MESSAGE_NEW = 'message:new';

export const MESSAGES_PER_WINDOW = 200;
export const MESSAGE_WINDOW_SECONDS = 10;

/** Text made only of spaces and invisible characters is blank. */
export const MessageBody = freeText(MESSAGE_MAX_LENGTH).check(
  z.regex(/[^\s\p{Cc}\p{Cf}]/u, 'must not be blank'),
);

/** A message's place in its thread. They count up from 1 without gaps, in the order of commit. */
export const Seq = z
  .int32({ error: 'must be a whole number' })
  .check(z.gte(0, 'must be the seq of a message'));

export const NewMessage = z.object({
  body: MessageBody,
  /** Chosen by the sender. Sending it again answers with the message first stored under it. */
  clientId: line(100),
});
/** @typedef {z.infer<typeof NewMessage>} NewMessage */

export const Sending = z.extend(NewMessage, { threadId: Id });
/** @typedef {z.infer<typeof Sending>} Sending */

export const Message = z.object({
  id: Id,
  threadId: Id,
  companyId: Id,
  seq: z.number(),
  clientId: z.string(),
  /** A user. The company, when an API key sent it. */
  senderId: Id,
  senderName: z.string(),
  senderRole: Scope,
  body: z.string(),
  sentAt: Timestamp,
  state: z.literal('sent'),
});
/** @typedef {z.infer<typeof Message>} Message */

const Thread = z.object({
  /** The id of the guest's membership, so that a device can address its thread without asking. */
  id: Id,
  companyId: Id,
  guestUserId: Id,
});

export const MessagePage = z.object({
  /** Oldest first. */
  items: z.array(Message),
  /** Send it back as `since` for what follows this page. */
  cursor: z.string(),
  /** Whether later messages exist. Earlier ones do unless the first item's `seq` is 1. */
  hasMore: z.boolean(),
  /** `since` is from before a restore or an erasure, so this page starts over: drop what was held. */
  reset: z.boolean(),
  /** How far the caller's side has read. */
  readSeq: z.number(),
});
/** @typedef {z.infer<typeof MessagePage>} MessagePage */

export const getThread = route({
  method: 'GET',
  path: '/companies/:id/thread',
  access: 'guest',
  summary: "The caller's private thread with a company",
  reply: Thread,
});

export const listMessages = route({
  method: 'GET',
  path: '/threads/:id/messages',
  access: 'session',
  summary:
    'Messages from the start, or since a cursor. With before, the page that precedes a seq, or the latest page.',
  query: z
    .object({
      since: z.optional(z.string().check(z.maxLength(200, 'is too long'))),
      before: z.optional(z.string().check(z.regex(/^(latest|\d{1,9})$/, 'must be a seq, or latest'))),
      limit: PageLimit,
    })
    .check(
      z.refine(({ since, before }) => !(since && before), {
        path: ['before'],
        error: 'cannot be given with since',
      }),
    ),
  reply: MessagePage,
});

export const postMessage = route({
  method: 'POST',
  path: '/threads/:id/messages',
  access: 'session',
  summary: 'Send a message, as message:send does',
  body: NewMessage,
  reply: Message,
  status: 201,
});

export const markThreadRead = route({
  method: 'POST',
  path: '/threads/:id/read',
  access: 'session',
  summary: "Record that the caller's side has read up to a message. It never moves back.",
  body: z.object({ seq: Seq }),
});
