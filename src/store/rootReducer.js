import { shallowEqual } from 'react-redux';
import { restored } from './persistence/restore';
import { sessionEnded } from './session/slice';

/** @import { Reducer, UnknownAction } from '@reduxjs/toolkit' */
/** @import { Fields, Registry, RootState } from './types' */

/**
 * @param {Registry[string]} feature
 * @param {Fields} fields
 */
const withDefaults = (feature, fields) => ({ ...feature.reducer(undefined, { type: '' }), ...fields });

/**
 * Company state exists only for current memberships, so a late action for any other company changes nothing.
 *
 * @param {Registry} features
 * @returns {Reducer<RootState>}
 */
export function createRootReducer(features) {
  const entries = Object.entries(features);
  const appFeatures = entries.filter(([, feature]) => feature.scope !== 'company');
  const companyFeatures = entries.filter(([, feature]) => feature.scope === 'company');

  return (rootState, action) => {
    const state = /** @type {Record<string, Fields | undefined>} */ (rootState ?? {});
    const stored = restored.match(action) ? action.payload : undefined;
    /** @type {Record<string, Fields>} */
    const next = {};

    for (const [name, feature] of appFeatures) {
      const fields = stored?.app[name];
      const kept = feature.scope === 'user' && sessionEnded.match(action) ? undefined : state[name];
      next[name] = feature.reducer(fields ? withDefaults(feature, fields) : kept, action);
    }

    const nextState = /** @type {RootState} */ (next);
    const addressee = /** @type {UnknownAction & { payload?: { companyId?: string } }} */ (action).payload
      ?.companyId;

    for (const [name, feature] of companyFeatures) {
      /** @type {Fields} */
      const byCompany = {};
      for (const { companyId } of nextState.companies.memberships) {
        const fields = stored?.companies[companyId]?.[name];
        const kept = /** @type {Fields | undefined} */ (state[name]?.[companyId]);
        const current = fields || !kept ? withDefaults(feature, fields ?? {}) : kept;
        byCompany[companyId] =
          !addressee || addressee === companyId ? feature.reducer(current, action) : current;
      }
      next[name] = shallowEqual(byCompany, state[name]) ? /** @type {Fields} */ (state[name]) : byCompany;
    }

    return rootState && shallowEqual(nextState, rootState) ? rootState : nextState;
  };
}
