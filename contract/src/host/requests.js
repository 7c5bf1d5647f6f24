import * as z from 'zod/mini';
import { Id } from '../fields.js';
import { DocumentRequest, RequestStatus } from '../requests.js';
import { route } from '../route.js';
import { Reason } from './documents.js';
import { countedPageOf, Paging } from './paging.js';

export const HostedRequest = z.extend(DocumentRequest, {
  membershipId: Id,
  displayName: z.string(),
  organisation: z.string(),
  /** Of the document that fulfilled it. */
  documentTitle: z.nullable(z.string()),
});
/** @typedef {z.infer<typeof HostedRequest>} HostedRequest */

export const listHostedRequests = route({
  method: 'GET',
  path: '/host/companies/:id/requests',
  access: 'host',
  summary: "Customers' requests, newest first. Asked for alone, the open ones come longest waiting first.",
  query: z.extend(Paging, { status: z.optional(RequestStatus) }),
  reply: countedPageOf(HostedRequest),
});

export const fulfilRequest = route({
  method: 'POST',
  path: '/host/requests/:id/fulfil',
  access: 'host',
  summary: 'Answer a request with a published document, which is sent to the guest if they do not have it',
  body: z.object({ documentId: Id }),
  reply: HostedRequest,
});

export const declineRequest = route({
  method: 'POST',
  path: '/host/requests/:id/decline',
  access: 'host',
  summary: 'Decline a request. The guest is shown the reason.',
  body: z.object({ reason: Reason }),
  reply: HostedRequest,
});
