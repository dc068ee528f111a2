import { createContext, useEffect, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../../services/useRequiredContext';
import type { CalendarReconciler, SyncStatus } from './CalendarReconciler';

interface CalendarSync {
  reconciler: CalendarReconciler;
  setIsToastSuppressed(isSuppressed: boolean): void;
}

export const CalendarSyncContext = createContext<CalendarSync | null>(null);
CalendarSyncContext.displayName = 'CalendarSyncContext';

/** Re-renders only when the named field changes, because `progress` changes with every event. */
export function useSyncStatus<Name extends keyof SyncStatus>(name: Name): SyncStatus[Name] {
  const { reconciler } = useRequiredContext(CalendarSyncContext);
  return useSyncExternalStore(reconciler.statusEvents.subscribe, () => reconciler.getStatus()[name]);
}

export function useRetrySync(): () => void {
  const { reconciler } = useRequiredContext(CalendarSyncContext);
  return () => void reconciler.retrySync();
}

/** For a component that shows the failure itself. */
export function useSuppressFailureToast(): void {
  const { setIsToastSuppressed } = useRequiredContext(CalendarSyncContext);
  useEffect(() => {
    setIsToastSuppressed(true);
    return () => setIsToastSuppressed(false);
  }, [setIsToastSuppressed]);
}
