import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createPdfPage } from './createPdfPage';

const OUTPUT_DIRECTORY = path.join(__dirname, '../webview/generated');

// JSON, because neither Metro nor Jest runs Babel over it.
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'pdfPage.json'),
  JSON.stringify({ html: createPdfPage(path.join(__dirname, '../webview/main.ts')) }),
);
