import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { SqliteConnection, SqlValue } from '../services/SqliteService';
import type { Database } from './Database';
import { isNoTransactionError } from './databaseErrors';

// Kysely serializes access to the one connection, because SqliteAdapter reports no support for several.
function createDriver(connection: SqliteConnection): Driver {
  const databaseConnection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
      rows: await connection.executeStatement<Row>(sql, parameters as SqlValue[]),
    }),
    streamQuery: () => {
      throw new Error('SqliteConnection does not support streaming');
    },
  };
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(databaseConnection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: async () => void (await connection.executeStatement('BEGIN')),
    commitTransaction: async () => void (await connection.executeStatement('COMMIT')),
    rollbackTransaction: async () => {
      try {
        await connection.executeStatement('ROLLBACK');
      } catch (error) {
        // SQLite rolls back by itself on a full disk; this error would hide that cause.
        if (!isNoTransactionError(error)) throw error;
      }
    },
    destroy: () => connection.close(),
  };
}

/** Wraps an open connection without running any statement. */
export function createDatabase(connection: SqliteConnection): Database {
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(connection),
      createIntrospector: (database) => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}

/** Closes the connection after the statements and transactions that are already queued. */
export function closeDatabase(database: Database): Promise<void> {
  return database.connection().execute(() => database.destroy());
}
