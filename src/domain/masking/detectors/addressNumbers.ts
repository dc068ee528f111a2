import type { Note } from '../text/Note';
import { isNumberWord, parseNumber } from '../text/numberWords';
import { getNextWord, type Token } from '../text/tokenizeText';
import { NUMBER_LABELS, POSITION_WORDS } from '../wordLists/addressWords';
import { UNITS } from '../wordLists/grammar';
import { extendRun } from './spans';

const MAX_DETAIL_COUNT = 10;
const MAX_REGION_WORD_COUNT = 6;
const POSTCODE = /^(?!19\d\d$|20\d\d$)\d{4,6}$/;
const DETAIL_SEPARATOR = /^[.º°ª]{0,2},? ?[#/–-]? ?$/;

export function isNumeric(note: Note, token: Token): boolean {
  return token.type === 'digits' || token.folded === 'oh' || isNumberWord(token.folded, note.language);
}

/** Matches the "B" of "12B" and the "th" of "5th". */
export function isNumberSuffix(token: Token): boolean {
  return token.separator === '' && token.previous.type === 'digits' && token.text.length <= 2;
}

function isLetter(token: Token): boolean {
  return token.type === 'word' && token.text.length === 1;
}

function isWordDetail(note: Note, token: Token): boolean {
  if (NUMBER_LABELS.has(token.folded)) {
    return isNumeric(note, token.next) || (isLetter(token.next) && note.isContentWord(token));
  }
  if (isNumberSuffix(token)) return true;
  if (isLetter(token))
    return NUMBER_LABELS.has(token.previous.folded) || (token.isUpperCase && token.text !== 'I');
  const isTrailingTown = token.separator === ', ' && token.isCapitalized && !token.next.isAdjacent;
  return note.isContentWord(token) && (POSITION_WORDS.has(token.folded) || isTrailingTown);
}

/** Returns the postcode of "Springfield, IL 62704" after `token`, also across line breaks. */
function findPostcode(token: Token): Token | null {
  const regionEnd = extendRun(token, MAX_REGION_WORD_COUNT, ({ next }) =>
    /^[\s,]+$/.test(next.separator) && (next.isCapitalized || next.isUpperCase) ? next : null,
  );
  const { next } = regionEnd;
  return /^[\s,]+$/.test(next.separator) && POSTCODE.test(next.text) && !UNITS.has(getNextWord(next))
    ? next
    : null;
}

/** Includes the house, floor and unit numbers, compass point, town and postcode after a street. */
export function includeDetails(note: Note, streetEnd: Token): Token {
  return extendRun(streetEnd, MAX_DETAIL_COUNT, (current) => {
    const { next } = current;
    if (next.type === 'boundary') return null;
    if (!DETAIL_SEPARATOR.test(next.separator)) return findPostcode(current);
    const endsSentence =
      next.separator === '. ' && !NUMBER_LABELS.has(current.folded) && !NUMBER_LABELS.has(next.folded);
    if (endsSentence) return null;
    if (isWordDetail(note, next)) return next;
    const number = parseNumber(next, note.language);
    return number && !UNITS.has(getNextWord(number.last)) ? number.last : findPostcode(current);
  });
}

/** Includes the "Flat 2, 14 N" before the name of a street. */
export function includeHouseNumber(note: Note, nameStart: Token): Token {
  return extendRun(nameStart, MAX_DETAIL_COUNT, (current) => {
    const { previous, separator } = current;
    if (!DETAIL_SEPARATOR.test(separator) || (separator.startsWith('.') && previous.type === 'digits'))
      return null;
    const isCompassPoint = /^[nsew]$/.test(previous.folded) && isNumeric(note, previous.previous);
    const isLabel = NUMBER_LABELS.has(previous.folded) && isNumeric(note, current);
    return isNumeric(note, previous) || isNumberSuffix(previous) || isCompassPoint || isLabel
      ? previous
      : null;
  });
}
