import { signOut } from '@shared-compliance/contract/auth';
import { isTemporary } from '../outcome';

/** @import { Thunk } from '../types' */

/**
 * Ends on the server the sessions that ended on this device. A token is kept until the server has heard,
 * so that signing out with no network still ends the session and its notifications later.
 *
 * @returns {Thunk<Promise<unknown>>}
 */
export const revokeRetiredTokens =
  () =>
  (_dispatch, _getState, { api, sessionToken, tasks }) =>
    tasks.refresh('revoke', () =>
      tasks.attempt(async () => {
        for (const token of await sessionToken.retired()) {
          const outcome = await api.call(signOut, { token });
          if (!outcome.ok && isTemporary(outcome)) return;
          await sessionToken.forget(token);
        }
      }),
    );
