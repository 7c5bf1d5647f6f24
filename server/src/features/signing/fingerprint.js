import { createHash, createPublicKey } from 'node:crypto';

/** What `openssl pkey -pubin -outform DER | sha256sum` prints for the key. @param {string | Buffer} pem */
export const fingerprintOf = (pem) =>
  createHash('sha256')
    .update(createPublicKey(pem).export({ type: 'spki', format: 'der' }))
    .digest('hex');
