import { fromBase64 } from '@exodus/bytes/base64.js';
import { getDocument, VerbosityLevel, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// With its worker module loaded, pdf.js runs in this thread and fetches no script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

/** `scripts/buildPdfPage.ts` embeds each asset as an element whose id is the file name. */
function readAsset(fileName: string): Uint8Array {
  const base64 = document.getElementById(fileName)?.textContent;
  if (!base64) throw new Error(`The page embeds no asset named ${fileName}`);
  return fromBase64(base64);
}

class EmbeddedCMapFactory {
  async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: boolean }> {
    return { cMapData: readAsset(`${name}.bcmap`), isCompressed: true };
  }
}

class EmbeddedFileFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return readAsset(filename);
  }
}

export function openPdf(bytes: Uint8Array): Promise<PDFDocumentProxy> {
  return getDocument({
    data: bytes,
    CMapReaderFactory: EmbeddedCMapFactory,
    StandardFontDataFactory: EmbeddedFileFactory,
    WasmFactory: EmbeddedFileFactory,
    isEvalSupported: false,
    // Android has none of the standard PDF fonts.
    useSystemFonts: false,
    // Warnings can quote the file's content.
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}

export function isPasswordError(error: unknown): boolean {
  // pdf.js does not export the class.
  return error instanceof Error && error.name === 'PasswordException';
}
