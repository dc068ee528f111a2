import { sql } from 'kysely';
import { runInTransaction, type Database } from './Database';
import { NewerSchemaError } from './databaseErrors';
import { INITIAL_SCHEMA_STATEMENTS } from './migrations/initialSchema';

/** The migration at index N produces schema version N + 1. A released migration never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA_STATEMENTS];

export const LATEST_SCHEMA_VERSION = MIGRATIONS.length;

/** Throws `NewerSchemaError` for a version that this release cannot read. */
export async function readSchemaVersion(database: Database): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const version = rows[0]?.user_version ?? 0;
  if (version > LATEST_SCHEMA_VERSION) throw new NewerSchemaError(version, LATEST_SCHEMA_VERSION);
  return version;
}

export async function migrateDatabase(
  database: Database,
  targetVersion = LATEST_SCHEMA_VERSION,
): Promise<void> {
  const currentVersion = await readSchemaVersion(database);
  for (const [index, statements] of MIGRATIONS.slice(currentVersion, targetVersion).entries()) {
    await runInTransaction(database, async (transaction) => {
      for (const statement of statements) await sql.raw(statement).execute(transaction);
      await sql`PRAGMA user_version = ${sql.lit(currentVersion + index + 1)}`.execute(transaction);
    });
  }
}
