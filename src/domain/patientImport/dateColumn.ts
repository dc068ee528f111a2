import type { CalendarDate } from '../calendarDate';
import { inferDateOrder, isAmbiguous, parseDateCell, type DateCell, type DateOrder } from './dateCell';

/** A value of the file that only the user can interpret. */
export interface DateQuestion {
  text: string;
  readings: Record<DateOrder, CalendarDate>;
}

export type DateResult =
  { status: 'valid'; date: CalendarDate | null } | { status: 'incomplete' | 'ambiguous' | 'invalid' };

export interface DateColumn {
  /** One for each input text. */
  results: DateResult[];
  /** Set when the column's own values do not settle the order, also after the user has answered. */
  question: DateQuestion | null;
}

function resolveCell(cell: DateCell, order: DateOrder | null): DateResult {
  if (cell.kind === 'empty') return { status: 'valid', date: null };
  if (cell.kind === 'incomplete') return { status: 'incomplete' };
  if (order === null && isAmbiguous(cell)) return { status: 'ambiguous' };
  const date = order ? cell.readings[order] : (cell.readings['day-first'] ?? cell.readings['month-first']);
  return date === null ? { status: 'invalid' } : { status: 'valid', date };
}

/** Reads a format such as "(dd/mm/yyyy)". */
function findHeaderOrder(header: string): DateOrder | null {
  if (/\bdd\W?mm/i.test(header)) return 'day-first';
  return /\bmm\W?dd\W?[ya]/i.test(header) ? 'month-first' : null;
}

interface DateColumnOptions {
  header: string;
  /** Decides the century of a two-digit year. */
  latestDate: CalendarDate;
  /** Applies only when the values and the header leave the order open. */
  chosenOrder: DateOrder | null;
}

export function readDateColumn(
  texts: readonly string[],
  { header, latestDate, chosenOrder }: DateColumnOptions,
): DateColumn {
  const cells = texts.map((text) => parseDateCell(text, latestDate));
  const inferredOrder = inferDateOrder(cells) ?? findHeaderOrder(header);
  const questionCell = inferredOrder === null ? cells.find(isAmbiguous) : undefined;
  const question = questionCell
    ? { text: texts[cells.indexOf(questionCell)] ?? '', readings: questionCell.readings }
    : null;
  const order = question ? chosenOrder : inferredOrder;
  return { results: cells.map((cell) => resolveCell(cell, order)), question };
}
