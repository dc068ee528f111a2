import type { IdentifierSpan } from '../maskingResult';
import type { Note } from '../text/Note';
import { isOrdinalWord, parseNumber } from '../text/numberWords';
import { getNextWord, getPreviousWord, hasNameCasing, matchPhrase, type Token } from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import { MONTHS, UNITS } from '../wordLists/grammar';
import { createSpan, scanTokens } from './spans';

const MAX_DAY = 31;
const MAX_MONTH = 12;
const ORDINAL_SUFFIXES = new WordList('st nd rd th o');
const DATE_CONNECTORS = new WordList('of de del do the');
const RANGE_WORDS = new WordList('to and a al e y');
// These also mean "might", "walk", "sea", "ten" and so on.
const AMBIGUOUS_MONTHS = new WordList('may march mar set out dez ago mai');
const STRONG_DATE_CUES = new WordList(`
  on dia dated dob born until till due ate hasta el em fecha data nascimento birthday anniversary
  aniversario cumpleanos`);
const WEAK_DATE_CUES = new WordList(`
  since by from for before after next appt appointment review hearing starts started desde para del pra
  proxima proximo retorno cita sessao sesion resumes begins ends scheduled booked court surgery u visit
  session seen termina comeca empieza marcada marcado`);
const WEEKDAYS = new WordList(`
  mon tue tues wed thu thur thurs fri sat sun monday tuesday wednesday thursday friday saturday sunday segunda
  terca quarta quinta sexta sabado domingo lunes martes miercoles jueves viernes`);
const HOLIDAYS = new WordList(`
  christmas christmas_eve christmas_day boxing_day new_years_eve new_years_day new_year_s_eve new_year_s_day
  halloween thanksgiving valentine_s_day valentines_day natal reveillon navidad nochebuena nochevieja`);

function isDayAndMonth(first: number, second: number): boolean {
  return (
    Math.min(first, second) >= 1 && Math.min(first, second) <= MAX_MONTH && Math.max(first, second) <= MAX_DAY
  );
}

function precedesUnit(token: Token): boolean {
  return (
    UNITS.has(getNextWord(token)) ||
    token.next.separator.startsWith('%') ||
    (token.next.separator === ':' && token.next.type === 'digits')
  );
}

/** Returns the last token of the day at `first`, including the suffix of "3rd". */
function matchDay(note: Note, first: Token): Token | null {
  const day = first.text.length > 2 && first.type === 'digits' ? null : parseNumber(first, note.language);
  if (!day || day.value < 1 || day.value > MAX_DAY) return null;
  const { next } = day.last;
  return next.separator === '' && ORDINAL_SUFFIXES.has(next.folded) ? next : day.last;
}

/** Matches "2024", "two thousand five", "nineteen ninety five" and "twenty oh four". */
function matchYear(note: Note, first: Token): Token | null {
  const year = parseNumber(first, note.language);
  if (!year) return null;
  if (year.value >= 1900 && year.value < 2100) return year.last;
  if (first.type === 'digits' || ![19, 20].includes(year.value)) return null;
  const { next } = year.last;
  return parseNumber(next.folded === 'oh' ? next.next : next, note.language)?.last ?? null;
}

function skipConnector(token: Token): Token {
  return token.isAdjacent && DATE_CONNECTORS.has(token.folded) ? token.next : token;
}

function isInSameDate(token: Token): boolean {
  return /^[.,º°ª]?[ /-]?$/.test(token.separator);
}

