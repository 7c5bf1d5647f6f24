import * as z from 'zod/mini';
import { Id, listOf } from './fields.js';
import { route } from './route.js';

/** One document's reliance on an exact version of another. */
export const Citation = z.object({
  documentId: Id,
  title: z.string(),
  citedId: Id,
  citedTitle: z.string(),
  citedVersion: z.number(),
  /** Of the cited document. */
  currentVersion: z.number(),
  /** What has become of the cited version. Anything but `current` flags the citing document. */
  state: z.enum(['current', 'corrected', 'withdrawn']),
});
/** @typedef {z.infer<typeof Citation>} Citation */

export const DocumentCitations = z.object({ cites: z.array(Citation), citedBy: z.array(Citation) });
/** @typedef {z.infer<typeof DocumentCitations>} DocumentCitations */

export const listCitations = route({
  method: 'GET',
  path: '/documents/:id/citations',
  access: 'guest',
  summary: 'What a document cites and is cited by, among the documents sent to the caller',
  reply: DocumentCitations,
});

export const listFlaggedCitations = route({
  method: 'GET',
  path: '/companies/:id/flagged-citations',
  access: 'guest',
  summary: "Citations between the caller's documents whose cited version was corrected or withdrawn",
  reply: listOf(Citation),
});
