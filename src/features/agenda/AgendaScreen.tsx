import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactNode } from 'react';
import {
  getAgendaOverview,
  listAgendaSessions,
  type AgendaOverview,
  type AgendaSession,
} from '../../database/agenda';
import { getAgendaRange, groupByDate, suggestSessionStart } from '../../domain/agenda';
import { parseCalendarDate, toCalendarDate, toTimeRange, type CalendarDate } from '../../domain/calendarDate';
import { useCurrentTime } from '../../services/useCurrentTime';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useFormatter } from '../../ui/FormatterProvider';
import { TabHeader } from '../../ui/Header';
import type { ListHandle } from '../../ui/List';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { useLock } from '../lock/LockContext';
import { usePatientPicker } from '../patients/usePatientPicker';
import { useBeginSession } from '../sessions/useBeginSession';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { buildAgendaItems, type AgendaItem } from './agendaItems';
import { SessionList } from './SessionList';
import { TodayOverview } from './TodayOverview';
import { useSelectedDate } from './useSelectedDate';
import { WeekStrip } from './WeekStrip';

/** `date` is the day that the rows were loaded for, which trails the selected day during a load. */
interface Agenda {
  date: CalendarDate;
  sessions: AgendaSession[];
  overview: AgendaOverview;
}

interface AgendaListProps {
  agenda: Agenda;
  now: number;
  onAddSession: () => void;
}

function AgendaList({ agenda: { date, sessions, overview }, now, onAddSession }: AgendaListProps): ReactNode {
  const formatter = useFormatter();
  const listRef = useRef<ListHandle<AgendaItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [date]);

  const items = buildAgendaItems(sessions, date, now);
  const [firstDay, lastDay] = [date, getAgendaRange(date).endDate].map((day) =>
    formatter.formatDate(parseCalendarDate(day), 'monthDay'),
  );
  return (
    <SessionList
      ref={listRef}
      items={items.some((item) => item.kind === 'session') ? items : []}
      now={now}
      ListHeaderComponent={
        date === toCalendarDate(now) ? <TodayOverview overview={overview} now={now} /> : null
      }
      ListEmptyComponent={
        <EmptyState
          isInline
          icon={CalendarDays}
          title="No sessions"
          message={`Nothing is booked from ${firstDay} to ${lastDay}.`}
        >
          <Button label="Add session" icon={Plus} onPress={onAddSession} />
        </EmptyState>
      }
    />
  );
}

export function AgendaScreen(): ReactNode {
  const beginSession = useBeginSession();
  const pickPatient = usePatientPicker();
  const { isLocked } = useLock();
  const now = useCurrentTime();
  const today = toCalendarDate(now);
  const [selectedDate, selectDate] = useSelectedDate(today);

  const range = toTimeRange(getAgendaRange(selectedDate));
  const query = useDatabaseQuery<Agenda>(
    ['agenda', selectedDate, range, now],
    async (database) => ({
      date: selectedDate,
      sessions: await listAgendaSessions(database, range),
      overview: await getAgendaOverview(database, now),
    }),
    // The key changes every minute, which must not read patient data while the app is locked.
    { keepsPreviousData: true, enabled: !isLocked },
  );
  const bookedSessionsByDate = groupByDate(
    query.data?.sessions.filter((session) => session.status !== 'cancelled') ?? [],
  );

  async function addSession(): Promise<void> {
    const patient = await pickPatient({ title: 'New session for' });
    if (!patient) return;
    // For today the editor starts at the current time, which suits a session that has just ended.
    const startsAt =
      selectedDate === today
        ? undefined
        : suggestSessionStart(selectedDate, bookedSessionsByDate.get(selectedDate) ?? []);
    await beginSession(patient.id, startsAt);
  }

  return (
    <Screen>
      <TabHeader
        title="Sessions"
        accessory={
          selectedDate !== today && <Button label="Today" variant="plain" onPress={() => selectDate(today)} />
        }
        addAction={{ label: 'New session', onPress: addSession }}
      />
      <WeekStrip
        selectedDate={selectedDate}
        today={today}
        countSessions={(date) => bookedSessionsByDate.get(date)?.length ?? 0}
        onSelect={selectDate}
      />
      {query.isSuccess ? (
        <AgendaList agenda={query.data} now={now} onAddSession={addSession} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
