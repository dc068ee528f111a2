import { sql } from 'kysely';
import type { PatientStatus } from '../domain/patient';
import type { Database, SqlBoolean } from './Database';
import { SESSION_NEEDS_NOTE } from './sessionExpressions';

export interface PatientSummary {
  id: string;
  fullName: string;
  status: PatientStatus;
  /** The start of the latest done session. */
  lastSessionAt: number | null;
  isNoteDue: boolean;
}

/** Returns the patients unsorted: SQLite has no locale-aware collation. */
export async function listPatientSummaries(
  database: Database,
  status: PatientStatus,
): Promise<PatientSummary[]> {
  const rows = await database
    .selectFrom('patients')
    .select(({ selectFrom }) => [
      'id',
      'fullName',
      'status',
      selectFrom('sessions')
        .select(({ fn }) => fn.max<number | null>('startsAt').as('startsAt'))
        .whereRef('sessions.patientId', '=', 'patients.id')
        .where('sessions.status', '=', 'done')
        .as('lastSessionAt'),
      // Without the hint, the planner reads the notes of every done session.
      sql<SqlBoolean>`EXISTS (
        SELECT 1 FROM sessions INDEXED BY sessions_without_notes
        WHERE sessions.patientId = patients.id AND ${SESSION_NEEDS_NOTE}
      )`.as('isNoteDue'),
    ])
    .where('status', '=', status)
    .execute();
  return rows.map((row) => ({ ...row, isNoteDue: row.isNoteDue === 1 }));
}
