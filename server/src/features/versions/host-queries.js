import sql from 'sql-template-tag';
import { selectPage } from '../../db/paging.js';

/** @import { Tx } from '../../db/database.js' */

/** @param {Tx} tx @param {string} id @param {number} version */
export const makeCurrent = (tx, id, version) =>
  tx.rows(sql`update documents set version = ${version}, published_at = ${tx.now} where id = ${id}`);

/** @param {Tx} tx @param {string} id @returns {Promise<import('@shared-compliance/contract/host/versions').HostedVersion[]>} */
export const selectVersions = (tx, id) =>
  tx.rows(sql`
    select v.*, coalesce(sent, 0) as sent_count, coalesce(opened, 0) as opened_count,
      coalesce(acknowledged, 0) as acknowledged_count
    from document_versions v left join (
      select version, count(distinct membership_id) filter (where kind = 'sent') as sent,
        count(*) filter (where kind = 'opened') as opened, count(*) filter (where kind = 'acknowledged') as acknowledged
      from delivery_events where document_id = ${id} group by version
    ) counts using (version)
    where v.document_id = ${id} order by version`);

/** Those who have yet to acknowledge come first. @param {Tx} tx @param {{ id: string, version: number }} document @param {import('../../db/paging.js').Paging} paging */
export async function selectAcknowledgements(tx, { id, version }, paging) {
  const concerned = sql`
    select membership_id, max(version) filter (where kind = 'opened') as opened_version,
      min(at) filter (where kind = 'acknowledged' and version = ${version}) as acknowledged_at
    from delivery_events where document_id = ${id} group by membership_id
    having min(version) < ${version} and (array_agg(kind order by id desc) filter (where kind in ('sent', 'removed')))[1] = 'sent'`;
  const rows = sql`
    select c.*, (acknowledged_at is not null)::int as done, m.invited_email as email, m.display_name,
      (select name from organisations where id = m.organisation_id) as organisation
    from (${concerned}) c join memberships m on m.id = membership_id where m.status <> 'revoked'`;
  /** @type {{ total: number, acknowledged: number }} */
  const counts = await tx.row(
    sql`select count(*) as total, count(acknowledged_at) as acknowledged from (${rows}) counted`,
  );
  const page = await selectPage(
    tx,
    { rows, order: { done: 'bigint', organisation: 'text', display_name: 'text', membership_id: 'uuid' } },
    paging,
  );
  return { ...page, ...counts };
}

/** @param {Tx} tx @returns {Promise<{ id: string, timeZone: string }[]>} */
export const selectCompanies = (tx) => tx.rows(sql`select id, time_zone from companies`);

/**
 * Marks the current versions that are valid until a day in the range, and returns those not marked before.
 * @param {Tx} tx @param {string} companyId @param {string} from @param {string} through
 * @returns {Promise<{ documentId: string }[]>}
 */
export const claimExpiring = (tx, companyId, from, through) =>
  tx.rows(sql`
    insert into expiry_reminders (document_id, version, company_id)
    select v.document_id, v.version, v.company_id
    from document_versions v join documents doc on doc.id = v.document_id and doc.version = v.version
    where v.company_id = ${companyId} and doc.status = 'published' and v.details ->> 'validUntil' between ${from} and ${through}
    on conflict do nothing returning document_id`);
