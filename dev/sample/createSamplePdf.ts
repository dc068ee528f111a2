import type { PDFPage } from 'pdf-lib';
import { loadPdfLib } from '../../src/domain/reports/loadPdfLib';

const MARGIN = 64;
const FONT_SIZE = 11;
const LINE_HEIGHT = 16;
// By default pdf-lib waits for a timer every 50 objects.
const SAVE_OPTIONS = { objectsPerTick: Infinity };

/** Returns an A4 PDF with each text on its own page. A text must fit its page and use Latin-1 characters. */
export async function createTextPdf(pageTexts: readonly string[], createdAt?: Date): Promise<Uint8Array> {
  const { PDFDocument, StandardFonts } = loadPdfLib();
  const pdf = await PDFDocument.create({ updateMetadata: false });
  if (createdAt) pdf.setCreationDate(createdAt);
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const text of pageTexts) {
    const page = pdf.addPage();
    const { width, height } = page.getSize();
    const layout = { x: MARGIN, y: height - MARGIN, maxWidth: width - 2 * MARGIN, lineHeight: LINE_HEIGHT };
    // pdf-lib wraps a text without its empty lines unless each of them holds a character.
    page.drawText(text.replaceAll('\n\n', '\n \n'), { ...layout, font, size: FONT_SIZE });
  }
  return pdf.save(SAVE_OPTIONS);
}

function drawHandwriting(page: PDFPage, lineIndex: number): void {
  const strokeCount = 34 - ((lineIndex * 7) % 11);
  const strokes = Array.from({ length: strokeCount }, (_value, index) => {
    const height = 4 + ((index * 5 + lineIndex * 3) % 9);
    return (index + lineIndex) % 6 === 5 ? 'm 12 0' : `c 12 -${height} 2 -${2 * height} 4 -4 s 6 4 9 4`;
  });
  const y = page.getHeight() - 2 * MARGIN - lineIndex * 2 * LINE_HEIGHT;
  page.drawSvgPath(`M 0 0 ${strokes.join(' ')}`, {
    x: MARGIN,
    y,
    borderColor: loadPdfLib().grayscale(0.25),
    borderWidth: 1,
  });
}

/** Returns a page with marks but no text, like a scan of a handwritten note. */
export async function createScanPdf(): Promise<Uint8Array> {
  const { PDFDocument, grayscale } = loadPdfLib();
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const page = pdf.addPage();
  page.drawRectangle({ ...page.getSize(), color: grayscale(0.96) });
  for (let lineIndex = 0; lineIndex < 14; lineIndex++) drawHandwriting(page, lineIndex);
  return pdf.save(SAVE_OPTIONS);
}
