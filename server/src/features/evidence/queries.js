import sql from 'sql-template-tag';
import { selectPage } from '../../db/paging.js';

/**
 * @import { DocumentType } from '@shared-compliance/contract/documents'
 * @import { Language } from '@shared-compliance/contract/fields'
 * @import { Tx } from '../../db/database.js'
 * @typedef {{ companyName: string, timeZone: string, membershipId: string, displayName: string, email: string,
 *   organisation: string, language: Language | null }} Parties
 * @typedef {{ id: string, type: DocumentType, title: string, withdrawnAt: string | null, withdrawalReason: string | null }} Standing
 */

/** @param {Tx} tx @param {string | undefined} membershipId @returns {Promise<Parties>} */
export const findParties = (tx, membershipId) =>
  tx.row(sql`
    select c.name as company_name, c.time_zone, m.id as membership_id, m.display_name, m.invited_email as email,
      o.name as organisation, coalesce((select language from users where id = m.user_id), m.language) as language
    from memberships m join companies c on c.id = m.company_id join organisations o on o.id = m.organisation_id
    where m.id = ${membershipId}`);

/** Every document that was ever sent to a guest. @param {Tx} tx @param {string} membershipId @returns {Promise<{ id: string }[]>} */
export const selectEverSent = (tx, membershipId) =>
  tx.rows(sql`select document_id as id from deliveries where membership_id = ${membershipId}`);

/**
 * What was addressed to a guest at a moment, with the version they held and when it was first sent. `state` is
 * what the delivery is now: one that has since been `removed` may be counted, but not named.
 * @param {string} membershipId @param {string} until
 */
const addressedAt = (membershipId, until) => sql`
  select d.document_id as id, d.state, held.version, held.sent_at
  from deliveries d, lateral (
    select max(version) as version, (array_agg(at order by version desc, at))[1] as sent_at,
      max(id) = max(id) filter (where kind = 'sent') as is_addressed
    from delivery_events
    where document_id = d.document_id and membership_id = d.membership_id and kind in ('sent', 'removed') and at <= ${until}
  ) held
  where d.membership_id = ${membershipId} and held.is_addressed`;

/**
 * @param {Tx} tx @param {string} membershipId @param {string} until @param {import('../../db/paging.js').Paging} paging
 * @returns {Promise<{ items: { id: string }[], cursor: string | null, hasMore: boolean }>}
 */
export const selectHeldPage = (tx, membershipId, until, paging) =>
  selectPage(
    tx,
    {
      rows: sql`select id, sent_at from (${addressedAt(membershipId, until)}) held where state <> 'removed'`,
      order: { sent_at: 'timestamptz', id: 'uuid' },
      descending: true,
    },
    paging,
  );

/** In the order of the pages, with those since taken back. @param {Tx} tx @param {string} membershipId @param {string} until @returns {Promise<{ id: string }[]>} */
export const selectAddressed = (tx, membershipId, until) =>
  tx.rows(sql`select id from (${addressedAt(membershipId, until)}) held order by sent_at desc, id desc`);

/** @param {Tx} tx @param {string} membershipId @param {string} until @returns {Promise<{ total: number, takenBack: number, bundleBytes: number }>} */
export const countHeld = (tx, membershipId, until) =>
  tx.row(sql`
    select count(*) filter (where state <> 'removed') as total, count(*) filter (where state = 'removed') as taken_back,
      coalesce(sum((
        select file_size_bytes from document_versions v where v.document_id = held.id and v.version = held.version limit 1
      )) filter (where state = 'current'), 0) as bundle_bytes
    from (${addressedAt(membershipId, until)}) held`);

/**
 * What each document is now, in the order asked. One that has been taken back is left out, since the guest
 * may no longer read it.
 * @param {Tx} tx @param {string[]} documentIds @returns {Promise<Standing[]>}
 */
export const selectStandings = (tx, documentIds) =>
  tx.rows(sql`
    select doc.* from unnest(${documentIds}::uuid[]) with ordinality asked (id, place), lateral (
      select id, type, title, withdrawn_at, withdrawal_reason from documents where id = asked.id limit 1
    ) doc
    order by place`);
