import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import NodeDatabase from 'better-sqlite3-multiple-ciphers';
import type { FileService } from '../src/services/FileService';
import {
  createKeyPragma,
  type SqliteConnection,
  type SqliteService,
  type SqlValue,
} from '../src/services/SqliteService';

function wrapNodeDatabase(database: NodeDatabase.Database): SqliteConnection {
  return {
    async executeStatement<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.all(parameters) as Row[];
      statement.run(parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}

/** Real files in the SQLCipher 4 format, which the phone reads and writes too. */
export function createNodeSqlite(directoryPath: string, files: FileService): SqliteService {
  function getFilePath(fileName: string) {
    return path.join(directoryPath, fileName);
  }

  return {
    async openConnection(fileName, key) {
      const database = new NodeDatabase(getFilePath(fileName));
      database.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; ${createKeyPragma(key)}`);
      // This driver enables foreign keys by default, which would hide a missing pragma in the app.
      database.exec('PRAGMA foreign_keys = OFF');
      return wrapNodeDatabase(database);
    },
    listFileNames: async () => readdirSync(directoryPath),
    deleteFile: async (fileName) => rmSync(getFilePath(fileName)),
    getFilePath,
    async exportFile(fileName, outputFileName) {
      const uri = await files.writeTemporaryFile(outputFileName, readFileSync(getFilePath(fileName)));
      rmSync(getFilePath(fileName));
      return uri;
    },
    async importFile(uri, fileName) {
      writeFileSync(getFilePath(fileName), await files.readBytes(uri));
      await files.deleteTemporaryFile(uri);
    },
  };
}
