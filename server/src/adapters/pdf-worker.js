import { closeSync, fstatSync, openSync, readFileSync, readSync } from 'node:fs';
import { createRequire } from 'node:module';
import { init } from '@embedpdf/pdfium';

/** @import { Verdict } from './pdf-inspector.js' */

const HEAD_BYTES = 1024;
const TAIL_BYTES = 64 * 1024;
// FPDF_ERR_PASSWORD, and FPDF_ERR_SECURITY for files locked to a certificate.
const LOCKED_ERRORS = [4, 5];

const wasmBinary = readFileSync(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm'));
const pdfium = await init({ wasmBinary: new Uint8Array(wasmBinary).buffer });
pdfium.PDFiumExt_Init();
const runtime = /** @type {typeof pdfium.pdfium & { HEAPU8: Uint8Array }} */ (pdfium.pdfium);

// An FPDF_FILEACCESS lets PDFium read only the blocks it needs, so memory does not follow file size.
const access = runtime.wasmExports.malloc(12);
/** @type {(fd: number, position: number, pointer: number, length: number) => number} */
const readBlock = (fd, position, pointer, length) =>
  Number(readSync(fd, runtime.HEAPU8, pointer, length, position) === length);
runtime.setValue(access + 4, runtime.addFunction(readBlock, 'iiiii'), 'i32');

/** @param {number} fd @param {number} position @param {number} length */
function textAt(fd, position, length) {
  const buffer = Buffer.alloc(length);
  return buffer.toString('latin1', 0, readSync(fd, buffer, 0, length, position));
}

/**
 * PDFium repairs a file that is cut short and shows what is left, which for evidence is a wrong result.
 * A whole file has an end marker, and no further revision begun after it.
 * @param {string} tail
 */
function isCutShort(tail) {
  const end = tail.lastIndexOf('%%EOF');
  return end < 0 || /\d\s+obj\b|\bxref\b/.test(tail.slice(end));
}

/** @param {number} fd @returns {Verdict} */
function judge(fd) {
  const { size } = fstatSync(fd);
  if (!textAt(fd, 0, HEAD_BYTES).includes('%PDF-')) return { fault: 'not_a_pdf' };
  if (isCutShort(textAt(fd, Math.max(0, size - TAIL_BYTES), TAIL_BYTES))) return { fault: 'pdf_truncated' };

  runtime.setValue(access, size, 'i32');
  runtime.setValue(access + 8, fd, 'i32');
  const document = pdfium.FPDF_LoadCustomDocument(access, '');
  if (!document)
    return { fault: LOCKED_ERRORS.includes(pdfium.FPDF_GetLastError()) ? 'pdf_password' : 'pdf_unreadable' };
  const pageCount = pdfium.FPDF_GetPageCount(document);
  const page = runtime.wasmExports.malloc(8);
  const opens = [0, pageCount - 1].every((index) => pdfium.FPDF_GetPageSizeByIndexF(document, index, page));
  runtime.wasmExports.free(page);
  pdfium.FPDF_CloseDocument(document);
  return opens ? { pageCount } : { fault: 'pdf_unreadable' };
}

/** @param {string} path */
export default function inspect(path) {
  const fd = openSync(path, 'r');
  try {
    return judge(fd);
  } finally {
    closeSync(fd);
  }
}
