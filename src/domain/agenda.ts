import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { startOfWeek } from 'date-fns/startOfWeek';
import {
  addCalendarDays,
  MINUTE_MS,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
  type DateRange,
} from './calendarDate';
import type { Formatter, LocalePreferences } from './formatter';
import { getSessionEnd, type TimeSlot } from './session';

export const DAYS_PER_WEEK = 7;
const FIRST_SESSION_HOUR = 9;
const MINUTES_PER_HOUR = 60;

/** The week before `selectedDate` and the week from it, which together contain its calendar week. */
export function getAgendaRange(selectedDate: CalendarDate): DateRange {
  return {
    startDate: addCalendarDays(selectedDate, -DAYS_PER_WEEK),
    endDate: addCalendarDays(selectedDate, DAYS_PER_WEEK - 1),
  };
}

export function listWeekDates(
  date: CalendarDate,
  firstWeekday: LocalePreferences['firstWeekday'],
): CalendarDate[] {
  const firstDate = toCalendarDate(startOfWeek(parseCalendarDate(date), { weekStartsOn: firstWeekday }));
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addCalendarDays(firstDate, dayIndex));
}

/** Keeps the order of `sessions`, for the days and within each day. */
export function groupByDate<Item extends { startsAt: number }>(
  sessions: readonly Item[],
): Map<CalendarDate, Item[]> {
  const sessionsByDate = new Map<CalendarDate, Item[]>();
  for (const session of sessions) {
    const date = toCalendarDate(session.startsAt);
    sessionsByDate.set(date, [...(sessionsByDate.get(date) ?? []), session]);
  }
  return sessionsByDate;
}

/** Returns the first full hour after the day's last session, or 09:00 if that day has none or no hour left. */
export function suggestSessionStart(date: CalendarDate, daySessions: readonly TimeSlot[]): number {
  const defaultStartsAt = parseCalendarDate(date).setHours(FIRST_SESSION_HOUR);
  if (daySessions.length === 0) return defaultStartsAt;
  const nextHour = roundToNearestHours(Math.max(...daySessions.map(getSessionEnd)), {
    roundingMethod: 'ceil',
  });
  return toCalendarDate(nextHour) === date ? nextHour.getTime() : defaultStartsAt;
}

/** Returns "Today, January 12", "Friday, January 15", or the date with its year outside the current one. */
export function formatDayHeading(date: CalendarDate, now: number, formatter: Formatter): string {
  const day = parseCalendarDate(date);
  const isAdjacent = Math.abs(differenceInCalendarDays(day, now)) <= 1;
  const dayName = isAdjacent ? formatter.formatRelativeDate(day, now) : formatter.formatDate(day, 'weekday');
  const isCurrentYear = day.getFullYear() === new Date(now).getFullYear();
  const heading = `${dayName}, ${formatter.formatDate(day, isCurrentYear ? 'longMonthDay' : 'long')}`;
  return heading.charAt(0).toUpperCase() + heading.slice(1);
}

/** Returns "Now · 20 min left", "Up next · in 25 min" or "Up next · tomorrow". */
export function formatUpNextLabel(session: TimeSlot, now: number, formatter: Formatter): string {
  const countMinutesUntil = (instant: number): number => Math.ceil((instant - now) / MINUTE_MS);
  if (session.startsAt <= now) return `Now · ${countMinutesUntil(getSessionEnd(session))} min left`;
  const minuteCount = countMinutesUntil(session.startsAt);
  return minuteCount <= MINUTES_PER_HOUR
    ? `Up next · in ${minuteCount} min`
    : `Up next · ${formatter.formatRelativeDate(session.startsAt, now)}`;
}

export function formatSessionTimes(session: TimeSlot, formatter: Formatter): string {
  return `${formatter.formatTime(session.startsAt)}–${formatter.formatTime(getSessionEnd(session))}`;
}
