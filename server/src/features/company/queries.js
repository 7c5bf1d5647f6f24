import sql from 'sql-template-tag';
import { HOSTED_MEMBERSHIPS } from '../memberships/queries.js';

/**
 * @import { Company } from '@shared-compliance/contract/companies'
 * @import { HostedMembership } from '@shared-compliance/contract/host/memberships'
 * @import { CallerTx, Tx } from '../../db/database.js'
 * @typedef {{ mediaType: string, image: Buffer }} Logo
 */

/** @param {CallerTx} tx @returns {Promise<Company[]>} */
export const hostedCompanies = (tx) =>
  tx.rows(sql`select * from companies where id = any (${tx.caller.companyIds}) order by lower(name), id`);

/** @param {Tx} tx @param {string} id @returns {Promise<Company>} */
export const findCompany = (tx, id) => tx.row(sql`select * from companies where id = ${id}`);

/** @param {Tx} tx @param {string} id @returns {Promise<Company>} */
export const lockCompany = (tx, id) =>
  tx.row(sql`select * from companies where id = ${id} for no key update`);

/** @param {Tx} tx @param {Company} company */
export const updateCompany = (tx, { id, name, timeZone, logoUrl }) =>
  tx.rows(
    sql`update companies set name = ${name}, time_zone = ${timeZone}, logo_url = ${logoUrl} where id = ${id}`,
  );

/** @param {Tx} tx @param {string} companyId @returns {Promise<string[]>} */
export const signedInGuestIds = async (tx, companyId) =>
  (
    await tx.rows(sql`
      select id from memberships where company_id = ${companyId} and role = 'guest' and status = 'active'`)
  ).map(({ id }) => id);

/** @param {Tx} tx @param {string} companyId @param {string} id @param {Logo} logo */
export const insertLogo = (tx, companyId, id, { mediaType, image }) =>
  tx.rows(
    sql`insert into logos (id, company_id, media_type, image) values (${id}, ${companyId}, ${mediaType}, ${image})`,
  );

/** @param {Tx} tx @param {string} companyId */
export const deleteLogo = (tx, companyId) => tx.rows(sql`delete from logos where company_id = ${companyId}`);

/** @param {Tx} tx @param {string} id @returns {Promise<Logo | undefined>} */
export const findLogo = (tx, id) => tx.row(sql`select media_type, image from logos where id = ${id}`);

/** @param {Tx} tx @param {string} companyId @returns {Promise<HostedMembership[]>} */
export const teamOf = (tx, companyId) =>
  tx.rows(sql`${HOSTED_MEMBERSHIPS}
    where m.company_id = ${companyId} and m.role = 'host' and m.status <> 'revoked'
    order by lower(m.display_name), m.id`);
