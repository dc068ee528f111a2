import { collapseWhitespace, type TextRange } from './text';

// Combining marks, hyphens (U+00AD is the soft hyphen) and zero-width characters.
const IGNORED_CHARACTERS = /[\p{M}\-\u00AD\u2010\u2011\u200B-\u200F\uFEFF\uFFFC]/gu;
const WHITESPACE = /[\s\p{Cc}]/gu;

// Characters that NFKD leaves alone although a user types them in their plain form.
const PLAIN_FORMS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const NON_PLAIN_CHARACTERS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

const CJK_CHARACTER = '[\\u1100-\\u11FF\\u2E80-\\u9FFF\\uF900-\\uFAFF]';
const SPACE_BETWEEN_CJK = new RegExp(`(${CJK_CHARACTER}) (?=${CJK_CHARACTER})`, 'g');

const EXCERPT_PREFIX_LENGTH = 36;
const EXCERPT_SUFFIX_LENGTH = 70;

/** Maps each character independently of its neighbors, which `mapNormalizedOffsets` relies on. */
function foldCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(WHITESPACE, ' ')
    .replace(NON_PLAIN_CHARACTERS, (character) => PLAIN_FORMS[character] ?? character);
}

/** The form in which stored text and queries are compared. It never contains a line break. */
export function normalizeSearchText(text: string): string {
  return foldCharacters(text).replace(/ {2,}/g, ' ').trim().replace(SPACE_BETWEEN_CJK, '$1');
}

/** Returns, for each of the first `offsetCount` offsets of `normalizedText`, its range in `text`. */
function mapNormalizedOffsets(text: string, normalizedText: string, offsetCount: number): TextRange[] {
  const foldedByCharacter = new Map<string, string>();
  const sourceRanges: TextRange[] = [];
  let start = 0;
  for (const character of text) {
    const folded = foldedByCharacter.get(character) ?? foldCharacters(character);
    foldedByCharacter.set(character, folded);
    const end = start + character.length;
    const previousRange = sourceRanges[sourceRanges.length - 1];
    if (folded === '' && previousRange?.end === start) previousRange.end = end;
    else if (sourceRanges.length >= offsetCount) break;
    for (let index = 0; index < folded.length; index++) {
      // A mismatch is a space that normalization removed.
      if (folded[index] === normalizedText[sourceRanges.length]) sourceRanges.push({ start, end });
    }
    start = end;
  }
  return sourceRanges;
}

/** Returns the ranges of the original `text` that match `query`, in order and without overlap. */
export function findMatchRanges(text: string, query: string, maxMatchCount = Infinity): TextRange[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return [];
  const normalizedText = normalizeSearchText(text);

  const matchOffsets: number[] = [];
  let searchOffset = 0;
  while (matchOffsets.length < maxMatchCount) {
    const matchOffset = normalizedText.indexOf(normalizedQuery, searchOffset);
    if (matchOffset === -1) break;
    matchOffsets.push(matchOffset);
    searchOffset = matchOffset + normalizedQuery.length;
  }

  const sourceRanges = mapNormalizedOffsets(text, normalizedText, searchOffset);
  const matchRanges: TextRange[] = [];
  for (const matchOffset of matchOffsets) {
    const start = sourceRanges[matchOffset]?.start ?? 0;
    const end = sourceRanges[matchOffset + normalizedQuery.length - 1]?.end ?? 0;
    // Two matches can fall inside one source character, such as "f" in the ligature "ﬀ".
    const previousEnd = matchRanges.at(-1)?.end ?? 0;
    if (end > previousEnd) matchRanges.push({ start: Math.max(start, previousEnd), end });
  }
  return matchRanges;
}

/** Returns one line of `text` around the first match of `query`, or null without a match. */
export function createExcerpt(text: string, query: string): string | null {
  const [match] = findMatchRanges(text, query, 1);
  if (!match) return null;
  const start = Math.max(0, match.start - EXCERPT_PREFIX_LENGTH);
  const end = match.end + EXCERPT_SUFFIX_LENGTH;
  const prefix = text.slice(start, match.start);
  const suffix = text.slice(match.end, end);
  // A cut drops the partial word, or only the partial surrogate pair in a script without spaces.
  return collapseWhitespace(
    (start > 0 ? `…${prefix.replace(/^\S*\s+|^[\uDC00-\uDFFF]/, '')}` : prefix) +
      text.slice(match.start, match.end) +
      (end < text.length ? `${suffix.replace(/\s+\S*$|[\uD800-\uDBFF]$/, '')}…` : suffix),
  );
}
