import sql from 'sql-template-tag';

/** @import { Tx } from '../../db/database.js' */

/** The columns of a VisitRow, from visits as `v`. */
export const VISIT_COLUMNS = sql`
  v.id, v.company_id, v.site_id, v.site, v.visit_date, v.status, v.plan, v.rules_version, v.changed_at`;

/**
 * Makes changes to a visit, and the arming of its passes, take turns. A row lock would not do: a guest may
 * not update the row, and so may not lock it.
 * @param {Tx} tx @param {string} id
 */
export const lockVisit = (tx, id) => tx.rows(sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`);

/** @param {Tx} tx @param {number} limit @returns {Promise<{ companyId: string, guestIds: string[] }[]>} */
export const markCompleted = (tx, limit) =>
  tx.rows(sql`
    update visits v set status = 'completed' where id = any (array(
      select id from visits where status = 'scheduled' and ends_at <= ${tx.now}
      limit ${limit} for no key update skip locked))
    returning company_id, array(select membership_id::text from visit_guests where visit_id = v.id) as guest_ids`);
