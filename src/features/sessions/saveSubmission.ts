import type { Database } from '../../database/Database';
import { listOverlappingSessions, type OverlappingSession } from '../../database/overlaps';
import { getPatient } from '../../database/patients';
import {
  getSeries,
  insertOccurrences,
  insertSeries,
  listChangeableOccurrences,
  updateOccurrenceSlots,
  type Occurrence,
} from '../../database/series';
import { cancelSessions, findSession, saveSession, type SessionIdentity } from '../../database/sessions';
import { resolveSessionFee } from '../../domain/fee';
import { listRepeatStarts, rescheduleOccurrences } from '../../domain/recurrence';
import { BUSY_STATUSES, type Session, type SessionSubmission, type TimeSlot } from '../../domain/session';

/** What an edit does to the later occurrences if its scope is 'following'. `occurrences` have their new times. */
export interface FollowingChange {
  kind: 'cancel' | 'reschedule';
  occurrences: Occurrence[];
}

/** Returns null when the edit concerns only its own session. */
export async function findFollowingChange(
  database: Database,
  session: Session | null,
  { status, startsAt, durationMin }: SessionSubmission,
): Promise<FollowingChange | null> {
  if (!session?.seriesId) return null;
  const isCancellation = status === 'cancelled' && session.status !== 'cancelled';
  // The duration of a session that took place records what happened, not a new arrangement.
  const hasNewDuration = status === 'scheduled' && durationMin !== session.durationMin;
  if (!isCancellation && !hasNewDuration && startsAt === session.startsAt) return null;

  const occurrences = await listChangeableOccurrences(database, session);
  if (occurrences.length === 0) return null;
  if (isCancellation) return { kind: 'cancel', occurrences };

  const { intervalWeeks } = await getSeries(database, session.seriesId);
  return {
    kind: 'reschedule',
    occurrences: rescheduleOccurrences(
      hasNewDuration ? occurrences.map((occurrence) => ({ ...occurrence, durationMin })) : occurrences,
      { oldStartsAt: session.startsAt, newStartsAt: startsAt },
      intervalWeeks,
    ),
  };
}

async function findChosenChange(
  database: Database,
  session: Session | null,
  submission: SessionSubmission,
): Promise<FollowingChange | null> {
  return submission.changeScope === 'following' ? findFollowingChange(database, session, submission) : null;
}

function listRepeatSlots({ startsAt, durationMin, recurrence }: SessionSubmission): TimeSlot[] {
  if (!recurrence) return [];
  return listRepeatStarts(startsAt, recurrence).map((repeatStartsAt) => ({
    startsAt: repeatStartsAt,
    durationMin,
  }));
}

function takesNewSlot(session: Session | null, submission: SessionSubmission): boolean {
  if (!BUSY_STATUSES.includes(submission.status)) return false;
  if (!session || !BUSY_STATUSES.includes(session.status)) return true;
  return session.startsAt !== submission.startsAt || session.durationMin !== submission.durationMin;
}

/** Lists only the overlaps that this save would add, so that editing notes does not warn again. */
export async function listNewOverlaps(
  database: Database,
  session: Session | null,
  submission: SessionSubmission,
): Promise<OverlappingSession[]> {
  const change = await findChosenChange(database, session, submission);
  const rescheduled = change?.kind === 'reschedule' ? change.occurrences : [];
  const slots = [
    ...(takesNewSlot(session, submission) ? [submission] : []),
    ...(session ? rescheduled : listRepeatSlots(submission)),
  ];
  const ownIds = (session ? [session, ...rescheduled] : []).map(({ id }) => id);
  return listOverlappingSessions(database, slots, ownIds);
}

/** The one save path of the editor, used by Save and by accepting a record. Call it in a transaction. */
export async function saveSubmission(
  transaction: Database,
  identity: SessionIdentity,
  submission: SessionSubmission,
  now: number,
): Promise<void> {
  const session = await findSession(transaction, identity.id);
  // The stored row decides, because an editor can still name the patient from before a move.
  const patient = await getPatient(transaction, session?.patientId ?? identity.patientId);
  const change = await findChosenChange(transaction, session, submission);

  const fee = resolveSessionFee(submission, patient.feeCents);
  await saveSession(transaction, { id: identity.id, patientId: patient.id }, { ...submission, ...fee }, now);

  if (change?.kind === 'reschedule') await updateOccurrenceSlots(transaction, change.occurrences, now);
  if (change?.kind === 'cancel') {
    const occurrenceIds = change.occurrences.map(({ id }) => id);
    await cancelSessions(transaction, occurrenceIds, now);
  }
  if (!session && submission.recurrence) {
    const series = await insertSeries(transaction, identity, submission.recurrence.intervalWeeks);
    const { isCalendarEnabled } = submission;
    await insertOccurrences(
      transaction,
      series,
      { slots: listRepeatSlots(submission), isCalendarEnabled },
      now,
    );
  }
}
