import type { Settings } from '../domain/settings';
import { toSqlBoolean, type Database } from './Database';

/** Inserts the single row unless it exists. */
export async function initializeSettings(database: Database, currencyCode: string): Promise<void> {
  await database
    .insertInto('settings')
    .values({ id: 1, currencyCode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function getSettings(database: Database): Promise<Settings> {
  const { id: _id, ...row } = await database.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
  return { ...row, disclaimerAccepted: row.disclaimerAccepted === 1, calendarSync: row.calendarSync === 1 };
}

export async function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  const { disclaimerAccepted, calendarSync, ...columns } = changes;
  await database
    .updateTable('settings')
    .set({
      ...columns,
      // Kysely omits a column whose value is undefined.
      disclaimerAccepted: disclaimerAccepted === undefined ? undefined : toSqlBoolean(disclaimerAccepted),
      calendarSync: calendarSync === undefined ? undefined : toSqlBoolean(calendarSync),
    })
    .execute();
}
