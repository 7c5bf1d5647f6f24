import * as z from 'zod/mini';
import { Id, listOf, Name, Timestamp } from '../fields.js';
import { route } from '../route.js';

export const ApiKey = z.object({
  id: Id,
  companyId: Id,
  name: z.string(),
  createdAt: Timestamp,
  /** Accurate to about a day. */
  lastUsedAt: z.nullable(Timestamp),
  revokedAt: z.nullable(Timestamp),
});
/** @typedef {z.infer<typeof ApiKey>} ApiKey */

const NewApiKey = z.object({ name: Name });

export const listApiKeys = route({
  method: 'GET',
  path: '/host/companies/:id/api-keys',
  access: 'host',
  summary: "The company's API keys, newest first, without their tokens",
  reply: listOf(ApiKey),
});

export const createApiKey = route({
  method: 'POST',
  path: '/host/companies/:id/api-keys',
  access: 'host',
  summary: 'Create a Bearer token for the host calls of this one company. The token is shown only this once.',
  body: NewApiKey,
  reply: z.extend(ApiKey, { token: z.string() }),
  status: 201,
});

export const revokeApiKey = route({
  method: 'POST',
  path: '/host/api-keys/:id/revoke',
  access: 'host',
  summary: 'Stop a key from working, at once',
  reply: ApiKey,
});
