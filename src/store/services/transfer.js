import { REQUEST_TIMEOUT_MS } from '@shared-compliance/contract/limits';
import sanitize from 'sanitize-filename';

/** What the phone's and the browser's file services share. */

/**
 * @typedef {object} Download
 * @property {string} url
 * @property {Record<string, string>} headers
 * @property {string[]} folder Removing this folder also removes the download.
 * @property {string} [sha256]
 * @property {(receivedBytes: number) => void} [onProgress]
 * @property {AbortSignal} signal
 */

/**
 * Paths are lists of safe names. `download` and `open` give the URI of a temporary file, which lasts until
 * it is closed, its folder is removed or the app restarts.
 *
 * @typedef {object} Files
 * @property {(download: Download) => Promise<import('../types').Outcome<string>>} download
 *   Fails as `offline`, `refused`, `damaged` or `device_storage`, and then leaves nothing behind.
 * @property {(uri: string, path: string[]) => Promise<void>} save Keeps a copy, whole or not at all.
 * @property {(path: string[]) => Promise<string | null>} open Null when no such file is saved.
 * @property {(path: string[]) => Promise<void>} unsave
 * @property {(uri: string) => void} close
 * @property {() => Promise<void>} closeAll
 * @property {(folder: string[]) => Promise<void>} remove Everything in the folder, saved or temporary.
 * @property {(uri: string, as: { name: string, extension: string, mimeType: string }) => Promise<void>} share
 * @property {(uri: string) => Promise<string>} sha256 Of any local file, such as one the user picked.
 */

/** At three bytes a character this still fits a file name's 255 bytes. */
const NAME_MAX_UNITS = 80;

/** A long name loses its middle, since its end holds the version or date. @param {{ name: string, extension: string }} as */
export function safeFileName({ name, extension }) {
  const half = NAME_MAX_UNITS / 2;
  const short = name.length > NAME_MAX_UNITS ? `${name.slice(0, half)}…${name.slice(-half)}` : name;
  const visible = short.replace(/[\p{Cs}\p{Cf}]|^[.\s]+/gu, '');
  return `${sanitize(visible, { replacement: '-' }) || 'file'}.${extension}`;
}

/**
 * A large file may take as long as it needs, but not stand still for longer than a request may take.
 *
 * @template T
 * @param {Download} download
 * @param {(signal: AbortSignal, onProgress: (receivedBytes: number) => void) => Promise<T>} transfer
 */
export async function untilStalled({ signal, onProgress }, transfer) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  if (signal.aborted) abort();
  signal.addEventListener('abort', abort);
  try {
    return await transfer(controller.signal, (receivedBytes) => {
      clearTimeout(timer);
      timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
      onProgress?.(receivedBytes);
    });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}
