import { addDays } from 'date-fns/addDays';
import { saveClinicalRecord } from '../../src/database/clinicalRecords';
import type { Database } from '../../src/database/Database';
import { savePatient } from '../../src/database/patients';
import { saveSession } from '../../src/database/sessions';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { createEmptyPatientFields } from '../../src/domain/patient';
import { createSessionFields, getSessionEnd, type SessionFields } from '../../src/domain/session';
import { SAMPLE_NOTES } from './sampleNotes';
import { SAMPLE_PATIENTS, type SamplePatient } from './samplePatients';

/** Returns the patient's sessions without notes, newest first. */
function buildSessions({ schedule, statusByWeek }: SamplePatient, now: number): SessionFields[] {
  if (!schedule) return [];
  const sessions: SessionFields[] = [];
  for (let week = schedule.futureWeekCount; week >= -schedule.pastWeekCount; week--) {
    const startsAt = addDays(now, schedule.dayOffset + week * 7).setHours(schedule.hour, 0, 0, 0);
    const session = createSessionFields(startsAt, now, false);
    sessions.push({
      ...session,
      status: statusByWeek?.[week] ?? (getSessionEnd(session) > now ? 'scheduled' : 'done'),
    });
  }
  return sessions;
}

async function seedDoneSession(
  database: Database,
  patient: SamplePatient,
  id: string,
  session: SessionFields,
  recencyIndex: number,
): Promise<void> {
  const { fullName, preferredName, feeCents = null } = patient.fields;
  const identity = { id, patientId: patient.id };
  const savedAt = getSessionEnd(session);
  const chargedSession = {
    ...session,
    feeCents,
    isPaid: feeCents !== null && recencyIndex >= (patient.unpaidSessionCount ?? 0),
  };
  const topicNotes = SAMPLE_NOTES[patient.topic];
  const note = topicNotes[recencyIndex % topicNotes.length];
  if (!note || (patient.isLastNoteMissing && recencyIndex === 0))
    return saveSession(database, identity, chargedSession, savedAt);

  const report = note.report.replace('{name}', preferredName ?? fullName.split(' ')[0] ?? '');
  const notes = `${report}\n\n${note.observation} Plan: ${note.plan}`;
  await saveSession(database, identity, { ...chargedSession, notes, tags: note.tags }, savedAt);
  if (recencyIndex % 2 === 1) return;
  await saveClinicalRecord(database, {
    id: `${id}-record`,
    sessionId: id,
    template: 'SOAP',
    sections: {
      Subjective: report,
      Objective: note.observation,
      Assessment: note.assessment,
      Plan: note.plan,
    },
    sourceText: '',
    model: null,
    generatedAt: savedAt,
    editedAt: null,
  });
}

async function seedPatient(database: Database, patient: SamplePatient, now: number): Promise<void> {
  const patientId = patient.id;
  const sessions = buildSessions(patient, now);
  const createdAt = sessions.at(-1)?.startsAt ?? now;
  await savePatient(
    database,
    patientId,
    { ...createEmptyPatientFields(toCalendarDate(createdAt)), ...patient.fields },
    createdAt,
  );

  let doneCount = 0;
  for (const [index, session] of sessions.entries()) {
    const id = `${patientId}-session-${index}`;
    if (session.status === 'done') await seedDoneSession(database, patient, id, session, doneCount++);
    else await saveSession(database, { id, patientId }, session, createdAt);
  }

  if (sessions.length === 0) return;
  const seriesId = `${patientId}-series`;
  await database.insertInto('session_series').values({ id: seriesId, patientId, intervalWeeks: 1 }).execute();
  await database.updateTable('sessions').set({ seriesId }).where('patientId', '=', patientId).execute();
}

export async function seedPatients(database: Database, now: number): Promise<void> {
  for (const patient of SAMPLE_PATIENTS) await seedPatient(database, patient, now);
}
