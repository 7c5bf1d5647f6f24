import { Refusal } from '@shared-compliance/contract/errors';
import { GATE_CHECKS_PER_DAY, GATE_CHECKS_PER_MINUTE, gatePage } from '@shared-compliance/contract/gate';
import { isPassLive } from '@shared-compliance/contract/pass-rules';
import { dayPhase } from '@shared-compliance/contract/visit-day';
import { audit } from '../../db/audit.js';
import { hashToken, newToken } from '../../secrets.js';
import { assertScheduled, requireVisit } from '../visits/host-service.js';
import * as queries from './queries.js';

/**
 * @import { Context } from '../../context.js'
 * @import { Tx } from '../../db/database.js'
 */

/** @param {Tx} tx @param {string} visitId */
export const listLinks = async (tx, visitId) => ({
  items: await queries.selectLinks(tx, await requireVisit(tx, visitId)),
});

/** @param {Context} ctx @param {Tx} tx @param {string} visitId */
export async function createLink({ config, live }, tx, visitId) {
  const visit = await requireVisit(tx, visitId);
  assertScheduled(tx, visit);
  const token = newToken();
  const link = await queries.insertLink(tx, visit, hashToken(token));
  await audit(tx, visit.companyId, 'visit.gate_link_created', visitId, { gateLinkId: link.id });
  live.changed(tx, visit.companyId, 'visits');
  // A browser sends a fragment to nobody, so the token reaches no proxy's log and no referrer.
  return { ...link, url: `${config.publicUrl}${gatePage.path}#${token}` };
}

/** @param {Context} ctx @param {Tx} tx @param {string} id */
export async function revokeLink({ live }, tx, id) {
  const link = await queries.lockLink(tx, id);
  if (!link) throw new Refusal('not_found', 'There is no such gate link.');
  if (link.revokedAt) return;
  await queries.markRevoked(tx, id);
  await audit(tx, link.companyId, 'visit.gate_link_revoked', link.visitId, { gateLinkId: id });
  live.changed(tx, link.companyId, 'visits');
}

/** @param {Context} ctx @param {string} token */
export async function open({ db, clock }, token) {
  const link = await db.system((tx) => queries.findLink(tx, hashToken(token)));
  const phase = link && dayPhase(link, clock.now().getTime());
  if (!link || phase === 'over') throw new Refusal('not_found', 'This gate link has expired or was revoked.');
  return { ...link, isToday: phase === 'today' };
}

/** Checks are limited for each link, so that its holder cannot find names by trying codes. @param {Context} ctx */
export function createChecker(ctx) {
  const inMinute = ctx.createLimiter({
    name: 'gate-minute',
    points: GATE_CHECKS_PER_MINUTE,
    seconds: 60,
    shared: true,
  });
  const inDay = ctx.createLimiter({
    name: 'gate-day',
    points: GATE_CHECKS_PER_DAY,
    seconds: 24 * 3600,
    shared: true,
  });

  /** @param {string} token @param {string} code */
  return async function check(token, code) {
    const link = await open(ctx, token);
    if (!link.isToday) throw new Refusal('conflict', `This gate link works only on ${link.visitDate}.`);
    if (!(await inMinute(link.id)) || !(await inDay(link.id))) {
      throw new Refusal(
        'rate_limited',
        `A gate link can check ${GATE_CHECKS_PER_MINUTE} codes a minute and ${GATE_CHECKS_PER_DAY} a day.`,
      );
    }
    return ctx.db.system(async (tx) => {
      const holder = await queries.findHolder(tx, link, code);
      if (!holder) return { valid: false, name: null };
      // A pass armed at the very moment of a revocation may have escaped being ended by it.
      return { valid: !holder.revoked && isPassLive(holder.pass, tx.now.getTime()), name: holder.name };
    });
  };
}
