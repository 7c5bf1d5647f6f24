import { createHash, verify } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { openPromise } from 'yauzl';
import { OperatorError } from '../../../operator-error.js';
import { fingerprintOf } from '../../signing/fingerprint.js';
import { FILES, FORMAT, FORMAT_VERSION, sha256Of, SIGNED } from './format.js';

/** @import { Statement } from './contents.js' */

const RECORD_MAX_BYTES = 256 * 2 ** 20;

/** The hash of every file in a ZIP, and the bytes of its records. Nothing is written to disk. @param {string} path */
async function readBundle(path) {
  /** @type {Map<string, string>} */
  const hashes = new Map();
  /** @type {Map<string, Buffer>} */
  const records = new Map();
  const zip = await openPromise(path);
  for await (const entry of zip.eachEntry()) {
    const name = entry.fileName;
    if (name.endsWith('/')) continue;
    if (hashes.has(name)) throw new Error(`${JSON.stringify(name)} is in it twice`);
    const stream = await zip.openReadStreamPromise(entry);
    if (Object.values(FILES).includes(name) && entry.uncompressedSize <= RECORD_MAX_BYTES) {
      const bytes = await buffer(stream);
      records.set(name, bytes);
      hashes.set(name, sha256Of(bytes));
    } else {
      const hash = createHash('sha256');
      for await (const chunk of stream) hash.update(chunk);
      hashes.set(name, hash.digest('hex'));
    }
  }
  return { hashes, records };
}

/** @param {string} cause */
const failed = (cause) => new OperatorError(`NOT VERIFIED: ${cause}.`);

/**
 * Checks a bundle without any network, and returns its manifest.
 * @param {string} path
 * @param {string[]} trusted The fingerprints of the server's keys. The key inside a bundle proves nothing alone.
 * @returns {Promise<Statement>}
 */
export async function verifyBundle(path, trusted) {
  const { hashes, records } = await readBundle(path).catch((error) => {
    throw failed(`${path} cannot be read as a whole ZIP (${error.message})`);
  });
  /** @param {string} name */
  function record(name) {
    const bytes = records.get(name);
    if (!bytes) throw failed(`${name} is missing`);
    return bytes;
  }

  const publicKey = record(FILES.publicKey);
  const fingerprint = await Promise.resolve(publicKey)
    .then(fingerprintOf)
    .catch(() => 'that cannot be read');
  if (!trusted.includes(fingerprint)) throw failed(`it carries a key that you did not name (${fingerprint})`);
  for (const [file, signature] of SIGNED) {
    if (!verify(null, record(file), publicKey, record(signature)))
      throw failed(`${file} does not match its signature`);
    hashes.delete(signature);
  }
  hashes.delete(FILES.checksums);

  for (const line of record(FILES.checksums).toString().trimEnd().split('\n')) {
    const [sha256, name] = line.split('  ');
    if (hashes.get(name) !== sha256)
      throw failed(`${name} ${hashes.has(name) ? 'was changed' : 'is missing'}`);
    hashes.delete(name);
  }
  const [stranger] = hashes.keys();
  if (stranger) throw failed(`${JSON.stringify(stranger)} was added`);

  const manifest = JSON.parse(record(FILES.manifest).toString());
  if (manifest.format !== FORMAT || manifest.formatVersion > FORMAT_VERSION) {
    throw failed(`it is in format ${manifest.formatVersion}, which needs a newer release of this command`);
  }
  return manifest;
}
