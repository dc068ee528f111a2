import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { createKeyPragma, type SqliteService } from '../services/SqliteService';
import { createTemporaryDirectory } from './files';
import { wrapExpoDatabase } from './wrapExpoDatabase';

export function createSqlite(storageName: string): SqliteService {
  // Resolved at each use and never stored, because iOS moves the app's container on updates.
  function getDirectory(): Directory {
    return new Directory(Paths.document, storageName);
  }

  function getDirectoryPath(): string {
    return decodeURIComponent(getDirectory().uri.replace(/^file:\/\//, ''));
  }

  return {
    async openConnection(fileName, key) {
      // A cached connection would keep its first key, and would be offered to the DevTools inspector.
      const connection = wrapExpoDatabase(
        await openDatabaseAsync(fileName, { useNewConnection: true }, getDirectoryPath()),
      );
      try {
        await connection.executeStatement(createKeyPragma(key));
        // Plain SQLite ignores PRAGMA key and would store the notes unencrypted.
        const versionRows = await connection.executeStatement('PRAGMA cipher_version');
        if (versionRows.length === 0)
          throw new Error(
            'PRAGMA cipher_version returned no row; expo-sqlite was built without useSQLCipher',
          );
        return connection;
      } catch (error) {
        await connection.close();
        throw error;
      }
    },
    async listFileNames() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async deleteFile(fileName) {
      new File(getDirectory(), fileName).delete();
    },
    getFilePath: (fileName) => `${getDirectoryPath().replace(/\/$/, '')}/${fileName}`,
    async exportFile(fileName, outputFileName) {
      const outputFile = new File(createTemporaryDirectory(), outputFileName);
      await new File(getDirectory(), fileName).move(outputFile);
      return outputFile.uri;
    },
    async importFile(uri, fileName) {
      // The directory is absent when no database could ever be created.
      getDirectory().create({ idempotent: true });
      await new File(uri).move(new File(getDirectory(), fileName));
    },
  };
}
