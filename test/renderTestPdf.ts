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

/** Returns the HTML that a PDF of `renderTestPdf` was made from, and the lines that pdf-lib drew on each page. */
export async function parseTestPdf(bytes: Uint8Array) {
  const { PDFDocument, PDFRawStream, decodePDFRawStream } = loadPdfLib();
  const pdf = await PDFDocument.load(Uint8Array.from(bytes));
  const pages = pdf.getPages().map((page) => {
    const streamReferences = page.node.normalizedEntries().Contents?.asArray() ?? [];
    const operators = streamReferences
      .map((reference) => pdf.context.lookup(reference))
      .filter((stream) => stream instanceof PDFRawStream)
      .map((stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1'))
      .join('\n');
    const lines = [...operators.matchAll(/<(\w+)> Tj/g)].map(([, hex = '']) =>
      Buffer.from(hex, 'hex').toString('latin1'),
    );
    return { ...page.getSize(), lines };
  });
  return { html: pdf.getSubject() ?? '', pages };
}
