import sql from 'sql-template-tag';

/**
 * @import { ApiKey } from '@shared-compliance/contract/host/api-keys'
 * @import { Tx } from '../../db/database.js'
 */

// A key that signed itself out has no session and was never revoked. It is simply gone.
const KEYS = sql`
  select k.id, k.company_id, k.name, k.created_at, k.revoked_at, coalesce(s.last_used_at, k.last_used_at) as last_used_at
  from api_keys k left join sessions s on s.id = k.id
  where (s.id is not null or k.revoked_at is not null)`;

/** @param {Tx} tx @param {string} companyId @returns {Promise<ApiKey[]>} */
export const keysOf = (tx, companyId) =>
  tx.rows(sql`${KEYS} and k.company_id = ${companyId} order by k.created_at desc, k.id`);

/** @param {Tx} tx @param {string} id @returns {Promise<ApiKey | undefined>} */
export const findKey = (tx, id) => tx.row(sql`${KEYS} and k.id = ${id}`);

/** @param {Tx} tx @param {string} companyId @param {string} name @param {Buffer} tokenHash @returns {Promise<ApiKey>} */
export const insertKey = (tx, companyId, name, tokenHash) =>
  tx.row(sql`
    with session as (
      insert into sessions (token_hash, scope, company_id, label, created_at)
      values (${tokenHash}, 'host', ${companyId}, ${name}, ${tx.now}) returning id, company_id, label, created_at)
    insert into api_keys (id, company_id, name, created_at) select * from session returning *`);

/** @param {Tx} tx @param {ApiKey} key @returns {Promise<ApiKey>} */
export const markRevoked = (tx, { id, lastUsedAt }) =>
  tx.row(
    sql`update api_keys set revoked_at = ${tx.now}, last_used_at = ${lastUsedAt} where id = ${id} returning *`,
  );
