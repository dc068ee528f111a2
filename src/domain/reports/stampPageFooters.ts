import { loadPdfLib } from './loadPdfLib';
import { PAGE_MARGIN_PT } from './pageLayout';

// Helvetica covers only WinAnsi, so the footer holds no name and no locale-formatted value.
const FOOTER_NOTICE = 'This is a personal working document.';
const FONT_SIZE_PT = 8;
const BASELINE_PT = 32;
const RULE_HEIGHT_PT = 44;
// pdf-lib waits for a timer after this many objects. Its default of 50 adds a frame for every few pages.
const OBJECTS_PER_TICK = 500;

export interface StampedPdf {
  bytes: Uint8Array;
  pageCount: number;
}

/** Draws the notice and the page number in the bottom margin of every page, which CSS cannot do on iOS. */
export async function stampPageFooters(bytes: Uint8Array): Promise<StampedPdf> {
  const { PDFDocument, StandardFonts, grayscale } = loadPdfLib();
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false, parseSpeed: OBJECTS_PER_TICK });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const textStyle = { font, size: FONT_SIZE_PT, y: BASELINE_PT, color: grayscale(0.36) };
  const pages = pdf.getPages();
  if (pages.length === 0) throw new Error('The rendered PDF has pageCount 0');

  for (const [pageIndex, page] of pages.entries()) {
    const rightEdge = page.getWidth() - PAGE_MARGIN_PT;
    const pageLabel = `Page ${pageIndex + 1} of ${pages.length}`;
    page.drawLine({
      start: { x: PAGE_MARGIN_PT, y: RULE_HEIGHT_PT },
      end: { x: rightEdge, y: RULE_HEIGHT_PT },
      thickness: 0.5,
      color: grayscale(0.82),
    });
    page.drawText(FOOTER_NOTICE, { ...textStyle, x: PAGE_MARGIN_PT });
    page.drawText(pageLabel, {
      ...textStyle,
      x: rightEdge - font.widthOfTextAtSize(pageLabel, FONT_SIZE_PT),
    });
  }
  return {
    bytes: await pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK }),
    pageCount: pages.length,
  };
}
