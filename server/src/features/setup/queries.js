import sql from 'sql-template-tag';

/** @import { Tx } from '../../db/database.js' */

/** @param {Tx} tx */
export const isEmpty = async (tx) => !(await tx.row(sql`select id from companies limit 1`));

/** @param {Tx} tx @param {Buffer} tokenHash */
export const insertLink = (tx, tokenHash) => tx.rows(sql`insert into setup_links values (${tokenHash})`);

/** One link spends them all, so that of two requests at once only one finds any. @param {Tx} tx @param {Buffer} tokenHash */
export async function spendLinks(tx, tokenHash) {
  const spent = await tx.rows(sql`
    delete from setup_links where exists (select from setup_links where token_hash = ${tokenHash})
    returning token_hash`);
  return spent.length > 0;
}
