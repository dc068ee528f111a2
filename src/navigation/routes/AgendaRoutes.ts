export type AgendaRoutes = {
  SessionsNeedingNotes: undefined;
  SessionsAwaitingAttendance: undefined;
};
