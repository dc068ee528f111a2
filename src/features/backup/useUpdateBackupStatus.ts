import { updateSettings } from '../../database/settings';
import type { BackupStatus } from '../../domain/backup';
import { useDatabase, useStorage } from '../storage/StorageContext';

/** Bypasses `useWrite`, whose event would count this bookkeeping as a change. Resolves false on failure. */
export function useUpdateBackupStatus(): (changes: Partial<BackupStatus>) => Promise<boolean> {
  const database = useDatabase();
  const { refreshData } = useStorage();
  return async (changes) => {
    try {
      await updateSettings(database, changes);
      await refreshData();
      return true;
    } catch {
      return false;
    }
  };
}
