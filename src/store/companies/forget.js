import { selectOwner, watchOwner } from '../owner';
import { companyPrefix } from '../persistence/keys';
import { companyForgotten, companyRemoved } from './slice';

/** @import { Thunk } from '../types' */

/**
 * Lets every feature clear what it left on the device outside rows and files.
 *
 * @param {string} companyId
 * @returns {Thunk<Promise<boolean>>}
 */
export const forgetFeatures =
  (companyId) =>
  (dispatch, _getState, { features, tasks }) =>
    tasks.attempt(
      ...Object.values(features).map(
        (feature) => () =>
          feature.scope === 'company' && feature.forget && dispatch(feature.forget(companyId)),
      ),
    );

/**
 * The one way a company leaves the device. It vanishes from the state at once, and stays on a stored list
 * until every step has succeeded, so a crash or a failed step is made good later.
 *
 * @param {string} companyId
 * @returns {Thunk<Promise<void>>}
 */
export const forgetCompany =
  (companyId) =>
  async (dispatch, getState, { files, persistence, tasks }) => {
    const { user } = getState().session;
    if (!user) return;
    const isOwned = watchOwner(getState);
    dispatch(companyRemoved({ companyId }));

    await tasks.join(`forget/${selectOwner(getState())}/${companyId}`, async () => {
      await persistence.flush();
      const results = await Promise.all([
        dispatch(forgetFeatures(companyId)),
        tasks.attempt(
          () => files.remove([user.id, companyId]),
          () => persistence.remove(companyPrefix(user.id, companyId)),
        ),
      ]);
      if (results.every(Boolean) && isOwned()) dispatch(companyForgotten({ companyId }));
    });
  };
