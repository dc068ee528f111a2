import { sql } from 'kysely';
import type { SqliteService } from '../services/SqliteService';
import { closeDatabase, createDatabase } from './createDatabase';
import type { Database } from './Database';
import { MissingSchemaError } from './databaseErrors';
import { migrateDatabase, readSchemaVersion } from './migrateDatabase';

/** Holds the decrypted search text of a ten-year practice. SQLite allocates it only as pages are read. */
export const PAGE_CACHE_KIB = 131_072;

const CONNECTION_PRAGMAS = [
  'foreign_keys = ON',
  'secure_delete = ON',
  'journal_mode = WAL',
  'synchronous = FULL',
  `cache_size = -${PAGE_CACHE_KIB}`,
];

export interface DatabaseFile {
  fileName: string;
  key: string;
}

/** Opens the file and migrates it. A wrong key, or a newer or missing schema, rejects before any write. */
export async function openDatabase(
  sqlite: SqliteService,
  { fileName, key }: DatabaseFile,
  { canCreateSchema = true } = {},
): Promise<Database> {
  const database = createDatabase(await sqlite.openConnection(fileName, key));
  try {
    // SQLite opens a file truncated to zero bytes as a valid, empty database.
    if ((await readSchemaVersion(database)) === 0 && !canCreateSchema) throw new MissingSchemaError(fileName);
    for (const pragma of CONNECTION_PRAGMAS) await sql.raw(`PRAGMA ${pragma}`).execute(database);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await closeDatabase(database);
    throw error;
  }
}
