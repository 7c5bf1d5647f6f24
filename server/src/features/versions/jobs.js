import { dateIn } from '@shared-compliance/contract/time-zone';
import { expiringThrough } from '@shared-compliance/contract/validity';
import { addNotices } from '../notices/queries.js';
import { claimExpiring, selectCompanies } from './host-queries.js';

/** Tells the host team, once for each version, when it starts to count as expiring. @type {import('../../adapters/jobs.js').Job} */
export const remindOfExpiry = {
  name: 'remind-of-expiry',
  everySeconds: 3600,
  async run({ db }) {
    for (const { id: companyId, timeZone } of await db.system(selectCompanies)) {
      await db.system(async (tx) => {
        const today = dateIn(timeZone, tx.now);
        for (const { documentId } of await claimExpiring(tx, companyId, today, expiringThrough(today))) {
          await addNotices(tx, { companyId, kind: 'expiry', subjectId: documentId }, [null]);
        }
      });
    }
  },
};
