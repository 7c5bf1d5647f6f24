import { createSlice } from '@reduxjs/toolkit';
import { LANGUAGES } from '@shared-compliance/contract/fields';
import { sessionEnded } from '../session/slice';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Language } from '@shared-compliance/contract/fields' */

/**
 * @typedef {object} PreferencesState
 * @property {Language | null} chosenLanguage Null follows the device.
 * @property {Language} deviceLanguage
 * @property {Language | null} sentLanguage What the server was last told in this session.
 */

/** @type {PreferencesState} */
const initialState = { chosenLanguage: null, deviceLanguage: 'en', sentLanguage: null };

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, /** @type {PayloadAction<Language | null>} */ { payload }) {
      state.chosenLanguage = payload;
    },
    /** Takes the device's languages, most preferred first. */
    deviceLanguageRead(state, /** @type {PayloadAction<(string | null)[]>} */ { payload }) {
      const [supported = 'en'] = payload.flatMap((code) => LANGUAGES.filter((language) => language === code));
      state.deviceLanguage = supported;
    },
    languageSent(state, /** @type {PayloadAction<Language>} */ { payload }) {
      state.sentLanguage = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => {
      state.sentLanguage = null;
    }),
});

export const { languageChosen, deviceLanguageRead, languageSent } = slice.actions;
export const preferencesReducer = slice.reducer;
