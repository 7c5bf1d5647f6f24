import * as z from 'zod/mini';
import { counting, Id, PageLimit, Timestamp } from './fields.js';
import { route } from './route.js';

export const DOCUMENT_TYPES = /** @type {const} */ ([
  'due_diligence',
  'packaging_declaration',
  'test_result',
  'inspection',
]);
export const DocumentType = z.enum(DOCUMENT_TYPES, { error: `must be one of ${DOCUMENT_TYPES.join(', ')}` });
/** @typedef {z.infer<typeof DocumentType>} DocumentType */

export const VersionNumber = counting(1_000_000);

/** What hosts and guests both see. `publishedAt` and the file's facts are those of `version`. */
export const DocumentFacts = z.object({
  id: Id,
  companyId: Id,
  type: DocumentType,
  title: z.string(),
  issuerName: z.string(),
  publishedAt: Timestamp,
  version: z.number(),
  /** A path on the server, pinned to this version. */
  fileUrl: z.string(),
  fileSizeBytes: z.number(),
  sha256: z.string(),
  pageCount: z.number(),
  status: z.enum(['published', 'withdrawn']),
  /** Why this version replaced the one before. Like the details below, it is left out when there is none. */
  reason: z.optional(z.string()),
  reference: z.optional(z.string()),
  product: z.optional(z.string()),
  lot: z.optional(z.string()),
  language: z.optional(z.string()),
  /** The laboratory or auditor. */
  assessor: z.optional(z.string()),
  validUntil: z.optional(z.string()),
});

/** A document as one guest sees it. The recipient fields describe that guest alone. */
export const Document = z.extend(DocumentFacts, {
  recipientUserIds: z.array(Id),
  recipientOrgName: z.string(),
  /** When this guest first opened this version. */
  readAt: z.nullable(Timestamp),
});
/** @typedef {z.infer<typeof Document>} Document */

export const DocumentChanges = z.object({
  items: z.array(Document),
  /** Withdrawn, or no longer addressed to this guest. */
  removedIds: z.array(Id),
  /** Send it back as `since`. It stays the same while nothing changes. */
  cursor: z.string(),
  hasMore: z.boolean(),
  /** A full sync starts with this page: once `hasMore` is false, drop whatever it did not list. */
  reset: z.boolean(),
});
/** @typedef {z.infer<typeof DocumentChanges>} DocumentChanges */

export const syncDocuments = route({
  method: 'GET',
  path: '/companies/:id/documents',
  access: 'guest',
  summary: "A company's documents, newest first, or what changed since a cursor",
  query: z.object({ since: z.optional(z.string().check(z.maxLength(200, 'is too long'))), limit: PageLimit }),
  reply: DocumentChanges,
});

export const getDocument = route({
  method: 'GET',
  path: '/documents/:id',
  access: 'guest',
  summary: 'One document: 404 when not addressed to the caller, 410 when withdrawn',
  reply: Document,
});

export const getDocumentFile = route({
  method: 'GET',
  path: '/documents/:id/file',
  access: 'guest',
  summary: 'The PDF of the current version, or of an earlier one sent to the caller. Honours Range and ETag.',
  query: z.object({ version: z.optional(VersionNumber) }),
  produces: 'application/pdf',
});

export const markRead = route({
  method: 'POST',
  path: '/documents/:id/read',
  access: 'guest',
  summary:
    'Record that the caller opened a version, by default the current one. Repeating it changes nothing.',
  body: z.nullish(z.object({ version: z.optional(VersionNumber) })),
  reply: z.object({ documentId: Id, userId: Id, version: z.number(), readAt: Timestamp }),
});
