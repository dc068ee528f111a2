// Imported first: it looks for a native base64 decoder, and pdf.js installs a slow polyfill of one.
import { fromBase64 } from '@exodus/bytes/base64.js';
import type { PdfRequest, PdfTask } from '../src/domain/pdfMessages';
import { sendEvent, subscribeToRequests } from './bridge';
import { extractContent } from './extractContent';
import { isPasswordError, openPdf } from './openPdf';
import { setZoom, showPages } from './viewer';

let bytes = new Uint8Array();
let receivedByteCount = 0;

function appendChunk(base64: string, totalByteCount: number): void {
  if (receivedByteCount === 0) bytes = new Uint8Array(totalByteCount);
  const chunk = fromBase64(base64);
  bytes.set(chunk, receivedByteCount);
  receivedByteCount += chunk.length;
  sendEvent({ type: 'ready', receivedByteCount });
}

async function runTask(task: PdfTask): Promise<void> {
  try {
    const pdf = await openPdf(bytes);
    await (task === 'extract' ? extractContent(pdf) : showPages(pdf));
  } catch (error) {
    sendEvent({ type: 'refused', refusal: isPasswordError(error) ? 'protected' : 'damaged' });
  }
}

function handleRequest(request: PdfRequest): void {
  if (request.type === 'appendChunk') appendChunk(request.base64, request.totalByteCount);
  else if (request.type === 'setZoom') setZoom(request.zoom);
  else void runTask(request.type);
}

subscribeToRequests(handleRequest);
sendEvent({ type: 'ready', receivedByteCount });
