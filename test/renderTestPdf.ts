import { loadPdfLib } from '../src/domain/reports/loadPdfLib';
import { PAGE_HEIGHT_PT, PAGE_WIDTH_PT } from '../src/domain/reports/pageLayout';

/** Jest has no layout engine, so this returns two empty A4 pages and keeps `html` in the PDF's metadata. */
export async function renderTestPdf(html: string) {
  const pdf = await loadPdfLib().PDFDocument.create();
  pdf.addPage([PAGE_WIDTH_PT, PAGE_HEIGHT_PT]);
  pdf.addPage([PAGE_WIDTH_PT, PAGE_HEIGHT_PT]);
  pdf.setSubject(html);
  return pdf.save();
}
