import { checkPdfBytes, checkPdfSize, MAX_PDF_BYTE_COUNT } from './pdfFile';

const BODY = '%PDF-1.7\n1 0 obj <<>> endobj\n';
const TRAILER = 'trailer <<>>\nstartxref\n9\n%%EOF\n';

it.each([
  ['a whole file', BODY + TRAILER, null],
  ['data before the header and after the trailer', `From: scanner\n${BODY}${TRAILER}\0\0\0`, null],
  ['a file that is padded with zeros', BODY + TRAILER + '\0'.repeat(40_000), null],
  ['a download whose end is still zeros', BODY + '\0'.repeat(40_000), 'truncated'],
  ['no bytes', '', 'empty'],
  ['another format', '<html></html>', 'notPdf'],
  ['a file without its trailer', BODY, 'truncated'],
  ['a file that is cut after an earlier trailer', `${BODY}${TRAILER}2 0 obj <</Len`, 'truncated'],
])('checks %s', (_description, content, expectedRefusal) => {
  expect(checkPdfBytes(new TextEncoder().encode(content))).toBe(expectedRefusal);
});

it.each([
  [MAX_PDF_BYTE_COUNT, null],
  [MAX_PDF_BYTE_COUNT + 1, 'tooLarge'],
])('checks a size of %d bytes', (byteCount, expectedRefusal) => {
  expect(checkPdfSize(byteCount)).toBe(expectedRefusal);
});
