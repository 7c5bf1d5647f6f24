import * as z from 'zod/mini';
import { DocumentType } from '../documents.js';
import { Id, listOf, Timestamp } from '../fields.js';
import { PAGE_MAX_ITEMS } from '../limits.js';
import { route } from '../route.js';
import { HostedDocument, Recipients } from './documents.js';
import { countedPageOf, Paging, Search } from './paging.js';

/**
 * @template {readonly [string, ...string[]]} const T
 * @param {T} choices
 */
const filter = (choices) => z.optional(z.enum(choices, { error: `must be one of ${choices.join(', ')}` }));

export const listHostedDocuments = route({
  method: 'GET',
  path: '/host/companies/:id/documents',
  access: 'host',
  summary: "The company's documents, newest first. The search covers titles and compliance details.",
  query: z.extend(Paging, {
    search: Search,
    type: z.optional(DocumentType),
    status: filter(['published', 'withdrawn']),
    /** Among published documents: `waiting` for at least one recipient, or opened by `all`. */
    opened: filter(['waiting', 'all']),
    /** Among published documents, by the company's calendar. */
    validity: filter(['expiring', 'expired']),
    membershipId: z.optional(Id),
    organisationId: z.optional(Id),
  }),
  reply: countedPageOf(HostedDocument),
});

export const Addressee = z.object({
  membershipId: Id,
  email: z.string(),
  displayName: z.string(),
  organisationId: z.nullable(Id),
  organisation: z.string(),
  /** Whether they have ever opened the company. */
  joined: z.boolean(),
});
/** @typedef {z.infer<typeof Addressee>} Addressee */

export const previewAddressing = route({
  method: 'POST',
  path: '/host/companies/:id/addressing',
  access: 'host',
  summary: 'Exactly who these people and organisations stand for, each once. Nothing is sent.',
  body: z.object({ membershipIds: z._default(Recipients, []), organisationIds: z._default(Recipients, []) }),
  reply: listOf(Addressee),
});

export const RECIPIENT_STATES = /** @type {const} */ (['opened', 'opened_earlier', 'unopened']);

export const Recipient = z.extend(Addressee, {
  /** `opened_earlier`: they opened an earlier version, but not the current one. */
  state: z.enum(RECIPIENT_STATES),
  /** When the current version was sent to them, and when they first opened it. */
  sentAt: Timestamp,
  openedAt: z.nullable(Timestamp),
  /** The newest version that they opened. */
  openedVersion: z.nullable(z.number()),
  /** Their access has ended. They stay on the record, and are neither reminded nor waited for. */
  revoked: z.boolean(),
  remindedAt: z.nullable(Timestamp),
});
/** @typedef {z.infer<typeof Recipient>} Recipient */

export const listRecipients = route({
  method: 'GET',
  path: '/host/documents/:id/recipients',
  access: 'host',
  summary: 'Who has a document and who has opened it, by organisation, then name',
  query: z.extend(Paging, { search: Search, state: filter(RECIPIENT_STATES) }),
  reply: z.extend(countedPageOf(Recipient), {
    /** Matches of the search in each state. */
    counts: z.object({ opened: z.number(), opened_earlier: z.number(), unopened: z.number() }),
  }),
});

export const exportRecipients = route({
  method: 'GET',
  path: '/host/documents/:id/recipients.csv',
  access: 'host',
  summary: 'The same as a CSV file, in which no cell can be taken for a formula',
  produces: 'text/csv',
});

export const REMINDER_GAP_HOURS = 24;

export const remindRecipients = route({
  method: 'POST',
  path: '/host/documents/:id/remind',
  access: 'host',
  summary: `Mail those who have not opened the current version, or only those named. Anyone reminded of it in the last ${REMINDER_GAP_HOURS} hours is skipped.`,
  body: z.nullish(z.object({ membershipIds: z.optional(Recipients) })),
  reply: z.object({ reminded: z.number(), skipped: z.number() }),
});

export const listEarlierDocuments = route({
  method: 'GET',
  path: '/host/memberships/:id/earlier-documents',
  access: 'host',
  summary:
    "Published documents that others in this customer's organisation received and they did not, newest first",
  query: Paging,
  reply: countedPageOf(HostedDocument),
});

export const sendEarlierDocuments = route({
  method: 'POST',
  path: '/host/memberships/:id/earlier-documents',
  access: 'host',
  summary: 'Send the confirmed documents to this customer. Any withdrawn meanwhile are skipped.',
  body: z.object({
    documentIds: z
      .array(Id, { error: 'must be a list of ids' })
      .check(
        z.minLength(1, 'must name at least one document'),
        z.maxLength(PAGE_MAX_ITEMS, `must name at most ${PAGE_MAX_ITEMS} documents`),
      ),
  }),
  reply: z.object({ sent: z.number(), skipped: z.number() }),
});
