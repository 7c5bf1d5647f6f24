/**
 * @import { DocumentType } from '@shared-compliance/contract/documents'
 * @import { Details } from '@shared-compliance/contract/host/documents'
 */

/**
 * A document joined to one of its versions.
 * @typedef {object} DocumentRow
 * @property {string} id
 * @property {string} companyId
 * @property {DocumentType} type
 * @property {string} title
 * @property {'published' | 'withdrawn'} status
 * @property {number} version
 * @property {string} issuerName
 * @property {string} publishedAt
 * @property {string} sha256
 * @property {string} fileKey
 * @property {number} fileSizeBytes
 * @property {number} pageCount
 * @property {string | null} reason
 * @property {Details} details
 */

/** The contract's DocumentFacts. @param {DocumentRow} row @param {'guest' | 'host'} reader */
export const factsOf = (row, reader) => ({
  id: row.id,
  companyId: row.companyId,
  type: row.type,
  title: row.title,
  issuerName: row.issuerName,
  publishedAt: row.publishedAt,
  version: row.version,
  fileUrl: `${reader === 'host' ? '/host' : ''}/documents/${row.id}/file?version=${row.version}`,
  fileSizeBytes: row.fileSizeBytes,
  sha256: row.sha256,
  pageCount: row.pageCount,
  status: row.status,
  reason: row.reason ?? undefined,
  ...row.details,
});
