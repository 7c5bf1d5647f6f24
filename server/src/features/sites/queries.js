import { DEFAULT_RADIUS_M } from '@shared-compliance/contract/host/sites';
import sql from 'sql-template-tag';
import { organisationKey as nameKey } from '../memberships/queries.js';

/**
 * @import { SiteDetails } from '@shared-compliance/contract/host/sites'
 * @import { SiteFacts } from '@shared-compliance/contract/visits'
 * @import { Tx } from '../../db/database.js'
 * @typedef {{ id: string, companyId: string, site: SiteFacts, upcomingIds: string[] }} SiteRow
 */

/** @param {Tx} tx */
const sites = (tx) => sql`
  select id, company_id, site, array(
    select v.id::text from visits v
    where v.site_id = s.id and v.status = 'scheduled' and v.ends_at > ${tx.now} order by v.id) as upcoming_ids
  from sites s where name_key is not null`;

/** @param {Tx} tx @param {string} companyId @returns {Promise<SiteRow[]>} */
export const selectSites = (tx, companyId) =>
  tx.rows(sql`${sites(tx)} and company_id = ${companyId} order by name_key`);

/** @param {Tx} tx @param {string} id @returns {Promise<SiteRow | undefined>} */
export async function lockSite(tx, id) {
  await tx.rows(sql`select from sites where id = ${id} for no key update`);
  return tx.row(sql`${sites(tx)} and id = ${id}`);
}

/** @param {Tx} tx @param {string} companyId @param {string} name @returns {Promise<{ id: string } | undefined>} */
export const findSiteNamed = (tx, companyId, name) =>
  tx.row(sql`select id from sites where company_id = ${companyId} and name_key = ${nameKey(name)}`);

/** Fills in what a host left out. @param {Tx} tx @param {string} companyId @param {SiteDetails} given @returns {Promise<SiteFacts>} */
export const withSiteDefaults = async (tx, companyId, given) => ({
  ...(await tx.row(sql`select time_zone from companies where id = ${companyId}`)),
  geofenceRadiusM: DEFAULT_RADIUS_M,
  beaconUuid: null,
  siteAddress: '',
  siteNotes: '',
  siteRules: '',
  ...given,
});

/** @param {Tx} tx @param {string} companyId @param {SiteFacts} site @returns {Promise<{ id: string } | undefined>} Nothing if the name is taken. */
export const insertSite = (tx, companyId, site) =>
  tx.row(sql`
    insert into sites (company_id, site, name_key) values (${companyId}, ${site}, ${nameKey(site.siteName)})
    on conflict do nothing returning id`);

/** The id of the site with this name, which is saved first if it is new. @param {Tx} tx @param {string} companyId @param {SiteFacts} site */
export async function ensureSite(tx, companyId, site) {
  const found =
    (await insertSite(tx, companyId, site)) ?? (await findSiteNamed(tx, companyId, site.siteName));
  return /** @type {{ id: string }} */ (found).id;
}

/** @param {Tx} tx @param {string} id @param {SiteFacts} site */
export const updateSite = (tx, id, site) =>
  tx.rows(sql`update sites set site = ${site}, name_key = ${nameKey(site.siteName)} where id = ${id}`);

/** @param {Tx} tx @param {string} id */
export const markRemoved = (tx, id) => tx.rows(sql`update sites set name_key = null where id = ${id}`);
