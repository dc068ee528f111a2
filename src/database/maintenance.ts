import { sql } from 'kysely';
import { runInTransaction, type Database } from './Database';

/**
 * Runs a delete in one transaction, then empties the WAL, which still holds the deleted pages.
 * Inside the caller's transaction the caller is responsible for the checkpoint, by using this function too.
 */
export async function runDeletion(
  database: Database,
  operation: (transaction: Database) => Promise<unknown>,
): Promise<void> {
  await runInTransaction(database, operation);
  if (!database.isTransaction) await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database);
}

/** Frees the page cache, which holds decrypted text. */
export async function releasePageCache(database: Database): Promise<void> {
  await sql`PRAGMA shrink_memory`.execute(database);
}
