import type * as PdfLib from 'pdf-lib';

/** Evaluates pdf-lib on first use. Metro evaluates a static import at startup, and Jest cannot run `import()`. */
export function loadPdfLib(): typeof PdfLib {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- See the comment above.
  return require('pdf-lib') as typeof PdfLib;
}
