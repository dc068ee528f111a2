/** Returns the HTML that `scripts/buildPdfPage.ts` generates. */
export function loadPdfPage(): string {
  // An import would evaluate megabytes at startup.
  return (require('../../webview/generated/pdfPage.json') as { html: string }).html;
}
