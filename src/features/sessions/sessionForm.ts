import type { UseFormReturn } from 'react-hook-form';
import type { Database } from '../../database/Database';
import { findDraft } from '../../database/drafts';
import { getPatient } from '../../database/patients';
import { findSession } from '../../database/sessions';
import { SESSION_FORM_NAME, type DraftKey } from '../../domain/draft';
import type { Patient } from '../../domain/patient';
import type { Session, SessionFormValues, SessionSubmission } from '../../domain/session';

export type SessionForm = UseFormReturn<SessionFormValues, unknown, SessionSubmission>;

export interface SessionFormSource {
  sessionId: string;
  patient: Patient;
  /** Null until the session is saved. */
  session: Session | null;
  draftKey: DraftKey;
  draft: Partial<SessionFormValues> | null;
}

export async function loadSessionFormSource(
  database: Database,
  ids: { patientId: string; sessionId: string },
): Promise<SessionFormSource> {
  const { sessionId } = ids;
  const session = await findSession(database, sessionId);
  const patient = await getPatient(database, session?.patientId ?? ids.patientId);
  const draftKey = { formName: SESSION_FORM_NAME, subjectId: sessionId, patientId: patient.id };
  return {
    sessionId,
    patient,
    session,
    draftKey,
    draft: await findDraft<SessionFormValues>(database, draftKey),
  };
}
