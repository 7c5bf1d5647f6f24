/**
 * The visitor pass's one state machine: off → armed → arrived → ended, where an armed pass may also end
 * directly. `off` is the absence of a pass, and an ended pass stays ended. Times are in ms.
 */
import { dayPhase, visitStatus } from './visit-day.js';

/**
 * @import { ArrivalMethod, EndReason, VisitorPass } from './passes.js'
 * @import { Visit } from './visits.js'
 * @typedef {Pick<VisitorPass, 'state' | 'armedAt' | 'expiresAt' | 'arrivedAt' | 'arrivalMethod' | 'endedAt' | 'endReason'>} PassFacts
 *
 * @typedef {object} Move
 * @property {'off' | VisitorPass['state']} state
 * @property {ArrivalMethod | null} [arrivalMethod]
 * @property {EndReason} [endReason] The guest switched it off, unless another is given.
 * @property {string} [at] When it happened, if that was before it could be reported.
 */

/** Why a pass cannot be armed or moved. */
export const PASS_REFUSALS = {
  cancelled: 'This visit was cancelled.',
  too_early: "The pass can be switched on only on the day of the visit, in the site's time zone.",
  day_over: 'The day of this visit is over.',
  rules_unacknowledged: 'Acknowledge the site rules first.',
  ended: 'This pass has ended. Switch on a new one.',
  backwards: 'A pass only moves forwards: from armed to arrived, and from either to ended.',
};
/** @typedef {keyof typeof PASS_REFUSALS} PassRefusal */

/** @param {number} ms */
const iso = (ms) => new Date(ms).toISOString();

/**
 * @param {Pick<Visit, 'visitDate' | 'timeZone' | 'status' | 'siteRules' | 'rulesAcknowledgedAt'>} visit
 * @param {number} now
 * @returns {PassRefusal | null} Null when the pass may be armed.
 */
export function armingRefusal(visit, now) {
  const status = visitStatus(visit, now);
  if (status !== 'scheduled') return status === 'cancelled' ? 'cancelled' : 'day_over';
  if (dayPhase(visit, now) === 'before') return 'too_early';
  return visit.siteRules && !visit.rulesAcknowledgedAt ? 'rules_unacknowledged' : null;
}

/**
 * The pass as it stands at a moment. Once its time has passed it has ended, whatever was last stored.
 * @template {PassFacts} P
 * @param {P} pass @param {number} now @returns {P}
 */
export const passAt = (pass, now) =>
  pass.state !== 'ended' && now >= Date.parse(pass.expiresAt)
    ? { ...pass, state: 'ended', endedAt: pass.expiresAt, endReason: 'day_over' }
    : pass;

/** Whether the gate should accept it. @param {PassFacts | null | undefined} pass @param {number} now */
export const isPassLive = (pass, now) => pass != null && passAt(pass, now).state !== 'ended';

/**
 * Repeating a move changes nothing. An arrival reported late is still recorded if it happened before the
 * pass ended, which stays ended.
 * @template {PassFacts} P
 * @param {P} stored @param {Move} move @param {number} now
 * @returns {{ pass: P, refusal?: PassRefusal }}
 */
export function movePass(stored, { state, arrivalMethod = null, endReason = 'switched_off', at }, now) {
  const pass = passAt(stored, now);
  // A phone's clock may be wrong, so its word counts only between the pass's last event and now.
  const earliest = Date.parse(pass.arrivedAt ?? pass.armedAt);
  const when = Math.max(earliest, Math.min(at ? Date.parse(at) : now, now));

  if (state === pass.state) return { pass };
  if (state === 'ended') return { pass: { ...pass, state, endedAt: iso(when), endReason } };
  if (state !== 'arrived') return { pass, refusal: pass.state === 'ended' ? 'ended' : 'backwards' };

  const arrival = { arrivedAt: iso(when), arrivalMethod };
  if (!pass.endedAt) return { pass: { ...pass, ...arrival, state } };
  if (!at || when >= Date.parse(pass.endedAt)) return { pass, refusal: 'ended' };
  return { pass: pass.arrivedAt ? pass : { ...pass, ...arrival } };
}
