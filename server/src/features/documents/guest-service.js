import { Refusal } from '@shared-compliance/contract/errors';
import { readCursor, writeCursor } from './cursor.js';
import * as queries from './guest-queries.js';

/**
 * @import { Context } from '../../context.js'
 * @import { CallerTx, Credential } from '../../db/database.js'
 */

/**
 * One page of changes, as JSON text. The database has rendered the items, so they are never parsed here.
 * @param {Context} ctx
 * @param {Credential} credential
 * @param {string} companyId
 * @param {{ since?: string, limit: number }} query
 */
export async function changesSince({ db, live }, credential, companyId, { since, limit }) {
  const page = await queries.syncPage(
    db,
    credential,
    companyId,
    limit,
    since ? readCursor(since) : undefined,
  );
  if (page.justJoined) live.nudgeHosts(companyId, 'customers');
  const lists = `"items":[${page.items ?? ''}],"removedIds":[${page.removedIds ?? ''}]`;
  return `{${lists},"cursor":"${writeCursor(page)}","hasMore":${page.hasMore},"reset":${page.reset}}`;
}

/** @param {Context} ctx @param {Credential} credential @param {string} documentId @param {number} [version] */
export async function recordRead({ db, live }, credential, documentId, version) {
  const { changedCompanyId, ...read } = await queries.markRead(db, credential, documentId, version);
  if (changedCompanyId) live.nudgeHosts(changedCompanyId, 'documents');
  return { documentId, ...read };
}

/**
 * The caller's delivery of a document. One never sent to them is refused like one that does not exist.
 * @param {CallerTx} tx
 * @param {string} documentId
 */
export async function requireHeld(tx, documentId) {
  const held = await queries.findHeld(tx, documentId);
  if (!held) throw new Refusal('not_found', 'There is no such document.');
  if (held.status === 'withdrawn') throw new Refusal('document_withdrawn', 'This document was withdrawn.');
  return held;
}

/** @param {CallerTx} tx @param {string} documentId */
export const heldDocumentJson = async (tx, documentId) => (await requireHeld(tx, documentId)).json;

/** @param {CallerTx} tx @param {string} documentId @param {number} [version] */
export async function heldFile(tx, documentId, version) {
  const held = await requireHeld(tx, documentId);
  const file = await queries.findSentFile(tx, held, version ?? held.version);
  if (!file) throw new Refusal('not_found', 'That version was not sent to you.');
  return { ...file, title: held.title };
}
