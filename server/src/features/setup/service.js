import { Refusal } from '@shared-compliance/contract/errors';
import { hashToken, newToken } from '../../secrets.js';
import { openSession } from '../auth/service.js';
import { foundCompany } from '../operator/service.js';
import { insertLink, isEmpty, spendLinks } from './queries.js';

export { isEmpty };

/** @import { Context } from '../../context.js' */

/** On an empty database, prints the link that creates the first company. @param {Context} ctx */
export async function offerSetup({ db, config, print }) {
  if (config.demo || !(await db.system(isEmpty))) return;
  const token = newToken();
  await db.system((tx) => insertLink(tx, hashToken(token)));
  print(`Set up your company with this one-time link: ${config.publicUrl}/console/setup#token=${token}`);
}

/**
 * @param {Context} ctx
 * @param {import('../../db/database.js').Tx} tx
 * @param {import('@shared-compliance/contract/host/setup').FirstCompany & { token: string }} request
 */
export async function setUp(ctx, tx, { token, ...details }) {
  if (!(await spendLinks(tx, hashToken(token))) || !(await isEmpty(tx))) {
    const advice = (await isEmpty(tx))
      ? 'Open the whole link that the server printed, or restart the server for a new one.'
      : 'This server is already set up, so sign in instead.';
    throw new Refusal('sign_in_invalid', `This setup link is not valid. ${advice}`, 'token');
  }
  const company = await foundCompany(ctx, tx, details);
  return { company, ...(await openSession(tx, details.hostEmail, 'host')) };
}
