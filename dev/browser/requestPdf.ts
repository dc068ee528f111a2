import { PDF_ENDPOINT_PATH } from '../server/pdfEndpointPath';

/** A browser cannot turn HTML into PDF bytes, so the preview's own server does it with Chromium. */
export async function requestPdf(html: string): Promise<Uint8Array> {
  const response = await fetch(PDF_ENDPOINT_PATH, { method: 'POST', body: html });
  if (!response.ok) throw new Error(`POST ${PDF_ENDPOINT_PATH} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
