import sql from 'sql-template-tag';

/**
 * @import { FileCheck, SentVersion } from '@shared-compliance/contract/versions'
 * @import { Tx } from '../../db/database.js'
 * @import { Held } from '../documents/guest-queries.js'
 * @typedef {SentVersion & { documentId: string, fileKey: string, issuerName: string,
 *   recipientOrgName: string }} SentVersionRow
 */

/** Oldest first. @param {Tx} tx @param {string} membershipId @param {string[]} documentIds @returns {Promise<SentVersionRow[]>} */
export const selectSentVersions = (tx, membershipId, documentIds) =>
  tx.rows(sql`
    select v.*, sent_at, opened_at, acknowledged_at, recipient_org_name
    from unnest(${documentIds}::uuid[]) asked (id), lateral (
      select version, min(at) filter (where kind = 'sent') as sent_at, min(at) filter (where kind = 'opened') as opened_at,
        min(at) filter (where kind = 'acknowledged') as acknowledged_at,
        (array_agg(organisation order by id) filter (where kind = 'sent'))[1] as recipient_org_name
      from delivery_events where document_id = asked.id and membership_id = ${membershipId} group by version
    ) history, lateral (
      select * from document_versions where document_id = asked.id and version = history.version limit 1
    ) v
    order by v.version`);

/** @param {Tx} tx @param {Held} held @param {number} version */
export const insertAcknowledgement = (tx, { documentId, membershipId, companyId }, version) =>
  tx.rows(sql`
    insert into delivery_events (document_id, membership_id, company_id, at, version, kind)
    values (${documentId}, ${membershipId}, ${companyId}, ${tx.now}, ${version}, 'acknowledged') on conflict do nothing`);

/**
 * The same bytes can have been sent more than once, and are current if any of those is.
 * @param {Tx} tx @param {string} companyId @param {string | undefined} membershipId @param {string} sha256
 * @returns {Promise<(Pick<FileCheck, 'status'> & NonNullable<FileCheck['match']>) | undefined>}
 */
export const findByHash = (tx, companyId, membershipId, sha256) =>
  tx.row(sql`
    select v.document_id, doc.title, v.version, doc.version as current_version, doc.withdrawal_reason,
      case when doc.status = 'withdrawn' then 'withdrawn' when v.version = doc.version then 'current' else 'superseded' end as status
    from document_versions v
    join documents doc on doc.id = v.document_id
    join deliveries d on d.document_id = doc.id and d.membership_id = ${membershipId} and d.state <> 'removed'
    where v.company_id = ${companyId} and v.sha256 = ${sha256} and exists (
      select from delivery_events e
      where e.document_id = doc.id and e.membership_id = d.membership_id and e.version = v.version and e.kind = 'sent')
    order by (doc.status = 'published' and v.version = doc.version) desc, v.published_at desc limit 1`);
