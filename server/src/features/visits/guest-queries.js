import sql from 'sql-template-tag';
import { selectPage } from '../../db/paging.js';
import { PASS_JSON } from '../passes/queries.js';
import { VISIT_COLUMNS } from './queries.js';

/**
 * @import { CallerTx } from '../../db/database.js'
 * @import { Paging } from '../../db/paging.js'
 * @import { PassRow } from '../passes/queries.js'
 * @typedef {import('./facts.js').VisitRow & {
 *   membershipId: string, rulesAcknowledgedAt: string | null, documentIds: string[], pass: PassRow | null }} OwnVisit
 */

/** @param {CallerTx} tx */
const ownVisits = (tx) => sql`
  select ${VISIT_COLUMNS}, g.membership_id, v.opens_at,
    case when g.acknowledged_version = v.rules_version then g.acknowledged_at end as rules_acknowledged_at
  from visit_guests g join visits v on v.id = g.visit_id
  where g.membership_id = any (${tx.caller.membershipIds})`;

// The document's own status is read too, so that a withdrawal holds before it has reached every delivery.
const EXTRAS = sql`
  array(
    select l.document_id::text from visit_documents l
    join deliveries d on d.document_id = l.document_id and d.membership_id = page.membership_id
    join documents doc on doc.id = l.document_id
    where l.visit_id = page.id and d.state = 'current' and doc.status = 'published' order by l.position
  ) as document_ids,
  (select ${PASS_JSON} from passes p where p.visit_id = page.id and p.membership_id = page.membership_id
    order by p.serial desc limit 1) as pass`;

/**
 * @param {CallerTx} tx @param {string} companyId @param {Paging} paging
 * @returns {Promise<{ items: OwnVisit[], cursor: string | null, hasMore: boolean }>}
 */
export const selectOwnVisits = (tx, companyId, paging) =>
  selectPage(
    tx,
    {
      rows: sql`${ownVisits(tx)} and g.company_id = ${companyId}`,
      order: { opens_at: 'timestamptz', id: 'uuid' },
      descending: true,
      extras: EXTRAS,
    },
    paging,
  );

/** @param {CallerTx} tx @param {string} id @returns {Promise<OwnVisit | undefined>} */
export const findOwnVisit = (tx, id) =>
  tx.row(sql`select page.*, ${EXTRAS} from (${ownVisits(tx)} and g.visit_id = ${id}) page`);

/** @param {CallerTx} tx @param {OwnVisit} visit */
export const markAcknowledged = (tx, { id, membershipId, rulesVersion }) =>
  tx.rows(sql`
    update visit_guests set acknowledged_version = ${rulesVersion}, acknowledged_at = ${tx.now}
    where visit_id = ${id} and membership_id = ${membershipId}`);
