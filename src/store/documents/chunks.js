/**
 * A company's documents are kept newest first in small chunks, in memory as on disk. The first screen needs
 * one chunk, and a change to one document replaces one chunk. Nothing here changes its arguments.
 */

/** @import { Document } from '@shared-compliance/contract/documents' */

/**
 * `savedCopy` describes the file kept for offline reading, which may be an earlier version.
 *
 * @typedef {Document & { savedCopy?: Document }} HeldDocument
 */

/** @typedef {Record<number, HeldDocument[] | undefined>} Chunks Those loaded so far, by key. */
/** @typedef {{ chunkKeys: number[], nextKey: number, chunks: Chunks }} Shelf */

export const CHUNK_MAX_DOCUMENTS = 100;

/**
 * @param {Document} a
 * @param {Document} b
 */
function newestFirst(a, b) {
  if (a.publishedAt !== b.publishedAt) return a.publishedAt > b.publishedAt ? -1 : 1;
  if (a.id !== b.id) return a.id > b.id ? -1 : 1;
  return 0;
}

/**
 * Whether two descriptions are of the same file. A server restored from a backup may reuse a version number.
 *
 * @param {{ version: number, sha256: string } | undefined} a
 * @param {{ version: number, sha256: string } | undefined} b
 */
export const isSameFile = (a, b) => Boolean(a && b && a.version === b.version && a.sha256 === b.sha256);

/** @type {WeakMap<HeldDocument[], Map<string, HeldDocument>>} */
const indexes = new WeakMap();

/** @param {HeldDocument[]} chunk */
function byId(chunk) {
  let index = indexes.get(chunk);
  if (!index) indexes.set(chunk, (index = new Map(chunk.map((document) => [document.id, document]))));
  return index;
}

/**
 * @param {Chunks} chunks
 * @param {string} documentId
 */
export function locate(chunks, documentId) {
  for (const key in chunks) {
    const document = byId(chunks[key] ?? []).get(documentId);
    if (document) return { key: Number(key), document };
  }
  return undefined;
}

/**
 * Adds, replaces and removes documents. Every chunk must be loaded. The parts of a chunk that outgrew its
 * limit get new keys, so the stored chunk stays whole until the index stops pointing at it.
 *
 * @param {Shelf} shelf
 * @param {Document[]} items
 * @param {string[]} removedIds
 * @param {(document: Document, held: HeldDocument | undefined) => HeldDocument} merge
 * @returns {Shelf & { removed: string[] }} `removed` has the ids that were in fact held.
 */
export function applyChanges(shelf, items, removedIds, merge) {
  const touched = new Set([...removedIds, ...items.map(({ id }) => id)]);
  /** @type {Map<string, HeldDocument>} */
  const held = new Map();
  for (const key of shelf.chunkKeys) {
    for (const document of shelf.chunks[key] ?? [])
      if (touched.has(document.id)) held.set(document.id, document);
  }
  const incoming = items.map((document) => merge(document, held.get(document.id))).sort(newestFirst);

  let { nextKey } = shelf;
  const keys = shelf.chunkKeys.length > 0 ? shelf.chunkKeys : [nextKey++];
  /** @type {[number, HeldDocument[]][]} */
  const result = [];
  let taken = 0;

  for (const [position, key] of keys.entries()) {
    const chunk = shelf.chunks[key] ?? [];
    const oldest = position < keys.length - 1 ? chunk.at(-1) : undefined;
    const from = taken;
    while (taken < incoming.length && (!oldest || newestFirst(incoming[taken], oldest) <= 0)) taken += 1;

    const kept = held.size > 0 ? chunk.filter(({ id }) => !held.has(id)) : chunk;
    const unchanged = from === taken && kept.length === chunk.length;
    const documents = unchanged ? chunk : [...kept, ...incoming.slice(from, taken)].sort(newestFirst);

    const parts = Math.ceil(documents.length / CHUNK_MAX_DOCUMENTS);
    if (parts === 1) result.push([key, documents]);
    for (let part = 0; parts > 1 && part < parts; part += 1) {
      const [start, end] = [part, part + 1].map((edge) => Math.round((edge * documents.length) / parts));
      result.push([nextKey++, documents.slice(start, end)]);
    }
  }

  const listed = new Set(items.map(({ id }) => id));
  return {
    chunkKeys: result.map(([key]) => key),
    nextKey,
    chunks: Object.fromEntries(result),
    removed: [...held.keys()].filter((id) => !listed.has(id)),
  };
}
