import fc from 'fast-check';
import { createPdfFileName } from './pdfFileName';

it.each([
  ['Avaliação.PDF', 'Avaliação.pdf'],
  ['Letter 3/5', 'Letter 3 5.pdf'],
  ['../../notes', 'notes.pdf'],
  ['50% #2?', '50 2.pdf'],
  ['...', 'Document.pdf'],
])('turns %j into %j', (name, expectedFileName) => {
  expect(createPdfFileName(name)).toBe(expectedFileName);
});

it('returns one visible path segment of at most 255 bytes for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 255, size: 'max' }), (name) => {
      const fileName = createPdfFileName(name);
      expect(fileName).toMatch(/^[^./\\][^/\\]*\.pdf$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 5 },
  );
});
