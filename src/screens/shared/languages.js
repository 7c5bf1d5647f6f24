import { LOCALES } from '../../../locales';

/** Each language in its own words, so that someone who cannot read the screen can still find theirs. */
export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', zh: '简体中文' };

/** The props that make a screen reader say a name in its own language. @param {keyof typeof LOCALES} language */
export const spokenIn = (language) => ({ lang: LOCALES[language], accessibilityLanguage: LOCALES[language] });
