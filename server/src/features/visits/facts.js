import { visitStatus } from '@shared-compliance/contract/visit-day';

/**
 * @import { ItineraryStop, SiteFacts, VisitFacts } from '@shared-compliance/contract/visits'
 *
 * @typedef {object} VisitRow
 * @property {string} id
 * @property {string} companyId
 * @property {string} siteId
 * @property {SiteFacts} site
 * @property {string} visitDate
 * @property {VisitFacts['status']} status
 * @property {Pick<VisitFacts, 'bringItems' | 'contacts'> & { stops: Omit<ItineraryStop, 'visitId' | 'order'>[] }} plan
 * @property {number} rulesVersion
 * @property {string | null} changedAt
 */

/** What the contract's rules need to know of a visit. @param {Pick<VisitRow, 'site' | 'visitDate' | 'status'>} row */
export const dayOf = ({ site, visitDate, status }) => ({ visitDate, timeZone: site.timeZone, status });

/** @param {VisitRow} row @param {Date} now @returns {VisitFacts} */
export function factsOf(row, now) {
  const { id, companyId, site, visitDate, plan, rulesVersion, changedAt } = row;
  return {
    ...site,
    ...plan,
    id,
    companyId,
    visitDate,
    status: visitStatus(dayOf(row), now.getTime()),
    stops: plan.stops.map((stop, index) => ({ ...stop, visitId: id, order: index + 1 })),
    rulesVersion,
    changedAt,
  };
}
