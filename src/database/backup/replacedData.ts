import type { SecureStoreService } from '../../services/SecureStoreService';
import type { Services } from '../../services/Services';
import { deleteDatabaseFile } from '../databaseFiles';
import {
  getDatabaseLocator,
  readDatabaseLocator,
  writeDatabaseLocator,
  type ReplacedDatabase,
} from '../databaseLocator';
import type { BackupServices } from './createBackup';
import { switchDatabase } from './switchDatabase';

/** A replaced database without its key, which screens have no use for. */
export type ReplacedData = Omit<ReplacedDatabase, 'key'> & { hasKey: boolean };

/** Newest first. */
export async function listReplacedData(secureStore: SecureStoreService): Promise<ReplacedData[]> {
  const replaced = (await readDatabaseLocator(secureStore))?.replaced ?? [];
  return replaced
    .map(({ key, ...entry }) => ({ ...entry, hasKey: key !== null }))
    .sort((first, second) => second.replacedAt - first.replacedAt);
}

/** Swaps the replaced database with the active one. Call it with storage closed. */
export async function reactivateReplacedData(
  services: Omit<BackupServices, 'random'>,
  fileName: string,
): Promise<void> {
  const { replaced } = await getDatabaseLocator(services.secureStore);
  const key = replaced.find((entry) => entry.fileName === fileName)?.key;
  if (!key) throw new Error(`The locator has no key for replaced database ${fileName}`);
  await switchDatabase(services, { fileName, key });
}

export async function discardReplacedData(
  { sqlite, secureStore }: Pick<Services, 'sqlite' | 'secureStore'>,
  fileNames: readonly string[],
): Promise<void> {
  const { active, replaced } = await getDatabaseLocator(secureStore);
  // The keys go first: that makes the files unreadable, and the next launch finishes an interrupted deletion.
  await writeDatabaseLocator(secureStore, {
    active,
    replaced: replaced.filter((entry) => !fileNames.includes(entry.fileName)),
  });
  const discarded = replaced.filter((entry) => fileNames.includes(entry.fileName));
  await Promise.allSettled(discarded.map((entry) => deleteDatabaseFile(sqlite, entry.fileName)));
}
