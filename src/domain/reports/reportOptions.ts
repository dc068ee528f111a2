import type { ReportPeriod } from './reportPeriod';

export const REPORT_TYPES = ['record', 'progress', 'statement'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const REPORT_TYPE_LABELS: Record<ReportType, string> = {
  record: 'Session record',
  progress: 'Progress report',
  statement: 'Statement',
};

export type ReportSection = 'attendance' | 'summary' | 'scores' | 'records' | 'absences' | 'notes';

/** The optional sections of each type. A statement has none. */
export const AVAILABLE_SECTIONS: Record<ReportType, readonly ReportSection[]> = {
  record: ['records', 'absences', 'notes'],
  progress: ['attendance', 'summary', 'scores', 'records'],
  statement: [],
};

/** Rough notes, and the records and scores of a progress report, leave the phone only by choice. */
export const DEFAULT_SECTIONS: Record<ReportType, readonly ReportSection[]> = {
  record: ['records', 'absences'],
  progress: ['attendance', 'summary'],
  statement: [],
};

export interface ReportOptions {
  type: ReportType;
  period: ReportPeriod;
  sections: readonly ReportSection[];
}
