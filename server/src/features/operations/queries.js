import sql, { raw } from 'sql-template-tag';
import { listTables } from '../../db/tables.js';

/** @import { Tx } from '../../db/database.js' */

/** @param {Tx} tx @returns {Promise<{ state: string, count: number }[]>} */
export const countJobs = (tx) =>
  tx.rows(sql`
    select s as state, (select count(*) from pgboss.job where state::text = s) as count
    from unnest(array['created', 'retry', 'failed']) s`);

/** @param {Tx} tx @param {string} companyId @param {number} [quotaBytes] @returns {Promise<{ usedBytes: number, quotaBytes: number }>} */
export async function upsertQuota(tx, companyId, quotaBytes) {
  await tx.rows(sql`insert into storage_quotas (company_id) values (${companyId}) on conflict do nothing`);
  return tx.row(sql`
    update storage_quotas set quota_bytes = coalesce(${quotaBytes}, quota_bytes) where company_id = ${companyId} returning *`);
}

/**
 * @param {Tx} tx @param {string | null | undefined} after @param {number} documents
 * @returns {Promise<{ documentId: string, version: number, fileKey: string, sha256: string }[]>}
 */
export const filesAfter = (tx, after, documents) =>
  tx.rows(sql`
    select document_id, version, file_key, sha256 from document_versions
    where document_id in (select id from documents where ${after}::uuid is null or id > ${after} order by id limit ${documents})
    order by document_id, version`);

/** @param {{ id: string }[]} rows */
const idsOf = (rows) => rows.map(({ id }) => id);

/** @param {Tx} tx @param {string} companyId */
export const revokeEveryone = async (tx, companyId) =>
  idsOf(
    await tx.rows(sql`
    update memberships set status = 'revoked', revoked_at = ${tx.now}
    where company_id = ${companyId} and status <> 'revoked' returning id`),
  );

/** @param {Tx} tx @param {string} companyId */
export const deleteKeys = async (tx, companyId) =>
  idsOf(await tx.rows(sql`delete from sessions where company_id = ${companyId} returning id`));

/** Also deletes the accounts of people whom no other company has invited. @param {Tx} tx @param {string} companyId */
export async function deleteCompany(tx, companyId) {
  const people = idsOf(
    await tx.rows(
      sql`select user_id as id from memberships where company_id = ${companyId} and user_id is not null`,
    ),
  );
  for (const { name, columns } of (await listTables(tx.client)).reverse()) {
    if (columns.includes('company_id'))
      await tx.rows(sql`delete from ${raw(name)} where company_id = ${companyId}`);
  }
  await tx.rows(sql`delete from companies where id = ${companyId}`);
  await tx.rows(sql`
    delete from users where id = any (${people})
      and not exists (select from memberships where user_id = users.id)
      and not exists (select from memberships where invited_email = users.email and status <> 'revoked')`);
}
