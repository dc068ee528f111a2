import { randomUUID } from 'node:crypto';
import { format } from 'date-fns/format';
import { runInTransaction, type Database } from '../src/database/Database';
import { findSession, parseSessionRow } from '../src/database/sessions';
import type { SessionSubmission } from '../src/domain/session';
import { saveSubmission } from '../src/features/sessions/saveSubmission';
import { buildSession, parseLocalTime, TEST_NOW } from './builders';

/** The inverse of `parseLocalTime`. */
export function formatLocalTime(instant: number) {
  return format(instant, "yyyy-MM-dd'T'HH:mm");
}

export function buildSubmission(overrides: Partial<SessionSubmission> = {}): SessionSubmission {
  return {
    ...buildSession(overrides),
    isMissedCharged: false,
    changeScope: 'single',
    recurrence: null,
    ...overrides,
  };
}

/** In date order. */
export async function listSessions(database: Database) {
  return (await database.selectFrom('sessions').selectAll().orderBy('startsAt').execute()).map(
    parseSessionRow,
  );
}

export async function listStartTimes(database: Database) {
  return (await listSessions(database)).map((session) => formatLocalTime(session.startsAt));
}

export async function listStatuses(database: Database) {
  return (await listSessions(database)).map((session) => session.status);
}

/** Saves four Tuesdays at 15:00 from the day after `TEST_NOW`, and returns their ids in date order. */
export async function addSeries(
  database: Database,
  patientId: string,
  overrides: Partial<SessionSubmission> = {},
) {
  const id = randomUUID();
  const submission = buildSubmission({
    startsAt: parseLocalTime('2027-03-16T15:00'),
    recurrence: { intervalWeeks: 1, occurrenceCount: 4 },
    ...overrides,
  });
  await runInTransaction(database, (transaction) =>
    saveSubmission(transaction, { id, patientId }, submission, TEST_NOW),
  );
  return (await listSessions(database))
    .filter(({ seriesId }) => seriesId === id)
    .map((session) => session.id);
}

/** Saves `changes` to a session as the editor does. */
export async function editSession(
  database: Database,
  sessionId: string,
  changes: Partial<SessionSubmission>,
) {
  const session = (await findSession(database, sessionId))!;
  await runInTransaction(database, (transaction) =>
    saveSubmission(transaction, session, buildSubmission({ ...session, ...changes }), TEST_NOW),
  );
}
