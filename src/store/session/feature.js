import { isAnyOf } from '@reduxjs/toolkit';
import { openLink } from './signIn';
import { sessionEnded, sessionReducer, sessionStarted } from './slice';
import { revokeRetiredTokens } from './tokens';

/** @type {import('../types').AppFeature<import('./slice').SessionState>} */
export const sessionFeature = {
  scope: 'device',
  reducer: sessionReducer,
  stored: ['waitingUserIds', 'user'],
  sync: revokeRetiredTokens,
  listen(startListening) {
    startListening({
      matcher: isAnyOf(sessionStarted, sessionEnded),
      effect: (_, { extra, getState }) => extra.errorReports.setUser(getState().session.user?.id ?? null),
    });
  },
  watch:
    () =>
    (dispatch, _getState, { signInLink }) =>
      signInLink.watch((link) => void dispatch(openLink(link))),
};
