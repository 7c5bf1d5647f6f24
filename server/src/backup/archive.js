import { join } from 'node:path';
import { ZipFile } from 'yazl';
import { makeScratchFolder } from '../scratch.js';
import { dumpTables, fileOf } from './dump.js';
import { filesOf } from './lines.js';

/**
 * @import { Readable } from 'node:stream'
 * @import { Context } from '../context.js'
 */

/**
 * A ZIP of manifest.json, tables/ and files/. The tables go to disk first, so that a slow reader never
 * holds the database. Files never change, so they can follow at leisure, one at a time. If one cannot be
 * read the stream fails, and the ZIP has no end.
 * @param {Context} ctx
 * @param {string} [companyId]
 */
export async function streamArchive({ config, db, storage }, companyId) {
  const scratch = await makeScratchFolder(config);
  const zip = new ZipFile();
  const output = /** @type {import('node:stream').PassThrough} */ (zip.outputStream);
  /** @type {Readable | undefined} */
  let reading;
  zip.on('error', (error) => output.destroy(error));
  output.on('close', () => {
    reading?.destroy();
    void scratch.remove();
  });

  try {
    const manifest = await dumpTables(db.connections, scratch.path, companyId);
    zip.addBuffer(Buffer.from(`${JSON.stringify(manifest, null, 2)}\n`), 'manifest.json');
    for (const table of manifest.tables)
      zip.addFile(join(scratch.path, fileOf(table)), `tables/${fileOf(table)}`);
    for await (const { key, sizeBytes } of filesOf(scratch.path)) {
      zip.addReadStreamLazy(`files/${key}.pdf`, { compress: false, size: sizeBytes }, (give) =>
        storage.read(key).then(
          (stream) => give(null, (reading = stream.on('error', (error) => output.destroy(error)))),
          (error) => output.destroy(error),
        ),
      );
    }
  } catch (error) {
    output.destroy();
    throw error;
  }
  zip.end();
  return output;
}
