import sql from 'sql-template-tag';
import { selectCountedPage } from '../../db/paging.js';
import { matches } from '../../db/search.js';
import { HOSTED_MEMBERSHIPS } from '../memberships/queries.js';
import { lockThread } from './queries.js';

/**
 * @import { InboxThread } from '@shared-compliance/contract/host/inbox'
 * @import { Tx } from '../../db/database.js'
 */

const THREADS = sql`
  select g.id, g.company_id, g.user_id as guest_user_id, g.display_name, g.organisation, g.invited_email, g.status,
    coalesce(t.host_unread, 0) as unread, t.waiting_since, t.last_seq,
    (t.waiting_since is null)::int as answered,
    (1000 * coalesce(extract(epoch from t.waiting_since), -extract(epoch from t.last_sent_at)))::bigint as place
  from (${HOSTED_MEMBERSHIPS} where m.role = 'guest') g
  left join threads t on t.membership_id = g.id and t.company_id = g.company_id`;

const LAST_MESSAGE = sql`(
  select json_build_object('seq', seq, 'senderRole', sender_role, 'excerpt', left(body, 160), 'sentAt', iso(sent_at))
  from messages where membership_id = page.id and seq = page.last_seq) as last_message`;

/** @param {Tx} tx @param {string} companyId @param {import('../../db/paging.js').Paging & { search: string }} query */
export const selectInbox = (tx, companyId, { search, ...paging }) =>
  selectCountedPage(
    tx,
    {
      rows: sql`${THREADS} where t.company_id = ${companyId}
        and ${matches(sql`concat_ws(' ', g.display_name, g.organisation, g.invited_email)`, search)}`,
      order: { answered: 'bigint', place: 'bigint', id: 'uuid' },
      extras: LAST_MESSAGE,
    },
    paging,
  );

/** @param {Tx} tx @param {string} threadId @returns {Promise<InboxThread | undefined>} */
export const findInboxThread = (tx, threadId) =>
  tx.row(sql`select page.*, ${LAST_MESSAGE} from (${THREADS} where g.id = ${threadId}) page`);

/** @param {Tx} tx @param {string} companyId @returns {Promise<{ count: number, waitingSince: string | null }>} */
export const selectUnanswered = (tx, companyId) =>
  tx.row(sql`
    select count(waiting_since), min(waiting_since) as waiting_since from threads where company_id = ${companyId}`);

/**
 * @param {Tx} tx @param {string} threadId
 * @param {number} [throughSeq] Messages after this one go on waiting.
 * @returns {Promise<boolean>} Whether any was waiting.
 */
export async function stopWaiting(tx, threadId, throughSeq) {
  await lockThread(tx, threadId);
  const changed = await tx.row(sql`
    update threads set waiting_since = (
      select min(sent_at) from messages
      where membership_id = ${threadId} and seq > ${throughSeq} and sender_role = 'guest' and sent_at >= waiting_since)
    where membership_id = ${threadId} and waiting_since is not null returning true`);
  return Boolean(changed);
}
