import { Refusal } from '@shared-compliance/contract/errors';
import { audit } from '../../db/audit.js';
import { followSite } from '../visits/host-service.js';
import * as queries from './queries.js';

/**
 * @import { SiteChange, SiteDetails } from '@shared-compliance/contract/host/sites'
 * @import { Context } from '../../context.js'
 * @import { Tx } from '../../db/database.js'
 */

const nameTaken = () => new Refusal('conflict', 'siteName is already the name of another site', 'siteName');

/** @param {queries.SiteRow} row */
const present = ({ id, companyId, site, upcomingIds }) => ({
  ...site,
  id,
  companyId,
  upcomingVisits: upcomingIds.length,
});

/** @param {Tx} tx @param {string} id */
async function requireLocked(tx, id) {
  const row = await queries.lockSite(tx, id);
  if (!row) throw new Refusal('not_found', 'There is no such site.');
  return row;
}

/** @param {Tx} tx @param {string} companyId */
export const list = async (tx, companyId) => ({
  items: (await queries.selectSites(tx, companyId)).map(present),
});

/** @param {Context} ctx @param {Tx} tx @param {string} companyId @param {SiteDetails} details */
export async function add({ live }, tx, companyId, details) {
  const site = await queries.withSiteDefaults(tx, companyId, details);
  const added = await queries.insertSite(tx, companyId, site);
  if (!added) throw nameTaken();
  await audit(tx, companyId, 'site.added', added.id);
  live.changed(tx, companyId, 'visits');
  return present({ id: added.id, companyId, site, upcomingIds: [] });
}

/** @param {Context} ctx @param {Tx} tx @param {string} id @param {SiteChange} given */
export async function change(ctx, tx, id, given) {
  const row = await requireLocked(tx, id);
  // Only what differs goes on to the visits, so that one keeps any detail that was set for it alone.
  /** @type {SiteChange} */
  const changes = Object.fromEntries(
    Object.entries(given).filter(
      ([name, value]) => value !== row.site[/** @type {keyof SiteChange} */ (name)],
    ),
  );
  if (Object.keys(changes).length === 0) return present(row);

  const site = { ...row.site, ...changes };
  const namesake = await queries.findSiteNamed(tx, row.companyId, site.siteName);
  if (namesake && namesake.id !== id) throw nameTaken();
  await queries.updateSite(tx, id, site);
  for (const visitId of row.upcomingIds) await followSite(ctx, tx, visitId, id, changes);
  await audit(tx, row.companyId, 'site.changed', id, { visits: row.upcomingIds.length });
  ctx.live.changed(tx, row.companyId, 'visits');
  return present({ ...row, site });
}

/** @param {Context} ctx @param {Tx} tx @param {string} id */
export async function remove({ live }, tx, id) {
  const { companyId, upcomingIds } = await requireLocked(tx, id);
  if (upcomingIds.length > 0) {
    throw new Refusal('conflict', 'This site has upcoming visits. Move or cancel them first.');
  }
  await queries.markRemoved(tx, id);
  await audit(tx, companyId, 'site.removed', id);
  live.changed(tx, companyId, 'visits');
}
