import { GUEST_LIST_MAX_ROWS } from '@shared-compliance/contract/limits';
import { fileTypeFromBuffer } from 'file-type';
import { detectMapping, gapIn, holdsAddresses, structureOf } from './columns.js';
import { entryOf } from './entries.js';
import { tooManyRows, unreadable } from './table.js';
import { readTextTable } from './text-table.js';
import { readWorkbook } from './workbook.js';

/** @import { GuestListLayout, GuestListOptions } from '@shared-compliance/contract/host/imports' */
/** @typedef {{ layout: GuestListLayout, entries: import('./entries.js').Entry[] }} GuestList */

/**
 * @param {Buffer} bytes
 * @param {GuestListOptions} options
 */
async function tablesIn(bytes, { encoding }) {
  if (bytes.length === 0) return [];
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04') return readWorkbook(bytes);
  // Many signatures are two or three letters, which a list may also start with, so only these are believed.
  const kind = (await fileTypeFromBuffer(bytes))?.ext ?? '';
  if (kind === 'cfb') {
    throw unreadable(
      'This is an old XLS workbook, or one with a password. Save it as XLSX or CSV, without one.',
    );
  }
  if (['pdf', 'png', 'jpg', 'gz', 'rtf', 'xml', 'vcf'].includes(kind)) {
    throw unreadable(`This file is ${kind.toUpperCase()}. A guest list must be CSV, TSV or XLSX.`);
  }
  return [readTextTable(bytes, encoding)];
}

/**
 * Reads a guest list. An ambiguous one comes back with `layout.problem` and no entries.
 * @param {Buffer} bytes
 * @param {GuestListOptions} [options]
 * @returns {Promise<GuestList>}
 */
export async function readGuestList(bytes, options = {}) {
  const tables = (await tablesIn(bytes, options))
    .filter(({ rows }) => rows.length > 0)
    .map(({ sheet, rows }) => ({ sheet, ...structureOf(rows) }));
  if (tables.length === 0) throw unreadable('This file is empty.');

  const sheets = tables.flatMap(({ sheet }) => sheet ?? []);
  const chosen = tables.filter(({ sheet }) => sheet === options.sheet);
  if (options.sheet && sheets.length > 0 && chosen.length === 0) {
    throw unreadable(`The workbook has no sheet "${options.sheet}" with anything in it.`);
  }
  const lists = chosen.length > 0 ? chosen : tables.filter(({ columns }) => columns.some(holdsAddresses));
  const { sheet, header, body, columns } = lists[0] ?? tables[0];
  if (body.length > GUEST_LIST_MAX_ROWS) throw tooManyRows();

  const { mapping, doubt } = options.columns
    ? { mapping: options.columns, doubt: null }
    : detectMapping(columns);
  const problem =
    (lists.length > 1
      ? `The sheets ${lists.map((list) => `"${list.sheet}"`).join(' and ')} each hold addresses. Choose one.`
      : null) ??
    (body.length === 0 ? 'The list has a header but no rows below it.' : null) ??
    doubt ??
    gapIn(columns, mapping, Boolean(options.organisation));

  const width = header?.cells.length ?? columns.length;
  return {
    layout: {
      sheets,
      sheet,
      headerLine: header?.line ?? null,
      columns: columns.map(({ label, values }) => ({
        label,
        samples: values.slice(0, 3).map((value) => value.slice(0, 100)),
      })),
      mapping,
      problem,
    },
    entries: problem
      ? []
      : body.map((row) => entryOf(row, { mapping, width, organisation: options.organisation })),
  };
}
