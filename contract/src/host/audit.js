import * as z from 'zod/mini';
import { Id, pageOf, Timestamp } from '../fields.js';
import { route } from '../route.js';
import { Paging } from './paging.js';

/** Entries hold ids. Names are looked up when the log is read, so erasure never rewrites it. */
export const AuditEntry = z.object({
  id: z.string(),
  at: Timestamp,
  /** A kind and what happened to it, such as `document.published`. */
  action: z.string(),
  actor: z.object({
    kind: z.enum(['host', 'api_key', 'operator']),
    id: z.nullable(Id),
    name: z.nullable(z.string()),
  }),
  /** What was acted on: a person's name, a document's title and so on. */
  subject: z.object({ id: z.nullable(Id), name: z.nullable(z.string()) }),
  /** Counts, versions and ids that belong to the action. Beside a `membershipId` is its `membershipName`. */
  details: z.record(z.string(), z.unknown()),
});
/** @typedef {z.infer<typeof AuditEntry>} AuditEntry */

export const listAuditLog = route({
  method: 'GET',
  path: '/host/companies/:id/audit',
  access: 'host',
  summary: 'Every host action, newest first. No call changes or deletes an entry.',
  query: z.extend(Paging, {
    /** The part of `action` before the dot. */
    kind: z.optional(z.string().check(z.regex(/^[a-z_]{1,40}$/, 'must be a kind, such as document'))),
    subjectId: z.optional(Id),
  }),
  reply: pageOf(AuditEntry),
});
