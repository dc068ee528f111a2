import { createBackupFileName, normalizePassphrase } from '../../domain/backup';
import type { Services } from '../../services/Services';
import { deleteDatabaseFile, generateFileName } from '../databaseFiles';
import { getDatabaseLocator } from '../databaseLocator';
import { migrateDatabase } from '../migrateDatabase';
import { verifyBackup, writeManifest } from './backupFormat';
import { copyTables } from './copyTables';
import type { RowCounts } from './tableCatalog';
import { reportProgress, type TaskMonitor } from './TaskMonitor';
import { withConnection } from './withConnection';

/** The share of the task's time that copying takes. */
const COPY_FRACTION = 0.8;

export type BackupServices = Pick<Services, 'sqlite' | 'secureStore' | 'random' | 'clock'>;

export interface BackupFile {
  /** A temporary file, which the caller deletes. */
  uri: string;
  fileName: string;
  createdAt: number;
  rowCounts: RowCounts;
}

/** Writes and verifies a backup of the active database, which stays open for reads and writes. */
export async function createBackup(
  { sqlite, secureStore, random, clock }: BackupServices,
  passphrase: string,
  monitor: TaskMonitor = {},
): Promise<BackupFile> {
  const { active } = await getDatabaseLocator(secureStore);
  const source = { filePath: sqlite.getFilePath(active.fileName), key: active.key };
  const scratchFile = { fileName: generateFileName(random, 'scratch'), key: normalizePassphrase(passphrase) };
  const createdAt = clock.getTime();
  try {
    const rowCounts = await withConnection(sqlite, scratchFile, async (backup) => {
      await migrateDatabase(backup);
      const copiedRowCounts = await copyTables(backup, source, (fraction) =>
        reportProgress(monitor, { stage: 'copying', fraction: fraction * COPY_FRACTION }),
      );
      await writeManifest(backup, createdAt);
      return copiedRowCounts;
    });
    reportProgress(monitor, { stage: 'verifying', fraction: COPY_FRACTION });
    await verifyBackup(sqlite, scratchFile);
    reportProgress(monitor, { stage: 'verifying', fraction: 1 });
    const fileName = createBackupFileName(createdAt);
    return { uri: await sqlite.exportFile(scratchFile.fileName, fileName), fileName, createdAt, rowCounts };
  } catch (error) {
    // A failed deletion must not hide `error`, and the next launch deletes the file.
    await Promise.allSettled([deleteDatabaseFile(sqlite, scratchFile.fileName)]);
    throw error;
  }
}
