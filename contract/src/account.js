import * as z from 'zod/mini';
import { Timestamp } from './fields.js';
import { route } from './route.js';

/** Personal data is erased this long after the request, unless every host has confirmed sooner. */
export const ERASURE_DAYS = 30;

export const Deletion = z.object({ requestedAt: Timestamp, dueAt: Timestamp });
/** @typedef {z.infer<typeof Deletion>} Deletion */

export const requestDeletion = route({
  method: 'POST',
  path: '/account/delete-request',
  access: 'session',
  summary: "Ask for erasure, which ends all sessions and tells every host. 409 for a company's last host.",
  reply: Deletion,
  status: 202,
});

export const getDeletion = route({
  method: 'GET',
  path: '/account/delete-request',
  access: 'session',
  summary: "The caller's pending request, if any",
  reply: z.object({ deletion: z.nullable(Deletion) }),
});

export const cancelDeletion = route({
  method: 'DELETE',
  path: '/account/delete-request',
  access: 'session',
  summary: 'Keep the account after all',
});
