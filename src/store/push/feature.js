import { PushData } from '@shared-compliance/contract/notices';
import { companyChosen } from '../companies/slice';
import { navigationRequested } from '../navigation/slice';
import { sessionEnded } from '../session/slice';
import { syncAll } from '../sync/thunks';
import { forgetToken, syncPush } from './register';
import { pushReducer } from './slice';

/** @param {PushData} data @returns {import('../navigation/slice').NavigationRequest | undefined} */
function placeOf(data) {
  if (data.kind === 'pass-ended' || data.kind === 'revoked') return undefined;
  const { companyId } = data;
  switch (data.kind) {
    case 'messages':
      return { companyId, screen: 'Messages' };
    case 'requests':
      return { companyId, screen: 'Requests' };
    case 'documents':
      return data.documentId
        ? { companyId, screen: 'Document', params: { documentId: data.documentId } }
        : { companyId, screen: 'Documents' };
    case 'visits':
      return data.visitId
        ? { companyId, screen: 'Visit', params: { visitId: data.visitId } }
        : { companyId, screen: 'Visits' };
  }
}

/** @type {import('../types').AppFeature<import('./slice').PushState>} */
export const pushFeature = {
  scope: 'user',
  reducer: pushReducer,
  stored: ['registered'],
  sync: syncPush,

  listen(startListening) {
    startListening({
      actionCreator: sessionEnded,
      // A start without a session has no reason, and must not wake Firebase before anyone has signed in.
      effect: async ({ payload }, { dispatch }) => void (payload.reason && (await dispatch(forgetToken()))),
    });
  },

  watch:
    () =>
    (dispatch, getState, { push }) => {
      const catchUp = () => void (getState().session.user && dispatch(syncAll()));
      const stops = [
        push.onTokenRefresh(() => void dispatch(syncPush({ tokenChanged: true }))),
        push.onMessage(catchUp),
        push.onTap((tapped) => {
          const data = PushData.safeParse(tapped).data;
          const place = data && getState().session.user && placeOf(data);
          if (place) {
            dispatch(companyChosen(place.companyId));
            dispatch(navigationRequested(place));
          }
          catchUp();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
};
