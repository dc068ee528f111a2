import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { findReport } from '../../database/reports';
import type { CalendarDate } from '../../domain/calendarDate';
import { createReportFileName } from '../../domain/reports/exportLog';
import { getProfile } from '../../domain/reports/profile';
import { renderReportHtml } from '../../domain/reports/renderReportHtml';
import type { Report } from '../../domain/reports/report';
import type { ReportOptions } from '../../domain/reports/reportOptions';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../ui/FormatterProvider';
import type { Destination } from '../documents/useDeliverPdf';
import { useSettings } from '../storage/StorageContext';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { useDeliverReport } from './useDeliverReport';
import { useReportPdf, type ReportPdfState } from './useReportPdf';

interface ReportExport {
  query: UseQueryResult<Report | null>;
  pdfState: ReportPdfState;
  retryRendering: () => void;
  /** Undefined until the PDF on screen matches the options and the stored data. */
  exportReport: ((destination: Destination) => Promise<void>) | undefined;
}

/** Turns `options` into a report, the report into a PDF, and that PDF into an export. */
export function useReportExport(
  patientId: string,
  options: ReportOptions,
  issueDate: CalendarDate,
): ReportExport {
  const { clock } = useServices();
  const settings = useSettings();
  const formatter = useFormatter();
  const deliverReport = useDeliverReport();
  const query = useDatabaseQuery(['report', patientId, options], (database) =>
    findReport(database, patientId, options),
  );
  const report = query.data;
  const html = useMemo(
    () => (report ? renderReportHtml(report, { profile: getProfile(settings), issueDate, formatter }) : null),
    [report, settings, issueDate, formatter],
  );
  const { state: pdfState, retryRendering } = useReportPdf(html);

  // During a reload, and after a failed one, `report` may be older than the database.
  if (!report || query.isFetching || query.isError || pdfState.status !== 'ready') {
    return { query, pdfState, retryRendering, exportReport: undefined };
  }

  const exportReport = (destination: Destination): Promise<void> => {
    const log = {
      id: pdfState.exportLogId,
      patientId,
      type: report.type,
      rangeStart: report.dateRange.startDate,
      rangeEnd: report.dateRange.endDate,
      purpose: report.purpose,
      recipient: report.recipient,
      fileName: createReportFileName(report.type, report.patientName, issueDate),
      pageCount: pdfState.pdf.pageCount,
      createdAt: clock.getTime(),
    };
    return deliverReport({ log, bytes: pdfState.pdf.bytes }, destination);
  };
  return { query, pdfState, retryRendering, exportReport };
}
