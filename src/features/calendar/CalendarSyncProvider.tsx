import { useEffect, useEffectEvent, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppStatusChange } from '../../services/useAppStatusChange';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useLock } from '../lock/LockContext';
import { useDatabase, useSettings, useStorage } from '../storage/StorageContext';
import { CalendarReconciler } from './CalendarReconciler';
import { CalendarRestoreOffer } from './CalendarRestoreOffer';
import { CalendarSyncContext, useRetrySync, useSyncStatus } from './CalendarSyncContext';

function SyncFailureToast({ isSuppressed }: { isSuppressed: boolean }): ReactNode {
  const failure = useSyncStatus('failure');
  const retrySync = useRetrySync();
  const { calendarSync } = useSettings();
  const showToast = useToast();

  const reportFailure = useEffectEvent(() => {
    if (isSuppressed || !calendarSync) return;
    showToast({
      message: 'Sessions are saved, but the calendar wasn’t updated',
      action: { label: 'Retry', onPress: retrySync },
    });
  });
  useEffect(() => {
    if (failure !== null) reportFailure();
  }, [failure]);
  return null;
}

/** Runs calendar sync for one open database: after each write, at launch and on each return to the app. */
export function CalendarSyncProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const { writeEvents, refreshData } = useStorage();
  const { isLocked } = useLock();
  const [reconciler] = useState(() => new CalendarReconciler(database, services, refreshData));
  const [isToastSuppressed, setIsToastSuppressed] = useState(false);
  const contextValue = useMemo(() => ({ reconciler, setIsToastSuppressed }), [reconciler]);
  const [foregroundCount, setForegroundCount] = useState(0);
  useAppStatusChange((status) => {
    if (status === 'active') setForegroundCount((count) => count + 1);
  });

  useEffect(() => {
    reconciler.start();
    const unsubscribe = writeEvents.subscribe(() => void reconciler.syncChanges());
    return () => {
      unsubscribe();
      void reconciler.stop();
    };
  }, [reconciler, writeEvents]);

  // Waits for the unlock, so that a locked app reads no patient data and a failure is seen.
  useEffect(() => {
    if (!isLocked) void reconciler.syncAndVerify();
  }, [reconciler, foregroundCount, isLocked]);

  return (
    <CalendarSyncContext value={contextValue}>
      <SyncFailureToast isSuppressed={isToastSuppressed} />
      <CalendarRestoreOffer />
      {children}
    </CalendarSyncContext>
  );
}
