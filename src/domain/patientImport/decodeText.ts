import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

const UNICODE_ENCODINGS = ['UTF-16LE', 'UTF-16BE', 'UTF-8'];
const SAMPLE_BYTE_COUNT = 32_768;
const LINE_FEED = 0x0a;

/** chardet makes dozens of passes, so it gets only the part of the file around the first non-ASCII byte. */
function selectSample(bytes: Uint8Array): Uint8Array {
  const nonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f);
  const sampleStart = Math.max(0, Math.floor(nonAsciiIndex / SAMPLE_BYTE_COUNT) * SAMPLE_BYTE_COUNT);
  return bytes.subarray(sampleStart, sampleStart + 2 * SAMPLE_BYTE_COUNT);
}

/** On a short Windows-1252 list, chardet matches no Latin code page, or one that turns ã into ă. */
export function decodeText(bytes: Uint8Array): string {
  // The added byte keeps a final Windows-1252 letter from passing as a cut UTF-8 sequence.
  const paddedBytes = new Uint8Array(bytes.length + 1).fill(LINE_FEED);
  paddedBytes.set(bytes);
  const matches = analyse(selectSample(paddedBytes));
  const encoding = UNICODE_ENCODINGS.find((name) => matches.some((match) => match.name === name));
  return new TextDecoder(encoding ?? 'windows-1252').decode(bytes);
}
