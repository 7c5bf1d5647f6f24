import sql from 'sql-template-tag';
import { PASS_JSON } from '../passes/queries.js';

/**
 * @import { GateLink } from '@shared-compliance/contract/host/visits'
 * @import { Tx } from '../../db/database.js'
 * @import { VisitRow } from '../visits/facts.js'
 * @typedef {GateLink & { companyId: string, companyName: string, siteName: string, timeZone: string }} OpenLink
 */

/** @param {Tx} tx @param {VisitRow} visit @returns {Promise<GateLink[]>} */
export const selectLinks = (tx, { siteId, visitDate }) =>
  tx.rows(sql`
    select id, site_id, visit_date, created_at from gate_links
    where site_id = ${siteId} and visit_date = ${visitDate} and revoked_at is null order by created_at`);

/** @param {Tx} tx @param {VisitRow} visit @param {Buffer} tokenHash @returns {Promise<GateLink>} */
export const insertLink = (tx, { id, companyId, siteId, visitDate }, tokenHash) =>
  tx.row(sql`
    insert into gate_links (company_id, site_id, visit_date, visit_id, token_hash, created_at)
    values (${companyId}, ${siteId}, ${visitDate}, ${id}, ${tokenHash}, ${tx.now})
    returning id, site_id, visit_date, created_at`);

/** @param {Tx} tx @param {string} id @returns {Promise<{ companyId: string, visitId: string, revokedAt: string | null } | undefined>} */
export const lockLink = (tx, id) =>
  tx.row(sql`select company_id, visit_id, revoked_at from gate_links where id = ${id} for no key update`);

/** @param {Tx} tx @param {string} id */
export const markRevoked = (tx, id) =>
  tx.rows(sql`update gate_links set revoked_at = ${tx.now} where id = ${id}`);

/** A link keeps the time of its day's visits, which may differ from the site's own. @param {Tx} tx @param {Buffer} tokenHash @returns {Promise<OpenLink | undefined>} */
export const findLink = (tx, tokenHash) =>
  tx.row(sql`
    select l.id, l.company_id, l.site_id, l.visit_date, l.created_at, c.name as company_name, s.site_name,
      coalesce((
        select v.time_zone from visits v
        where v.site_id = l.site_id and v.visit_date = l.visit_date and v.status <> 'cancelled'
        order by v.id = l.visit_id desc, v.id limit 1), s.site ->> 'timeZone') as time_zone
    from gate_links l join sites s on s.id = l.site_id join companies c on c.id = l.company_id
    where l.token_hash = ${tokenHash} and l.revoked_at is null`);

/**
 * @param {Tx} tx @param {OpenLink} link @param {string} code
 * @returns {Promise<{ pass: import('../passes/queries.js').PassRow, name: string, revoked: boolean } | undefined>}
 */
export const findHolder = (tx, { companyId, siteId, visitDate }, code) =>
  tx.row(sql`
    select ${PASS_JSON} as pass, m.display_name as name, m.status = 'revoked' as revoked
    from passes p join visits v on v.id = p.visit_id join memberships m on m.id = p.membership_id
    where p.company_id = ${companyId} and p.pass_code = ${code} and v.site_id = ${siteId} and p.visit_date = ${visitDate}`);
