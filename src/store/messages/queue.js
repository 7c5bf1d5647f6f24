import { nanoid } from '@reduxjs/toolkit';
import { ErrorReply } from '@shared-compliance/contract/errors';
import { ACK_TIMEOUT_MS } from '@shared-compliance/contract/limits';
import { Message, MESSAGE_SEND } from '@shared-compliance/contract/messages';
import { selectMembership } from '../companies/selectors';
import { isTemporary, success } from '../outcome';
import { selectOwner, watchOwner } from '../owner';
import { syncAll } from '../sync/thunks';
import { selectCanSend, selectNextToSend, selectOutbox } from './selectors';
import { deadlinePassed, messageQueued, messageRefused, messagesRetried } from './slice';
import { acceptMessage } from './sync';

/** @import { Outcome, Thunk } from '../types' */

const RESEND_PAUSE_MS = 500;

/** @param {string} companyId @param {string} body Already valid. */
export function sendMessage(companyId, body) {
  const writtenAtMs = Date.now();
  return messageQueued({
    companyId,
    unsent: {
      clientId: nanoid(),
      body,
      writtenAtMs,
      deadlineMs: writtenAtMs + ACK_TIMEOUT_MS,
      state: 'sending',
    },
  });
}

/** Retries one failed message, or all of them in order. @param {string} companyId @param {string} [clientId] @returns {Thunk} */
export const retry = (companyId, clientId) => (dispatch, getState) => {
  const clientIds = clientId ? [clientId] : selectOutbox(getState(), companyId).map((each) => each.clientId);
  dispatch(messagesRetried({ companyId, clientIds, deadlineMs: Date.now() + ACK_TIMEOUT_MS }));
  if (!selectCanSend(getState())) void dispatch(syncAll());
};

/** @param {Outcome<unknown>} emitted @returns {Outcome<Message>} */
function readAcknowledgement(emitted) {
  if (!emitted.ok) return emitted;
  const message = Message.safeParse(emitted.data).data;
  return message
    ? success(message)
    : { ok: false, code: 'internal', ...ErrorReply.safeParse(emitted.data).data?.error };
}

/**
 * Sends a company's queue, each message only once the one before is acknowledged or has failed. It stops
 * without a connection, and is run again when one returns.
 * @param {string} companyId @param {(ms: number) => Promise<void>} delay
 * @returns {Thunk<Promise<void>>}
 */
export const drainQueue =
  (companyId, delay) =>
  (dispatch, getState, { persistence, socket, tasks }) => {
    const isOwned = watchOwner(getState, companyId);
    const threadId = selectMembership(getState(), companyId)?.id;

    return tasks.refresh(`send/${selectOwner(getState(), companyId)}`, async () => {
      while (selectNextToSend(getState(), companyId)) {
        // On a device too full to save it, sending is still the best way not to lose it.
        await persistence.flush();
        // Timers stand still in the background, so a deadline may have passed unnoticed.
        dispatch(deadlinePassed({ nowMs: Date.now() }));
        const next = selectNextToSend(getState(), companyId);
        if (!next || !isOwned() || !selectCanSend(getState())) return;

        const { body, clientId, deadlineMs } = next;
        const patienceMs = Math.min(deadlineMs - Date.now(), ACK_TIMEOUT_MS);
        const emitted = await socket.emit(MESSAGE_SEND, { threadId, body, clientId }, patienceMs);
        if (!isOwned()) return;
        const outcome = readAcknowledgement(emitted);
        if (outcome.ok) {
          dispatch(acceptMessage(outcome.data));
        } else if (isTemporary(outcome)) {
          // A socket that never answered is dead, and a retry needs a new one.
          if (!emitted.ok && selectCanSend(getState())) socket.disconnect();
          await delay(RESEND_PAUSE_MS);
        } else {
          dispatch(messageRefused({ companyId, clientId }));
          // The cause may be an ended session or membership, which only the API's own answer may act on.
          void dispatch(syncAll());
        }
      }
    });
  };
