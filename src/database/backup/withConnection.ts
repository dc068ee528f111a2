import { sql } from 'kysely';
import type { SqliteService } from '../../services/SqliteService';
import { closeDatabase, createDatabase } from '../createDatabase';
import type { Database } from '../Database';
import type { DatabaseFile } from '../openDatabase';

/** Holds the index pages that a copy revisits, and bounds its memory whatever the size of the practice. */
const PAGE_CACHE_KIB = 8_192;

/** Runs `operation` on a connection of its own, which neither waits for the app's nor fills its page cache. */
export async function withConnection<Result>(
  sqlite: SqliteService,
  { fileName, key }: DatabaseFile,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(await sqlite.openConnection(fileName, key));
  try {
    // The file, or one attached to it, can come from outside the app.
    await sql`PRAGMA trusted_schema = OFF`.execute(database);
    await sql`PRAGMA cache_size = ${sql.lit(-PAGE_CACHE_KIB)}`.execute(database);
    return await operation(database);
  } finally {
    await closeDatabase(database);
  }
}
