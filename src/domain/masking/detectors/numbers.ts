import type { IdentifierKind, IdentifierSpan } from '../maskingResult';
import type { Note } from '../text/Note';
import { findPatternRanges } from '../text/ranges';
import { getNextWord, type Token } from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import { UNITS } from '../wordLists/grammar';
import { CUE_FILLERS, ID_CUES, NUMBER_CUES, PHONE_CUES } from '../wordLists/numberCues';
import { listNumberRuns, type NumberRun } from './numberRuns';

const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_PHONE_DIGIT_COUNT = 15;
const MIN_CUED_DIGIT_COUNT = 4;
const MIN_CUED_ALPHANUMERIC_DIGIT_COUNT = 2;
const MAX_CUE_DISTANCE = 4;
const CLINICAL_CODE_CUES = new WordList('cpt icd cid cie dsm');
const CURRENCY_SYMBOL = /[$€£]/;
const DOSE_OR_TIME = /\d ?(?:mg|mcg|ml|ui|iu|lux|kcal|kg|min|am|pm)\b|^\d\d?h/;
const YEAR = /^(?:19|20)\d\d$/;
// The British and Mercosur formats have too few digits to pass as a document number.
const LICENSE_PLATE_PATTERN = /\b(?:[A-Z]{2}\d\d ?[A-Z]{3}|[A-Z]{3}-?\d[A-Z]\d\d)\b/g;

function findCue(first: Token): 'phone' | 'id' | 'number' | null {
  let hasNumberCue = first.separator.includes('#');
  let token = first.previous;
  for (let distance = 0; distance < MAX_CUE_DISTANCE; distance++, token = token.previous) {
    if (PHONE_CUES.has(token.folded)) return 'phone';
    if (ID_CUES.has(token.folded)) return 'id';
    if (NUMBER_CUES.has(token.folded)) hasNumberCue = true;
    else if (!CUE_FILLERS.has(token.folded)) break;
  }
  return hasNumberCue ? 'number' : null;
}

function countDigits({ groups }: NumberRun): number {
  return groups.join('').length;
}

/** Matches amounts, doses, times, years and diagnostic codes. */
function isQuantity(note: Note, { first, last, groups, hasLetters }: NumberRun): boolean {
  return (
    CURRENCY_SYMBOL.test(first.separator) ||
    CLINICAL_CODE_CUES.has(first.previous.folded) ||
    CLINICAL_CODE_CUES.has(first.folded) ||
    DOSE_OR_TIME.test(note.foldedText.slice(first.start, last.end)) ||
    (UNITS.has(getNextWord(last)) &&
      groups.length <= 3 &&
      groups.every((group) => /^\d{1,3}$|00$/.test(group))) ||
    (!hasLetters && groups.every((group) => YEAR.test(group)))
  );
}

/** Tells an identifier from a list of scores or dose steps when no cue precedes it. */
function hasIdentifierShape(run: NumberRun): boolean {
  const { groups, first } = run;
  const digitCount = countDigits(run);
  const hasGroupOf = (length: number): boolean => groups.some((group) => group.length >= length);
  if (groups.every((group) => /^\d{1,2}[05]$/.test(group))) return false;
  if (run.isDictated) {
    // Scores are a few two-digit numbers, so a short phone number must be dictated digit by digit.
    return groups.length > 2 && digitCount >= MIN_PHONE_DIGIT_COUNT + (groups.length > 4 ? 0 : 2);
  }
  if (run.hasLetters) return hasGroupOf(4) || digitCount >= MIN_PHONE_DIGIT_COUNT;
  if (digitCount < MIN_PHONE_DIGIT_COUNT) return hasGroupOf(6);
  return hasGroupOf(3) || first.separator.endsWith('+') || (groups.length > 4 && first.text.startsWith('0'));
}

function classifyRun(note: Note, run: NumberRun): IdentifierKind | null {
  const digitCount = countDigits(run);
  const minDigitCount = run.hasLetters ? MIN_CUED_ALPHANUMERIC_DIGIT_COUNT : MIN_CUED_DIGIT_COUNT;
  if (digitCount < minDigitCount || isQuantity(note, run)) return null;
  const cue = findCue(run.first);
  if (cue === 'phone' || cue === 'id') return cue;
  if (cue === null && !hasIdentifierShape(run)) return null;
  const hasPhoneLength = digitCount >= MIN_PHONE_DIGIT_COUNT && digitCount <= MAX_PHONE_DIGIT_COUNT;
  return hasPhoneLength && !run.hasLetters ? 'phone' : 'id';
}

/** Returns the length of the "+" or "(" that belongs to the number at `first`. */
function getPrefixLength(first: Token): number {
  const prefixPattern = first.next.separator.startsWith(')') ? /\(?\+?$/ : /\+?$/;
  return prefixPattern.exec(first.separator.slice(-2))?.[0].length ?? 0;
}

/** Finds phone and document numbers. No checksum is required, since a mistyped number still identifies. */
export function findPhoneAndDocumentNumbers(note: Note): IdentifierSpan[] {
  const numbers = listNumberRuns(note).flatMap((run) => {
    const kind = classifyRun(note, run);
    return kind ? { start: run.first.start - getPrefixLength(run.first), end: run.last.end, kind } : [];
  });
  const plates = findPatternRanges(note.text, LICENSE_PLATE_PATTERN);
  return [...numbers, ...plates.map((range) => ({ ...range, kind: 'id' as const }))];
}
