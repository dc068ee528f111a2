import type { Database } from '../../src/database/Database';
import { saveDraft } from '../../src/database/drafts';
import { updateSettings } from '../../src/database/settings';
import { addDocument, addPatient, addRecord, addSession, TEST_NOW } from '../builders';

export const PDF_BYTES = Buffer.concat([
  Buffer.from('%PDF-1.7 confidential referral'),
  Buffer.from(Array.from({ length: 9_000 }, (_, index) => index % 256)),
]);

/** Puts at least one row in every table. A test fails when a new table is missing here. */
export async function seedEveryTable(database: Database) {
  await updateSettings(database, {
    disclaimerAccepted: true,
    practitionerName: 'Dr. Sofia Marsh',
    calendarSync: true,
    calendarId: 'calendar-1',
  });
  const patientId = await addPatient(database, {
    fullName: 'Helena Duarte',
    notes: 'O’Neil "said" 眠れない 🌙',
  });
  const sessionId = await addSession(database, patientId, { notes: 'Reports insomnia.', tags: ['sleep'] });
  await addRecord(database, sessionId);
  await addDocument(database, patientId, { bytes: PDF_BYTES });
  await saveDraft(
    database,
    { formName: 'session', subjectId: sessionId, patientId },
    { notes: 'Draft' },
    TEST_NOW,
  );
  await database
    .insertInto('session_series')
    .values({ id: 'series-1', patientId, intervalWeeks: 1 })
    .execute();
  await database
    .updateTable('sessions')
    .set({ seriesId: 'series-1', calendarEventId: 'event-1', calendarEventState: '{}' })
    .execute();
  await database.insertInto('orphaned_calendar_events').values({ calendarEventId: 'event-2' }).execute();
  await database
    .insertInto('export_logs')
    .values({
      id: 'export-1',
      patientId,
      type: 'progress',
      rangeStart: '2027-01-04',
      rangeEnd: '2027-03-15',
      purpose: 'Referral',
      recipient: 'Dr. Lima',
      fileName: 'Report.pdf',
      pageCount: 1,
      createdAt: TEST_NOW,
    })
    .execute();
  await database.insertInto('export_files').values({ exportLogId: 'export-1', bytes: PDF_BYTES }).execute();
  await database
    .insertInto('scores')
    .values({
      id: 'score-1',
      patientId,
      scale: 'PHQ-9',
      total: 12,
      scoreDate: '2027-03-10',
      createdAt: TEST_NOW,
      updatedAt: TEST_NOW,
    })
    .execute();
}
