import { CHANGED, MEMBERSHIP_REVOKED } from '@shared-compliance/contract/live';
import { MESSAGE_NEW } from '@shared-compliance/contract/messages';
import { useEffect, useState } from 'react';
import { io } from 'socket.io-client';
import { refresh } from './query-client.js';

/** @import { Changed } from '@shared-compliance/contract/live' */

const REFRESH_GAP_MS = 400;
const RECONNECT_MS = 3000;
/** A blip shorter than this is not worth a banner. */
const OFFLINE_AFTER_MS = 2000;

/** Connected while a company is open. */
const socket = io({ auth: { console: true }, transports: ['websocket'], autoConnect: false });

/** @type {Set<string>} */
const staleTopics = new Set();
let refreshing = false;

/** One refresh runs at a time, so a burst of changes neither floods the server nor starves the page. */
async function refreshStale() {
  if (refreshing) return;
  refreshing = true;
  while (staleTopics.size > 0) {
    const stale = new Set(staleTopics);
    staleTopics.clear();
    await refresh(
      ({ meta }) => !Array.isArray(meta?.topics) || meta.topics.some((topic) => stale.has(topic)),
    );
    await new Promise((resolve) => setTimeout(resolve, REFRESH_GAP_MS));
  }
  refreshing = false;
}

/**
 * Keeps one company's pages up to date.
 * @param {string} companyId
 * @returns {boolean} Whether the server can be reached.
 */
export function useLiveUpdates(companyId) {
  const [connected, setConnected] = useState(true);

  useEffect(() => {
    let banner = 0;
    let retry = 0;

    function onConnect() {
      clearTimeout(banner);
      banner = 0;
      setConnected(true);
      // Events missed while disconnected are not replayed.
      void refresh();
    }
    function onLost() {
      banner ||= window.setTimeout(() => setConnected(false), OFFLINE_AFTER_MS);
      if (socket.active) return;
      // Socket.IO gives up after a refusal. The refresh finds out whether the session has ended.
      void refresh();
      retry = window.setTimeout(() => socket.connect(), RECONNECT_MS);
    }
    /** @param {Changed} change */
    function onChanged(change) {
      if (change.companyId !== companyId) return;
      staleTopics.add(change.topic);
      void refreshStale();
    }
    // A socket takes most of a minute to notice by itself that the network has gone.
    const onOffline = () => void socket.io.engine.close();

    const listeners = Object.entries({
      connect: onConnect,
      connect_error: onLost,
      disconnect: onLost,
      [CHANGED]: onChanged,
      [MESSAGE_NEW]: (/** @type {{ companyId: string }} */ message) =>
        onChanged({ ...message, topic: 'messages' }),
      [MEMBERSHIP_REVOKED]: () => void refresh(),
    });
    for (const [event, listener] of listeners) socket.on(event, listener);
    window.addEventListener('offline', onOffline);
    socket.connect();

    return () => {
      for (const [event, listener] of listeners) socket.off(event, listener);
      window.removeEventListener('offline', onOffline);
      clearTimeout(banner);
      clearTimeout(retry);
      socket.disconnect();
    };
  }, [companyId]);

  return connected;
}
