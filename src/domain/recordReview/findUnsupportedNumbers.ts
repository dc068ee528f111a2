import { getNextWord, getPreviousWord, type Token } from '../masking/text/tokenizeText';
import { WordList } from '../masking/text/WordList';
import { UNITS } from '../masking/wordLists/grammar';
import type { TextRange } from '../text';
import type { NoteLanguage } from './detectLanguage';
import { findNumbers, type NumberMention } from './findNumbers';

const HALF_WORDS = new WordList('half meio meia medio media');
const VALUES_BY_WORD = new Map([
  ['couple', 2],
  ['both', 2],
  ['ambos', 2],
  ['ambas', 2],
  ['fortnight', 2],
  ['fortnightly', 2],
  ['biweekly', 2],
  ['bid', 2],
  ['tid', 3],
  ['dozen', 12],
  ['quinzenal', 15],
  ['quincenal', 15],
]);
const NUMBERED_INSTRUMENTS = new WordList('phq gad pcl dsm icd cid cie dass core aq tas scl oq sf who covid');

/** Matches the "2" of "2. Sleep diary" at the start of a line. */
function isListMarker({ first, last }: NumberMention, text: string): boolean {
  const isLineStart =
    first.previous.type === 'boundary' ? first.separator.trim() === '' : /\n\s*$/.test(first.separator);
  return (
    isLineStart &&
    first.type === 'digits' &&
    first.text.length <= 2 &&
    /^[.)] /.test(text.slice(last.end, last.end + 2))
  );
}

/** Returns the values that dictation splits in two: "one fifty", "twenty twenty four" and "seven and a half". */
function listCompoundValues(
  { values: [value = NaN], last }: NumberMention,
  next: NumberMention | undefined,
): number[] {
  const isHalf = [last.next.next, last.next.next.next].some(({ folded }) => HALF_WORDS.has(folded));
  const isContinued = last.type === 'word' && next?.first === last.next && next.first.isAdjacent;
  return [
    ...(isHalf ? [value + 0.5] : []),
    ...(isContinued ? [Number(`${value}${next.values[0]}`), Number(`${value}.${next.values[0]}`)] : []),
    ...(last.next.folded === 'k' ? [value * 1000] : []),
  ];
}

function listImpliedValues(token: Token): number[] {
  if (HALF_WORDS.has(token.folded))
    return UNITS.has(getNextWord(token)) || getNextWord(token) === 'an' ? [0.5, 30] : [0.5];
  if (['a', 'an'].includes(token.folded) && UNITS.has(getNextWord(token))) return [1];
  const value = VALUES_BY_WORD.get(token.folded);
  return value === undefined ? [] : [value];
}

function collectSupportedValues(noteTokens: readonly Token[], language: NoteLanguage): Set<number> {
  const mentions = findNumbers(noteTokens, language);
  return new Set([
    ...mentions.flatMap((mention, index) => [
      ...mention.values,
      ...listCompoundValues(mention, mentions[index + 1]),
    ]),
    ...noteTokens.flatMap(listImpliedValues),
  ]);
}

export function findUnsupportedNumbers(
  sectionText: string,
  sectionTokens: readonly Token[],
  noteTokens: readonly Token[],
  language: NoteLanguage,
): TextRange[] {
  const supportedValues = collectSupportedValues(noteTokens, language);
  const noteWords = new Set(noteTokens.map((token) => token.folded));
  // "PHQ" in the notes supports "PHQ-9", and "9am" supports "9:00".
  const isNotation = ({ first }: NumberMention): boolean =>
    (first.separator === '-' &&
      NUMBERED_INSTRUMENTS.has(getPreviousWord(first)) &&
      noteWords.has(first.previous.folded)) ||
    (first.text === '00' && (first.separator === ':' || first.previous.folded === 'h'));
  return findNumbers(sectionTokens, language).filter(
    (mention) =>
      !mention.isIncidental &&
      !mention.values.some((value) => supportedValues.has(value)) &&
      !isListMarker(mention, sectionText) &&
      !isNotation(mention),
  );
}
