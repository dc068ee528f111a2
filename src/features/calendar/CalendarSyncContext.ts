import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../../services/useRequiredContext';
import type { CalendarReconciler, SyncStatus } from './CalendarReconciler';

export const CalendarSyncContext = createContext<CalendarReconciler | null>(null);
CalendarSyncContext.displayName = 'CalendarSyncContext';

/** Re-renders only when the named field changes, because `progress` changes with every event. */
export function useSyncStatus<Name extends keyof SyncStatus>(name: Name): SyncStatus[Name] {
  const reconciler = useRequiredContext(CalendarSyncContext);
  return useSyncExternalStore(reconciler.statusEvents.subscribe, () => reconciler.getStatus()[name]);
}

export function useRetrySync(): () => void {
  const reconciler = useRequiredContext(CalendarSyncContext);
  return () => void reconciler.retrySync();
}
