import type { AgendaSession } from '../../database/agenda';
import { groupByDate } from '../../domain/agenda';
import { toCalendarDate, type CalendarDate } from '../../domain/calendarDate';

/** A row of a session list. */
export type AgendaItem = { key: string } & (
  | { kind: 'dayHeading'; date: CalendarDate }
  | { kind: 'session'; session: AgendaSession; isFirst: boolean; isLast: boolean }
  | { kind: 'emptyDay' }
  | { kind: 'recentHeading' }
);

function buildDayItems([date, sessions]: [CalendarDate, AgendaSession[]]): AgendaItem[] {
  return [
    { kind: 'dayHeading', key: date, date },
    ...sessions.map((session, index): AgendaItem => {
      const position = { isFirst: index === 0, isLast: index === sessions.length - 1 };
      return { kind: 'session', key: session.id, session, ...position };
    }),
  ];
}

/** Puts a heading before each day of `sessions`. */
export function buildSessionItems(sessions: readonly AgendaSession[]): AgendaItem[] {
  return [...groupByDate(sessions)].flatMap(buildDayItems);
}

/** Lists `selectedDate`, even when it is empty, and the days after it. Today is followed by the recent days. */
export function buildAgendaItems(
  sessions: readonly AgendaSession[],
  selectedDate: CalendarDate,
  now: number,
): AgendaItem[] {
  const sessionsByDate = groupByDate(sessions);
  const days = [...sessionsByDate];
  const items = days.filter(([date]) => date >= selectedDate).flatMap(buildDayItems);
  if (!sessionsByDate.has(selectedDate))
    items.unshift(...buildDayItems([selectedDate, []]), { kind: 'emptyDay', key: 'emptyDay' });

  const recentDays = days.filter(([date]) => date < selectedDate).reverse();
  if (selectedDate === toCalendarDate(now) && recentDays.length > 0)
    items.push({ kind: 'recentHeading', key: 'recentHeading' }, ...recentDays.flatMap(buildDayItems));
  return items;
}
