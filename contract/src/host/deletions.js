import * as z from 'zod/mini';
import { Deletion } from '../account.js';
import { Scope } from '../auth.js';
import { Id, listOf, Timestamp } from '../fields.js';
import { route } from '../route.js';

export const DeletionRequest = z.extend(Deletion, {
  /** The person's membership. */
  id: Id,
  role: Scope,
  displayName: z.string(),
  organisation: z.string(),
  invitedEmail: z.string(),
  confirmedAt: z.nullable(Timestamp),
});
/** @typedef {z.infer<typeof DeletionRequest>} DeletionRequest */

export const listDeletionRequests = route({
  method: 'GET',
  path: '/host/companies/:id/deletion-requests',
  access: 'host',
  summary: 'People who asked to be erased and are not yet, oldest first',
  reply: listOf(DeletionRequest),
});

export const confirmDeletion = route({
  method: 'POST',
  path: '/host/deletion-requests/:id/confirm',
  access: 'host',
  summary: 'Agree that a person may be erased before the due date',
  reply: DeletionRequest,
});
