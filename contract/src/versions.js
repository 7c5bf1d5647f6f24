import * as z from 'zod/mini';
import { DocumentFacts, VersionNumber } from './documents.js';
import { Id, listOf, Sha256, Timestamp } from './fields.js';
import { route } from './route.js';

export const VersionFacts = z.object({
  version: z.number(),
  sha256: z.string(),
  fileSizeBytes: z.number(),
  pageCount: z.number(),
  publishedAt: Timestamp,
  /** Why it replaced the version before. The first has none. */
  reason: z.nullable(z.string()),
  details: z.pick(DocumentFacts, {
    reference: true,
    product: true,
    lot: true,
    language: true,
    assessor: true,
    validUntil: true,
  }),
});

/** A version that was sent to one guest, and when they first opened and acknowledged it. */
export const SentVersion = z.extend(VersionFacts, {
  sentAt: Timestamp,
  openedAt: z.nullable(Timestamp),
  acknowledgedAt: z.nullable(Timestamp),
});
/** @typedef {z.infer<typeof SentVersion>} SentVersion */

/**
 * Only someone who was sent an earlier version has a correction to acknowledge.
 * @param {SentVersion[]} versions Oldest first.
 */
export const awaitsAcknowledgement = (versions) =>
  versions.length > 1 && !versions[versions.length - 1].acknowledgedAt;

export const listVersions = route({
  method: 'GET',
  path: '/documents/:id/versions',
  access: 'guest',
  summary: 'The versions that were sent to the caller, oldest first',
  reply: listOf(SentVersion),
});

export const acknowledgeCorrection = route({
  method: 'POST',
  path: '/documents/:id/acknowledge',
  access: 'guest',
  summary: 'Record that the caller has taken note of a correction. Repeating it changes nothing.',
  body: z.object({ version: VersionNumber }),
  reply: listOf(SentVersion),
});

export const FileCheck = z.object({
  status: z.enum(['current', 'superseded', 'withdrawn', 'unknown']),
  /** Left out when unknown. */
  match: z.optional(
    z.object({
      documentId: Id,
      title: z.string(),
      version: z.number(),
      currentVersion: z.number(),
      withdrawalReason: z.nullable(z.string()),
    }),
  ),
});
/** @typedef {z.infer<typeof FileCheck>} FileCheck */

export const checkFile = route({
  method: 'GET',
  path: '/companies/:id/documents/check',
  access: 'guest',
  summary: "Whether a file is current, among the caller's own documents from this company",
  query: z.object({ sha256: Sha256 }),
  reply: FileCheck,
});
