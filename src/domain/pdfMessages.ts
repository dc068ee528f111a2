import { toBase64 } from '@exodus/bytes/base64.js';
import type { PdfRefusal } from './pdfFile';

// Encodes to 1 MiB of base64, which both platforms pass to a WebView without stalling.
const CHUNK_BYTE_COUNT = 768 * 1024;

/** The longest wait between two events of a running task. */
export const PDF_TIMEOUT_MS = 30_000;

export type PdfTask = 'extract' | 'view';

export interface PdfSource {
  bytes: Uint8Array;
  /** The same bytes, when native code has encoded them. Otherwise JavaScript encodes each chunk, which is slower. */
  base64?: string;
}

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

/** `startOffset` and `endOffset` are multiples of 3, so they fall between two groups of 4 base64 characters. */
function encodeChunk({ bytes, base64 }: PdfSource, startOffset: number, endOffset: number): string {
  return (
    base64?.slice((startOffset / 3) * 4, (endOffset / 3) * 4) ??
    toBase64(bytes.subarray(startOffset, endOffset))
  );
}

/** Answers a 'ready' event with the next chunk of `source`, or with `task` once the page has every byte. */
export function createNextRequest(source: PdfSource, receivedByteCount: number, task: PdfTask): PdfRequest {
  const totalByteCount = source.bytes.length;
  if (receivedByteCount >= totalByteCount) return { type: task };
  const base64 = encodeChunk(source, receivedByteCount, receivedByteCount + CHUNK_BYTE_COUNT);
  return { type: 'appendChunk', base64, totalByteCount };
}

/** Returns `request` as JSON. Base64 needs no escaping, so a chunk skips the scan that `JSON.stringify` would make. */
export function serializeRequest(request: PdfRequest): string {
  if (request.type !== 'appendChunk') return JSON.stringify(request);
  return `{"type":"appendChunk","base64":"${request.base64}","totalByteCount":${request.totalByteCount}}`;
}
