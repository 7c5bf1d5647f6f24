import { getHostedVisit } from '@shared-compliance/contract/host/visits';
import { useParams } from 'react-router';
import { clockIn, ERASED } from './format.js';
import { useRoute } from './queries.js';

/** @import { HostedVisit, VisitGuest } from '@shared-compliance/contract/host/visits' */

/** A visit shows its guests' names and its documents' titles. @type {import('./queries.js').ReadOptions} */
export const VISIT_UPDATES = { topics: ['visits', 'customers', 'documents'] };

/** The visit that the address names. */
export function useOpenVisit() {
  const { visitId = '' } = useParams();
  return useRoute(getHostedVisit, { params: { id: visitId } }, VISIT_UPDATES);
}

/** Formats a YYYY-MM-DD date with its weekday. */
export const formatLongDay = clockIn('UTC').longDate;

/** @param {VisitGuest} guest */
export const guestName = ({ displayName }) => displayName || ERASED;

/** @param {HostedVisit} visit */
export const expectedGuests = ({ guests }) =>
  guests.filter(({ revoked, arrivedAt }) => !revoked || arrivedAt);

/** "1 of 3 arrived". @param {HostedVisit[]} visits */
export function arrivalsOf(visits) {
  const guests = visits.flatMap(expectedGuests);
  return `${guests.filter(({ arrivedAt }) => arrivedAt).length} of ${guests.length} arrived`;
}

/** @param {{ siteLat: number, siteLng: number }} site */
export const coordinatesOf = ({ siteLat, siteLng }) => `${siteLat.toFixed(6)}, ${siteLng.toFixed(6)}`;

/** @param {{ siteLat: number, siteLng: number }} site */
export const mapUrlOf = ({ siteLat, siteLng }) =>
  `https://www.openstreetmap.org/?mlat=${siteLat}&mlon=${siteLng}#map=16/${siteLat}/${siteLng}`;

/** @param {string} timeZone */
export const zoneName = (timeZone) => timeZone.replaceAll('_', ' ');
