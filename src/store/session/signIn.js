import { requestLink, verify } from '@shared-compliance/contract/auth';
import { failure, success } from '../outcome';
import { selectLanguage } from '../preferences/selectors';
import { request } from '../request';
import { endSession, wipeDevice } from './end';
import { linkChanged, linkDismissed } from './slice';
import { beginSession } from './start';
import { revokeRetiredTokens } from './tokens';

/** @import { Outcome, Thunk } from '../types' */

/**
 * Succeeds whether or not the address is invited.
 *
 * @param {string} email
 * @returns {Thunk<Promise<Outcome<unknown>>>}
 */
export const requestSignInLink =
  (email) =>
  (dispatch, getState, { signInLink }) => {
    signInLink.expect();
    dispatch(linkDismissed());
    return dispatch(request(requestLink, { body: { email, language: selectLanguage(getState()) } }));
  };

/**
 * The proof is checked first, so a bad link never costs anyone their session.
 *
 * @param {{ token: string } | { email: string, code: string }} proof
 * @returns {Thunk<Promise<Outcome>>}
 */
const signIn =
  (proof) =>
  async (dispatch, getState, { persistence, sessionToken, tasks }) => {
    const outcome = await dispatch(request(verify, { body: proof }));
    if (!outcome.ok) return outcome;
    const { token, user } = outcome.data;

    const begun = await tasks.attempt(async () => {
      const current = getState().session.user;
      if (current?.id === user.id) {
        await sessionToken.retire(token);
        return void dispatch(revokeRetiredTokens());
      }
      if (current) await dispatch(endSession('replaced'));
      // The new token must never lie beside the last user's record.
      if (!(await dispatch(wipeDevice()))) throw new Error('The last session is still stored');
      await sessionToken.write(token);
      await dispatch(beginSession({ token, user }));
      await persistence.flush();
    });
    return begun ? success(undefined) : failure('device_storage');
  };

/**
 * @param {{ email: string, code: string }} proof
 * @returns {Thunk<Promise<Outcome>>}
 */
export const signInWithCode = (proof) => async (dispatch) => {
  const outcome = await dispatch(signIn(proof));
  if (outcome.ok) dispatch(linkDismissed());
  return outcome;
};

/**
 * Spends the link that is waiting, or tries a failed one again.
 *
 * @returns {Thunk<Promise<void>>}
 */
export const continueWithLink = () => async (dispatch, getState) => {
  const { link } = getState().session;
  if (link.status === 'none' || link.status === 'verifying') return;
  const { token } = link;
  dispatch(linkChanged({ status: 'verifying', token }));
  const outcome = await dispatch(signIn({ token }));
  dispatch(outcome.ok ? linkDismissed() : linkChanged({ status: 'failed', token, code: outcome.code }));
};

/**
 * @param {{ token: string, expected: boolean }} opened
 * @returns {Thunk<Promise<void>>}
 */
export const openLink =
  ({ token, expected }) =>
  async (dispatch, getState) => {
    const { link, status } = getState().session;
    if (link.status === 'verifying') return;
    dispatch(linkChanged({ status: 'waiting', token }));
    if (expected && status === 'signedOut') await dispatch(continueWithLink());
  };
