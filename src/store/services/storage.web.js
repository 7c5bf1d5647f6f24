import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

/** @import { Storage } from './storage' */

const NAME = 'shared-compliance';

/**
 * Two tabs writing the same rows would undo each other's work. The tab opened last owns them; an older one
 * stops writing, and reloads from what is stored as soon as the user returns to it.
 */
function claimStorage() {
  let isOwner = true;
  const channel = new BroadcastChannel(NAME);
  channel.postMessage('claimed');
  channel.onmessage = () => {
    isOwner = false;
    channel.close();
    for (const event of ['focus', 'pointerdown', 'keydown']) {
      window.addEventListener(event, () => window.location.reload(), { capture: true, once: true });
    }
  };
  return () => isOwner;
}

/** IndexedDB, since localStorage is too small for 10,000 documents. @returns {Storage} */
export function createStorage() {
  const rows = createStore(NAME, 'rows');
  const isOwner = claimStorage();
  return {
    read: async (names) => (await getMany(names, rows)).map((value) => value ?? null),
    write: async (entries) => void (isOwner() && (await setMany(entries, rows))),
    remove: async (names) => void (isOwner() && (await delMany(names, rows))),
    keys: () => keys(rows),
  };
}
