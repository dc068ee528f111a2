import type { ReportType } from '../../domain/reports/reportOptions';

export type ReportRoutes = {
  /** With `sessionId`, the report starts as the record of that session alone. */
  ReportExport: { patientId: string; sessionId?: string };
  ReportText: { patientId: string; type: ReportType };
  SavedReport: { exportLogId: string };
  Profile: undefined;
};
