import sql, { empty } from 'sql-template-tag';

/**
 * Row-level security shows a guest only the links whose two documents were both sent to them.
 *
 * @import { Citation } from '@shared-compliance/contract/citations'
 * @import { Sql } from 'sql-template-tag'
 * @import { Tx } from '../../db/database.js'
 */

/** @param {Tx} tx @param {string} companyId @param {Sql} events Narrows the history. @param {Sql} links Narrows the result. @returns {Promise<Citation[]>} */
const select = (tx, companyId, events, links = empty) =>
  tx.rows(sql`
    select link.*, citing.title, cited.title as cited_title, cited.version as current_version,
      case when cited.status = 'withdrawn' then 'withdrawn' when cited.version > cited_version then 'corrected' else 'current' end as state
    from (
      select distinct on (document_id, cited_id) document_id, cited_id, cited_version from citation_events
      where company_id = ${companyId} ${events} order by document_id, cited_id, id desc
    ) link
    join documents citing on citing.id = link.document_id
    join documents cited on cited.id = link.cited_id
    where cited_version is not null ${links}
    order by citing.title, cited.title, link.document_id, link.cited_id`);

/** @param {Tx} tx @param {string} companyId @param {string[]} documentIds @param {string} [until] As they stood then. */
export const selectCites = (tx, companyId, documentIds, until) =>
  select(
    tx,
    companyId,
    sql`and document_id = any (${documentIds}) ${until ? sql`and at <= ${until}` : empty}`,
  );

/** @param {Tx} tx @param {string} companyId @param {string} citedId */
export const selectCitedBy = (tx, companyId, citedId) =>
  select(tx, companyId, sql`and cited_id = ${citedId}`, sql`and citing.status = 'published'`);

/** @param {Tx} tx @param {string} companyId */
export const selectFlagged = (tx, companyId) =>
  select(
    tx,
    companyId,
    sql`and cited_id = any (array(
      select id from documents where company_id = ${companyId} and (status = 'withdrawn' or version > 1)))`,
    sql`and citing.status = 'published' and (cited.status = 'withdrawn' or cited.version > cited_version)`,
  );

/** @param {Tx} tx @param {{ id: string, companyId: string }} document @param {string} citedId @param {number | null} citedVersion */
export const insertEvent = (tx, { id, companyId }, citedId, citedVersion) =>
  tx.rows(sql`
    insert into citation_events (company_id, document_id, cited_id, cited_version, at)
    values (${companyId}, ${id}, ${citedId}, ${citedVersion}, ${tx.now})`);

/** The memberships that can see a link between two documents. @param {Tx} tx @param {string} id @param {string} citedId @returns {Promise<{ membershipId: string }[]>} */
export const selectHoldersOfBoth = (tx, id, citedId) =>
  tx.rows(sql`
    select membership_id from deliveries where document_id = ${id} and state = 'current'
    intersect select membership_id from deliveries where document_id = ${citedId} and state <> 'removed'`);
