export type SessionRoutes = {
  /**
   * Without `sessionId`, the editor resumes the patient's unsaved session or begins a new one,
   * at `startsAt` if that is given.
   */
  SessionEditor: { patientId: string; sessionId?: string; startsAt?: number; focusesNotes?: boolean };
};
