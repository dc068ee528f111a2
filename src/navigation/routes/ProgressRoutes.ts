export type ProgressRoutes = {
  /** Without `scoreId` it adds a score. */
  ScoreForm: { patientId: string; scoreId?: string };
};
