import { generateKeyPairSync } from 'node:crypto';
import { fingerprintOf } from './fingerprint.js';
import * as queries from './queries.js';

/** @import { Tx } from '../../db/database.js' */

/** @param {Tx} tx */
function addKey(tx) {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519', {
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  return queries.insertKey(tx, { fingerprint: fingerprintOf(publicKey), publicKey, privateKey });
}

/** The key in use, which is made on first need. @param {Tx} tx As the owner. */
export async function ensureKey(tx) {
  await queries.lockKeys(tx);
  return (await queries.findKeyInUse(tx)) ?? addKey(tx);
}

/** @param {Tx} tx As the owner. */
export async function rotate(tx) {
  await queries.lockKeys(tx);
  await queries.retireKey(tx);
  const { privateKey, ...published } = await addKey(tx);
  return published;
}

export const publishedKeys = queries.selectKeys;
