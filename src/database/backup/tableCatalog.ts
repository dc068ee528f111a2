import { sql } from 'kysely';
import type { Database, Tables } from '../Database';
import { BackupError } from './BackupError';

export type RowCounts = Record<keyof Tables, number>;

/** Reads the names from the schema, so that a table added by a migration is never left out. */
export async function listTableNames(database: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM main.sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name
  `.execute(database);
  return rows.map((row) => row.name);
}

export async function listColumnNames(database: Database, tableName: string): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM pragma_table_info(${tableName}, 'main')
  `.execute(database);
  return rows.map((row) => row.name);
}

/** Counts, in `schemaName`, the rows of each table that the main schema has. */
export async function countRows(database: Database, schemaName = 'main'): Promise<RowCounts> {
  const rowCounts: Record<string, number> = {};
  for (const tableName of await listTableNames(database)) {
    const { rows } = await sql<{ rowCount: number }>`
      SELECT count(*) AS rowCount FROM ${sql.id(schemaName, tableName)}
    `.execute(database);
    rowCounts[tableName] = rows[0]?.rowCount ?? 0;
  }
  return rowCounts as RowCounts;
}

export function assertRowCounts(expected: RowCounts, actual: RowCounts): void {
  for (const name of Object.keys(expected) as (keyof RowCounts)[]) {
    if (actual[name] !== expected[name])
      throw new BackupError('damaged', `Table ${name} has ${actual[name]} rows, expected ${expected[name]}`);
  }
}

/** All other content belongs to a patient or a document. */
export function hasUserContent({ patients, documents, drafts }: RowCounts): boolean {
  return patients + documents + drafts > 0;
}
