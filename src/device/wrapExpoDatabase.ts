import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqliteConnection } from '../services/SqliteService';

export function wrapExpoDatabase(database: SQLiteDatabase): SqliteConnection {
  return {
    executeStatement: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
