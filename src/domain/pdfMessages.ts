import { toBase64 } from '@exodus/bytes/base64.js';
import type { PdfRefusal } from './pdfFile';

// Encodes to 1 MiB of base64, which both platforms pass to a WebView without stalling.
const CHUNK_BYTE_COUNT = 768 * 1024;

/** The longest wait between two events of a running task. */
export const PDF_TIMEOUT_MS = 30_000;

export type PdfTask = 'extract' | 'view';

export interface PdfContent {
  pageTexts: string[];
  /** The creation time in the file's metadata, in epoch milliseconds. */
  createdAt: number | null;
}

/** From the app to the pdf.js page, as JSON. */
export type PdfRequest =
  | { type: 'appendChunk'; base64: string; totalByteCount: number }
  | { type: PdfTask }
  | { type: 'setZoom'; zoom: number };

/** From the pdf.js page to the app, as JSON. */
export type PdfEvent =
  /** Sent after loading and after each chunk. */
  | { type: 'ready'; receivedByteCount: number }
  /** The page that is being read, or the one in the middle of the viewer. */
  | { type: 'pageChanged'; pageIndex: number; pageCount: number }
  | { type: 'extracted'; content: PdfContent }
  /** The viewer has drawn its first page. */
  | { type: 'displayed' }
  | { type: 'refused'; refusal: PdfRefusal; pageCount?: number };

export function isFinalEvent({ type }: PdfEvent): boolean {
  return type === 'extracted' || type === 'displayed' || type === 'refused';
}

/** Answers a 'ready' event with the next chunk of `bytes`, or with `task` once the page has them all. */
export function createNextRequest(bytes: Uint8Array, receivedByteCount: number, task: PdfTask): PdfRequest {
  if (receivedByteCount >= bytes.length) return { type: task };
  const chunk = bytes.subarray(receivedByteCount, receivedByteCount + CHUNK_BYTE_COUNT);
  return { type: 'appendChunk', base64: toBase64(chunk), totalByteCount: bytes.length };
}
