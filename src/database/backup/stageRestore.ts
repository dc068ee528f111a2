import { sql } from 'kysely';
import { createBackedUpStatus, normalizePassphrase } from '../../domain/backup';
import { runInTransaction, type Database } from '../Database';
import { deleteDatabaseFile } from '../databaseFiles';
import { generateDatabaseFile } from '../databaseLocator';
import { migrateDatabase } from '../migrateDatabase';
import type { DatabaseFile } from '../openDatabase';
import { updateSettings } from '../settings';
import { BackupError } from './BackupError';
import { verifyBackup } from './backupFormat';
import { copyTables } from './copyTables';
import type { BackupServices } from './createBackup';
import { countRows, type RowCounts } from './tableCatalog';
import { reportProgress, type TaskMonitor } from './TaskMonitor';
import { withConnection } from './withConnection';

/** The share of the task's time that verifying takes. */
const VERIFY_FRACTION = 0.2;

/** A complete database that no locator names yet. Its key exists only in this value. */
export interface StagedRestore {
  file: DatabaseFile;
  createdAt: number;
  rowCounts: RowCounts;
}

/** Checks what the schema's own constraints did not check during the copy. */
async function assertConsistentRows(database: Database): Promise<void> {
  const { rows } = await sql<{ problem: string }>`
    SELECT 'a dangling foreign key' AS problem FROM pragma_foreign_key_check
    UNION ALL SELECT 'no settings row' WHERE NOT EXISTS (SELECT 1 FROM settings)
    UNION ALL SELECT 'invalid JSON in sessions.tags' FROM sessions WHERE NOT json_valid(tags)
    UNION ALL SELECT 'invalid JSON in clinical_records.sections' FROM clinical_records WHERE NOT json_valid(sections)
    UNION ALL SELECT 'invalid JSON in drafts.content' FROM drafts WHERE NOT json_valid(content)
    LIMIT 1
  `.execute(database);
  if (rows[0]) throw new BackupError('damaged', `The backup has ${rows[0].problem}`);
}

/** Calendar and event ids from another phone could name unrelated events on this one. */
function resetDeviceState(database: Database, backupCreatedAt: number): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await updateSettings(transaction, { calendarId: null, ...createBackedUpStatus(backupCreatedAt) });
    await transaction
      .updateTable('sessions')
      .set({ calendarEventId: null, calendarEventState: null })
      .where((row) => row('calendarEventId', 'is not', null).or('calendarEventState', 'is not', null))
      .execute();
    await transaction.deleteFrom('orphaned_calendar_events').execute();
  });
}

/**
 * Builds a database with a new key from the scratch file `backupFileName`, and changes no other file.
 * Only rows cross over: the schema comes from the app's migrations, never from the untrusted file.
 */
export async function stageRestore(
  { sqlite, random }: Pick<BackupServices, 'sqlite' | 'random'>,
  backupFileName: string,
  passphrase: string,
  monitor: TaskMonitor = {},
): Promise<StagedRestore> {
  const key = normalizePassphrase(passphrase);
  reportProgress(monitor, { stage: 'verifying', fraction: 0 });
  const { createdAt, schemaVersion } = await verifyBackup(sqlite, { fileName: backupFileName, key });
  reportProgress(monitor, { stage: 'copying', fraction: VERIFY_FRACTION });
  const file = await generateDatabaseFile(random);
  try {
    return await withConnection(sqlite, file, async (database) => {
      await migrateDatabase(database, schemaVersion);
      await copyTables(database, { filePath: sqlite.getFilePath(backupFileName), key }, (fraction) =>
        reportProgress(monitor, {
          stage: 'copying',
          fraction: VERIFY_FRACTION + fraction * (1 - VERIFY_FRACTION),
        }),
      );
      await migrateDatabase(database);
      await assertConsistentRows(database);
      await resetDeviceState(database, createdAt);
      return { file, createdAt, rowCounts: await countRows(database) };
    });
  } catch (error) {
    // A failed deletion must not hide `error`, and the next launch deletes the file.
    await Promise.allSettled([deleteDatabaseFile(sqlite, file.fileName)]);
    throw error;
  }
}
