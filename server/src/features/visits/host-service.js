import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@shared-compliance/contract/errors';
import { passAt } from '@shared-compliance/contract/pass-rules';
import { dayEndsAt, dayPhase, visitStatus } from '@shared-compliance/contract/visit-day';
import { audit } from '../../db/audit.js';
import { resolveRecipients } from '../documents/host-service.js';
import { addNotices } from '../notices/queries.js';
import { setExpiry } from '../passes/queries.js';
import { endPasses } from '../passes/service.js';
import { ensureSite, withSiteDefaults } from '../sites/queries.js';
import { dayOf, factsOf } from './facts.js';
import * as queries from './host-queries.js';
import { lockVisit } from './queries.js';

/**
 * @import { SiteChange } from '@shared-compliance/contract/host/sites'
 * @import { HostedVisit, NewVisit, VisitChange } from '@shared-compliance/contract/host/visits'
 * @import { Context } from '../../context.js'
 * @import { Tx } from '../../db/database.js'
 * @import { VisitRow } from './facts.js'
 * @import { HostedRow } from './host-queries.js'
 */

/** @param {Tx} tx @param {HostedRow} row @returns {HostedVisit} */
const present = (tx, row) => ({
  ...factsOf(row, tx.now),
  siteId: row.siteId,
  documents: row.documents,
  guests: row.guests.map(({ passes, ...guest }) => {
    const latest = passes.map((pass) => passAt(pass, tx.now.getTime())).at(-1);
    const arrival = passes.find((pass) => pass.arrivedAt);
    return {
      ...guest,
      passState: latest?.state ?? 'off',
      passCode: latest && latest.state !== 'ended' ? latest.passCode : null,
      arrivedAt: arrival?.arrivedAt ?? null,
      arrivalMethod: arrival?.arrivalMethod ?? null,
    };
  }),
});

/** @param {Tx} tx @param {string} id */
export async function requireVisit(tx, id) {
  const row = await queries.findHosted(tx, id);
  if (!row) throw new Refusal('not_found', 'There is no such visit.');
  return row;
}

/** @param {Tx} tx @param {string} id */
async function requireLocked(tx, id) {
  await lockVisit(tx, id);
  return requireVisit(tx, id);
}

/** @param {Tx} tx @param {VisitRow} row */
const isScheduled = (tx, row) => visitStatus(dayOf(row), tx.now.getTime()) === 'scheduled';

/** @param {Tx} tx @param {VisitRow} row */
export function assertScheduled(tx, row) {
  if (isScheduled(tx, row)) return;
  throw new Refusal(
    'conflict',
    row.status === 'cancelled' ? 'This visit was cancelled.' : 'This visit is over.',
  );
}

/** @param {Tx} tx @param {string} id */
export const hostedVisit = async (tx, id) => present(tx, await requireVisit(tx, id));

/** @param {Tx} tx @param {string} companyId @param {queries.Filters} filters */
export async function list(tx, companyId, filters) {
  const page = await queries.selectHosted(tx, companyId, filters);
  return { ...page, items: page.items.map((row) => present(tx, row)) };
}

/** @param {HostedRow} row */
const presentGuestIds = (row) =>
  row.guests.filter(({ revoked }) => !revoked).map(({ membershipId }) => membershipId);

/** @param {Context} ctx @param {Tx} tx @param {VisitRow} visit @param {'visit' | 'visit-cancelled'} kind @param {string[]} guestIds */
async function tell({ live }, tx, { id, companyId }, kind, guestIds) {
  await addNotices(tx, { companyId, kind, subjectId: id }, guestIds);
  live.changed(tx, companyId, 'visits', guestIds);
}

/** @param {Tx} tx @param {VisitRow} visit @param {string[]} membershipIds */
async function addGuests(tx, visit, membershipIds) {
  if (membershipIds.length === 0) return;
  await resolveRecipients(tx, visit.companyId, { membershipIds, organisationIds: [] });
  await queries.insertGuests(tx, visit, membershipIds);
}

/** @param {Tx} tx @param {VisitRow} visit @param {string[]} documentIds */
async function linkDocuments(tx, visit, documentIds) {
  const linked = (await queries.replaceDocuments(tx, visit, documentIds)).map((row) => row.documentId);
  const missing = documentIds.find((id) => !linked.includes(id));
  if (!missing) return;
  throw new Refusal(
    'invalid_request',
    `documentIds names ${missing}, which is not a published document`,
    'documentIds',
  );
}

