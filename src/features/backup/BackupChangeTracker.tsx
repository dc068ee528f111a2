import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useSettings } from '../storage/StorageContext';
import { useUpdateBackupStatus } from './useUpdateBackupStatus';
import { useWriteListener } from './useWriteListener';

/** Records the time of the first change after a backup, from which the reminder counts. */
export function BackupChangeTracker(): ReactNode {
  const { clock } = useServices();
  const { firstChangeSinceBackupAt } = useSettings();
  const updateBackupStatus = useUpdateBackupStatus();
  useWriteListener(() => {
    // After a failure the value stays null, so the next write tries again.
    if (firstChangeSinceBackupAt === null)
      void updateBackupStatus({ firstChangeSinceBackupAt: clock.getTime() });
  });
  return null;
}
