import { Refusal } from '@shared-compliance/contract/errors';
import { GUEST_LIST_MAX_ROWS } from '@shared-compliance/contract/limits';

/**
 * @typedef {object} Row A row that holds something. Empty ones are never kept.
 * @property {number} line
 * @property {string[]} cells
 * @property {string} [fault] Why its cells cannot be trusted.
 *
 * @typedef {object} Table A text file, or one sheet of a workbook.
 * @property {string | null} sheet
 * @property {Row[]} rows
 */

/** How far down a header is looked for, and how many rows show what a column holds. */
export const TOP_ROWS = 50;
export const MAX_COLUMNS = 500;

/** @param {string} message */
export const unreadable = (message) => new Refusal('file_unreadable', message, 'file');

export const tooManyRows = () =>
  new Refusal(
    'too_large',
    `The list has more than ${GUEST_LIST_MAX_ROWS.toLocaleString('en')} rows. Split it into smaller files.`,
    'file',
  );

/** A cell as a person reads it: on one line, without invisible padding or Excel's ="text" wrapper. @param {unknown} value */
export const cellText = (value) =>
  String(value ?? '')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\u00ad]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="([^"]*)"$/, '$1')
    .normalize('NFC');

/** @param {Row} row */
export const holdsSomething = (row) => row.cells.some(Boolean);
