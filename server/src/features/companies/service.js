import { dateIn } from '@shared-compliance/contract/time-zone';
import { validityOf } from '@shared-compliance/contract/validity';
import { selectGuestMemberships } from './queries.js';

/** @param {import('../../db/database.js').CallerTx} tx */
export async function guestMemberships(tx) {
  return (await selectGuestMemberships(tx)).map(({ validUntilCounts, ...membership }) => {
    const today = dateIn(membership.company.timeZone, tx.now);
    /** @param {string} validity */
    const count = (validity) =>
      Object.entries(validUntilCounts ?? {})
        .filter(([validUntil]) => validityOf(validUntil, today) === validity)
        .reduce((sum, [, documents]) => sum + documents, 0);
    return { ...membership, expiringDocuments: count('expiring'), expiredDocuments: count('expired') };
  });
}
