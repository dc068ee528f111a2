import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  listSessionsAwaitingAttendance,
  listSessionsNeedingNotes,
  type AgendaSession,
} from '../../database/agenda';
import type { Database } from '../../database/Database';
import { useCurrentTime } from '../../services/useCurrentTime';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useLock } from '../lock/LockContext';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { buildSessionItems } from './agendaItems';
import { SessionList } from './SessionList';

const PAGE_SIZE = 50;

interface PendingSessionsProps {
  title: string;
  introduction: string;
  emptyMessage: string;
  listSessions: (database: Database, limit: number, now: number) => Promise<AgendaSession[]>;
}

function PendingSessionsScreen(props: PendingSessionsProps): ReactNode {
  const { title, introduction, emptyMessage, listSessions } = props;
  const navigation = useNavigation();
  const { isLocked } = useLock();
  const now = useCurrentTime();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery(
    ['pendingSessions', title, limit, now],
    (database) => listSessions(database, limit, now),
    // The key changes every minute, which must not read patient data while the app is locked.
    { keepsPreviousData: true, enabled: !isLocked },
  );

  function renderContent(): ReactNode {
    if (!query.isSuccess) return <QueryFallback query={query} />;
    const sessions = query.data;
    if (sessions.length === 0) {
      return (
        <EmptyState icon={CircleCheck} title="All caught up" message={emptyMessage}>
          <Button label="Back to Sessions" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    return (
      <SessionList
        items={buildSessionItems(sessions)}
        now={now}
        ListHeaderComponent={
          <Text variant="secondary" color="textSecondary" style={styles.introduction}>
            {introduction}
          </Text>
        }
        onEndReached={() => sessions.length === limit && setLimit(limit + PAGE_SIZE)}
      />
    );
  }

  return (
    <Screen>
      <Header title={title} onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}

export function SessionsNeedingNotesScreen(): ReactNode {
  return (
    <PendingSessionsScreen
      title="Needs a note"
      introduction="Done sessions with no notes and no record. Tap one to write."
      emptyMessage="Every done session has a note or a record."
      listSessions={listSessionsNeedingNotes}
    />
  );
}

export function SessionsAwaitingAttendanceScreen(): ReactNode {
  return (
    <PendingSessionsScreen
      title="Done or missed?"
      introduction="These sessions are over and still marked as scheduled."
      emptyMessage="No earlier session is still marked as scheduled."
      listSessions={listSessionsAwaitingAttendance}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
