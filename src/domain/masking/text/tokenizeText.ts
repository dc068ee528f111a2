import { normalizeSearchText } from '../../searchText';
import type { TextRange } from '../../text';
import { PLACEHOLDER_PATTERN } from '../placeholders';
import { WordList } from './WordList';

/** A word, a run of digits or a placeholder. Both ends of a text link to a token of type 'boundary'. */
export interface Token extends TextRange {
  type: 'word' | 'digits' | 'placeholder' | 'boundary';
  text: string;
  folded: string;
  /** The text between the previous token and this one. */
  separator: string;
  /** True when no punctuation other than a hyphen, apostrophe or abbreviation mark precedes the token. */
  isAdjacent: boolean;
  isSentenceStart: boolean;
  /** True for "Ann" and "McKay", false for "ANN". */
  isCapitalized: boolean;
  isUpperCase: boolean;
  previous: Token;
  next: Token;
}

const MAX_PHRASE_LENGTH = 4;
// A soft hyphen or a zero-width character does not end a word, and an ordinal indicator does not start one.
const TOKEN_PATTERN = new RegExp(
  `(${PLACEHOLDER_PATTERN.source})|(\\d+)|(?![ºª])\\p{L}[\\p{L}\\p{M}\\u00AD\\u200B-\\u200D]*`,
  'giu',
);
const NON_ASCII_CHARACTER = /[^\0-\x7F]/g;
const ADJACENT_SEPARATOR = /^(?:[ \t\u00A0]*|[-'’‐‑])$/;
const ABBREVIATION_SEPARATOR = /^[./] ?$/;
const SENTENCE_SEPARATOR = /[.!?:;\n"“«•*>=|…–—]|\s-/;
const ABBREVIATIONS = new WordList(
  'mr mrs ms mx dr dra drs prof profa sr sra srta rev fr st sta sto av avda mt lic',
);

/** Returns `word` in lower case and without accents. */
export function foldWord(word: string): string {
  return word.search(NON_ASCII_CHARACTER) === -1 ? word.toLowerCase() : normalizeSearchText(word);
}

/** Folds the characters that fold to one character, so that offsets into `text` stay valid. */
export function foldInPlace(text: string): string {
  return text
    .replace(NON_ASCII_CHARACTER, (character) => {
      const folded = foldWord(character);
      return folded.length === 1 ? folded : character;
    })
    .toLowerCase();
}

function createBoundary(): Token {
  const boundary = {
    type: 'boundary',
    start: 0,
    end: 0,
    text: '',
    folded: '',
    separator: '',
    isAdjacent: false,
    isSentenceStart: true,
    isCapitalized: false,
    isUpperCase: false,
  } as Token;
  boundary.previous = boundary;
  boundary.next = boundary;
  return boundary;
}

/** Matches "Dr.", "w/" and the initial in "Ann B. Lee". */
function isAbbreviation(token: Token, followingSeparator: string): boolean {
  if (token.type !== 'word' || !ABBREVIATION_SEPARATOR.test(followingSeparator)) return false;
  if (token.text.length > 1) return ABBREVIATIONS.has(token.folded);
  const endsLongerWord = token.previous.type !== 'boundary' && /^['’-]?$/.test(token.separator);
  return followingSeparator.startsWith('/') || (token.isUpperCase && !endsLongerWord);
}

export function tokenizeText(text: string): Token[] {
  const boundary = createBoundary();
  const tokens: Token[] = [];
  let previous = boundary;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const tokenText = match[0];
    const type = match[1] ? 'placeholder' : match[2] ? 'digits' : 'word';
    const separator = text.slice(previous.end, match.index);
    const isFirst = previous === boundary;
    const isAdjacent =
      !isFirst && (ADJACENT_SEPARATOR.test(separator) || isAbbreviation(previous, separator));
    const startsInUpperCase = tokenText.charAt(0) !== tokenText.charAt(0).toLowerCase();
    const isUpperCase = startsInUpperCase && tokenText === tokenText.toUpperCase();
    const token: Token = {
      type,
      start: match.index,
      end: match.index + tokenText.length,
      text: tokenText,
      folded: foldWord(tokenText),
      separator,
      isAdjacent,
      isSentenceStart: isFirst || (!isAdjacent && SENTENCE_SEPARATOR.test(separator)),
      isCapitalized: startsInUpperCase && !isUpperCase,
      isUpperCase,
      previous,
      next: boundary,
    };
    if (!isFirst) previous.next = token;
    tokens.push(token);
    previous = token;
  }
  return tokens;
}

export function listFoldedWords(text: string): string[] {
  return tokenizeText(text).map((token) => token.folded);
}

/** Returns the folded token before `token`, or '' across punctuation. */
export function getPreviousWord(token: Token): string {
  return token.isAdjacent ? token.previous.folded : '';
}

/** Returns the folded token after `token`, or '' across punctuation. */
export function getNextWord(token: Token): string {
  return token.next.isAdjacent ? token.next.folded : '';
}

/** Returns up to `maxCount` adjacent tokens after `token`. */
export function listFollowingTokens(token: Token, maxCount: number): Token[] {
  const tokens: Token[] = [];
  for (let next = token.next; next.isAdjacent && tokens.length < maxCount; next = next.next)
    tokens.push(next);
  return tokens;
}

/** Returns up to `maxCount` adjacent tokens before `token`, nearest first. */
export function listPrecedingTokens(token: Token, maxCount: number): Token[] {
  const tokens: Token[] = [];
  for (let current = token; current.isAdjacent && tokens.length < maxCount; current = current.previous) {
    tokens.push(current.previous);
  }
  return tokens;
}

/** Returns the last token of the longest entry of `phrases` that starts at `first`. */
export function matchPhrase(first: Token, phrases: WordList): Token | null {
  let phrase = first.folded;
  let last = phrases.has(phrase) ? first : null;
  if (!phrases.hasPhraseWord(phrase)) return last;
  for (const token of listFollowingTokens(first, MAX_PHRASE_LENGTH - 1)) {
    phrase += `_${token.folded}`;
    if (phrases.has(phrase)) last = token;
  }
  return last;
}

/** True when an entry of `phrases` ends at `last`. */
function endsPhrase(last: Token, phrases: WordList): boolean {
  let phrase = last.folded;
  if (phrases.has(phrase)) return true;
  if (!phrases.hasPhraseWord(phrase)) return false;
  return listPrecedingTokens(last, MAX_PHRASE_LENGTH - 1).some((token) => {
    phrase = `${token.folded}_${phrase}`;
    return phrases.has(phrase);
  });
}

export function followsPhrase(token: Token, phrases: WordList): boolean {
  return token.isAdjacent && endsPhrase(token.previous, phrases);
}

/** True for the "s" of "Ann's". */
export function isPossessiveSuffix(token: Token): boolean {
  return token.folded === 's' && /^['’]$/.test(token.separator);
}

/** True for a capital letter that the start of a sentence does not explain. */
export function hasNameCasing(token: Token): boolean {
  return token.isCapitalized && !token.isSentenceStart;
}
