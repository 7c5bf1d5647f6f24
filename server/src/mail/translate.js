import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from '@shared-compliance/contract/fields';
import { IntlMessageFormat } from 'intl-messageformat';

/**
 * @import { Language } from '@shared-compliance/contract/fields'
 * @typedef {(key: string, values?: Record<string, string | number | Date>) => string} Translate
 */

/** Every message of one language, from the files in locales/. @param {Language} language */
export function catalogueOf(language) {
  const folder = new URL(`../../locales/${language}/`, import.meta.url);
  const files = readdirSync(folder).map((name) => JSON.parse(readFileSync(new URL(name, folder), 'utf8')));
  return /** @type {Record<string, string>} */ (Object.assign({}, ...files));
}

/** @param {Language} language */
const compile = (language) =>
  Object.fromEntries(
    Object.entries(catalogueOf(language)).map(([key, message]) => [
      key,
      new IntlMessageFormat(message, language),
    ]),
  );

const messages = Object.fromEntries(LANGUAGES.map((language) => [language, compile(language)]));

/**
 * @param {Language | null | undefined} language English when unknown.
 * @returns {Translate}
 */
export const translator = (language) => (key, values) =>
  String(messages[language ?? 'en'][key].format(values));
