import { createStore, del, get, set } from 'idb-keyval';
import { failure, success } from '../outcome';
import { safeFileName, untilStalled } from './transfer';

/** @import { Download, Files } from './transfer' */

/** A browser reads a download's address some time after the click. */
const DOWNLOAD_START_MS = 60_000;

/** @param {string[]} path */
const keyOf = (path) => path.map((name) => `${name}/`).join('');

/** @param {Blob} blob */
async function hash(blob) {
  const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/**
 * @param {Download} download
 * @returns {Promise<Blob | null>} Null when the answer was not a success.
 */
const receive = (download) =>
  untilStalled(download, async (signal, onProgress) => {
    // The browser's cache would keep a file after its withdrawal.
    const response = await fetch(download.url, { headers: download.headers, signal, cache: 'no-store' });
    if (!response.ok || !response.body) return null;
    let receivedBytes = 0;
    const counter = new TransformStream({
      transform(bytes, controller) {
        onProgress((receivedBytes += bytes.length));
        controller.enqueue(bytes);
      },
    });
    return new Response(response.body.pipeThrough(counter), { headers: response.headers }).blob();
  });

/** Saved files are blobs in IndexedDB, and temporary ones are object URLs. @returns {Files} */
export function createFiles() {
  const saved = createStore('shared-compliance-files', 'files');
  /** @type {Map<string, { blob: Blob, folder: string }>} */
  const temporary = new Map();

  /**
   * @param {Blob} blob
   * @param {string[]} folder
   */
  function hold(blob, folder) {
    const uri = URL.createObjectURL(blob);
    temporary.set(uri, { blob, folder: keyOf(folder) });
    return uri;
  }

  /** @param {string} uri */
  const blobAt = async (uri) => temporary.get(uri)?.blob ?? (await fetch(uri)).blob();

  /** @param {string} uri */
  function close(uri) {
    temporary.delete(uri);
    URL.revokeObjectURL(uri);
  }

  /** @param {string} prefix */
  function closeUnder(prefix) {
    for (const [uri, { folder }] of temporary) if (folder.startsWith(prefix)) close(uri);
  }

  return {
    async download(download) {
      const blob = await receive(download).catch(() => undefined);
      if (!blob) return failure(blob === null ? 'refused' : 'offline');
      if (download.sha256 && download.sha256 !== (await hash(blob))) return failure('damaged');
      return success(hold(blob, download.folder));
    },

    async save(uri, path) {
      await set(keyOf(path), await blobAt(uri), saved);
      // Asks the browser not to evict saved files when space runs low.
      void navigator.storage?.persist?.();
    },

    async open(path) {
      const blob = await get(keyOf(path), saved);
      return blob ? hold(blob, path.slice(0, -1)) : null;
    },

    unsave: (path) => del(keyOf(path), saved),
    close,
    closeAll: async () => closeUnder(''),

    async remove(folder) {
      const prefix = keyOf(folder);
      closeUnder(prefix);
      // IndexedDB deletes a range of keys as it does one key.
      await del(
        /** @type {IDBValidKey} */ (/** @type {unknown} */ (IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
        saved,
      );
    },

    async share(uri, as) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await blobAt(uri));
      link.download = safeFileName(as);
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
    },

    sha256: async (uri) => hash(await blobAt(uri)),
  };
}
