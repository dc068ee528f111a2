import type { Services } from '../services/Services';
import type { SqliteService } from '../services/SqliteService';
import { deleteDatabaseFile, listDatabaseFileNames } from './databaseFiles';
import { getDatabaseLocator, isFileReferenced } from './databaseLocator';

export async function deleteScratchFiles(sqlite: SqliteService): Promise<void> {
  for (const fileName of await listDatabaseFileNames(sqlite, 'scratch'))
    await deleteDatabaseFile(sqlite, fileName);
}

/**
 * Deletes what an interrupted restore or discard left. Call it only after the active database has opened:
 * until then the locator may be stale, and an unreferenced file may be the user's only data.
 */
export async function deleteUnreferencedDatabases({
  sqlite,
  secureStore,
}: Pick<Services, 'sqlite' | 'secureStore'>): Promise<void> {
  const locator = await getDatabaseLocator(secureStore);
  for (const fileName of await listDatabaseFileNames(sqlite, 'database')) {
    if (!isFileReferenced(locator, fileName)) await deleteDatabaseFile(sqlite, fileName);
  }
}
