import * as z from 'zod/mini';
import { freeText, Id, listOf, Name } from '../fields.js';
import { route } from '../route.js';
import { TimeZone } from '../time-zone.js';
import { SiteFacts } from '../visits.js';

export const DEFAULT_RADIUS_M = 300;
const RADIUS_MIN_M = 10;
const RADIUS_MAX_M = 10_000;

/** @param {number} min @param {number} max */
const between = (min, max) =>
  z
    .number({ error: 'must be a number' })
    .check(z.gte(min, `must be between ${min} and ${max}`), z.lte(max, `must be between ${min} and ${max}`));

const SiteFields = z.object({
  siteName: Name,
  siteLat: between(-90, 90),
  siteLng: between(-180, 180),
  timeZone: TimeZone,
  geofenceRadiusM: between(RADIUS_MIN_M, RADIUS_MAX_M).check(z.multipleOf(1, 'must be a whole number')),
  beaconUuid: z.nullable(
    z.guid({ error: 'must be a 128-bit UUID: 32 hex digits in groups of 8-4-4-4-12' }).check(z.toLowerCase()),
  ),
  siteAddress: freeText(300),
  siteNotes: freeText(1000),
  siteRules: freeText(4000),
});

/** Left out, the time zone is the company's and the radius is 300 m. */
export const SiteDetails = z.partial(SiteFields, {
  timeZone: true,
  geofenceRadiusM: true,
  beaconUuid: true,
  siteAddress: true,
  siteNotes: true,
  siteRules: true,
});
/** @typedef {z.infer<typeof SiteDetails>} SiteDetails */

export const SiteChange = z.partial(SiteFields);
/** @typedef {z.infer<typeof SiteChange>} SiteChange */

export const Site = z.extend(SiteFacts, { id: Id, companyId: Id, upcomingVisits: z.number() });
/** @typedef {z.infer<typeof Site>} Site */

export const listSites = route({
  method: 'GET',
  path: '/host/companies/:id/sites',
  access: 'host',
  summary: "The company's sites, by name",
  reply: listOf(Site),
});

export const addSite = route({
  method: 'POST',
  path: '/host/companies/:id/sites',
  access: 'host',
  summary: 'Save a site to plan visits at. Its name must be new.',
  body: SiteDetails,
  reply: Site,
  status: 201,
});

export const changeSite = route({
  method: 'PATCH',
  path: '/host/sites/:id',
  access: 'host',
  summary: 'Change a site. Its upcoming visits take the same change, and their guests are told.',
  body: SiteChange,
  reply: Site,
});

export const removeSite = route({
  method: 'DELETE',
  path: '/host/sites/:id',
  access: 'host',
  summary: 'Remove a site that has no upcoming visit. Past visits keep its details.',
});
