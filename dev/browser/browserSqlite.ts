import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { wrapExpoDatabase } from '../../src/device/wrapExpoDatabase';
import type { FileService } from '../../src/services/FileService';
import type { SqliteService } from '../../src/services/SqliteService';

// The browser build cannot list its files, so their names are kept beside it.
const FILE_NAMES_KEY = 'sqlite.fileNames';

function readFileNames(): string[] {
  return JSON.parse(localStorage.getItem(FILE_NAMES_KEY) ?? '[]') as string[];
}

function writeFileNames(fileNames: string[]): void {
  localStorage.setItem(FILE_NAMES_KEY, JSON.stringify([...new Set(fileNames)]));
}

/** Real SQL that survives a reload. The browser build has no cipher, so the key is ignored. */
export function createBrowserSqlite(_files: FileService): SqliteService {
  return {
    async openConnection(fileName) {
      const database = await openDatabaseAsync(fileName, { useNewConnection: true });
      writeFileNames([...readFileNames(), fileName]);
      return wrapExpoDatabase(database);
    },
    listFileNames: async () => readFileNames(),
    async deleteFile(fileName) {
      await deleteDatabaseAsync(fileName);
      writeFileNames(readFileNames().filter((other) => other !== fileName));
    },
  };
}
