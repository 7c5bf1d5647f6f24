import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/**
 * Where published files live. A key is `<company id>/<random id>`, and its bytes never change.
 * @typedef {object} Storage
 * @property {(key: string, sourcePath: string) => Promise<void>} put Resolves once the file would survive
 *   a power cut. It may move the source away.
 * @property {(key: string, range?: { start: number, end: number }) => Promise<import('node:stream').Readable>} read
 *   Rejects, before giving a stream, if the file cannot be had. `end` is inclusive.
 * @property {(key: string) => Promise<void>} remove
 */

const READ_CHUNK_BYTES = 512 * 1024;

/** @param {string} path */
async function flush(path) {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/**
 * @param {string} root On the same file system as the uploads, so that storing is a rename.
 * @returns {Storage}
 */
export const createLocalStorage = (root) => ({
  async put(key, sourcePath) {
    const path = join(root, key);
    const created = await mkdir(dirname(path), { recursive: true });
    await flush(sourcePath);
    await rename(sourcePath, path);
    await flush(dirname(path));
    if (created) await Promise.all([flush(root), flush(dirname(root))]);
  },
  async read(key, range) {
    return (await open(join(root, key))).createReadStream({ ...range, highWaterMark: READ_CHUNK_BYTES });
  },
  remove: (key) => rm(join(root, key), { force: true }),
});
