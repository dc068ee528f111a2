// Imported first: its base64 decoder looks for the native API, of which pdf.js installs a slow polyfill.
import { serveRequests } from './serveRequests';
import type { PdfTask } from '../src/domain/pdfMessages';
import { sendEvent } from './bridge';
import { extractContent } from './extractContent';
import { isPasswordError, openPdf } from './openPdf';
import { setZoom, showPages } from './viewer';

async function runTask(task: PdfTask, bytes: Uint8Array): Promise<void> {
  try {
    const pdf = await openPdf(bytes);
    await (task === 'extract' ? extractContent(pdf) : showPages(pdf));
  } catch (error) {
    sendEvent({ type: 'refused', refusal: isPasswordError(error) ? 'protected' : 'damaged' });
  }
}

serveRequests((command, bytes) => {
  if (command.type === 'setZoom') setZoom(command.zoom);
  else void runTask(command.type, bytes);
});
