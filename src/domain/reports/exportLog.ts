import type { CalendarDate } from '../calendarDate';
import { getInitials } from '../text';
import { REPORT_TYPE_LABELS, type ReportType } from './reportOptions';

export interface ExportLog {
  id: string;
  patientId: string;
  type: ReportType;
  rangeStart: CalendarDate;
  rangeEnd: CalendarDate;
  purpose: string;
  recipient: string;
  fileName: string;
  pageCount: number;
  createdAt: number;
}

/**
 * Returns a name such as `Progress-report-HD-2027-01-12.pdf`. Only Latin initials are kept, because in Chinese,
 * Japanese or Korean two initials can be the whole name.
 */
export function createReportFileName(type: ReportType, patientName: string, issueDate: CalendarDate): string {
  const initials = getInitials(patientName)
    .normalize('NFD')
    .replace(/[^A-Z]/g, '');
  const parts = [...REPORT_TYPE_LABELS[type].split(' '), initials, issueDate];
  return `${parts.filter((part) => part !== '').join('-')}.pdf`;
}
