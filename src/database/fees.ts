import { sql, type SqlBool } from 'kysely';
import type { Database } from './Database';

// The first two literals match the partial index `sessions_unpaid`.
const SESSION_IS_UNPAID = sql<SqlBool>`(
  sessions.feeCents > 0 AND sessions.isPaid = 0 AND +sessions.status IN ('done', 'missed')
)`;
const TOTAL_COLUMNS = [
  sql<number>`count(*)`.as('sessionCount'),
  sql<number>`coalesce(sum(sessions.feeCents), 0)`.as('totalCents'),
];

export interface UnpaidSummary {
  sessionCount: number;
  totalCents: number;
}

/** Covers every patient when `patientId` is omitted. */
export function getUnpaidSummary(database: Database, patientId?: string): Promise<UnpaidSummary> {
  const query = database.selectFrom('sessions').select(TOTAL_COLUMNS).where(SESSION_IS_UNPAID);
  return (
    patientId === undefined ? query : query.where('patientId', '=', patientId)
  ).executeTakeFirstOrThrow();
}

/** Returns hundredths. */
export async function getUnpaidTotal(database: Database, patientId: string): Promise<number> {
  return (await getUnpaidSummary(database, patientId)).totalCents;
}
