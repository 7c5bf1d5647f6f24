/** @import { Document, DocumentType } from '@shared-compliance/contract/documents' */

/** Letter case, accents and full-width forms make no difference. @param {string} text */
const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss');

/** @type {WeakMap<Document, string>} */
const texts = new WeakMap();

/** Folded once per document; loading calls it ahead of the first keystroke. @param {Document} document */
export function searchText(document) {
  let text = texts.get(document);
  if (text === undefined) {
    const { title, issuerName, reference, product, lot, language, assessor, validUntil } = document;
    text = fold([title, issuerName, reference, product, lot, language, assessor, validUntil].join('\n'));
    texts.set(document, text);
  }
  return text;
}

/**
 * Keeps the documents that contain every word of the query.
 *
 * @template {Document} D
 * @param {D[]} documents
 * @param {{ type?: DocumentType | null, query?: string }} filter
 */
export function filterDocuments(documents, { type, query = '' }) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (!type && words.length === 0) return documents;
  return documents.filter(
    (document) =>
      (!type || document.type === type) && words.every((word) => searchText(document).includes(word)),
  );
}
