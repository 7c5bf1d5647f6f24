import { selectOwner } from '../owner';
import { sessionStarted } from '../session/slice';
import { syncCompany } from '../sync/thunks';
import { forgetCompany } from './forget';
import { companiesReducer } from './slice';

/** @import { AppFeature, RootState } from '../types' */

/** @param {RootState} state */
const onScreen = (state) => state.companies.activeId && selectOwner(state, state.companies.activeId);

/** @type {AppFeature<import('./slice').CompaniesState>} */
export const companiesFeature = {
  scope: 'user',
  reducer: companiesReducer,
  stored: ['forgettingIds', 'memberships', 'listed', 'activeId', 'openedIds'],
  // Waiting work is restored under its membership, and dropped if that has ended meanwhile.
  unsent: { fields: ['forgettingIds', 'memberships', 'openedIds'] },

  listen(startListening) {
    startListening({
      actionCreator: sessionStarted,
      async effect(_, { dispatch, getState }) {
        await Promise.all(getState().companies.forgettingIds.map((id) => dispatch(forgetCompany(id))));
      },
    });
    startListening({
      predicate: (_, state, before) => onScreen(state) !== onScreen(before),
      async effect(action, { dispatch, extra, getState }) {
        const { activeId } = getState().companies;
        if (!activeId) return;
        await extra.tasks.attempt(
          ...Object.values(extra.features).map(
            (feature) => () =>
              feature.scope === 'company' && feature.open && dispatch(feature.open(activeId)),
          ),
          // A new session syncs everything anyway.
          () => sessionStarted.match(action) || dispatch(syncCompany(activeId)),
        );
      },
    });
  },
};
