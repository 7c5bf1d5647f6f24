import * as z from 'zod/mini';
import { Scope } from '../auth.js';
import { Id, Timestamp } from '../fields.js';
import { Seq } from '../messages.js';
import { route } from '../route.js';
import { countedPageOf, Paging, Search } from './paging.js';

export const InboxThread = z.object({
  /** The id of the guest's membership. */
  id: Id,
  companyId: Id,
  guestUserId: z.nullable(Id),
  displayName: z.string(),
  organisation: z.string(),
  invitedEmail: z.string(),
  status: z.enum(['invited', 'active', 'revoked']),
  /** The guest's messages that nobody on the team has opened. */
  unread: z.number(),
  /** When the first message still unanswered was sent. */
  waitingSince: z.nullable(Timestamp),
  lastMessage: z.nullable(
    z.object({ seq: z.number(), senderRole: Scope, excerpt: z.string(), sentAt: Timestamp }),
  ),
});
/** @typedef {z.infer<typeof InboxThread>} InboxThread */

export const listInbox = route({
  method: 'GET',
  path: '/host/companies/:id/threads',
  access: 'host',
  summary: 'Threads that have messages: the unanswered, longest waiting first, and then the newest',
  query: z.extend(Paging, { search: Search }),
  reply: countedPageOf(InboxThread),
});

export const countUnanswered = route({
  method: 'GET',
  path: '/host/companies/:id/threads/unanswered',
  access: 'host',
  summary: 'How many threads wait for an answer, and since when',
  reply: z.object({ count: z.number(), waitingSince: z.nullable(Timestamp) }),
});

export const getInboxThread = route({
  method: 'GET',
  path: '/host/threads/:id',
  access: 'host',
  summary: "One guest's thread, which may still be empty",
  reply: InboxThread,
});

export const markAnswered = route({
  method: 'POST',
  path: '/host/threads/:id/answered',
  access: 'host',
  summary: 'Say that the messages up to seq need no reply. Any later one keeps the thread unanswered.',
  body: z.object({ seq: Seq }),
  reply: InboxThread,
});
