import type { Database } from '../../database/Database';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useDatabase } from '../storage/StorageContext';

/** Resolves undefined after telling the user about a failure. Never rejects. */
type ExecuteRead = <Data>(readData: (database: Database) => Promise<Data>) => Promise<Data | undefined>;

/** For a read that an action needs before it can ask its question. */
export function useRead(): ExecuteRead {
  const database = useDatabase();
  const dialogs = useDialogs();
  return async (readData) => {
    try {
      return await readData(database);
    } catch {
      await dialogs.showMessage({
        title: 'Couldn’t read your sessions',
        message: 'Nothing was changed or lost. Please try again.',
      });
      return undefined;
    }
  };
}
