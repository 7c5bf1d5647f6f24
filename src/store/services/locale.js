import { getLocales } from 'expo-localization';

export const createLocale = () => ({
  /** The device's languages, most preferred first. */
  languageCodes: () => getLocales().map(({ languageCode }) => languageCode),
});
