import type { Settings } from '../domain/settings';
import type { Services } from '../services/Services';
import { closeDatabase } from './createDatabase';
import type { Database } from './Database';
import { isCorruptionError, MissingSchemaError, NewerSchemaError } from './databaseErrors';
import { listDatabaseFileNames } from './databaseFiles';
import {
  generateDatabaseFile,
  readDatabaseLocator,
  writeDatabaseLocator,
  type DatabaseLocator,
} from './databaseLocator';
import { deleteScratchFiles, deleteUnreferencedDatabases } from './leftoverFiles';
import { openDatabase } from './openDatabase';
import { getSettings, initializeSettings } from './settings';

export type StorageServices = Pick<Services, 'sqlite' | 'secureStore' | 'random' | 'display'>;

export type StorageFailure = 'keyUnavailable' | 'keyMissing' | 'damaged' | 'newerSchema' | 'openFailed';

export type OpenStorageResult =
  { status: 'ready'; database: Database; settings: Settings } | { status: 'failed'; failure: StorageFailure };

async function prepareNewInstall({ secureStore, random }: StorageServices): Promise<DatabaseLocator> {
  // iOS keeps secure-store items after an uninstall.
  await secureStore.deleteItem('aiKey');
  const locator = { active: await generateDatabaseFile(random), replaced: [], isSchemaPending: true };
  // The key is stored first, so that no file ever exists without it.
  await writeDatabaseLocator(secureStore, locator);
  return locator;
}

async function locateDatabase(services: StorageServices): Promise<DatabaseLocator | StorageFailure> {
  const fileNames = await listDatabaseFileNames(services.sqlite, 'database');
  try {
    if (fileNames.length === 0) return await prepareNewInstall(services);
    const locator = await readDatabaseLocator(services.secureStore);
    return locator && fileNames.includes(locator.active.fileName) ? locator : 'keyMissing';
  } catch {
    return 'keyUnavailable';
  }
}

function classifyOpenError(error: unknown): StorageFailure {
  if (error instanceof NewerSchemaError) return 'newerSchema';
  return error instanceof MissingSchemaError || isCorruptionError(error) ? 'damaged' : 'openFailed';
}

/** Opens the active database, or creates it when no file exists. A failure changes no database and no key. */
export async function openStorage(services: StorageServices): Promise<OpenStorageResult> {
  // A failed cleanup must not block the launch, and the next launch tries again.
  await Promise.allSettled([deleteScratchFiles(services.sqlite)]);
  let database: Database | undefined;
  try {
    const locator = await locateDatabase(services);
    if (typeof locator === 'string') return { status: 'failed', failure: locator };
    const { active, replaced, isSchemaPending = false } = locator;
    database = await openDatabase(services.sqlite, active, { canCreateSchema: isSchemaPending });
    if (isSchemaPending) await writeDatabaseLocator(services.secureStore, { active, replaced });
    await initializeSettings(database, services.display.getLocale().currencyCode);
    const settings = await getSettings(database);
    await Promise.allSettled([deleteUnreferencedDatabases(services)]);
    return { status: 'ready', database, settings };
  } catch (error) {
    if (database) await closeDatabase(database);
    return { status: 'failed', failure: classifyOpenError(error) };
  }
}
