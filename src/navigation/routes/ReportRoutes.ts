// SEAM: replaced by its feature.
export type ReportRoutes = {
  ReportExport: { patientId: string; sessionId?: string };
};
