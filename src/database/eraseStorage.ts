import type { Services } from '../services/Services';

/** Deletes all stored data, including the databases that a restore replaced. Call it with the database closed. */
export async function eraseStorage({
  sqlite,
  files,
  secureStore,
}: Pick<Services, 'sqlite' | 'files' | 'secureStore'>): Promise<void> {
  // Files go first: an interruption must not leave a file whose key is gone.
  await files.deleteAllTemporaryFiles();
  // Reverse order deletes `-wal` and `-shm` before their database, which would otherwise look keyless.
  const fileNames = (await sqlite.listFileNames()).sort().reverse();
  for (const fileName of fileNames) await sqlite.deleteFile(fileName);
  await secureStore.deleteItem('aiKey');
  await secureStore.deleteItem('databaseLocator');
}
