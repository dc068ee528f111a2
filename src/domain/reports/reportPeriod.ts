import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { parseCalendarDate, toCalendarDate, type CalendarDate, type DateRange } from '../calendarDate';
import type { DateStyle, Formatter } from '../formatter';

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'last90Days', 'thisYear'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Which sessions a report covers. */
export type ReportPeriod =
  | { kind: 'all' }
  | { kind: 'session'; sessionId: string }
  | { kind: RangePreset | 'custom'; dateRange: DateRange };

const PRESET_BOUNDS: Record<RangePreset, (today: Date) => [start: Date, end: Date]> = {
  thisMonth: (today) => [startOfMonth(today), today],
  lastMonth: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  last90Days: (today) => [subDays(today, 89), today],
  thisYear: (today) => [startOfYear(today), today],
};

export function getPresetRange(preset: RangePreset, today: CalendarDate): DateRange {
  const [start, end] = PRESET_BOUNDS[preset](parseCalendarDate(today));
  return { startDate: toCalendarDate(start), endDate: toCalendarDate(end) };
}

/** Sets one end of the range. The other end follows when the range would otherwise be reversed. */
export function setRangeBound(range: DateRange, bound: keyof DateRange, date: CalendarDate): DateRange {
  const changedRange = { ...range, [bound]: date };
  return changedRange.startDate <= changedRange.endDate ? changedRange : { startDate: date, endDate: date };
}

/** The shortest range that contains `dates`, which must not be empty. */
export function getEnclosingRange(dates: readonly CalendarDate[]): DateRange {
  return {
    startDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    endDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

/** Returns one date for a range of one day. */
export function formatDateRange(range: DateRange, formatter: Formatter, style: DateStyle): string {
  const dates = [...new Set([range.startDate, range.endDate])];
  return dates.map((date) => formatter.formatDate(parseCalendarDate(date), style)).join(' – ');
}
