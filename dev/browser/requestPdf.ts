// SEAM: replaced by its feature.
export async function requestPdf(): Promise<Uint8Array> {
  return new Uint8Array();
}
