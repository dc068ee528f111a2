import type { Settings } from '../domain/settings';
import type { Services } from '../services/Services';
import { closeDatabase } from './createDatabase';
import type { Database } from './Database';
import { isCorruptionError, NewerSchemaError } from './databaseErrors';
import { listDatabaseFileNames } from './databaseFiles';
import { generateDatabaseFile, readDatabaseLocator, writeDatabaseLocator } from './databaseLocator';
import { deleteScratchFiles, deleteUnreferencedDatabases } from './leftoverFiles';
import { openDatabase, type DatabaseFile } from './openDatabase';
import { getSettings, initializeSettings } from './settings';

export type StorageServices = Pick<Services, 'sqlite' | 'secureStore' | 'random' | 'display'>;

export type StorageFailure = 'keyUnavailable' | 'keyMissing' | 'damaged' | 'newerSchema' | 'openFailed';

export type OpenStorageResult =
  { status: 'ready'; database: Database; settings: Settings } | { status: 'failed'; failure: StorageFailure };

async function prepareNewInstall({ secureStore, random }: StorageServices): Promise<DatabaseFile> {
  // iOS keeps secure-store items after an uninstall.
  await secureStore.deleteItem('aiKey');
  const active = await generateDatabaseFile(random);
  // The key is stored first, so that no file ever exists without it.
  await writeDatabaseLocator(secureStore, { active, replaced: [] });
  return active;
}

async function locateDatabaseFile(services: StorageServices): Promise<DatabaseFile | StorageFailure> {
  const fileNames = await listDatabaseFileNames(services.sqlite, 'database');
  try {
    if (fileNames.length === 0) return await prepareNewInstall(services);
    const locator = await readDatabaseLocator(services.secureStore);
    return locator && fileNames.includes(locator.active.fileName) ? locator.active : 'keyMissing';
  } catch {
    return 'keyUnavailable';
  }
}

function classifyOpenError(error: unknown): StorageFailure {
  if (error instanceof NewerSchemaError) return 'newerSchema';
  return isCorruptionError(error) ? 'damaged' : 'openFailed';
}

/** Opens the active database, or creates it when no file exists. A failure changes no database and no key. */
export async function openStorage(services: StorageServices): Promise<OpenStorageResult> {
  // A failed cleanup must not block the launch, and the next launch tries again.
  await Promise.allSettled([deleteScratchFiles(services.sqlite)]);
  let database: Database | undefined;
  try {
    const file = await locateDatabaseFile(services);
    if (typeof file === 'string') return { status: 'failed', failure: file };
    database = await openDatabase(services.sqlite, file);
    await initializeSettings(database, services.display.getLocale().currencyCode);
    const settings = await getSettings(database);
    await Promise.allSettled([deleteUnreferencedDatabases(services)]);
    return { status: 'ready', database, settings };
  } catch (error) {
    if (database) await closeDatabase(database);
    return { status: 'failed', failure: classifyOpenError(error) };
  }
}
