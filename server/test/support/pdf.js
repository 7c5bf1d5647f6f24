import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A real PDF, different each time. `padBytes` attaches that much incompressible data. */
export function makePdf({ text = 'Test report', pages = 1, padBytes = 0, password } = {}) {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    userPassword: password,
    info: { Subject: randomUUID() },
  });
  for (let page = 1; page <= pages; page++)
    pdf.addPage().fontSize(24).text(text).fontSize(12).text(`Sheet ${page}`);
  if (padBytes) {
    pdf.compress = false;
    pdf.file(randomBytes(padBytes), { name: 'readings.bin' });
  }
  pdf.end();
  return buffer(pdf);
}
