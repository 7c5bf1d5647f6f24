import sql from 'sql-template-tag';

/**
 * @import { SigningKey } from '@shared-compliance/contract/signing'
 * @import { Tx } from '../../db/database.js'
 * @typedef {SigningKey & { privateKey: string }} KeyPair
 */

const PUBLIC_COLUMNS = sql`fingerprint, 'Ed25519' as algorithm, public_key, created_at, retired_at`;

/** @param {Tx} tx */
export const lockKeys = (tx) => tx.rows(sql`select from pg_advisory_xact_lock(hashtext('signing_keys'))`);

/** @param {Tx} tx @returns {Promise<SigningKey[]>} */
export const selectKeys = (tx) =>
  tx.rows(sql`select ${PUBLIC_COLUMNS} from signing_keys order by retired_at desc nulls first`);

/** @param {Tx} tx @returns {Promise<KeyPair | undefined>} */
export const findKeyInUse = (tx) =>
  tx.row(sql`select ${PUBLIC_COLUMNS}, private_key from signing_keys where retired_at is null`);

/** @param {Tx} tx */
export const retireKey = (tx) =>
  tx.rows(sql`update signing_keys set retired_at = ${tx.now}, private_key = null where retired_at is null`);

/** @param {Tx} tx @param {Pick<KeyPair, 'fingerprint' | 'publicKey' | 'privateKey'>} key @returns {Promise<KeyPair>} */
export const insertKey = (tx, { fingerprint, publicKey, privateKey }) =>
  tx.row(sql`
    insert into signing_keys (fingerprint, public_key, private_key, created_at)
    values (${fingerprint}, ${publicKey}, ${privateKey}, ${tx.now}) returning ${PUBLIC_COLUMNS}, private_key`);
