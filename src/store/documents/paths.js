/** @import { RootState } from '../types' */

/**
 * Where a document's files live. Names are made of ids and hashes, never of what a host typed.
 *
 * @param {RootState} state
 * @param {string} companyId
 * @param {string} documentId
 */
export const folderOf = (state, companyId, documentId) => [
  state.session.user?.id ?? 'nobody',
  companyId,
  documentId,
];

/**
 * @param {string[]} folder
 * @param {{ version: number, sha256: string }} document
 */
export const savedPath = (folder, { version, sha256 }) => [
  ...folder,
  `${version}-${sha256.slice(0, 16)}.pdf`,
];
