import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseCalendarDate, setTimeOfDay, toCalendarDate, type CalendarDate } from './calendarDate';

export const REPEAT_INTERVALS_WEEKS = [1, 2, 4] as const;
export type IntervalWeeks = (typeof REPEAT_INTERVALS_WEEKS)[number];

export const INTERVAL_LABELS: Record<IntervalWeeks, string> = {
  1: 'Weekly',
  2: 'Every 2 weeks',
  4: 'Every 4 weeks',
};

/** Whether a change to one occurrence also applies to the later ones of its series. */
export type ChangeScope = 'single' | 'following';

const MIN_OCCURRENCE_COUNT = 2;
const WEEKS_PER_YEAR = 52;
export const EXTENSION_WEEK_COUNT = 12;
const NEAR_END_WEEK_COUNT = 4;

export interface Recurrence {
  intervalWeeks: IntervalWeeks;
  /** Includes the first session. */
  occurrenceCount: number;
}

/** The repeat fields of a new session as typed. */
export interface RepeatFormValues {
  /** Null for a session that does not repeat. */
  repeatWeeks: IntervalWeeks | null;
  repeatCount: string;
  /** Takes the place of `repeatCount` unless it is null. */
  repeatUntil: CalendarDate | null;
}

export const DEFAULT_REPEAT_VALUES: RepeatFormValues = {
  repeatWeeks: null,
  repeatCount: '12',
  repeatUntil: null,
};

/** `error` is text for the user. */
export type RecurrenceResult = { recurrence: Recurrence | null } | { error: string };

// Adding weeks to the anchor, not to the previous result, keeps a time that one week skips from drifting.
function getOccurrenceStart(anchorStartsAt: number, intervalWeeks: IntervalWeeks, index: number): number {
  return addWeeks(anchorStartsAt, index * intervalWeeks).getTime();
}

/** The number of intervals between the local days of two instants, which can be fractional. */
function countIntervals(from: number, to: number | Date, intervalWeeks: IntervalWeeks): number {
  return differenceInCalendarDays(to, from) / (7 * intervalWeeks);
}

export function getLatestRepeatDate(firstStartsAt: number): Date {
  return addYears(firstStartsAt, 1);
}

export function parseRecurrence(firstStartsAt: number, values: RepeatFormValues): RecurrenceResult {
  const { repeatWeeks: intervalWeeks, repeatCount, repeatUntil } = values;
  if (intervalWeeks === null) return { recurrence: null };

  if (repeatUntil === null) {
    const maxCount = WEEKS_PER_YEAR / intervalWeeks + 1;
    const occurrenceCount = /^\d+$/.test(repeatCount.trim()) ? Number(repeatCount) : 0;
    return occurrenceCount >= MIN_OCCURRENCE_COUNT && occurrenceCount <= maxCount
      ? { recurrence: { intervalWeeks, occurrenceCount } }
      : { error: `Enter ${MIN_OCCURRENCE_COUNT} to ${maxCount} sessions, which is up to a year.` };
  }

  if (repeatUntil > toCalendarDate(getLatestRepeatDate(firstStartsAt)))
    return { error: 'Choose a date up to a year after the first session.' };
  const intervalCount = countIntervals(firstStartsAt, parseCalendarDate(repeatUntil), intervalWeeks);
  return intervalCount >= 1
    ? { recurrence: { intervalWeeks, occurrenceCount: Math.floor(intervalCount) + 1 } }
    : { error: 'Choose a later date, so that there are at least 2 sessions.' };
}

/** Returns the starts of the occurrences after the first, all at its local time. */
export function listRepeatStarts(firstStartsAt: number, recurrence: Recurrence): number[] {
  return Array.from({ length: recurrence.occurrenceCount - 1 }, (_, index) =>
    getOccurrenceStart(firstStartsAt, recurrence.intervalWeeks, index + 1),
  );
}

/**
 * Moves `occurrences`, which are in date order, along with an earlier one that moves from `oldStartsAt`.
 * A new time keeps their days. A new day puts all of them on that weekday and keeps the gaps between them.
 */
export function rescheduleOccurrences<Occurrence extends { startsAt: number }>(
  occurrences: readonly Occurrence[],
  { oldStartsAt, newStartsAt }: { oldStartsAt: number; newStartsAt: number },
  intervalWeeks: IntervalWeeks,
): Occurrence[] {
  if (newStartsAt === oldStartsAt) return [...occurrences];
  if (toCalendarDate(newStartsAt) === toCalendarDate(oldStartsAt)) {
    const time = new Date(newStartsAt);
    return occurrences.map((occurrence) => ({
      ...occurrence,
      startsAt: setTimeOfDay(occurrence.startsAt, time),
    }));
  }
  let index = 0;
  return occurrences.map((occurrence) => {
    // An occurrence that was moved on its own can round to the index of its neighbor.
    index = Math.max(index + 1, Math.round(countIntervals(oldStartsAt, occurrence.startsAt, intervalWeeks)));
    return { ...occurrence, startsAt: getOccurrenceStart(newStartsAt, intervalWeeks, index) };
  });
}

/** True from four weeks before the last occurrence until four weeks after it. */
export function isNearEnd(lastStartsAt: number, now: number): boolean {
  return Math.abs(differenceInCalendarDays(lastStartsAt, now)) <= NEAR_END_WEEK_COUNT * 7;
}

function hasSameWeekdayAndTime(firstInstant: number, secondInstant: number): boolean {
  const [first, second] = [new Date(firstInstant), new Date(secondInstant)];
  return (
    first.getDay() === second.getDay() &&
    first.getHours() === second.getHours() &&
    first.getMinutes() === second.getMinutes()
  );
}

/**
 * Picks the occurrence that shows a series' usual weekday and time: the newest that agrees with an older one,
 * so that a session moved on its own is not copied.
 */
export function findRegularOccurrence<Occurrence extends { startsAt: number }>(
  newestFirst: readonly Occurrence[],
): Occurrence | undefined {
  return newestFirst.find((occurrence, index) =>
    newestFirst.slice(index + 1).some((older) => hasSameWeekdayAndTime(older.startsAt, occurrence.startsAt)),
  );
}

/** Returns twelve more weeks of starts, all after both `lastStartsAt` and `now`. */
export function listExtensionStarts(
  series: { regularStartsAt: number; lastStartsAt: number; intervalWeeks: IntervalWeeks },
  now: number,
): number[] {
  const { regularStartsAt, lastStartsAt, intervalWeeks } = series;
  let firstIndex = Math.round(countIntervals(regularStartsAt, lastStartsAt, intervalWeeks)) + 1;
  while (getOccurrenceStart(regularStartsAt, intervalWeeks, firstIndex) <= now) firstIndex++;
  return Array.from({ length: EXTENSION_WEEK_COUNT / intervalWeeks }, (_, index) =>
    getOccurrenceStart(regularStartsAt, intervalWeeks, firstIndex + index),
  );
}
