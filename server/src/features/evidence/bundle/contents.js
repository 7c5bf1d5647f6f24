import { sign } from 'node:crypto';
import { Holding } from '@shared-compliance/contract/evidence';
import { pathOf } from '@shared-compliance/contract/route';
import { listSigningKeys } from '@shared-compliance/contract/signing';
import { translator } from '../../../mail/translate.js';
import { FILES, FORMAT, FORMAT_VERSION, pdfPathOf, sha256Of, SIGNED } from './format.js';
import { renderIndex } from './index-page.js';

/**
 * @import { Language } from '@shared-compliance/contract/fields'
 * @import { KeyPair } from '../../signing/queries.js'
 * @import { Evidence } from '../service.js'
 * @typedef {{ path: string, fileKey: string, sha256: string, fileSizeBytes: number }} Pdf
 * @typedef {Map<string, Buffer>} Records
 * @typedef {{ records?: Records, pdfs?: Pdf[] }} Part
 */

/** @param {Holding} item @param {number} index */
const fileOf = (item, index) => (item.withdrawnAt ? null : pdfPathOf(item, index + 1));

/** @param {Evidence['items']} items @param {number} before How many of the bundle's documents come before these. @returns {Pdf[]} */
export const pdfsOf = (items, before) =>
  items.flatMap((item, index) => {
    const path = fileOf(item, before + index);
    return path
      ? [{ path, fileKey: item.fileKey, sha256: item.sha256, fileSizeBytes: item.fileSizeBytes }]
      : [];
  });

/** What can be sent before any document has been read. @param {KeyPair} key @returns {Records} */
export const openingOf = (key) => new Map([[FILES.publicKey, Buffer.from(key.publicKey)]]);

/** @param {Evidence} evidence @param {KeyPair} key @param {string} server */
function statementOf({ asOf, until, createdAt, companyId, parties, items, takenBack }, key, server) {
  const { companyName, timeZone, membershipId, displayName, email, organisation } = parties;
  return {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    notice: translator('en')('evidence.proves'),
    createdAt: createdAt.toISOString(),
    asOf,
    until,
    company: { id: companyId, name: companyName, timeZone },
    recipient: { membershipId, displayName, email, organisation },
    key: {
      algorithm: key.algorithm,
      fingerprint: key.fingerprint,
      publishedAt: server + pathOf(listSigningKeys),
    },
    takenBack,
    documents: items.map((item, index) => ({
      ...Holding.parse(item),
      file: fileOf(item, index),
    })),
  };
}

/** @typedef {ReturnType<typeof statementOf>} Statement */

/**
 * The signed records that close a bundle, and vouch for its opening and its PDFs.
 * @param {Evidence} evidence @param {{ key: KeyPair, server: string, language: Language }} issuer
 * @returns {Records}
 */
export function recordsOf(evidence, { key, server, language }) {
  const statement = statementOf(evidence, key, server);
  const pdfs = pdfsOf(evidence.items, 0);

  /** @type {Records} */
  const records = new Map();
  const filesSoFar = () => [
    ...[...records, ...openingOf(key)].map(([path, bytes]) => ({ path, sha256: sha256Of(bytes) })),
    ...pdfs.map(({ path, sha256 }) => ({ path, sha256 })),
  ];
  /** @param {string} path @param {string} text */
  const add = (path, text) => records.set(path, Buffer.from(text));

  add(FILES.index, renderIndex(statement, language));
  add(FILES.manifest, `${JSON.stringify({ ...statement, files: filesSoFar() }, null, 2)}\n`);
  add(
    FILES.checksums,
    filesSoFar()
      .map(({ path, sha256 }) => `${sha256}  ${path}\n`)
      .join(''),
  );
  for (const [file, signature] of SIGNED) {
    records.set(signature, sign(null, /** @type {Buffer} */ (records.get(file)), key.privateKey));
  }
  return records;
}
