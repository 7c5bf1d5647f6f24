/** @import { RootState } from '../types' */

/** Null while the app follows the device. @param {RootState} state */
export const selectChosenLanguage = (state) => state.preferences.chosenLanguage;

/** @param {RootState} state */
export const selectLanguage = (state) => state.preferences.chosenLanguage ?? state.preferences.deviceLanguage;