function includeYear(note: Note, last: Token): Token {
  const next = skipConnector(last.next);
  if (!isInSameDate(next)) return last;
  const shortYear = parseNumber(next, note.language);
  const isMarkedAsYear = next !== last.next || /^(?:[/-]| ['’])$/.test(next.separator);
  const isShortYear =
    shortYear && shortYear.value < 100 && (next.text.length === 2 || shortYear.value > MAX_DAY);
  return matchYear(note, next) ?? (isMarkedAsYear && isShortYear ? shortYear.last : last);
}

/** Returns the last token of the second day in "18-25" or "18 to 25", or else `dayEnd`. */
function includeDayRange(note: Note, dayEnd: Token): Token {
  const { next } = dayEnd;
  const rangeStart = RANGE_WORDS.has(getNextWord(dayEnd))
    ? next.next
    : /^ ?[-–] ?$/.test(next.separator)
      ? next
      : null;
  const rangeEnd = rangeStart && matchDay(note, rangeStart);
  return rangeEnd && !precedesUnit(rangeEnd) ? rangeEnd : dayEnd;
}

function isMonth(note: Note, token: Token): boolean {
  return (
    MONTHS.has(token.folded) && !(note.language === 'en' && ['out', 'ago', 'set'].includes(token.folded))
  );
}

function isOrdinalDay(note: Note, dayEnd: Token): boolean {
  return ORDINAL_SUFFIXES.has(dayEnd.folded) || isOrdinalWord(dayEnd.folded, note.language);
}

/** Matches "3 March", "the third of march" and "3 a 5 de maio de 2024". */
function matchDayThenMonth(note: Note, first: Token): Token | null {
  const firstDayEnd = matchDay(note, first);
  if (!firstDayEnd) return null;
  const dayEnd = includeDayRange(note, firstDayEnd);
  const month = skipConnector(dayEnd.next);
  if (!isMonth(note, month) || !/^[º°]?[ /-]?$/.test(month.separator)) return null;
  const last = includeYear(note, month);
  const isCertain =
    !AMBIGUOUS_MONTHS.has(month.folded) ||
    (month !== dayEnd.next && month.folded !== 'dez') ||
    last !== month ||
    hasNameCasing(month) ||
    isOrdinalDay(note, dayEnd) ||
    (first.type === 'digits' && (month.folded !== 'may' || STRONG_DATE_CUES.has(getPreviousWord(first))));
  return isCertain ? last : null;
}

/** Matches "March 3", "march the third" and "Jan 18-25, 2027". */
function matchMonthThenDay(note: Note, month: Token): Token | null {
  if (!isMonth(note, month)) return null;
  const dayStart = getNextWord(month) === 'the' ? month.next.next : month.next;
  if (!/^\.? ?$/.test(dayStart.separator) || (dayStart.separator.startsWith('.') && month.text.length > 4))
    return null;
  const dayEnd = matchYear(note, dayStart) ? null : matchDay(note, dayStart);
  if (!dayEnd || precedesUnit(dayEnd)) return null;
  const isCertain =
    dayStart.type === 'digits' ||
    (note.language === 'en' && (isOrdinalDay(note, dayEnd) || month.folded !== 'may'));
  return isCertain ? includeYear(note, includeDayRange(note, dayEnd)) : null;
}

/** Matches the dictated Portuguese "dia doze do três". */
function matchDictatedNumericDate(note: Note, first: Token): Token | null {
  const dayEnd = getPreviousWord(first) === 'dia' ? matchDay(note, first) : null;
  const month = dayEnd && getNextWord(dayEnd) === 'do' ? parseNumber(dayEnd.next.next, note.language) : null;
  return month && month.value <= MAX_MONTH ? includeYear(note, month.last) : null;
}

function matchHoliday(note: Note, first: Token): Token | null {
  const holidayEnd = matchPhrase(first, HOLIDAYS);
  return holidayEnd && matchYear(note, skipConnector(holidayEnd.next));
}

/** Tells "22/12" from "pain 6/10", "24/7" and "PHQ-9 12/27". */
function isShortDate(first: Token, second: Token): boolean {
  const [firstValue, secondValue] = [Number(first.text), Number(second.text)];
  if (second.separator !== '/' || !isDayAndMonth(firstValue, secondValue)) return false;
  if (first.text.startsWith('0') || second.text.startsWith('0')) return true;
  const cue = first.previous.folded;
  const isFraction = firstValue <= secondValue && [2, 3, 4, 5, 7, 10].includes(secondValue);
  if (STRONG_DATE_CUES.has(cue))
    return !isFraction || cue === 'dia' || cue === 'el' || (cue === 'on' && secondValue !== 10);
  if (isFraction || (firstValue === 24 && secondValue === 7)) return false;
  if (WEAK_DATE_CUES.has(cue) || WEEKDAYS.has(cue) || firstValue > secondValue) return true;
  const followsInstrument = first.previous.type === 'digits' || first.previous.isUpperCase;
  return !followsInstrument && secondValue > MAX_MONTH && ![15, 20, 21, 24, 27, 30].includes(secondValue);
}

function matchNumericDate(first: Token): Token | null {
  const second = first.next;
  const third = second.next;
  const continuesNumber = (token: Token): boolean =>
    token.type === 'digits' && token.previous.type === 'digits' && token.separator === second.separator;
  if (first.type !== 'digits' || !/^[/.-]$/.test(second.separator)) return null;
  if (!continuesNumber(second) || continuesNumber(first)) return null;
  if (!continuesNumber(third)) return isShortDate(first, second) && !precedesUnit(second) ? second : null;
  if (continuesNumber(third.next) || UNITS.has(getNextWord(third))) return null;
  const isYear = (token: Token): boolean => /^(?:19|20)\d\d$/.test(token.text);
  if (isYear(first)) return isDayAndMonth(Number(second.text), Number(third.text)) ? third : null;
  const hasYear = isYear(third) || third.text.length === 2;
  return hasYear && isDayAndMonth(Number(first.text), Number(second.text)) ? third : null;
}

function includeWeekday(first: Token): Token {
  const previous = ['the', 'dia'].includes(getPreviousWord(first)) ? first.previous : first;
  return WEEKDAYS.has(previous.previous.folded) && /^,? $/.test(previous.separator)
    ? previous.previous
    : first;
}

/** Finds dates that name a day. A month or a year alone is kept. */
export function findDates(note: Note): IdentifierSpan[] {
  return scanTokens(note.tokens, (token) => {
    const last =
      matchNumericDate(token) ??
      matchDayThenMonth(note, token) ??
      matchMonthThenDay(note, token) ??
      matchDictatedNumericDate(note, token) ??
      matchHoliday(note, token);
    return last && createSpan(includeWeekday(token), last, 'date');
  });
}
