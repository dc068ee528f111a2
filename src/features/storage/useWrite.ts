import type { Database } from '../../database/Database';
import { isDiskFullError } from '../../database/databaseErrors';
import { useServices } from '../../services/ServicesContext';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useDatabase, useStorage } from './StorageContext';

export type WriteOperation = (database: Database, now: number) => Promise<unknown>;

/** Resolves false after telling the user about a failure. Never rejects. */
export type ExecuteWrite = (
  operation: WriteOperation,
  options?: { failureTitle?: string },
) => Promise<boolean>;

export function describeWriteFailure(error: unknown): string {
  return isDiskFullError(error)
    ? 'This phone is out of storage. Nothing was lost. Free some space, then try again.'
    : 'Nothing was changed or lost. Please try again.';
}

/** The path of every write except a draft: it reports failure, and refreshes the screens on success. */
export function useWrite(): ExecuteWrite {
  const database = useDatabase();
  const { refreshData, writeEvents } = useStorage();
  const { clock } = useServices();
  const dialogs = useDialogs();

  return async (operation, { failureTitle = 'Couldn’t save' } = {}) => {
    try {
      await operation(database, clock.getTime());
    } catch (error) {
      void dialogs.showMessage({ title: failureTitle, message: describeWriteFailure(error) });
      return false;
    }
    await refreshData();
    writeEvents.emit();
    return true;
  };
}
