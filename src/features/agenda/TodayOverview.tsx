import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import type { AgendaOverview } from '../../database/agenda';
import { formatCount } from '../../domain/text';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Layout';
import { CalendarFailureBanner } from '../calendar/CalendarFailureBanner';
import { UnpaidSessionsBanner } from '../fees/UnpaidSessionsBanner';
import { UpNextCard } from './UpNextCard';

/** The next session and the open work, above today's sessions. */
export function TodayOverview({ overview, now }: { overview: AgendaOverview; now: number }): ReactNode {
  const navigation = useNavigation();
  const { nextSession, needsNoteCount, awaitingAttendanceCount } = overview;
  return (
    <Column gap="sm">
      {nextSession && <UpNextCard session={nextSession} now={now} />}
      <CalendarFailureBanner />
      {awaitingAttendanceCount > 0 && (
        <Banner
          tone="info"
          icon={CalendarClock}
          message={`${formatCount(awaitingAttendanceCount, 'earlier session')}: done or missed?`}
          onPress={() => navigation.navigate('SessionsAwaitingAttendance')}
        />
      )}
      {needsNoteCount > 0 && (
        <Banner
          tone="warning"
          icon={NotebookPen}
          message={`${formatCount(needsNoteCount, 'session still needs', 'sessions still need')} a note`}
          onPress={() => navigation.navigate('SessionsNeedingNotes')}
        />
      )}
      <UnpaidSessionsBanner />
    </Column>
  );
}
