/** The `subjectId` of a draft that belongs to no stored row, such as the new-patient form. */
export const NO_SUBJECT_ID = 'none';

export const SESSION_FORM_NAME = 'session';
/** An unaccepted record. Its `subjectId` is the id of the session, which may be unsaved. */
export const NEW_RECORD_FORM_NAME = 'newRecord';
/** The edited text of the AI sheet. Its `subjectId` is the id of the session, which may be unsaved. */
export const AI_SHEET_FORM_NAME = 'aiSheet';

export interface DraftKey {
  formName: string;
  /** The id of the edited patient, session, record or document. Deleting that row deletes the draft. */
  subjectId: string;
  /** Deleting this patient deletes the draft, even when the subject is not saved yet. */
  patientId: string | null;
}
