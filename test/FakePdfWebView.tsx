// SEAM: replaced by its feature.
export function createFakePdfWebView() {
  return { Component: () => null };
}