/** @param {Context} ctx @param {Tx} tx @param {string} companyId @param {NewVisit} given */
export async function plan(ctx, tx, companyId, given) {
  const {
    visitDate,
    membershipIds,
    stops = [],
    bringItems = [],
    contacts = [],
    documentIds = [],
    ...details
  } = given;
  const site = await withSiteDefaults(tx, companyId, details);
  /** @type {VisitRow} */
  const visit = {
    id: randomUUID(),
    companyId,
    siteId: await ensureSite(tx, companyId, site),
    site,
    visitDate,
    status: 'scheduled',
    plan: { stops, bringItems, contacts },
    rulesVersion: 1,
    changedAt: null,
  };
  await queries.saveVisit(tx, visit);
  await addGuests(tx, visit, membershipIds);
  await linkDocuments(tx, visit, documentIds);
  await audit(tx, companyId, 'visit.planned', visit.id, { guests: membershipIds.length });
  // A past visit is entered for the record, which is no news to its guests.
  if (isScheduled(tx, visit)) await tell(ctx, tx, visit, 'visit', membershipIds);
  else ctx.live.changed(tx, companyId, 'visits', membershipIds);
  return hostedVisit(tx, visit.id);
}

/**
 * Stores a changed visit, and ends or re-times its passes to match.
 * @param {Context} ctx @param {Tx} tx @param {VisitRow} before @param {VisitRow} after
 */
async function revise(ctx, tx, before, after) {
  const rulesVersion = before.rulesVersion + Number(after.site.siteRules !== before.site.siteRules);
  await queries.saveVisit(tx, { ...after, rulesVersion, changedAt: tx.now.toISOString() });
  const day = dayOf(after);
  if (after.visitDate !== before.visitDate || dayPhase(day, tx.now.getTime()) !== 'today') {
    await endPasses(ctx, tx, { visitId: after.id }, 'moved');
  } else {
    await setExpiry(tx, after.id, new Date(dayEndsAt(day)));
  }
}

/** @param {Context} ctx @param {Tx} tx @param {string} id @param {VisitChange} given */
export async function change(ctx, tx, id, given) {
  const before = await requireLocked(tx, id);
  assertScheduled(tx, before);
  const guestIds = before.guests.map(({ membershipId }) => membershipId);
  const linkedIds = before.documents.map((document) => document.id);
  const {
    visitDate = before.visitDate,
    membershipIds = guestIds,
    documentIds = linkedIds,
    stops = before.plan.stops,
    bringItems = before.plan.bringItems,
    contacts = before.plan.contacts,
    ...details
  } = given;

  const after = {
    ...before,
    visitDate,
    site: { ...before.site, ...details },
    plan: { stops, bringItems, contacts },
  };
  const isRevised = !isDeepStrictEqual([after, documentIds], [before, linkedIds]);
  const added = membershipIds.filter((guestId) => !guestIds.includes(guestId));
  const removed = guestIds.filter((guestId) => !membershipIds.includes(guestId));
  if (!isRevised && added.length + removed.length === 0) return present(tx, before);

  await addGuests(tx, before, added);
  await queries.deleteGuests(tx, before, removed);
  await endPasses(ctx, tx, { visitId: id, membershipIds: removed }, 'removed');
  if (isRevised) {
    if (after.site.siteName !== before.site.siteName)
      after.siteId = await ensureSite(tx, before.companyId, after.site);
    await revise(ctx, tx, before, after);
    await linkDocuments(tx, after, documentIds);
  }

  // Those who stay hear nothing of a change to the guests alone: it would tell them that there are others.
  const staying = presentGuestIds(before).filter((guestId) => !removed.includes(guestId));
  const leaving = presentGuestIds(before).filter((guestId) => removed.includes(guestId));
  await tell(ctx, tx, after, 'visit', isRevised ? [...staying, ...added] : added);
  await tell(ctx, tx, after, 'visit-cancelled', leaving);
  await audit(tx, before.companyId, 'visit.changed', id, { guests: membershipIds.length });
  return hostedVisit(tx, id);
}

/**
 * Carries a change of a site to one of its visits, unless that has just been moved to another site.
 * @param {Context} ctx @param {Tx} tx @param {string} id @param {string} siteId @param {SiteChange} changes
 */
export async function followSite(ctx, tx, id, siteId, changes) {
  const before = await requireLocked(tx, id);
  if (before.siteId !== siteId) return;
  const after = { ...before, site: { ...before.site, ...changes } };
  if (!isScheduled(tx, before) || isDeepStrictEqual(after, before)) return;
  await revise(ctx, tx, before, after);
  await tell(ctx, tx, after, 'visit', presentGuestIds(before));
}

/** @param {Context} ctx @param {Tx} tx @param {string} id */
export async function cancel(ctx, tx, id) {
  const visit = await requireLocked(tx, id);
  if (visit.status === 'cancelled') return present(tx, visit);
  assertScheduled(tx, visit);
  await queries.saveVisit(tx, { ...visit, status: 'cancelled' });
  await endPasses(ctx, tx, { visitId: id }, 'cancelled');
  await tell(ctx, tx, visit, 'visit-cancelled', presentGuestIds(visit));
  await audit(tx, visit.companyId, 'visit.cancelled', id);
  return hostedVisit(tx, id);
}
