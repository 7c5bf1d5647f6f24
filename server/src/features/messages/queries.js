import sql, { raw } from 'sql-template-tag';

/**
 * @import { Scope } from '@shared-compliance/contract/auth'
 * @import { Message, Sending } from '@shared-compliance/contract/messages'
 * @import { CallerTx, Credential, Database, Tx } from '../../db/database.js'
 */

/** The columns in which one side keeps how far it has read. @param {Scope} side */
const columnsOf = (side) => ({ readSeq: raw(`${side}_read_seq`), unread: raw(`${side}_unread`) });

/** @param {Database} db @param {Credential} credential @param {Sending} sending @returns {Promise<{ message: Message, isNew: boolean }>} */
export const storeMessage = (db, credential, { threadId, clientId, body }) =>
  db.callAs(
    credential,
    (entrance) => sql`select * from send_message(${entrance}, ${threadId}, ${clientId}, ${body})`,
  );

/**
 * @param {Database} db @param {Credential} credential @param {string} threadId @param {number} limit
 * @param {{ generation?: string, seq?: number, before?: number }} from
 * @returns {Promise<{ items: string | null, generation: string, throughSeq: number, hasMore: boolean, reset: boolean,
 *   readSeq: number }>}
 */
export const selectMessages = (db, credential, threadId, limit, { generation, seq, before }) =>
  db.callAs(
    credential,
    (entrance) =>
      sql`select * from page_messages(${entrance}, ${threadId}, ${limit}, ${generation}, ${seq}, ${before})`,
  );

/** Every guest membership has a feed, even before its first message. @param {Tx} tx @param {string} threadId @returns {Promise<{ companyId: string } | undefined>} */
export const findThread = (tx, threadId) =>
  tx.row(sql`select company_id from feeds where membership_id = ${threadId}`);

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
