import { refreshCompanies } from '../companies/refresh';
import { watchOwner } from '../owner';

/** @import { Changed, Topic } from '@shared-compliance/contract/live' */
/** @import { Thunk } from '../types' */

/**
 * Syncs one company's features, or those that follow `topic`. A company the guest has not opened is left
 * alone, because fetching its documents is what shows its hosts that the guest has joined.
 *
 * @param {string} companyId
 * @param {Topic} [topic]
 * @returns {Thunk<Promise<void>>}
 */
export const syncCompany =
  (companyId, topic) =>
  async (dispatch, getState, { features, tasks }) => {
    if (!getState().companies.openedIds.includes(companyId)) return;
    await tasks.attempt(
      ...Object.values(features).map((feature) => () => {
        if (feature.scope !== 'company' || !feature.sync) return;
        if (!topic || feature.topics?.includes(topic)) return dispatch(feature.sync(companyId));
      }),
    );
  };

/**
 * @param {Changed} changed
 * @returns {Thunk<Promise<unknown>>}
 */
export const syncTopic =
  ({ companyId, topic }) =>
  (dispatch, _getState, { tasks }) =>
    tasks.attempt(
      () => dispatch(refreshCompanies()),
      () => dispatch(syncCompany(companyId, topic)),
    );

/**
 * Fetches everything that was missed, the company on screen first. Also serves pull to refresh.
 *
 * @returns {Thunk<Promise<void>>}
 */
export const syncAll =
  () =>
  async (dispatch, getState, { api, features, socket, tasks }) => {
    const isOwned = watchOwner(getState);
    await tasks.attempt(async () => {
      const listed = await dispatch(refreshCompanies());
      const token = api.token();
      if (!listed.ok || !isOwned() || !token) return;
      socket.connect(token);

      const { activeId, openedIds } = getState().companies;
      await tasks.attempt(
        () => activeId && dispatch(syncCompany(activeId)),
        ...Object.values(features).map(
          (feature) => () => feature.scope !== 'company' && feature.sync && dispatch(feature.sync()),
        ),
      );
      await Promise.all(openedIds.filter((id) => id !== activeId).map((id) => dispatch(syncCompany(id))));
    });
  };
