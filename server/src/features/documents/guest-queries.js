import sql from 'sql-template-tag';
import { guestFunction } from '../../db/shared-calls.js';

/**
 * @import { CallerTx, Credential, Database } from '../../db/database.js'
 * @import { StoredPdf } from '../../http/send-pdf.js'
 * @import { Position } from './cursor.js'
 * @typedef {{ documentId: string, membershipId: string, companyId: string, version: number, title: string,
 *   status: 'published' | 'withdrawn', json: string }} Held
 */

const SYNC_DOCUMENTS = guestFunction('sync_documents', [
  'uuid',
  'int',
  'uuid',
  'bigint',
  'timestamptz',
  'uuid',
]);
const MARK_READ = guestFunction('mark_read', ['uuid', 'int']);

/**
 * @param {Database} db @param {Credential} credential @param {string} companyId @param {number} limit @param {Position} [from]
 * @returns {Promise<Position & { items: string | null, removedIds: string | null, hasMore: boolean, reset: boolean,
 *   justJoined: boolean | null }>}
 */
export const syncPage = (db, credential, companyId, limit, from) =>
  db.callShared(SYNC_DOCUMENTS, credential, [
    companyId,
    limit,
    from?.epoch,
    from?.seq,
    from?.beforeAt,
    from?.beforeId,
  ]);

/**
 * @param {Database} db @param {Credential} credential @param {string} documentId @param {number} [version]
 * @returns {Promise<{ userId: string, version: number, readAt: string, changedCompanyId: string | null }>}
 */
export const markRead = (db, credential, documentId, version) =>
  db.callShared(MARK_READ, credential, [documentId, version]);

/**
 * The status is the document's own, so a withdrawal holds before it has reached every delivery.
 * @param {CallerTx} tx @param {string} documentId
 * @returns {Promise<Held | undefined>}
 */
export const findHeld = (tx, documentId) =>
  tx.row(sql`
    select d.document_id, d.membership_id, d.company_id, d.version, doc.title, doc.status,
      delivery_json(d.item, ${tx.caller.userId}, d.read_at) as json
    from deliveries d join documents doc on doc.id = d.document_id
    where d.document_id = ${documentId} and d.membership_id = any (${tx.caller.membershipIds}) and d.state <> 'removed'`);

/** @param {CallerTx} tx @param {Held} held @param {number} version @returns {Promise<Omit<StoredPdf, 'title'> | undefined>} */
export const findSentFile = (tx, { documentId, membershipId }, version) =>
  tx.row(sql`
    select file_key, file_size_bytes, sha256 from document_versions
    where document_id = ${documentId} and version = ${version} and exists (
      select from delivery_events
      where document_id = ${documentId} and membership_id = ${membershipId} and version = ${version} and kind = 'sent')`);
