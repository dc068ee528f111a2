import type { PDFPage } from 'pdf-lib';
import { MAX_PDF_PAGE_COUNT } from '../src/domain/pdfFile';
import type { PdfEvent, PdfTask } from '../src/domain/pdfMessages';
import { loadPdfLib } from '../src/domain/reports/loadPdfLib';

/** Reads only what pdf-lib's `drawText` writes with a standard font: one hexadecimal string per line. */
function readPageText(page: PDFPage) {
  const { decodePDFRawStream, PDFRawStream } = loadPdfLib();
  const streamRefs = page.node.normalizedEntries().Contents?.asArray() ?? [];
  const operators = streamRefs
    .map((streamRef) => page.doc.context.lookup(streamRef))
    .filter((stream) => stream instanceof PDFRawStream)
    .map((stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1'));
  return [...operators.join('\n').matchAll(/<([0-9A-F]*)> Tj/g)]
    .map(([, hex]) => Buffer.from(hex, 'hex').toString('latin1'))
    .join('\n');
}

async function listEvents(bytes: Uint8Array, task: PdfTask): Promise<PdfEvent[]> {
  const pdf = await loadPdfLib().PDFDocument.load(bytes, { ignoreEncryption: true, updateMetadata: false });
  if (pdf.isEncrypted) return [{ type: 'refused', refusal: 'protected' }];
  const pageCount = pdf.getPageCount();
  if (task === 'view') return [{ type: 'pageChanged', pageIndex: 0, pageCount }, { type: 'displayed' }];
  if (pageCount > MAX_PDF_PAGE_COUNT) return [{ type: 'refused', refusal: 'tooManyPages' }];
  const pageTexts = pdf.getPages().map(readPageText);
  return [
    ...pageTexts.map((_text, pageIndex): PdfEvent => ({ type: 'pageChanged', pageIndex, pageCount })),
    { type: 'extracted', content: { pageTexts, createdAt: pdf.getCreationDate()?.getTime() ?? null } },
  ];
}

/** Returns the events that the pdf.js page sends for `task`. */
export function simulatePdfTask(bytes: Uint8Array, task: PdfTask): Promise<PdfEvent[]> {
  return listEvents(bytes, task).catch(() => [{ type: 'refused', refusal: 'damaged' }]);
}
