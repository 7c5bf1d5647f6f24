import { ACK_TIMEOUT_MS } from '@shared-compliance/contract/limits';
import { io } from 'socket.io-client';
import { failure, success } from '../outcome';

/** @import { Outcome } from '../types' */

/** @param {{ serverUrl: string }} options */
export function createSocket({ serverUrl }) {
  // Long polling would need every request of a session to reach the same server.
  const socket = io(serverUrl, { autoConnect: false, forceNew: true, transports: ['websocket'] });
  // What is left in the buffer would be sent on the next connection, perhaps in someone else's session.
  const dropUnsent = () => void (socket.sendBuffer = []);
  socket.on('disconnect', dropUnsent);

  /** @type {string | null} */
  let sessionToken = null;

  function disconnect() {
    sessionToken = null;
    socket.disconnect();
    dropUnsent();
  }

  return {
    /**
     * Connects now, unless connected. Socket.IO does not try again by itself after the server has refused or
     * cut a socket, and otherwise waits out its back-off, so this is called whenever the server has answered.
     *
     * @param {string} token
     */
    connect(token) {
      const opening = socket.active && !socket.io._reconnecting;
      if (token === sessionToken && (socket.connected || opening)) return;
      disconnect();
      sessionToken = token;
      socket.auth = { token };
      socket.connect();
    },

    disconnect,

    /**
     * A listener outlives connections and sessions.
     *
     * @param {string} event
     * @param {(payload: unknown) => void} listener
     */
    on(event, listener) {
      socket.on(event, listener);
      return () => void socket.off(event, listener);
    },

    /**
     * Sends now or not at all. Fails as `offline` at once without a connection, as soon as the connection
     * drops, or after the timeout; in the last two cases the server may still have received it.
     *
     * @param {string} event
     * @param {unknown} payload
     * @returns {Promise<Outcome<unknown>>} The acknowledgement, unparsed.
     */
    async emit(event, payload, timeoutMs = ACK_TIMEOUT_MS) {
      if (!socket.connected) return failure('offline');
      return socket
        .timeout(timeoutMs)
        .emitWithAck(event, payload)
        .then(success, () => failure('offline'));
    },
  };
}
