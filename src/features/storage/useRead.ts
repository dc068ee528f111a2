import type { Database } from '../../database/Database';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useDatabase } from './StorageContext';

/** Resolves null after telling the user about a failure. Never rejects. */
export type ExecuteRead = <Data extends object>(
  readData: (database: Database) => Promise<Data>,
) => Promise<Data | null>;

/** For a read that a press needs, such as the counts in a confirmation. Screens use `useDatabaseQuery`. */
export function useRead(): ExecuteRead {
  const database = useDatabase();
  const dialogs = useDialogs();
  return async (readData) => {
    try {
      return await readData(database);
    } catch {
      void dialogs.showMessage({
        title: 'Couldn’t load this',
        message: 'Nothing was changed or lost. Please try again.',
      });
      return null;
    }
  };
}
