import { sql } from 'kysely';
import { runInTransaction, type Database } from '../Database';
import { assertRowCounts, countRows, listColumnNames, listTableNames, type RowCounts } from './tableCatalog';

/** Each source page is read once or twice in a row, so a larger cache gains nothing. */
const SOURCE_PAGE_CACHE_KIB = 2_048;
// A batch bounds the time between progress reports, and one PDF can be 20 MB.
const BATCH_ROW_COUNT = 500;
const FILE_BATCH_ROW_COUNT = 2;
const FILE_COLUMN_NAME = 'bytes';

async function countUsedPages(database: Database, schemaName: string): Promise<number> {
  const schema = sql.id(schemaName);
  const total = await sql<{ page_count: number }>`PRAGMA ${schema}.page_count`.execute(database);
  const free = await sql<{ freelist_count: number }>`PRAGMA ${schema}.freelist_count`.execute(database);
  return (total.rows[0]?.page_count ?? 0) - (free.rows[0]?.freelist_count ?? 0);
}

async function copyTable(database: Database, tableName: string, onBatch: () => Promise<void>): Promise<void> {
  const columnNames = await listColumnNames(database, tableName);
  const batchRowCount = columnNames.includes(FILE_COLUMN_NAME) ? FILE_BATCH_ROW_COUNT : BATCH_ROW_COUNT;
  const sourceTable = sql.id('source', tableName);
  const targetColumns = sql.join(columnNames.map((name) => sql.id(name)));
  // SQLite reads an unqualified quoted name that matches no column as a string literal.
  const sourceColumns = sql.join(columnNames.map((name) => sql.id(tableName, name)));

  let lastRowId = Number.MIN_SAFE_INTEGER;
  for (;;) {
    const { rows } = await sql<{ endRowId: number | null }>`
      SELECT max(id) AS endRowId FROM (
        SELECT rowid AS id FROM ${sourceTable} WHERE rowid > ${lastRowId}
        ORDER BY rowid LIMIT ${sql.lit(batchRowCount)}
      )`.execute(database);
    const endRowId = rows[0]?.endRowId ?? lastRowId;
    if (endRowId <= lastRowId) return;
    await sql`
      INSERT INTO ${sql.id('main', tableName)} (${targetColumns})
      SELECT ${sourceColumns} FROM ${sourceTable} WHERE rowid > ${lastRowId} AND rowid <= ${endRowId}
      ORDER BY rowid`.execute(database);
    lastRowId = endRowId;
    await onBatch();
  }
}

/**
 * Fills the empty tables of `target` from the same tables of `source`. The rows stay inside SQLite.
 * One transaction reads one snapshot, and a source in WAL mode accepts other connections' writes meanwhile.
 * After a rejection `target` is unusable: close and delete it.
 */
export async function copyTables(
  target: Database,
  source: { filePath: string; key: string },
  onProgress: (fraction: number) => void,
): Promise<RowCounts> {
  // Tables are copied in name order, so a child row can precede its parent.
  await sql`PRAGMA foreign_keys = OFF`.execute(target);
  await sql`ATTACH DATABASE ${source.filePath} AS source KEY ${source.key}`.execute(target);
  await sql`PRAGMA source.cache_size = ${sql.lit(-SOURCE_PAGE_CACHE_KIB)}`.execute(target);
  const rowCounts = await runInTransaction(target, async (transaction) => {
    const sourceRowCounts = await countRows(transaction, 'source');
    const sourcePageCount = await countUsedPages(transaction, 'source');
    for (const tableName of await listTableNames(transaction)) {
      await copyTable(transaction, tableName, async () =>
        onProgress(Math.min(1, (await countUsedPages(transaction, 'main')) / sourcePageCount)),
      );
    }
    return sourceRowCounts;
  });
  await sql`DETACH DATABASE source`.execute(target);
  assertRowCounts(rowCounts, await countRows(target));
  return rowCounts;
}
