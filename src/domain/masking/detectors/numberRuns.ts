import type { Note } from '../text/Note';
import { isOrdinalWord, parseNumber } from '../text/numberWords';
import type { Token } from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import { CUE_FILLERS, ID_CUES, PHONE_CUES } from '../wordLists/numberCues';

/** Consecutive groups of digits, written or dictated, and the letters among them. */
export interface NumberRun {
  first: Token;
  last: Token;
  groups: string[];
  hasLetters: boolean;
  isDictated: boolean;
}

const MAX_LETTER_GROUP_LENGTH = 3;
const GROUP_SEPARATOR = /^(?:[ \u00A0./–-]?|\) ?| \(| - )$/;
const DICTATED_JOINERS = new WordList('double triple dash hyphen slash traco guion barra');
const REPEAT_COUNTS = new Map([
  ['double', 2],
  ['triple', 3],
]);
// "meia", from "meia dúzia", is how Brazilians dictate a six.
const DIGIT_ALIASES = new Map([
  ['oh', '0'],
  ['meia', '6'],
]);

function touchesDigits(left: Token, right: Token): boolean {
  return /^[-/]?$/.test(right.separator) && (left.type === 'digits' || right.type === 'digits');
}

/** Matches "AB" in "AB-1234", "AB 1234" and "1234AB", but no label and no short word of the sentence. */
function isLetterGroup(note: Note, token: Token): boolean {
  if (token.type !== 'word' || ID_CUES.has(token.folded) || PHONE_CUES.has(token.folded)) return false;
  if (touchesDigits(token.previous, token) || touchesDigits(token, token.next)) return true;
  const isSpelledLetter = note.language === 'en' && token.folded === 'e';
  if (token.text.length > MAX_LETTER_GROUP_LENGTH || (CUE_FILLERS.has(token.folded) && !isSpelledLetter))
    return false;
  if (note.isCased) return token.isUpperCase && token.text !== 'I' && note.getWordClass(token) !== 'allowed';
  return token.text.length === 1 ? !/^[aiwy]$/.test(token.folded) : note.getWordClass(token) === 'unknown';
}

function readDigitGroup(note: Note, token: Token): { digits: string; last: Token } | null {
  if (token.type === 'digits') return { digits: token.text, last: token };
  const alias = DIGIT_ALIASES.get(token.folded === 'o' && note.language === 'en' ? 'oh' : token.folded);
  if (alias !== undefined) return { digits: alias, last: token };
  const number = isOrdinalWord(token.folded, note.language) ? null : parseNumber(token, note.language);
  return number && { digits: String(number.value), last: number.last };
}

function readRun(note: Note, first: Token): NumberRun | null {
  if (!readDigitGroup(note, first) && !isLetterGroup(note, first)) return null;
  const run: NumberRun = { first, last: first, groups: [], hasLetters: false, isDictated: false };
  for (let token = first; token === first || GROUP_SEPARATOR.test(token.separator); token = token.next) {
    if (DICTATED_JOINERS.has(token.folded) && token !== first) continue;
    const group = readDigitGroup(note, token);
    if (group) {
      run.groups.push(group.digits.repeat(REPEAT_COUNTS.get(token.previous.folded) ?? 1));
      run.isDictated ||= token.type === 'word';
      token = group.last;
    } else if (isLetterGroup(note, token)) run.hasLetters = true;
    else break;
    run.last = token;
  }
  return run;
}

export function listNumberRuns(note: Note): NumberRun[] {
  const runs: NumberRun[] = [];
  for (const token of note.tokens) {
    const run = token.start < (runs.at(-1)?.last.end ?? 0) ? null : readRun(note, token);
    if (run) runs.push(run);
  }
  return runs;
}
