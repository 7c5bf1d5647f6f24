import { factsOf } from '../../src/features/documents/facts.js';

/**
 * A delivery's JSON as the server renders it, for filling a database by SQL. It is a template for format(),
 * whose arguments are the document's id, its company's id, title, issuer, time of publication and hash.
 */
export function deliveryTemplate({ fileSizeBytes, pageCount, recipientOrgName }) {
  const placeholders = {
    id: '%1$s',
    companyId: '%2$s',
    title: '%3$s',
    issuerName: '%4$s',
    publishedAt: '%5$s',
    sha256: '%6$s',
  };
  const row = {
    ...placeholders,
    type: 'test_result',
    version: 1,
    status: 'published',
    fileSizeBytes,
    pageCount,
  };
  return JSON.stringify({ ...factsOf(row, 'guest'), recipientOrgName }).slice(0, -1);
}
