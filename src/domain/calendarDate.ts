import { addDays } from 'date-fns/addDays';

/** A day without a time zone, as `YYYY-MM-DD`. Values sort chronologically as strings. */
export type CalendarDate = string;

/** A range of local days that includes both ends. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** A range of epoch milliseconds that includes `startsAt` and excludes `endsAt`. */
export interface TimeRange {
  startsAt: number;
  endsAt: number;
}

export const MINUTE_MS = 60_000;

export function toCalendarDate(instant: Date | number): CalendarDate {
  const date = new Date(instant);
  const year = String(date.getFullYear()).padStart(4, '0');
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Returns the start of the local day. `new Date(calendarDate)` would return midnight UTC. */
export function parseCalendarDate(calendarDate: CalendarDate): Date {
  const [year = NaN, month = NaN, day = NaN] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day);
}

export function addCalendarDays(calendarDate: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

export function toTimeRange({ startDate, endDate }: DateRange): TimeRange {
  return {
    startsAt: parseCalendarDate(startDate).getTime(),
    endsAt: parseCalendarDate(addCalendarDays(endDate, 1)).getTime(),
  };
}

/** Moves `instant` to `calendarDate` and keeps its local time of day. */
export function setCalendarDate(instant: number, calendarDate: CalendarDate): number {
  const day = parseCalendarDate(calendarDate);
  return new Date(instant).setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
}

/** Gives `instant` the local hour and minute of `time` and keeps its day. */
export function setTimeOfDay(instant: number, time: Date): number {
  return new Date(instant).setHours(time.getHours(), time.getMinutes(), 0, 0);
}

export function calculateAge(birthDate: CalendarDate, today: CalendarDate): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference;
}
