import { buffer } from 'node:stream/consumers';
import { Refusal } from '@shared-compliance/contract/errors';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { cellText, holdsSomething, unreadable } from './table.js';

/** @import { Table } from './table.js' */

const UNPACKED_MAX_BYTES = 100 * 1024 * 1024;
const MAX_PARTS = 1000;
const MAX_CELLS = 5_000_000;

/** @param {string} cause */
const tooLarge = (cause) =>
  new Refusal('too_large', `${cause} Copy the list into a new workbook, or save it as CSV.`, 'file');

/**
 * The reader fills in every row and cell up to the furthest one named, so a few bytes can ask for gigabytes.
 * @param {string} xml
 */
function cellsSpanned(xml) {
  let lastRow = 0;
  let lastFilledRow = 0;
  let lastFilledColumn = 0;
  for (const [tag] of xml.matchAll(/<(?:\w+:)?(?:row|c)\s[^<>]*>/g)) {
    const position = /\sr\s*=\s*["']([^"']*)/.exec(tag)?.[1] ?? '1';
    const [, letters = '', row = Infinity] = /^([A-Z]{0,3})(\d+)$/.exec(position) ?? [];
    lastRow = Math.max(lastRow, Number(row));
    if (!letters || tag.endsWith('/>')) continue;
    lastFilledRow = Math.max(lastFilledRow, Number(row));
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    lastFilledColumn = Math.max(lastFilledColumn, column);
  }
  return lastRow + lastFilledRow * lastFilledColumn;
}

/**
 * The reader inflates whatever it finds, with no limit and without consulting the archive's directory.
 * So it is given a copy that holds only parts whose true size yauzl has checked.
 * @param {Buffer} bytes
 */
async function checkedCopy(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  if (archive.entryCount > MAX_PARTS) throw tooLarge(`This workbook has more than ${MAX_PARTS} parts.`);
  const copy = new yazl.ZipFile();
  let unpackedBytes = 0;
  let cells = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/(?<!calcChain)\.(xml|rels)$/.test(entry.fileName)) continue;
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > UNPACKED_MAX_BYTES) throw tooLarge('This workbook unpacks to more than 100 MB.');
    const part = await buffer(await archive.openReadStreamPromise(entry));
    cells += cellsSpanned(part.toString('latin1'));
    if (cells > MAX_CELLS) throw tooLarge('The sheets of this workbook span more than 5 million cells.');
    copy.addBuffer(part, entry.fileName, { compress: false });
  }
  copy.end();
  return buffer(copy.outputStream);
}

/**
 * @param {Buffer} bytes
 * @returns {Promise<Table[]>}
 */
export async function readWorkbook(bytes) {
  const sheets = await checkedCopy(bytes)
    .then((copy) => readExcelFile(copy, { parseNumber: (digits) => digits }))
    .catch((error) => {
      if (error instanceof Refusal) throw error;
      throw unreadable('This file is damaged, or is not an XLSX workbook. Save it again as XLSX or CSV.');
    });
  return sheets.map(({ sheet, data }) => ({
    sheet,
    rows: data
      .map((cells, index) => ({
        line: index + 1,
        cells: cells.map((cell) => cellText(cell instanceof Date ? cell.toISOString().slice(0, 10) : cell)),
      }))
      .filter(holdsSomething),
  }));
}
