import sql from 'sql-template-tag';

/** @typedef {{ id: string, revoked: boolean, displayName: string, organisation: string }} Known */

/**
 * The latest guest membership of each address that has one.
 * @param {import('../../db/database.js').Tx} tx @param {string} companyId @param {string[]} emails
 * @returns {Promise<Map<string, Known>>}
 */
export async function knownGuests(tx, companyId, emails) {
  const rows = await tx.rows(sql`
    select email, m.* from unnest(${emails}::text[]) email, lateral (
      select id, status = 'revoked' as revoked, display_name,
        (select name from organisations where id = organisation_id) as organisation
      from memberships where company_id = ${companyId} and role = 'guest' and invited_email = email
      order by revoked_at desc nulls first limit 1) m`);
  return new Map(rows.map((row) => [row.email, row]));
}
