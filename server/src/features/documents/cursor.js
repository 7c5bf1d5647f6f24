import { Refusal } from '@shared-compliance/contract/errors';

/**
 * Where a device is in its feed. `beforeAt` and `beforeId` are set while a full sync is still paging.
 * @typedef {{ epoch: string, seq: number, beforeAt: string | null, beforeId: string | null }} Position
 */

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const CURSOR = new RegExp(`^(${UUID})_(\\d{1,15})(?:_(\\d{1,14})_(${UUID}))?$`);

/** @param {Position} position */
export const writeCursor = ({ epoch, seq, beforeAt, beforeId }) =>
  beforeAt ? `${epoch}_${seq}_${Date.parse(beforeAt)}_${beforeId}` : `${epoch}_${seq}`;

/** @param {string} cursor @returns {Position} */
export function readCursor(cursor) {
  const match = CURSOR.exec(cursor);
  if (!match) throw new Refusal('invalid_request', 'since must be the cursor of an earlier reply', 'since');
  const [, epoch, seq, beforeMs, beforeId = null] = match;
  return {
    epoch,
    seq: Number(seq),
    beforeAt: beforeMs ? new Date(Number(beforeMs)).toISOString() : null,
    beforeId,
  };
}
