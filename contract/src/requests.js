import * as z from 'zod/mini';
import { DocumentType } from './documents.js';
import { freeText, Id, line, listOf, Timestamp } from './fields.js';
import { REASON_MAX_LENGTH, TITLE_MAX_LENGTH } from './limits.js';
import { route } from './route.js';

/** For one guest with one company. */
export const OPEN_REQUESTS_MAX = 50;

export const REQUEST_STATUSES = /** @type {const} */ (['open', 'fulfilled', 'declined', 'cancelled']);
export const RequestStatus = z.enum(REQUEST_STATUSES, {
  error: `must be one of ${REQUEST_STATUSES.join(', ')}`,
});

export const NewRequest = z.object({
  type: DocumentType,
  /** What is wanted. */
  title: line(TITLE_MAX_LENGTH),
  note: z._default(freeText(REASON_MAX_LENGTH), ''),
  /** The caller's document that this would renew. */
  renewsId: z.optional(Id),
  /** Chosen by the caller, so that sending the same request again does not make a second one. */
  clientId: z.optional(line(64)),
});
/** @typedef {z.infer<typeof NewRequest>} NewRequest */

export const DocumentRequest = z.object({
  id: Id,
  companyId: Id,
  type: DocumentType,
  title: z.string(),
  note: z.string(),
  renewsId: z.nullable(Id),
  status: RequestStatus,
  createdAt: Timestamp,
  closedAt: z.nullable(Timestamp),
  /** The document that fulfilled it. */
  documentId: z.nullable(Id),
  declineReason: z.nullable(z.string()),
});
/** @typedef {z.infer<typeof DocumentRequest>} DocumentRequest */

export const createRequest = route({
  method: 'POST',
  path: '/companies/:id/requests',
  access: 'guest',
  summary: 'Ask the host team for a missing or renewed document',
  body: NewRequest,
  reply: DocumentRequest,
  status: 201,
});

export const listRequests = route({
  method: 'GET',
  path: '/companies/:id/requests',
  access: 'guest',
  summary: "The caller's own requests, newest first",
  reply: listOf(DocumentRequest),
});

export const cancelRequest = route({
  method: 'POST',
  path: '/requests/:id/cancel',
  access: 'guest',
  summary: 'Take back a request that has not been answered',
  reply: DocumentRequest,
});
