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
 * @typedef {{ records: Map<string, Buffer>, pdfs: Pdf[] }} Contents
 */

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
      file: item.withdrawnAt ? null : pdfPathOf(item, index + 1),
    })),
  };
}

/** @typedef {ReturnType<typeof statementOf>} Statement */

/**
 * What goes into a bundle: its signed records, and the stored PDFs that they vouch for.
 * @param {Evidence} evidence @param {{ key: KeyPair, server: string, language: Language }} issuer
 * @returns {Contents}
 */
export function contentsOf(evidence, { key, server, language }) {
  const statement = statementOf(evidence, key, server);
  const pdfs = statement.documents.flatMap(({ file, sha256, fileSizeBytes }, index) =>
    file ? [{ path: file, fileKey: evidence.items[index].fileKey, sha256, fileSizeBytes }] : [],
  );

  /** @type {Contents['records']} */
  const records = new Map();
  const filesSoFar = () => [
    ...[...records].map(([path, bytes]) => ({ path, sha256: sha256Of(bytes) })),
    ...pdfs.map(({ path, sha256 }) => ({ path, sha256 })),
  ];
  /** @param {string} path @param {string} text */
  const add = (path, text) => records.set(path, Buffer.from(text));

  add(FILES.index, renderIndex(statement, language));
  add(FILES.publicKey, key.publicKey);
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
  return { records, pdfs };
}
