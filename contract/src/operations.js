import * as z from 'zod/mini';
import { counting, Id, Name } from './fields.js';
import { route } from './route.js';

export const getMetrics = route({
  method: 'GET',
  path: '/metrics',
  access: 'operator',
  summary: "This server's metrics, for Prometheus",
  produces: 'text/plain',
});

const Quota = z.object({ usedBytes: z.number(), quotaBytes: z.number() });

export const getQuota = route({
  method: 'GET',
  path: '/operator/companies/:id/quota',
  access: 'operator',
  summary: 'How much a company stores, and may store',
  reply: Quota,
});

export const setQuota = route({
  method: 'PUT',
  path: '/operator/companies/:id/quota',
  access: 'operator',
  summary: 'Change how much a company may store. Nothing is deleted.',
  body: z.object({ megabytes: counting(1e9) }),
  reply: Quota,
});

export const verifyFiles = route({
  method: 'POST',
  path: '/operator/file-checks',
  access: 'operator',
  summary: "Hash the files of the next few documents. Repeat with the reply's `after` until it is null.",
  body: z.object({ after: z.nullish(Id) }),
  reply: z.object({
    checked: z.number(),
    faults: z.array(
      z.object({
        documentId: Id,
        version: z.number(),
        fileKey: z.string(),
        fault: z.enum(['unreadable', 'altered']),
      }),
    ),
    after: z.nullable(Id),
  }),
});

export const getBackup = route({
  method: 'GET',
  path: '/operator/backup',
  access: 'operator',
  summary: 'Everything on this server at one moment, signing keys included',
  produces: 'application/zip',
});

export const exportCompany = route({
  method: 'GET',
  path: '/operator/companies/:id/export',
  access: 'operator',
  summary: "One company's records and files",
  produces: 'application/zip',
});

export const closeCompany = route({
  method: 'POST',
  path: '/operator/companies/:id/close',
  access: 'operator',
  summary: "Revoke everyone and delete the company's records and files for good. `name` must be its name.",
  body: z.object({ name: Name }),
});

export const appleAppLinks = route({
  method: 'GET',
  path: '/.well-known/apple-app-site-association',
  access: 'public',
  summary: 'Lets iOS open sign-in links in the app',
  reply: z.unknown(),
});

export const androidAppLinks = route({
  method: 'GET',
  path: '/.well-known/assetlinks.json',
  access: 'public',
  summary: 'Lets Android open sign-in links in the app',
  reply: z.unknown(),
});
