import * as z from 'zod/mini';
import { Citation, DocumentCitations } from '../citations.js';
import { VersionNumber } from '../documents.js';
import { Id, listOf } from '../fields.js';
import { route } from '../route.js';

/** For one citing document. */
export const CITATIONS_MAX = 100;

export const listHostedCitations = route({
  method: 'GET',
  path: '/host/documents/:id/citations',
  access: 'host',
  summary: 'What a document cites and is cited by',
  reply: DocumentCitations,
});

export const cite = route({
  method: 'POST',
  path: '/host/documents/:id/citations',
  access: 'host',
  summary: 'Cite an exact version of another document, in place of any version of it cited before',
  body: z.object({ citedId: Id, citedVersion: VersionNumber }),
  reply: DocumentCitations,
});

export const removeCitation = route({
  method: 'DELETE',
  path: '/host/documents/:id/citations/:citedId',
  access: 'host',
  summary: 'Stop citing a document. Evidence for earlier dates still shows the citation.',
  reply: DocumentCitations,
});

export const listHostedFlaggedCitations = route({
  method: 'GET',
  path: '/host/companies/:id/flagged-citations',
  access: 'host',
  summary: 'Citations in published documents whose cited version was corrected or withdrawn',
  reply: listOf(Citation),
});
