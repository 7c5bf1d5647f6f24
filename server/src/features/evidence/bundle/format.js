import { createHash } from 'node:crypto';

export const FORMAT = 'shared-compliance-evidence';
export const FORMAT_VERSION = 1;

export const FILES = {
  index: 'index.html',
  manifest: 'manifest.json',
  manifestSignature: 'manifest.sig',
  checksums: 'SHA256SUMS',
  checksumsSignature: 'SHA256SUMS.sig',
  publicKey: 'public-key.pem',
};

/** Each signed file with its signature. Signing the checksums too lets stock tools check the whole chain. */
export const SIGNED = [
  [FILES.manifest, FILES.manifestSignature],
  [FILES.checksums, FILES.checksumsSignature],
];

export const FINGERPRINT_COMMAND = `openssl pkey -pubin -in ${FILES.publicKey} -outform DER | sha256sum`;

export const VERIFY_COMMANDS = [
  ...SIGNED.map(
    ([file, signature]) =>
      `openssl pkeyutl -verify -pubin -inkey ${FILES.publicKey} -rawin -in ${file} -sigfile ${signature}`,
  ),
  `sha256sum -c ${FILES.checksums}`,
];

/** @param {Buffer} bytes */
export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

const TITLE_LENGTH = 60;

/**
 * The number makes it unique on any file system. It is plain ASCII because some unzip programs rename
 * anything else, after which the checksums would not find it. The index carries the full title.
 * @param {{ title: string, type: string, version: number }} document @param {number} position From 1.
 */
export function pdfPathOf({ title, type, version }, position) {
  const words =
    title
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .match(/[A-Za-z0-9]+/g) ?? type.split('_');
  const name = words.join('-').slice(0, TITLE_LENGTH).replace(/-$/, '');
  return `documents/${String(position).padStart(4, '0')}-${name}-v${version}.pdf`;
}
