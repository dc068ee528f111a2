import type { Settings } from '../../domain/settings';
import { findHost } from '../../domain/structuring/aiConnection';
import type { SqliteService } from '../../services/SqliteService';
import { listDatabaseFileNames } from '../databaseFiles';
import {
  readDatabaseLocator,
  writeDatabaseLocator,
  type DatabaseLocator,
  type ReplacedDatabase,
} from '../databaseLocator';
import { readSchemaVersion } from '../migrateDatabase';
import type { DatabaseFile } from '../openDatabase';
import { getSettings } from '../settings';
import type { BackupServices } from './createBackup';
import { countRows, hasUserContent, type RowCounts } from './tableCatalog';
import { withConnection } from './withConnection';

interface DatabaseSummary {
  settings: Settings;
  rowCounts: RowCounts;
}

async function readSummary(sqlite: SqliteService, file: DatabaseFile): Promise<DatabaseSummary> {
  // Opening an absent file would create it.
  if (!(await sqlite.listFileNames()).includes(file.fileName))
    throw new Error(`Database file ${file.fileName} is absent`);
  return withConnection(sqlite, file, async (database) => {
    await readSchemaVersion(database);
    return { settings: await getSettings(database), rowCounts: await countRows(database) };
  });
}

function hasSameAiEndpoint(first: Settings, second: Settings): boolean {
  return first.aiProvider === second.aiProvider && findHost(first.aiBaseUrl) === findHost(second.aiBaseUrl);
}

/** Describes a file that is about to be out of use. Returns nothing for an empty database. */
function describeReplacedFile(
  fileName: string,
  locator: DatabaseLocator | null,
  activeSummary: DatabaseSummary | null,
  replacedAt: number,
): ReplacedDatabase[] {
  if (fileName !== locator?.active.fileName) {
    const earlierEntry = locator?.replaced.find((entry) => entry.fileName === fileName);
    if (earlierEntry) return [earlierEntry];
    // Beside a readable database such a file is a leftover. Otherwise it may be the user's only data.
    return activeSummary ? [] : [{ fileName, key: null, replacedAt, patientCount: null }];
  }
  if (activeSummary && !hasUserContent(activeSummary.rowCounts)) return [];
  return [{ ...locator.active, replacedAt, patientCount: activeSummary?.rowCounts.patients ?? null }];
}

/**
 * Makes `file` the active database and keeps the previous one as replaced data. Call it with storage closed.
 * The locator write is the one atomic step: before it the old data is active, and after it the new data.
 */
export async function switchDatabase(
  { sqlite, secureStore, clock }: Omit<BackupServices, 'random'>,
  file: DatabaseFile,
): Promise<void> {
  const nextSummary = await readSummary(sqlite, file);
  // This rejects while the secure store is unavailable, so a key that still exists is never overwritten.
  const locator = await readDatabaseLocator(secureStore);
  // On the recovery screen the active database is unreadable.
  const activeSummary = locator && (await readSummary(sqlite, locator.active).catch(() => null));
  const replaced = (await listDatabaseFileNames(sqlite, 'database'))
    .filter((fileName) => fileName !== file.fileName)
    .flatMap((fileName) => describeReplacedFile(fileName, locator, activeSummary, clock.getTime()));

  // First, so that no interruption leaves the AI key beside another server's address.
  if (!activeSummary || !hasSameAiEndpoint(activeSummary.settings, nextSummary.settings))
    await secureStore.deleteItem('aiKey');
  await writeDatabaseLocator(secureStore, { active: file, replaced });
}
