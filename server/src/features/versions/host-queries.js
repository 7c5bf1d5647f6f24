import sql from 'sql-template-tag';

/** @import { Tx } from '../../db/database.js' */

/** @param {Tx} tx @param {string} id @param {number} version */
export const makeCurrent = (tx, id, version) =>
  tx.rows(sql`update documents set version = ${version}, published_at = ${tx.now} where id = ${id}`);
