// SEAM: replaced by its feature.
export type RecordRoutes = {
  AiSheet: { patientId: string; sessionId: string };
  RecordDetail: { recordId: string };
};
