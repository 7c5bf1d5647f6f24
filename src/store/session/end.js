import { forgetFeatures } from '../companies/forget';
import { failure, success } from '../outcome';
import { parseUserKey, USERS } from '../persistence/keys';
import { sessionEnded } from './slice';
import { revokeRetiredTokens } from './tokens';

/** @import { Fields, Outcome, Registry, RootState, Thunk } from '../types' */
/** @import { EndReason } from './slice' */

/**
 * The features that hold work the server has not seen.
 *
 * @param {Registry} features
 * @param {RootState} root
 */
const holdersOfUnsent = (features, root) =>
  Object.entries(features)
    .filter(([name, { scope, unsent }]) => {
      const state = /** @type {Record<string, Fields>} */ (root)[name];
      const states = /** @type {Fields[]} */ (scope === 'company' ? Object.values(state) : [state]);
      return states.some((each) => unsent?.count?.(each));
    })
    .map(([, feature]) => feature);

/**
 * Leaves no token, pass, file or row of any user, but for unsent work that waits for its author. It also runs on
 * every start without a session, which finishes a sign-out that a crash cut short.
 *
 * @param {string[]} [folder] Narrows the files, for a browser tab that hears late of its session's end.
 * @returns {Thunk<Promise<boolean>>} Whether the device has recorded that no one is signed in.
 */
export const wipeDevice =
  (folder = []) =>
  (dispatch, getState, { features, files, lockScreen, persistence, sessionToken, tasks }) =>
    tasks.refresh(`wipe/${folder}`, async () => {
      const { waitingUserIds } = getState().session;
      /** @param {string} key */
      const isWaiting = (key) => {
        const { userId, feature, field } = parseUserKey(key);
        return waitingUserIds.includes(userId) && Boolean(features[feature]?.unsent?.fields.includes(field));
      };
      const recorded = await persistence.flush();
      await tasks.attempt(
        sessionToken.retire,
        () => lockScreen.end(),
        () => files.remove(folder),
        () => persistence.remove(USERS, isWaiting),
      );
      void dispatch(revokeRetiredTokens());
      return recorded;
    });

/**
 * @param {EndReason | null} reason
 * @returns {Thunk<Promise<void>>}
 */
export const endSession =
  (reason) =>
  async (dispatch, getState, { api, features, persistence, socket }) => {
    const state = getState();
    const unasked = reason === 'expired' || reason === 'replaced';
    const keepUnsent = unasked && holdersOfUnsent(features, state).length > 0;
    if (keepUnsent) void persistence.flush();

    api.setToken(null);
    dispatch(sessionEnded({ reason, keepUnsent }));
    socket.disconnect();
    await Promise.all([
      dispatch(wipeDevice(state.session.user ? [state.session.user.id] : [])),
      ...state.companies.memberships.map(({ companyId }) => dispatch(forgetFeatures(companyId))),
    ]);
  };

/**
 * Fails with `unsent_work` when something would be lost: ask the user, then repeat with `discardUnsent`.
 *
 * @param {{ discardUnsent?: boolean }} [options]
 * @returns {Thunk<Promise<Outcome>>}
 */
export const signOut =
  ({ discardUnsent = false } = {}) =>
  async (dispatch, getState, { features }) => {
    const wouldLose = holdersOfUnsent(features, getState()).some((feature) => feature.unsent?.askFirst);
    if (wouldLose && !discardUnsent) return failure('unsent_work');
    await dispatch(endSession('signedOut'));
    return success(undefined);
  };
