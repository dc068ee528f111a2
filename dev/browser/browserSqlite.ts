import {
  backupDatabaseAsync,
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { wrapExpoDatabase } from '../../src/device/wrapExpoDatabase';
import type { FileService } from '../../src/services/FileService';
import type { SqliteService } from '../../src/services/SqliteService';

// The browser build cannot list its files, so their names are kept beside it.
const FILE_NAMES_KEY = 'sqlite.fileNames';
// An exported file starts with one page that holds a digest of its key, so that a wrong passphrase fails here too.
const HEADER_BYTE_COUNT = 4_096;
const DIGEST_BYTE_COUNT = 32;

function readFileNames(): string[] {
  return JSON.parse(localStorage.getItem(FILE_NAMES_KEY) ?? '[]') as string[];
}

function writeFileNames(fileNames: string[]): void {
  localStorage.setItem(FILE_NAMES_KEY, JSON.stringify([...new Set(fileNames)]));
}

async function digestKey(key: string): Promise<Uint8Array> {
  return new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(key)));
}

async function openFile(fileName: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  writeFileNames([...readFileNames(), fileName]);
  return database;
}

async function writeFile(fileName: string, bytes: Uint8Array): Promise<void> {
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  const destDatabase = await openFile(fileName);
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } finally {
    await sourceDatabase.closeAsync();
    await destDatabase.closeAsync();
  }
}

async function deleteFile(fileName: string): Promise<void> {
  await deleteDatabaseAsync(fileName);
  writeFileNames(readFileNames().filter((other) => other !== fileName));
}

/** Real SQL that survives a reload. The browser build has no cipher, so nothing is encrypted. */
export function createBrowserSqlite(files: FileService): SqliteService {
  const keysByFileName = new Map<string, string>();
  // An imported file is written at its first open with the right key, because it may be no database at all.
  const importedBytesByFileName = new Map<string, Uint8Array>();

  async function unpackImportedFile(fileName: string, key: string): Promise<void> {
    const bytes = importedBytesByFileName.get(fileName);
    if (!bytes) return;
    if (String(bytes.subarray(0, DIGEST_BYTE_COUNT)) !== String(await digestKey(key)))
      throw new Error('file is not a database');
    await writeFile(fileName, bytes.slice(HEADER_BYTE_COUNT));
    importedBytesByFileName.delete(fileName);
  }

  return {
    async openConnection(fileName, key) {
      await unpackImportedFile(fileName, key);
      keysByFileName.set(fileName, key);
      return wrapExpoDatabase(await openFile(fileName));
    },
    listFileNames: async () => readFileNames(),
    deleteFile,
    getFilePath: (fileName) => `${defaultDatabaseDirectory}/${fileName}`,
    async exportFile(fileName, outputFileName) {
      const database = await openFile(fileName);
      const content = await database.serializeAsync().finally(() => database.closeAsync());
      const bytes = new Uint8Array(HEADER_BYTE_COUNT + content.length);
      bytes.set(await digestKey(keysByFileName.get(fileName) ?? ''));
      bytes.set(content, HEADER_BYTE_COUNT);
      const uri = await files.writeTemporaryFile(outputFileName, bytes);
      await deleteFile(fileName);
      return uri;
    },
    async importFile(uri, fileName) {
      importedBytesByFileName.set(fileName, await files.readBytes(uri));
      await files.deleteTemporaryFile(uri);
    },
  };
}
