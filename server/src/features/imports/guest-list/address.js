import { Email } from '@shared-compliance/contract/fields';

/** @param {string} text */
const unquoted = (text) => text.trim().replace(/^(["'])(.*)\1$/, '$2');

/**
 * Splits a cell as mail programs copy it: `address`, `mailto:address` or `Name <address>`.
 * @param {string} cell
 */
export function splitAddress(cell) {
  const [, name = '', address = cell] = /^([^<>]*)<([^<>]*)>[;,]?$/.exec(cell) ?? [];
  return {
    // Outlook repeats the address as the name of a contact that has none.
    name: name.includes('@') ? '' : unquoted(name),
    // A leading apostrophe is how a spreadsheet marks a cell as text.
    address: unquoted(address).replace(/^(mailto:|')|[;,]$/gi, ''),
  };
}

/** @param {string} [cell] */
export const isAddress = (cell = '') =>
  cell.includes('@') && Email.safeParse(splitAddress(cell).address).success;
