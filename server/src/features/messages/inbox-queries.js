import sql, { empty } from 'sql-template-tag';
import { selectCountedPage } from '../../db/paging.js';
import { matches } from '../../db/search.js';
import { PERSON_TEXT } from '../customers/queries.js';
import { HOSTED_MEMBERSHIPS } from '../memberships/queries.js';
import { lockThread } from './queries.js';

/**
 * @import { InboxThread } from '@shared-compliance/contract/host/inbox'
 * @import { Tx } from '../../db/database.js'
 */

/** The guest of the thread in `page`, in the columns of an InboxThread. */
const GUEST = sql`
  select company_id as "companyId", user_id as "guestUserId", display_name as "displayName", organisation,
    invited_email as "invitedEmail", status
  from (${HOSTED_MEMBERSHIPS} where m.id = page.id and m.role = 'guest') g`;

const EXTRAS = sql`
  (select to_json(guest) from (${GUEST}) guest) as guest,
  (select json_build_object('seq', seq, 'senderRole', sender_role, 'excerpt', left(body, 160), 'sentAt', iso(sent_at))
    from messages where membership_id = page.id and seq = page.last_seq) as last_message`;

/** @param {any} row @returns {InboxThread} */
const present = ({ guest, ...thread }) => ({ ...thread, ...guest });

/**
 * Guests are looked up for the page alone, unless they are searched.
 * @param {Tx} tx @param {string} companyId @param {import('../../db/paging.js').Paging & { search: string }} query
 */
export async function selectInbox(tx, companyId, { search, ...paging }) {
  const found = sql`and (membership_id in (
    select id from (${HOSTED_MEMBERSHIPS} where m.company_id = ${companyId}) g where ${matches(PERSON_TEXT, search)})) is true`;
  const rows = sql`
    select membership_id as id, host_unread as unread, waiting_since, last_seq, (waiting_since is null)::int as answered,
      (1000 * coalesce(extract(epoch from waiting_since), -extract(epoch from last_sent_at)))::bigint as place
    from threads where company_id = ${companyId} ${search ? found : empty}`;
  const page = await selectCountedPage(
    tx,
    { rows, order: { answered: 'bigint', place: 'bigint', id: 'uuid' }, extras: EXTRAS },
    paging,
  );
  return { ...page, items: page.items.map(present) };
}

/** @param {Tx} tx @param {string} threadId @returns {Promise<InboxThread | undefined>} */
export async function findInboxThread(tx, threadId) {
  const row = await tx.row(sql`
    select page.*, ${EXTRAS} from (
      select m.id, coalesce(host_unread, 0) as unread, waiting_since, last_seq
      from memberships m left join threads t on t.membership_id = m.id where m.id = ${threadId} and m.role = 'guest'
    ) page`);
  return row && present(row);
}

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
