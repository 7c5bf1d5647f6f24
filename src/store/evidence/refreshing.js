import { selectOwner } from '../owner';

/** @import { Dispatch, Thunk } from '../types' */

/**
 * Fetches of one thing take turns, so that an older answer never lands on a newer one.
 *
 * @template T
 * @param {string} companyId
 * @param {string} subject
 * @param {(dispatch: Dispatch) => Promise<T>} work
 * @returns {Thunk<Promise<T>>}
 */
export const refreshing =
  (companyId, subject, work) =>
  (dispatch, getState, { tasks }) =>
    tasks.refresh(`evidence/${subject}/${selectOwner(getState(), companyId)}`, () => work(dispatch));
