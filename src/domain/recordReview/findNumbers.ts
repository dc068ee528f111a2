import { isOrdinalWord, parseNumber } from '../masking/text/numberWords';
import { getNextWord, getPreviousWord, type Token } from '../masking/text/tokenizeText';
import { WordList } from '../masking/text/WordList';
import { UNITS } from '../masking/wordLists/grammar';
import type { TextRange } from '../text';
import type { NoteLanguage } from './detectLanguage';

export interface NumberMention extends TextRange {
  /** Has two entries for "1,500", which is 1500 or 1.5 depending on the locale. */
  values: number[];
  /** True for "first" and for a lone "one" or "uma", which seldom state a quantity. */
  isIncidental: boolean;
  first: Token;
  last: Token;
}

const DECIMAL_WORDS = new WordList('point virgula ponto coma punto');
const ARTICLES = new WordList('um uma un una');
const MULTIPLES = new Map([
  ['once', 1],
  ['twice', 2],
  ['thrice', 3],
]);

function readDigits(first: Token): Pick<NumberMention, 'values' | 'last'> {
  let last = first;
  let text = first.text;
  while (last.next.type === 'digits' && /^[.,]$/.test(last.next.separator)) {
    last = last.next;
    text += `.${last.text}`;
  }
  const parts = text.split('.');
  if (parts.length === 1) return { values: [Number(text)], last };
  const [, ...groups] = parts;
  const values = parts.length === 2 ? [Number(text)] : [];
  if (groups.every((group) => group.length === 3)) values.push(Number(parts.join('')));
  else if (groups.length > 1 && groups.slice(0, -1).every((group) => group.length === 3)) {
    values.push(Number(`${parts.slice(0, -1).join('')}.${last.text}`));
  }
  // A list or a date, such as "14.03.2024", is read one number at a time.
  return values.length > 0 ? { values, last } : { values: [Number(first.text)], last: first };
}

function readWords(first: Token, language: NoteLanguage): Pick<NumberMention, 'values' | 'last'> | null {
  const multiple = language === 'en' ? MULTIPLES.get(first.folded) : undefined;
  if (multiple !== undefined) return { values: [multiple], last: first };
  const whole = parseNumber(first, language);
  if (!whole) return null;
  const fraction = DECIMAL_WORDS.has(getNextWord(whole.last))
    ? parseNumber(whole.last.next.next, language)
    : null;
  return fraction
    ? { values: [Number(`${whole.value}.${fraction.value}`)], last: fraction.last }
    : { values: [whole.value], last: whole.last };
}

function isIncidental(first: Token, last: Token, language: NoteLanguage): boolean {
  if (first.type === 'digits') return false;
  if (isOrdinalWord(last.folded, language) || (first === last && ARTICLES.has(first.folded))) return true;
  if (first.folded === 'once' && language === 'en')
    return !['a', 'per', 'daily', 'weekly'].includes(getNextWord(first));
  if (first.folded === 'cento' || first.folded === 'ciento') return getPreviousWord(first) === 'por';
  return first === last && ['one', 'uno'].includes(first.folded) && !UNITS.has(getNextWord(first));
}

/** Finds the numbers in `tokens`, in digits or in words of `language`. */
export function findNumbers(tokens: readonly Token[], language: NoteLanguage): NumberMention[] {
  const mentions: NumberMention[] = [];
  for (const first of tokens) {
    if (first.start < (mentions.at(-1)?.end ?? 0)) continue;
    const number = first.type === 'digits' ? readDigits(first) : readWords(first, language);
    if (!number) continue;
    const { values, last } = number;
    mentions.push({
      start: first.start,
      end: last.end,
      values,
      first,
      last,
      isIncidental: isIncidental(first, last, language),
    });
  }
  return mentions;
}
