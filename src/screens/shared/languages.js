/** Each language in its own words, so that someone who cannot read the screen can still find theirs. */
export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', zh: '简体中文' };
