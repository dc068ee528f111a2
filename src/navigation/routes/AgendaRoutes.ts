// SEAM: replaced by its feature.
export type AgendaRoutes = {
  SessionsNeedingNotes: undefined;
};
