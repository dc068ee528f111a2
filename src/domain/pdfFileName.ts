import { collapseWhitespace } from './text';

// Path separators, characters that Windows or a file URI reserves, and invisible characters.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#[\]^{}`\p{Cc}\p{Cf}\p{Cs}]/gu;
// File systems allow 255 bytes in a name, and iOS stores accented letters decomposed.
const MAX_STEM_BYTE_COUNT = 200;

/** Turns any text into a name that ends in ".pdf" and is safe as one path segment. */
export function createPdfFileName(name: string): string {
  const cleanedName = collapseWhitespace(name.replace(UNSAFE_CHARACTERS, ' '));
  const characters = [...cleanedName.replace(/\.pdf$/i, '').replace(/^[. ]+/, '')];
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('').normalize('NFD')).length > MAX_STEM_BYTE_COUNT) characters.pop();
  return `${characters.join('').trim() || 'Document'}.pdf`;
}
