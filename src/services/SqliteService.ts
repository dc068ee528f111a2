export type SqlValue = string | number | Uint8Array | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows, if it has any. */
  executeStatement<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The directory that holds the app's database files, and nothing else. */
export interface SqliteService {
  /** Opens or creates a file. `key` is a SQLCipher key: a passphrase, or `x'…'` with 64 hex digits. */
  openConnection(fileName: string, key: string): Promise<SqliteConnection>;
  /** Includes `-wal`, `-shm` and `-journal` files. */
  listFileNames(): Promise<string[]>;
  /** Deletes one closed file. */
  deleteFile(fileName: string): Promise<void>;
  /** The path for `ATTACH`. Never store it. */
  getFilePath(fileName: string): string;
  /** Moves a closed file to a temporary file named `outputFileName`, and returns its `FileService` URI. */
  exportFile(fileName: string, outputFileName: string): Promise<string>;
  /** Moves the temporary file at `uri` into the directory. */
  importFile(uri: string, fileName: string): Promise<void>;
}

/** `PRAGMA key` accepts no bound parameter, so the key is quoted as a string literal. */
export function createKeyPragma(key: string): string {
  return `PRAGMA key = '${key.replaceAll("'", "''")}'`;
}
