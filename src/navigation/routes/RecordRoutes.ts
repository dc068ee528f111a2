import type { RecordTemplate } from '../../domain/clinicalRecord';

export type RecordRoutes = {
  AiSettings: undefined;
  /** The session may be unsaved. The editor stores its form as a draft first. */
  AiSheet: { patientId: string; sessionId: string };
  /** Resumes the session's unaccepted record, or begins an empty one with `template`. */
  NewRecord: { patientId: string; sessionId: string; template: RecordTemplate };
  RecordDetail: { recordId: string };
  EditRecord: { recordId: string };
};
