import { overviewWeeks } from '@shared-compliance/contract/host/overview';
import { dateIn } from '@shared-compliance/contract/time-zone';
import { findCompany } from '../company/queries.js';
import { countCustomers } from '../customers/queries.js';
import { READ_ONLY_EARLIER, WAITING } from '../library/document-queries.js';
import * as queries from './queries.js';

/**
 * Each figure has a transaction of its own, so that guests are served in between.
 * @param {import('../documents/delivery-service.js').Transact} transact
 * @param {string} companyId
 * @returns {Promise<import('@shared-compliance/contract/host/overview').Overview>}
 */
export async function overviewOf(transact, companyId) {
  const { timeZone, now } = await transact(async (tx) => ({
    ...(await findCompany(tx, companyId)),
    now: tx.now,
  }));
  const today = dateIn(timeZone, now);
  const { invited, active } = await transact((tx) => countCustomers(tx, companyId));
  const totals = await transact((tx) => queries.countTotals(tx, companyId));
  const weeks = [];
  for (const { start, from, until } of overviewWeeks(timeZone, now)) {
    weeks.push({ start, ...(await transact((tx) => queries.countCopies(tx, companyId, from, until))) });
  }
  return {
    today,
    totals: { ...totals, customers: invited + active, joinedCustomers: active },
    unopened: await transact((tx) => queries.longestWaiting(tx, companyId, WAITING)),
    staleReaders: await transact((tx) => queries.longestWaiting(tx, companyId, READ_ONLY_EARLIER)),
    expiring: await transact((tx) => queries.nearestExpiry(tx, companyId, 'expiring', today)),
    expired: await transact((tx) => queries.nearestExpiry(tx, companyId, 'expired', today)),
    notJoined: { count: invited, items: await transact((tx) => queries.longestInvited(tx, companyId)) },
    weeks,
  };
}
