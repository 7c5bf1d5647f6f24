import { listFlaggedCitations } from './citations.js';
import { listCompanies } from './companies.js';
import { listRequests } from './requests.js';
import { listVisits } from './visits.js';

/**
 * The lists that every sync fetches whole. Their replies carry an ETag, and a call that sends it back as
 * If-None-Match is answered 304 while nothing has changed.
 *
 * @type {Set<import('./route.js').Route>}
 */
export const REVALIDATED = new Set([listCompanies, listVisits, listRequests, listFlaggedCitations]);
