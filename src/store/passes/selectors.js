import { createSelector } from '@reduxjs/toolkit';
import { selectVisit } from '../visits/selectors';
import { emptyPasses, furtherOf } from './slice';

/** @import { GuestMembership } from '@shared-compliance/contract/companies' */
/** @import { VisitorPass } from '@shared-compliance/contract/passes' */
/** @import { Visit } from '@shared-compliance/contract/visits' */
/** @import { RootState } from '../types' */

/** @typedef {{ membership: GuestMembership, visit: Visit, pass: VisitorPass, asked: boolean }} HeldPass */

/** @param {RootState} state @param {string} companyId */
export const selectPassesState = (state, companyId) => state.passes[companyId] ?? emptyPasses;

/**
 * The guest's pass for a visit, with what this device has yet to report. Null is `off`. It takes no account
 * of the time: judge it with `passAt`.
 * @type {(state: RootState, visit: Visit) => VisitorPass | null}
 */
export const selectPass = createSelector(
  [
    (state, visit) => selectPassesState(state, visit.companyId).held[visit.id]?.pass,
    (_state, /** @type {Visit} */ visit) => visit.pass,
  ],
  (ours, listed) => (ours ? furtherOf(ours, listed) : listed),
);

/** False for a pass that was switched on elsewhere. @param {RootState} state @param {Visit} visit */
export const selectIsSetUpHere = (state, { companyId, id }) =>
  selectPassesState(state, companyId).held[id]?.asked ?? false;

/** Passes of every company that were switched on here and have not been ended. @param {RootState} state @returns {HeldPass[]} */
export const selectHeldPasses = (state) =>
  state.companies.memberships.flatMap((membership) =>
    Object.entries(selectPassesState(state, membership.companyId).held).flatMap(([visitId, { asked }]) => {
      const visit = selectVisit(state, membership.companyId, visitId);
      const pass = visit && selectPass(state, visit);
      return visit && pass && pass.state !== 'ended' ? { membership, visit, pass, asked } : [];
    }),
  );

/** Whether to offer "I've arrived": there is no usable position, and no beacon is heard. @param {RootState} state @param {Visit} visit */
export function selectNeedsManualArrival(state, { companyId, id }) {
  const detection = selectPassesState(state, companyId).detection[id];
  if (!detection || detection.beacon === 'heard') return false;
  return detection.position !== 'searching' && detection.position !== 'outside';
}
