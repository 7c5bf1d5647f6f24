import { isAnyOf } from '@reduxjs/toolkit';
import { setLanguage } from '@shared-compliance/contract/auth';
import { foregroundChanged } from '../connection/slice';
import { restored } from '../persistence/restore';
import { request } from '../request';
import { selectLanguage } from './selectors';
import { deviceLanguageRead, languageChosen, languageSent, preferencesReducer } from './slice';

/** @import { AppFeature, Thunk } from '../types' */

/** The server writes mail and notifications in this language. @returns {Thunk<Promise<void>>} */
const sendLanguage =
  () =>
  (dispatch, getState, { tasks }) =>
    tasks.refresh('language', async () => {
      const language = selectLanguage(getState());
      if (language === getState().preferences.sentLanguage) return;
      const outcome = await dispatch(request(setLanguage, { body: { language } }));
      if (outcome.ok) dispatch(languageSent(language));
    });

/** @type {AppFeature<import('./slice').PreferencesState>} */
export const preferencesFeature = {
  scope: 'device',
  reducer: preferencesReducer,
  stored: ['chosenLanguage', 'sentLanguage'],
  sync: sendLanguage,
  listen(startListening) {
    startListening({ actionCreator: languageChosen, effect: (_, { dispatch }) => dispatch(sendLanguage()) });
    startListening({
      matcher: isAnyOf(restored, foregroundChanged),
      effect: (_, { dispatch, extra }) => void dispatch(deviceLanguageRead(extra.locale.languageCodes())),
    });
  },
};
