import { fromBase64 } from '@exodus/bytes/base64.js';
import type { PdfRequest } from '../src/domain/pdfMessages';
import { sendEvent, subscribeToRequests } from './bridge';

type Command = Exclude<PdfRequest, { type: 'appendChunk' }>;

/** Assembles the file from its chunks, and passes every other request to `runCommand` with the file's bytes. */
export function serveRequests(runCommand: (command: Command, bytes: Uint8Array) => void): void {
  let bytes = new Uint8Array();
  let receivedByteCount = 0;

  subscribeToRequests((request) => {
    if (request.type !== 'appendChunk') return runCommand(request, bytes);
    if (receivedByteCount === 0) bytes = new Uint8Array(request.totalByteCount);
    const chunk = fromBase64(request.base64);
    bytes.set(chunk, receivedByteCount);
    receivedByteCount += chunk.length;
    sendEvent({ type: 'ready', receivedByteCount });
  });
  sendEvent({ type: 'ready', receivedByteCount });
}
