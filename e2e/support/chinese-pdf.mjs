import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** 检测报告, "test report", in GBK. */
const TEXT = '<BCECB2E2B1A8B8E6>';

/** A PDF as older Chinese software writes it: no embedded font, and readable only through a predefined CMap. */
export function makeChinesePdf() {
  const pdf = new PDFDocument();
  const object = (fields) => {
    const reference = pdf.ref(fields);
    reference.end();
    return reference;
  };
  const glyphs = object({
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont: 'STSong-Light',
    CIDSystemInfo: { Registry: new String('Adobe'), Ordering: new String('GB1'), Supplement: 2 },
    FontDescriptor: object({ Type: 'FontDescriptor', FontName: 'STSong-Light', Flags: 6 }),
  });
  pdf.page.fonts.Song = object({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: 'STSong-Light',
    Encoding: 'GBK-EUC-H',
    DescendantFonts: [glyphs],
  });
  pdf.addContent(`BT /Song 48 Tf 1 0 0 -1 72 120 Tm ${TEXT} Tj ET`).end();
  return buffer(pdf);
}
