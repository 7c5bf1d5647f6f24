import sql from 'sql-template-tag';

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
 * Those of the documents that were addressed to the guest at a moment, each with what it is now. That is
 * null for one that has since been taken back, which the guest may no longer read.
 * @param {Tx} tx @param {string} membershipId @param {string[]} documentIds @param {string} until
 * @returns {Promise<(Standing | { id: null })[]>}
 */
export const selectAddressedAt = (tx, membershipId, documentIds, until) =>
  tx.rows(sql`
    select doc.* from unnest(${documentIds}::uuid[]) asked (id)
    left join lateral (
      select id, type, title, withdrawn_at, withdrawal_reason from documents where id = asked.id limit 1
    ) doc on true
    where 'sent' = (
      select kind from delivery_events
      where document_id = asked.id and membership_id = ${membershipId} and kind in ('sent', 'removed') and at <= ${until}
      order by id desc limit 1)`);
