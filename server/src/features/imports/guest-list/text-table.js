import { GUEST_LIST_MAX_ROWS } from '@shared-compliance/contract/limits';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { isAddress } from './address.js';
import { meaningOf } from './headings.js';
import { cellText, holdsSomething, tooManyRows, TOP_ROWS, unreadable } from './table.js';

/** @import { Row, Table } from './table.js' */

const SEPARATORS = [',', ';', '\t', '|', ', ', '; '];

/**
 * The separator under which the top of the file shows the most headings and addresses. Papa Parse's own
 * guess counts cells per row, which title rows and commas in names mislead.
 * @param {string} text
 */
function separatorOf(text) {
  const scores = SEPARATORS.map((delimiter) => {
    /** @type {string[][]} */
    const rows = Papa.parse(text.slice(0, 100_000), {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    }).data;
    const cells = rows.slice(0, TOP_ROWS).flat().map(cellText);
    const recognised = cells.filter((cell) => isAddress(cell) || meaningOf(cell)).length;
    const strayQuotes = cells.filter((cell) => cell.startsWith('"')).length;
    return recognised - strayQuotes / (cells.length + 1);
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

/**
 * @param {Row[]} rows
 * @param {Row} row
 */
function keep(rows, row) {
  if (holdsSomething(row) && rows.push(row) > GUEST_LIST_MAX_ROWS + TOP_ROWS) throw tooManyRows();
}

/**
 * @param {string} text
 * @param {string} delimiter
 * @returns {Row[] | null} Null when the quoting is broken.
 */
function wellFormedRows(text, delimiter) {
  /** @type {Row[]} */
  const rows = [];
  let line = 1;
  let broken = false;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    /** @param {Papa.ParseStepResult<string[]>} result */
    step({ data, errors }, parser) {
      broken ||= errors.length > 0;
      if (broken) return parser.abort();
      keep(rows, { line, cells: data.map(cellText) });
      line += data.join('').split('\n').length;
    },
  });
  return broken ? null : rows;
}

/**
 * Reads each line by itself, so that one stray quotation mark cannot swallow the rows below it.
 * @param {string} text
 * @param {string} delimiter
 */
function rowsByLine(text, delimiter) {
  /** @type {Row[]} */
  const rows = [];
  text.split('\n').forEach((source, index) => {
    if (!source) return;
    /** @type {Papa.ParseResult<string[]>} */
    const { data, errors } = Papa.parse(source, { delimiter, newline: '\n' });
    const unclosed = errors.length > 0 && source.split('"').length % 2 === 0;
    keep(rows, {
      line: index + 1,
      cells: (errors.length > 0 ? source.split(delimiter) : (data[0] ?? [])).map(cellText),
      fault: unclosed ? 'A quotation mark on this line is never closed.' : undefined,
    });
  });
  return rows;
}

/**
 * @param {Buffer} bytes
 * @param {string | null} [encoding]
 * @returns {Table}
 */
export function readTextTable(bytes, encoding = chardet.detect(bytes)) {
  if (!encoding || !iconv.encodingExists(encoding)) {
    throw unreadable('The text encoding of this file is not supported. Save it as CSV UTF-8 or as XLSX.');
  }
  // DOS programs end a file with Ctrl-Z.
  const text = iconv
    .decode(bytes, encoding)
    .replace(/\r+\n|\r/g, '\n')
    .replaceAll('\x1a', '');
  if (text.includes('\0')) {
    throw unreadable('This file is not readable text. Save the list as CSV UTF-8 or as XLSX.');
  }
  const delimiter = separatorOf(text);
  return { sheet: null, rows: wellFormedRows(text, delimiter) ?? rowsByLine(text, delimiter) };
}
