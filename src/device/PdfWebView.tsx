// SEAM: replaced by its feature.
export function PdfWebView(): null {
  return null;
}
