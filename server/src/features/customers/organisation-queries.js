import sql from 'sql-template-tag';
import { selectCountedPage } from '../../db/paging.js';
import { matches } from '../../db/search.js';
import { organisationKey } from '../memberships/queries.js';

/**
 * @import { Organisation } from '@shared-compliance/contract/host/customers'
 * @import { Tx } from '../../db/database.js'
 */

const PRESENT = sql`from memberships m where m.organisation_id = page.id and m.status <> 'revoked'`;
const COUNTS = sql`
  (select count(*) ${PRESENT}) as customer_count,
  (select count((select joined_at from feeds where membership_id = m.id)) ${PRESENT}) as joined_count`;

/** Those with a present customer. @param {string} companyId */
export const organisationsOf = (companyId, search = '') => sql`
  select * from organisations page
  where company_id = ${companyId} and ${matches(sql`name`, search)} and (select true ${PRESENT} limit 1)`;

/** @param {Tx} tx @param {string} companyId @param {import('../../db/paging.js').Paging & { search: string }} query */
export const selectOrganisations = (tx, companyId, query) =>
  selectCountedPage(
    tx,
    { rows: organisationsOf(companyId, query.search), order: { name_key: 'text' }, extras: COUNTS },
    query,
  );

/** @param {Tx} tx @param {string} id @returns {Promise<Organisation | undefined>} */
export const findOrganisation = (tx, id) =>
  tx.row(sql`select page.*, ${COUNTS} from organisations page where id = ${id}`);

/** @param {Tx} tx @param {string} companyId @param {string} name @returns {Promise<{ id: string }>} */
export const ensureOrganisation = (tx, companyId, name) =>
  tx.row(sql`
    insert into organisations (company_id, name, name_key) values (${companyId}, ${name}, ${organisationKey(name)})
    on conflict (company_id, name_key) do update set name = organisations.name returning id`);

/** @param {Tx} tx @param {string} id @param {string} name @returns {Promise<boolean>} False, ending the transaction, if the name is taken. */
export const setOrganisationName = (tx, id, name) =>
  tx
    .rows(sql`update organisations set name = ${name}, name_key = ${organisationKey(name)} where id = ${id}`)
    .then(
      () => true,
      (error) => (error.code === '23505' ? false : Promise.reject(error)),
    );

/** @param {Tx} tx @param {string} id @returns {Promise<string[]>} */
export const signedInMemberIds = async (tx, id) =>
  (await tx.rows(sql`select id from memberships where organisation_id = ${id} and status = 'active'`)).map(
    (row) => row.id,
  );
