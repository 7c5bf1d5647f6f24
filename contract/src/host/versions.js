import * as z from 'zod/mini';
import { VersionNumber } from '../documents.js';
import { jsonField, listOf, Timestamp } from '../fields.js';
import { route } from '../route.js';
import { VersionFacts } from '../versions.js';
import { Details, HostedDocument, Reason } from './documents.js';
import { Addressee } from './library.js';
import { countedPageOf, Paging } from './paging.js';

/** Details that are left out carry over from the current version. */
export const Correction = z.extend(Details, {
  reason: Reason,
  /** The details to drop. */
  clear: z._default(jsonField(z.array(z.keyof(Details), { error: 'must be a list of detail names' })), []),
  /** The version that the caller means to replace. If it is no longer current, the call is refused. */
  replaces: z.optional(VersionNumber),
});
/** @typedef {z.infer<typeof Correction>} Correction */

export const publishVersion = route({
  method: 'POST',
  path: '/host/documents/:id/versions',
  access: 'host',
  summary: 'Correct or renew a document. Earlier versions are kept, and it is unread again for everyone.',
  form: Correction,
  reply: HostedDocument,
  status: 201,
});

export const HostedVersion = z.extend(VersionFacts, {
  sentCount: z.number(),
  openedCount: z.number(),
  acknowledgedCount: z.number(),
});
/** @typedef {z.infer<typeof HostedVersion>} HostedVersion */

export const listHostedVersions = route({
  method: 'GET',
  path: '/host/documents/:id/versions',
  access: 'host',
  summary: 'Every version, oldest first, with how many were sent it, opened it and acknowledged it',
  reply: listOf(HostedVersion),
});

export const Acknowledgement = z.extend(z.omit(Addressee, { joined: true, organisationId: true }), {
  /** The newest version that they opened. */
  openedVersion: z.nullable(z.number()),
  acknowledgedAt: z.nullable(Timestamp),
});
/** @typedef {z.infer<typeof Acknowledgement>} Acknowledgement */

export const listAcknowledgements = route({
  method: 'GET',
  path: '/host/documents/:id/acknowledgements',
  access: 'host',
  summary: 'Recipients who were sent an earlier version, and whether each has acknowledged the current one',
  query: Paging,
  reply: z.extend(countedPageOf(Acknowledgement), { acknowledged: z.number() }),
});
