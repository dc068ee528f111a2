// SEAM: replaced by its feature.
export async function renderTestPdf() {
  return new Uint8Array();
}
