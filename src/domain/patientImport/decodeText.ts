import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

// In order of preference. On a short list, chardet can rank another Latin code page first, which turns ã into ă.
const SUPPORTED_ENCODINGS = ['UTF-16LE', 'UTF-16BE', 'UTF-8', 'windows-1252', 'ISO-8859-1'];
const SAMPLE_BYTE_COUNT = 32_768;

/** chardet makes dozens of passes, so it gets only the part of the file around the first non-ASCII byte. */
function selectSample(bytes: Uint8Array): Uint8Array {
  const nonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f);
  const sampleStart = Math.max(0, Math.floor(nonAsciiIndex / SAMPLE_BYTE_COUNT) * SAMPLE_BYTE_COUNT);
  return bytes.subarray(sampleStart, sampleStart + 2 * SAMPLE_BYTE_COUNT);
}

/** Returns null when chardet matches none of the supported encodings. */
export function decodeText(bytes: Uint8Array): string | null {
  const matches = analyse(selectSample(bytes));
  const encoding = SUPPORTED_ENCODINGS.find((name) => matches.some((match) => match.name === name));
  return encoding === undefined ? null : new TextDecoder(encoding).decode(bytes);
}
