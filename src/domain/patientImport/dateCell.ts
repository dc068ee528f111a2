import { addCalendarDays, parseCalendarDate, toCalendarDate, type CalendarDate } from '../calendarDate';
import { normalizeSearchText } from '../searchText';
import { createWordSet } from './words';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type DateCell =
  | { kind: 'empty' }
  /** Lacks the year or the day, like the "--05-09" of a contacts app. */
  | { kind: 'incomplete' }
  /** The date under each order, or null where that reading does not exist. A month name gives equal readings. */
  | { kind: 'complete'; readings: Record<DateOrder, CalendarDate | null> };

export type AmbiguousDateCell = { kind: 'complete'; readings: Record<DateOrder, CalendarDate> };

const MIN_YEAR = 1900;
// Apple Contacts stores this year for a birthday without one.
const APPLE_MISSING_YEAR = '1604';
const SERIAL_NUMBER_EPOCH = '1899-12-30';
const MAX_DATE_LENGTH = 60;

const MONTH_NAMES = [
  'january janeiro enero',
  'february fevereiro febrero',
  'march marco marzo',
  'april abril',
  'may maio mayo',
  'june junho junio',
  'july julho julio',
  'august agosto',
  'september setembro septiembre setiembre',
  'october outubro octubre',
  'november novembro noviembre',
  'december dezembro diciembre',
].map((names) => names.split(' '));

const IGNORED_WORDS = createWordSet(`de del of the st nd rd th o
  monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur thurs fri sat sun
  segunda terca quarta quinta sexta feira sabado domingo lunes martes miercoles jueves viernes`);

const TIME_OF_DAY = /(?:t|,? )\d{1,2}:\d{2}.*$/;

/** Returns the month from 1 for a name or an abbreviation, or 0 for any other word. */
function findMonth(word: string): number {
  if (word.length < 3) return 0;
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

/** A two-digit `year` takes the last century in which the date is not after `latestDate`. */
function buildDate(year: string, month: string, day: string, latestDate: CalendarDate): CalendarDate | null {
  const monthDay = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const fullYear = year.length === 2 ? `${`20${year}-${monthDay}` <= latestDate ? 20 : 19}${year}` : year;
  if (fullYear.length !== 4 || Number(fullYear) < MIN_YEAR) return null;
  const date = `${fullYear}-${monthDay}`;
  // A day that does not exist rolls over into another one.
  return toCalendarDate(parseCalendarDate(date)) === date ? date : null;
}

function createCell(dayFirstDate: CalendarDate | null, monthFirstDate = dayFirstDate): DateCell {
  return { kind: 'complete', readings: { 'day-first': dayFirstDate, 'month-first': monthFirstDate } };
}

const INVALID_CELL = createCell(null);

function parseNumbers(numbers: readonly string[], latestDate: CalendarDate): DateCell {
  const [first = '', second = '', third = ''] = numbers;
  if (numbers.includes(APPLE_MISSING_YEAR)) return { kind: 'incomplete' };
  if (first.length === 4) return createCell(buildDate(first, second, third, latestDate));
  return createCell(buildDate(third, second, first, latestDate), buildDate(third, first, second, latestDate));
}

/** Reads a year, a spreadsheet's day number, or a date without separators. */
function parseDigits(digits: string, latestDate: CalendarDate): DateCell {
  if (/^(?:19|20)\d\d$/.test(digits)) return { kind: 'incomplete' };
  if (/^[1-5]\d{4}$/.test(digits)) return createCell(addCalendarDays(SERIAL_NUMBER_EPOCH, Number(digits)));
  const match = /^(\d\d)(\d\d)((?:19|20)\d\d)$/.exec(digits) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(digits);
  return match ? parseNumbers(match.slice(1), latestDate) : INVALID_CELL;
}

function parseNamedMonth(word: string, numbers: readonly string[], latestDate: CalendarDate): DateCell {
  const month = findMonth(word);
  const [first, second] = numbers;
  if (month === 0 || first === undefined || numbers.length > 2) return INVALID_CELL;
  if (second === undefined || numbers.includes(APPLE_MISSING_YEAR)) return { kind: 'incomplete' };
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return createCell(buildDate(year, String(month), day, latestDate));
}

/** `latestDate` decides the century of a two-digit year. */
export function parseDateCell(text: string, latestDate: CalendarDate): DateCell {
  if (text.length > MAX_DATE_LENGTH) return INVALID_CELL;
  const dateText = normalizeSearchText(text.replaceAll('-', '/')).replace(TIME_OF_DAY, '');
  // Outlook writes "0/0/00" for no date.
  if (/^[0/.]*$/.test(dateText)) return { kind: 'empty' };

  const numbers = dateText.match(/\d+/g) ?? [];
  const [word, ...otherWords] = (dateText.match(/\p{L}+/gu) ?? []).filter((item) => !IGNORED_WORDS.has(item));
  if (otherWords.length > 0) return INVALID_CELL;
  if (word !== undefined) return parseNamedMonth(word, numbers, latestDate);
  if (numbers.length === 1) return parseDigits(dateText, latestDate);
  if (numbers.length === 2 && numbers.every((digits) => digits.length <= 4)) return { kind: 'incomplete' };
  return numbers.length === 3 ? parseNumbers(numbers, latestDate) : INVALID_CELL;
}

/** True when the cell is a different real date under each order. */
export function isAmbiguous(cell: DateCell): cell is AmbiguousDateCell {
  if (cell.kind !== 'complete') return false;
  const { 'day-first': dayFirstDate, 'month-first': monthFirstDate } = cell.readings;
  return dayFirstDate !== null && monthFirstDate !== null && dayFirstDate !== monthFirstDate;
}

/** Returns the order that some cells require, or null when none does or when the cells disagree. */
export function inferDateOrder(cells: readonly DateCell[]): DateOrder | null {
  const readings = cells.flatMap((cell) => (cell.kind === 'complete' ? [cell.readings] : []));
  const needsDayFirst = readings.some((reading) => reading['day-first'] && !reading['month-first']);
  const needsMonthFirst = readings.some((reading) => reading['month-first'] && !reading['day-first']);
  if (needsDayFirst === needsMonthFirst) return null;
  return needsDayFirst ? 'day-first' : 'month-first';
}
