import { selectMembership } from './companies/selectors';

/** @import { RootState } from './types' */

/**
 * Names the session, and the membership if a company is given. It changes when either ends, even if the
 * same person or company comes back, so it also serves as part of a task's key.
 *
 * @param {RootState} state
 * @param {string} [companyId]
 * @returns {string | null} Null when signed out, or when the company is not held.
 */
export function selectOwner(state, companyId) {
  const { status, sessionsEnded } = state.session;
  if (status !== 'signedIn') return null;
  if (!companyId) return `${sessionsEnded}`;
  if (!selectMembership(state, companyId)) return null;
  return `${sessionsEnded}/${companyId}/${state.companies.removals[companyId] ?? 0}`;
}

/**
 * Call this before waiting for something, and the function it returns afterwards: false means that the
 * result belongs to a session or membership that has ended.
 *
 * @param {() => RootState} getState
 * @param {string} [companyId]
 */
export function watchOwner(getState, companyId) {
  const owner = selectOwner(getState(), companyId);
  return () => owner !== null && selectOwner(getState(), companyId) === owner;
}
