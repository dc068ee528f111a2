// SEAM: replaced by its feature.
export function IframePdfWebView(): null {
  return null;
}
