import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
const STYLE_PATH = path.join(__dirname, '../webview/viewer.css');

/** Character maps for CJK text, the standard fonts, and the decoders for JBIG2, CCITT and JPEG 2000 scans. */
const ASSET_PATTERNS = {
  cmaps: /\.bcmap$/,
  standard_fonts: /\.(pfb|ttf)$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

function bundleFile(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    format: 'esm',
    target: ['safari16.4', 'chrome110'],
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** One non-ASCII character makes Hermes store the whole page as UTF-16, and esbuild leaves them in regular expressions. */
function escapeNonAscii(script: string): string {
  return script.replace(
    /[\u0080-\uFFFF]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Data blocks, which the browser does not parse, so an unused asset costs almost no time. */
function listAssetElements(): string[] {
  return Object.entries(ASSET_PATTERNS).flatMap(([directoryName, pattern]) =>
    readdirSync(path.join(PDFJS_DIRECTORY, directoryName))
      .filter((fileName) => pattern.test(fileName))
      .map((fileName) => {
        const base64 = readFileSync(path.join(PDFJS_DIRECTORY, directoryName, fileName), 'base64');
        return `<script type="application/octet-stream" id="${fileName}">${base64}</script>`;
      }),
  );
}

/** Returns one HTML document with the script at `entryPath`, pdf.js and its assets. It can load nothing else. */
export function createPdfPage(entryPath: string): string {
  const script = escapeNonAscii(bundleFile(entryPath));
  const policy = [
    `default-src 'none'`,
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval'`,
    `style-src 'unsafe-inline'`,
    'font-src data:',
    'img-src data: blob:',
    `base-uri 'none'`,
    `form-action 'none'`,
  ];
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>PDF</title>',
    `<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5">',
    `<style>${bundleFile(STYLE_PATH)}</style>`,
    ...listAssetElements(),
    `<script type="module">${script}</script>`,
    '</head><body></body></html>',
  ].join('');
}
