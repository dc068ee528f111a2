import type * as PdfLib from 'pdf-lib';

/** Evaluates pdf-lib on first use. Metro evaluates a static import at startup, and Jest cannot run `import()`. */
export function loadPdfLib(): typeof PdfLib {
  // This is the package's `main`. For a browser Metro would choose its ES build, whose import of tslib 1 throws.
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Only a require is lazy in both Metro and Jest.
  return require('pdf-lib/cjs') as typeof PdfLib;
}
