import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useSettings } from '../storage/StorageContext';
import type { SyncFailure } from './CalendarReconciler';
import { useRetrySync, useSuppressFailureToast, useSyncStatus } from './CalendarSyncContext';

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  noPermission: 'Your sessions are saved. The calendar can’t be updated without access.',
  calendarMissing: 'Your calendar was removed or hidden. Show it again, or choose another.',
  diskFull: 'This phone is out of storage. Free some space, then retry.',
  unknown: 'Your sessions are saved, but some events couldn’t be updated.',
};

export function SyncStatusCard(): ReactNode {
  const { calendarSync } = useSettings();
  const isRunning = useSyncStatus('isRunning');
  const failure = useSyncStatus('failure');
  const progress = useSyncStatus('progress');
  const retrySync = useRetrySync();
  useSuppressFailureToast();

  if (progress) {
    const { completedCount, totalCount } = progress;
    return (
      <Card>
        <Text variant="secondary" weight="semibold" isTabular>
          Updating event {completedCount + 1} of {totalCount}
        </Text>
        <ProgressBar label="Calendar update" fraction={completedCount / totalCount} />
        <Text variant="caption" color="textSecondary">
          You can keep using the app.
        </Text>
      </Card>
    );
  }
  if (failure !== null) {
    return (
      <Banner
        tone="danger"
        icon={CalendarX}
        message={FAILURE_MESSAGES[failure]}
        action={<Button label="Retry" variant="plainDanger" isCompact onPress={retrySync} />}
      />
    );
  }
  if (calendarSync && isRunning)
    return <Banner tone="neutral" icon={RefreshCw} message="Checking your calendar…" />;
  if (calendarSync)
    return <Banner tone="primary" icon={CalendarCheck} message="Your calendar is up to date" />;
  return (
    <Text color="textSecondary">
      See your scheduled sessions beside the rest of your week. The app adds, moves and removes their events
      for you.
    </Text>
  );
}
