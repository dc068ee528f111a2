import type { CalendarDate, DateRange } from '../calendarDate';
import type { ClinicalRecord } from '../clinicalRecord';
import type { Formatter } from '../formatter';
import type { ScoreSeries } from '../score';
import type { Session, SessionStatus } from '../session';
import type { Profile } from './profile';

export type SessionTime = Pick<Session, 'startsAt' | 'durationMin'>;

export interface ReportSession extends SessionTime {
  status: SessionStatus;
  /** The newest record. Null when there is none or records were not chosen. */
  record: Pick<ClinicalRecord, 'template' | 'sections'> | null;
  /** Empty unless rough notes were chosen. */
  notes: string;
}

interface ReportIdentification {
  patientName: string;
  dateRange: DateRange;
  purpose: string;
  recipient: string;
}

export interface SessionRecordReport extends ReportIdentification {
  type: 'record';
  birthDate: CalendarDate | null;
  includesRecords: boolean;
  sessions: ReportSession[];
}

/** A section that was not chosen is null or empty. */
export interface ProgressReport extends ReportIdentification {
  type: 'progress';
  birthDate: CalendarDate | null;
  attendance: Record<SessionStatus, number> | null;
  summary: string;
  recommendations: string;
  scoreSeries: ScoreSeries[];
  includesRecords: boolean;
  sessions: ReportSession[];
}

/** Goes to an employer, school or insurer, so this type must never gain a clinical field. */
export interface Statement extends ReportIdentification {
  type: 'statement';
  location: string;
  attendedSessions: SessionTime[];
}

export type Report = SessionRecordReport | ProgressReport | Statement;

export interface ReportContext {
  profile: Profile;
  issueDate: CalendarDate;
  formatter: Formatter;
}

export function isAbsence({ status }: Pick<ReportSession, 'status'>): boolean {
  return status === 'missed' || status === 'cancelled';
}

/** Counts the sessions that were held and have no record, in a report that includes records. */
export function countSessionsWithoutRecord(report: Report): number {
  if (report.type === 'statement' || !report.includesRecords) return 0;
  return report.sessions.filter((session) => !isAbsence(session) && session.record === null).length;
}
