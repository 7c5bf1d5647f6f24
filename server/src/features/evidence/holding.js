/**
 * @import { Citation } from '@shared-compliance/contract/citations'
 * @import { Holding } from '@shared-compliance/contract/evidence'
 * @import { SentVersionRow } from '../versions/guest-queries.js'
 * @import { Standing } from './queries.js'
 * @typedef {Holding & { fileKey: string }} StoredHolding
 */

/**
 * One document as it stood at `until`. Times compare as text, since all are ISO 8601 in UTC.
 * @param {Standing} document @param {SentVersionRow[]} sent Oldest first, and at least one by `until`.
 * @param {Citation[]} cites @param {string} until
 * @returns {StoredHolding}
 */
export function holdingAt(document, sent, cites, until) {
  /** @param {string | null} at */
  const byThen = (at) => (at && at <= until ? at : null);
  const versions = sent
    .filter(({ sentAt }) => byThen(sentAt))
    .map((one) => ({ ...one, openedAt: byThen(one.openedAt), acknowledgedAt: byThen(one.acknowledgedAt) }));
  const held = versions[versions.length - 1];
  return {
    ...held,
    ...held.details,
    ...document,
    status: byThen(document.withdrawnAt) ? 'withdrawn' : 'current',
    versions,
    cites: cites.map((one) => ({
      documentId: one.citedId,
      title: one.citedTitle,
      version: one.citedVersion,
    })),
    supersededAt: sent.find(({ version }) => version > held.version)?.sentAt ?? null,
  };
}
