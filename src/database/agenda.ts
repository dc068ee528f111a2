import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { sql, type RawBuilder } from 'kysely';
import { MINUTE_MS, type TimeRange } from '../domain/calendarDate';
import type { IntervalWeeks } from '../domain/recurrence';
import type { SessionStatus } from '../domain/session';
import type { Database, SqlBoolean } from './Database';
import { SESSION_HAS_DRAFT, SESSION_NEEDS_NOTE, SESSION_NUMBER } from './sessionExpressions';

export interface AgendaSession {
  id: string;
  patientId: string;
  fullName: string;
  startsAt: number;
  durationMin: number;
  status: SessionStatus;
  sessionNumber: number | null;
  /** Null outside a series. */
  intervalWeeks: IntervalWeeks | null;
  needsNote: boolean;
  hasDraft: boolean;
}

export interface AgendaOverview {
  /** The scheduled session that is in progress, or else the next one. */
  nextSession: AgendaSession | null;
  needsNoteCount: number;
  awaitingAttendanceCount: number;
}

type AgendaSessionRow = Omit<AgendaSession, 'needsNote' | 'hasDraft'> & {
  needsNote: SqlBoolean;
  hasDraft: SqlBoolean;
};

const SESSION_END = sql`(startsAt + durationMin * ${sql.lit(MINUTE_MS)})`;

// Without the hint, the planner reads the notes of every done session.
const NEEDING_NOTES = sql`SELECT id FROM sessions INDEXED BY sessions_without_notes WHERE ${SESSION_NEEDS_NOTE}`;

/** Today's elapsed sessions are left out, because the agenda shows them. */
function buildAwaitingAttendanceCondition(now: number): RawBuilder<unknown> {
  return sql`sessions.status = 'scheduled' AND startsAt < ${startOfDay(now).getTime()} AND ${SESSION_END} <= ${now}`;
}

/** `clauses` holds the WHERE clause and what follows it. */
async function selectSessions(database: Database, clauses: RawBuilder<unknown>): Promise<AgendaSession[]> {
  const { rows } = await sql<AgendaSessionRow>`
    SELECT sessions.id, sessions.patientId, fullName, startsAt, durationMin, sessions.status, intervalWeeks,
      ${SESSION_NUMBER} AS sessionNumber, ${SESSION_NEEDS_NOTE} AS needsNote, ${SESSION_HAS_DRAFT} AS hasDraft
    FROM sessions
    JOIN patients ON patients.id = sessions.patientId
    LEFT JOIN session_series ON session_series.id = seriesId
    ${clauses}
  `.execute(database);
  return rows.map((row) => ({ ...row, needsNote: row.needsNote === 1, hasDraft: row.hasDraft === 1 }));
}

/** Returns the sessions that start within `range`, by start. */
export function listAgendaSessions(database: Database, range: TimeRange): Promise<AgendaSession[]> {
  return selectSessions(
    database,
    sql`WHERE startsAt >= ${range.startsAt} AND startsAt < ${range.endsAt} ORDER BY startsAt`,
  );
}

/** Finds the patient's first session of today that is still scheduled or needs a note. */
export async function findOpenSessionOfToday(
  database: Database,
  patientId: string,
  now: number,
): Promise<AgendaSession | null> {
  const [session = null] = await selectSessions(
    database,
    sql`WHERE sessions.patientId = ${patientId}
      AND startsAt BETWEEN ${startOfDay(now).getTime()} AND ${endOfDay(now).getTime()}
      AND (sessions.status = 'scheduled' OR ${SESSION_NEEDS_NOTE})
      ORDER BY startsAt LIMIT 1`,
  );
  return session;
}

/** Returns the newest `limit` done sessions that have no notes and no record. */
export function listSessionsNeedingNotes(database: Database, limit: number): Promise<AgendaSession[]> {
  return selectSessions(
    database,
    sql`WHERE sessions.id IN (${NEEDING_NOTES}) ORDER BY startsAt DESC LIMIT ${limit}`,
  );
}

/** Returns the newest `limit` sessions of earlier days that are still scheduled. */
export function listSessionsAwaitingAttendance(
  database: Database,
  limit: number,
  now: number,
): Promise<AgendaSession[]> {
  return selectSessions(
    database,
    sql`WHERE ${buildAwaitingAttendanceCondition(now)} ORDER BY startsAt DESC LIMIT ${limit}`,
  );
}

export async function getAgendaOverview(database: Database, now: number): Promise<AgendaOverview> {
  // No session lasts a day, and the lower bound lets the index skip the history.
  const [nextSession = null] = await selectSessions(
    database,
    sql`WHERE sessions.status = 'scheduled' AND startsAt > ${subDays(now, 1).getTime()} AND ${SESSION_END} > ${now}
      ORDER BY startsAt LIMIT 1`,
  );
  const counts = await database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM (${NEEDING_NOTES}))`.as('needsNoteCount'),
      sql<number>`(SELECT count(*) FROM sessions WHERE ${buildAwaitingAttendanceCondition(now)})`.as(
        'awaitingAttendanceCount',
      ),
    ])
    .executeTakeFirstOrThrow();
  return { nextSession, ...counts };
}
