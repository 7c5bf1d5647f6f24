import { BATCH_SIZE } from '../../db/batches.js';
import { addNotices } from '../notices/queries.js';
import * as queries from './delivery-queries.js';
import { factsOf } from './facts.js';
import { lockDocument } from './host-queries.js';

/**
 * @import { Context } from '../../context.js'
 * @import { Tx } from '../../db/database.js'
 * @import { DocumentRow } from './facts.js'
 * @typedef {<T>(work: (tx: Tx) => Promise<T>) => Promise<T>} Transact
 */

/**
 * Brings one batch of pending deliveries up to the document's present state.
 * @param {Context} ctx @param {Tx} tx @param {string} documentId
 * @returns {Promise<boolean>} Whether more may be pending.
 */
async function deliverBatch({ live }, tx, documentId) {
  const document = /** @type {DocumentRow} */ (await lockDocument(tx, documentId));
  const { id, companyId } = document;
  const batch = await queries.takePending(tx, id, BATCH_SIZE);
  if (document.status === 'withdrawn') {
    live.changed(tx, companyId, 'documents', await queries.endDeliveries(tx, id, batch, 'withdrawn'));
  } else {
    const sentTo = await queries.sendVersion(tx, document, JSON.stringify(factsOf(document, 'guest')), batch);
    await addNotices(tx, { companyId, kind: 'document', subjectId: id }, sentTo);
    live.changed(tx, companyId, 'documents', sentTo);
  }
  return batch.length === BATCH_SIZE;
}

/**
 * Commits `change`, which queues deliveries, together with their first batch, and then works off the rest.
 * @param {Context} ctx @param {Transact} transact @param {string} documentId @param {(tx: Tx) => Promise<unknown>} change
 */
export async function deliverAfter(ctx, transact, documentId, change) {
  let more = await transact(async (tx) => {
    await change(tx);
    return deliverBatch(ctx, tx, documentId);
  });
  while (more) more = await transact((tx) => deliverBatch(ctx, tx, documentId));
}

/** @param {Context} ctx @param {Tx} tx @param {DocumentRow} document Locked. @param {string} membershipId */
export async function takeBack({ live }, tx, { id, companyId }, membershipId) {
  await queries.dropPending(tx, id, membershipId);
  const ended = await queries.endDeliveries(tx, id, [membershipId], 'removed');
  live.changed(tx, companyId, 'documents', ended);
  return ended.length > 0;
}

/** Finishes what a crash or an outage interrupted. @type {import('../../adapters/jobs.js').Job} */
export const finishDeliveries = {
  name: 'finish-deliveries',
  everySeconds: 30,
  async run(ctx) {
    for (const { documentId } of await ctx.db.system(queries.pendingDocuments)) {
      await deliverAfter(ctx, ctx.db.system, documentId, async () => {});
    }
  },
};
