import { normalizeSearchText } from '../searchText';

/** Returns the lower-case, unaccented runs of letters and digits in `text`. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text.replaceAll('-', ' ')).match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(splitWords(text));
}

const MAX_PHRASE_LENGTH = 30;

/** Returns a test of whether a whole cell is one of the comma-separated `phrases`, ignoring case and punctuation. */
export function createPhraseTest(phrases: string): (text: string) => boolean {
  const keys = new Set(phrases.split(',').map((phrase) => splitWords(phrase).join('')));
  return (text) => text.length <= MAX_PHRASE_LENGTH && keys.has(splitWords(text).join(''));
}
