export const MAX_PDF_MEGABYTES = 20;
export const MAX_PDF_BYTE_COUNT = MAX_PDF_MEGABYTES * 1024 * 1024;
export const MAX_PDF_PAGE_COUNT = 200;

export type PdfRefusal =
  'tooLarge' | 'tooManyPages' | 'protected' | 'empty' | 'notPdf' | 'truncated' | 'damaged';

// Readers accept other data before the header and after the trailer.
const HEADER_SEARCH_BYTE_COUNT = 1024;
const TRAILER_SEARCH_BYTE_COUNT = 16 * 1024;

function hasTrailer(bytes: Uint8Array): boolean {
  // Some programs write their whole buffer, which pads the file with zeros.
  let endOffset = bytes.length;
  while (bytes[endOffset - 1] === 0) endOffset--;
  const tail = String.fromCharCode(...bytes.subarray(0, endOffset).subarray(-TRAILER_SEARCH_BYTE_COUNT));
  const trailerOffset = Math.max(...['trailer', 'startxref', '%%EOF'].map((word) => tail.lastIndexOf(word)));
  // A linearized or updated file also has a trailer in the middle, which objects follow.
  return trailerOffset !== -1 && !/\d+ \d+ obj/.test(tail.slice(trailerOffset));
}

export function checkPdfSize(byteCount: number): PdfRefusal | null {
  if (byteCount === 0) return 'empty';
  return byteCount > MAX_PDF_BYTE_COUNT ? 'tooLarge' : null;
}

/** The checks that need no parser. pdf.js would open some truncated files and omit their missing text. */
export function checkPdfBytes(bytes: Uint8Array): PdfRefusal | null {
  const sizeRefusal = checkPdfSize(bytes.length);
  if (sizeRefusal) return sizeRefusal;
  if (!String.fromCharCode(...bytes.subarray(0, HEADER_SEARCH_BYTE_COUNT)).includes('%PDF-')) return 'notPdf';
  return hasTrailer(bytes) ? null : 'truncated';
}

export function hasText(pageText: string): boolean {
  return pageText.trim() !== '';
}
