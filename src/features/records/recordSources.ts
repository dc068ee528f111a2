import { findClinicalRecord } from '../../database/clinicalRecords';
import type { Database } from '../../database/Database';
import { findDraft } from '../../database/drafts';
import { findSession } from '../../database/sessions';
import type { ClinicalRecord } from '../../domain/clinicalRecord';
import { NEW_RECORD_FORM_NAME, type DraftKey } from '../../domain/draft';
import type { Patient } from '../../domain/patient';
import type { RecordFormValues } from '../../domain/recordForm';
import { loadSessionFormSource } from '../sessions/sessionForm';

export interface NewRecordSource {
  sessionId: string;
  patient: Patient;
  /** What the session editor holds, saved or not. */
  notesText: string;
  draftKey: DraftKey;
  /** The unaccepted record. */
  draft: RecordFormValues | null;
}

export interface SavedRecordSource extends Pick<NewRecordSource, 'patient' | 'notesText' | 'draftKey'> {
  record: ClinicalRecord;
  sessionStartsAt: number;
  draft: Partial<RecordFormValues> | null;
}

export async function loadNewRecordSource(
  database: Database,
  ids: { patientId: string; sessionId: string },
): Promise<NewRecordSource> {
  const { sessionId, patient, session, draft: sessionDraft } = await loadSessionFormSource(database, ids);
  const draftKey = { formName: NEW_RECORD_FORM_NAME, subjectId: sessionId, patientId: patient.id };
  return {
    sessionId,
    patient,
    notesText: sessionDraft?.notes ?? session?.notes ?? '',
    draftKey,
    // The draft of a new subject holds every field.
    draft: (await findDraft(database, draftKey)) as RecordFormValues | null,
  };
}

/** Returns null for a deleted record. */
export async function loadSavedRecordSource(
  database: Database,
  recordId: string,
): Promise<SavedRecordSource | null> {
  const record = await findClinicalRecord(database, recordId);
  const session = record && (await findSession(database, record.sessionId));
  if (!record || !session) return null;
  const { patient, notesText } = await loadNewRecordSource(database, {
    patientId: session.patientId,
    sessionId: session.id,
  });
  const draftKey = { formName: 'record', subjectId: recordId, patientId: patient.id };
  return {
    record,
    sessionStartsAt: session.startsAt,
    patient,
    notesText,
    draftKey,
    draft: await findDraft<RecordFormValues>(database, draftKey),
  };
}
