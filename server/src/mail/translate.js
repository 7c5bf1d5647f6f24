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

const catalogues = Object.fromEntries(LANGUAGES.map((language) => [language, catalogueOf(language)]));

/**
 * @param {Language | null | undefined} language English when unknown.
 * @returns {Translate}
 */
export const translator = (language) => (key, values) =>
  String(new IntlMessageFormat(catalogues[language ?? 'en'][key], language ?? 'en').format(values));
