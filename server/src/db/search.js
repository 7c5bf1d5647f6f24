import sql, { join } from 'sql-template-tag';

/** @param {string} letter */
const plain = (letter) => letter.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

const ACCENTED = Array.from({ length: 0x250 - 0xc0 }, (_, index) => String.fromCodePoint(0xc0 + index)).map(
  (letter) => ({ letter, base: plain(letter) }),
);

/** A character class of the letter in either case and with any accent. Escaping all of it keeps it text. @param {string} letter */
function anyFormOf(letter) {
  const base = plain(letter);
  const forms = [letter, base, letter.toLowerCase(), letter.toUpperCase(), base.toUpperCase()]
    .concat(ACCENTED.filter((other) => other.base === base).map((other) => other.letter))
    .filter((form) => [...form].length === 1)
    .map((form) => `\\U${form.codePointAt(0)?.toString(16).padStart(8, '0')}`);
  return `[${[...new Set(forms)].join('')}]`;
}

/**
 * A condition that every word of `search` appears in `text`. The patterns spell out letter case because
 * ILIKE and lower() depend on the database's locale, and may know only ASCII.
 * @param {import('sql-template-tag').Sql} text
 * @param {string} search
 */
export function matches(text, search) {
  const words = [...new Set(search.normalize('NFC').split(/\s+/).filter(Boolean))];
  if (words.length === 0) return sql`true`;
  return join(
    words.map((word) => sql`(${text}) ~ ${[...word].map(anyFormOf).join('')}`),
    ' and ',
  );
}
