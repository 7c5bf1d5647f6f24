import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

/**
 * @import { Storage } from '../../../adapters/storage.js'
 * @import { Part, Pdf } from './contents.js'
 */

/** A stored PDF's bytes, which end in an error unless they are those that were signed for. @param {Storage} storage @param {Pdf} pdf */
async function* checkedBytes(storage, { fileKey, sha256 }) {
  const hash = createHash('sha256');
  for await (const chunk of await storage.read(fileKey)) {
    hash.update(chunk);
    yield chunk;
  }
  if (hash.digest('hex') !== sha256) {
    throw Object.assign(new Error('A stored file does not match its hash'), { code: 'file_corrupt' });
  }
}

/**
 * Opens one PDF at a time, as fast as the reader takes them. A failure destroys the stream before the
 * ZIP's closing directory is written, so what arrived cannot pass for a whole archive.
 * @param {Storage} storage @param {AsyncIterable<Part>} parts @param {Date} mtime @param {(error: Error) => void} report
 */
export function streamZip(storage, parts, mtime, report) {
  const zip = new ZipFile();
  const output = /** @type {Readable} */ (zip.outputStream);
  /** @type {Readable | undefined} */
  let reading;
  /** @param {Error} error */
  function fail(error) {
    report(error);
    output.destroy(error);
  }
  zip.on('error', fail);
  output.on('close', () => reading?.destroy());

  /** @param {Pdf} pdf */
  function addPdf(pdf) {
    // PDFs are compressed already.
    zip.addReadStreamLazy(pdf.path, { mtime, compress: false, size: pdf.fileSizeBytes }, (give) => {
      if (output.destroyed) return;
      reading = Readable.from(checkedBytes(storage, pdf), { objectMode: false }).on('error', fail);
      give(null, reading);
    });
  }
  async function addAll() {
    for await (const { records = [], pdfs = [] } of parts) {
      if (output.destroyed) return;
      for (const [path, bytes] of records) zip.addBuffer(bytes, path, { mtime });
      for (const pdf of pdfs) addPdf(pdf);
    }
    zip.end();
  }
  addAll().catch(fail);
  return output;
}
