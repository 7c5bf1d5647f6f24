import sql, { raw } from 'sql-template-tag';

/**
 * @import { Scope } from '@shared-compliance/contract/auth'
 * @import { Message, Sending } from '@shared-compliance/contract/messages'
 * @import { CallerTx, Credential, Database, Tx } from '../../db/database.js'
 * @typedef {{ companyId: string, generation: string, lastSeq: number, readSeq: number }} ThreadState
 */

/** The columns in which one side keeps how far it has read. @param {Scope} side */
const columnsOf = (side) => ({ readSeq: raw(`${side}_read_seq`), unread: raw(`${side}_unread`) });

/** @param {Database} db @param {Credential} credential @param {Sending} sending @returns {Promise<{ message: Message, isNew: boolean }>} */
export const storeMessage = (db, credential, { threadId, clientId, body }) =>
  db.callAs(
    credential,
    (entrance) => sql`select * from send_message(${entrance}, ${threadId}, ${clientId}, ${body})`,
  );

/** Every guest membership has a feed, whose epoch a restore changes. @param {CallerTx} tx @param {string} threadId @returns {Promise<ThreadState | undefined>} */
export const findThreadState = (tx, threadId) =>
  tx.row(sql`
    select f.company_id, f.epoch || '.' || coalesce(t.revision, 0) as generation,
      coalesce(t.last_seq, 0) as last_seq, coalesce(${columnsOf(tx.caller.scope).readSeq}, 0) as read_seq
    from feeds f left join threads t using (membership_id) where f.membership_id = ${threadId}`);

/** @param {Tx} tx @param {string} threadId @param {number} afterSeq @param {number} throughSeq @returns {Promise<Message[]>} */
export async function selectMessages(tx, threadId, afterSeq, throughSeq) {
  const rows = await tx.rows(sql`
    select message_json(m) as message from messages m
    where membership_id = ${threadId} and seq > ${afterSeq} and seq <= ${throughSeq} order by seq`);
  return rows.map((row) => row.message);
}

/** Holds senders off, so that the next statement sees every message. @param {Tx} tx @param {string} threadId */
export const lockThread = (tx, threadId) =>
  tx.rows(sql`select from threads where membership_id = ${threadId} for no key update`);

/** @param {CallerTx} tx @param {string} threadId @param {number} seq @returns {Promise<boolean>} Whether it moved. */
export async function advanceRead(tx, threadId, seq) {
  const { scope } = tx.caller;
  const { readSeq, unread } = columnsOf(scope);
  await lockThread(tx, threadId);
  const moved = await tx.row(sql`
    update threads set ${readSeq} = least(${seq}, last_seq), ${unread} = (
      select count(*) from messages where membership_id = ${threadId} and seq > ${seq} and sender_role <> ${scope})
    where membership_id = ${threadId} and ${readSeq} < least(${seq}, last_seq) returning true`);
  return Boolean(moved);
}
