/**
 * @import { DocumentType } from '@shared-compliance/contract/documents'
 * @import { Details } from '@shared-compliance/contract/host/documents'
 */

/** @type {Record<DocumentType, string>} */
export const TYPE_LABELS = {
  due_diligence: 'Due-diligence pack',
  packaging_declaration: 'Packaging declaration',
  test_result: 'Test result',
  inspection: 'Inspection file',
};

/** @type {[keyof Details, string][]} */
export const DETAIL_LABELS = [
  ['reference', 'Reference number'],
  ['product', 'Product'],
  ['lot', 'Lot'],
  ['language', 'Language'],
  ['assessor', 'Laboratory or auditor'],
  ['validUntil', 'Valid until'],
];

/** The compliance details as a form holds them. @param {Details} [details] */
export const detailValues = (details = {}) =>
  /** @type {Required<Details>} */ (
    Object.fromEntries(DETAIL_LABELS.map(([name]) => [name, details[name] ?? '']))
  );
