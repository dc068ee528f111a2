import { toCalendarDate, type CalendarDate, type DateRange } from '../domain/calendarDate';
import type { Patient } from '../domain/patient';
import {
  isAbsence,
  type ProgressReport,
  type Report,
  type SessionRecordReport,
  type SessionTime,
  type Statement,
} from '../domain/reports/report';
import type { ReportOptions, ReportType } from '../domain/reports/reportOptions';
import { getEnclosingRange, type ReportPeriod } from '../domain/reports/reportPeriod';
import {
  createReportDraftKey,
  EMPTY_REPORT_TEXT,
  reportTextSchema,
  type ReportText,
} from '../domain/reports/reportText';
import { groupScoresByScale } from '../domain/score';
import { countAttendance } from './attendance';
import type { Database } from './Database';
import { findDraft } from './drafts';
import { getPatient } from './patients';
import { listReportSessions } from './reportSessions';
import { listScores } from './scores';

interface ReportRequest extends ReportOptions {
  patient: Patient;
  text: ReportText;
}

/** A period without dates of its own spans what the report contains. */
function resolveDateRange(
  period: ReportPeriod,
  sessions: SessionTime[],
  otherDates: CalendarDate[] = [],
): DateRange {
  if ('dateRange' in period) return period.dateRange;
  return getEnclosingRange([...sessions.map((session) => toCalendarDate(session.startsAt)), ...otherDates]);
}

async function findSessionRecord(
  database: Database,
  request: ReportRequest,
): Promise<SessionRecordReport | null> {
  const { patient, text, period, sections } = request;
  const sessions = (await listReportSessions(database, patient.id, request)).filter(
    (session) => sections.includes('absences') || !isAbsence(session),
  );
  if (sessions.length === 0) return null;
  return {
    type: 'record',
    patientName: patient.fullName,
    birthDate: patient.birthDate,
    dateRange: resolveDateRange(period, sessions),
    purpose: text.purpose,
    recipient: text.recipient,
    includesRecords: sections.includes('records'),
    sessions,
  };
}

async function findProgressReport(
  database: Database,
  request: ReportRequest,
): Promise<ProgressReport | null> {
  const { patient, text, period, sections } = request;
  const sessions = await listReportSessions(database, patient.id, request);
  const firstSession = sessions[0];
  const lastSession = sessions.at(-1);
  if (!firstSession || !lastSession) return null;

  // "All sessions" also takes a baseline score from before the first session.
  const scoreRange = period.kind === 'all' ? undefined : resolveDateRange(period, sessions);
  const scores = sections.includes('scores') ? await listScores(database, patient.id, scoreRange) : [];
  const sessionTimeRange = { startsAt: firstSession.startsAt, endsAt: lastSession.startsAt + 1 };
  return {
    type: 'progress',
    patientName: patient.fullName,
    birthDate: patient.birthDate,
    dateRange: resolveDateRange(
      period,
      sessions,
      scores.map((score) => score.scoreDate),
    ),
    purpose: text.purpose,
    recipient: text.recipient,
    attendance: sections.includes('attendance')
      ? await countAttendance(database, patient.id, sessionTimeRange)
      : null,
    summary: sections.includes('summary') ? text.summary : '',
    recommendations: sections.includes('summary') ? text.recommendations : '',
    scoreSeries: groupScoresByScale(scores),
    includesRecords: sections.includes('records'),
    sessions,
  };
}

async function findStatement(
  database: Database,
  { patient, text, period }: ReportRequest,
): Promise<Statement | null> {
  const attendedSessions = (await listReportSessions(database, patient.id, { period, sections: [] }))
    .filter((session) => session.status === 'done')
    .map(({ startsAt, durationMin }) => ({ startsAt, durationMin }));
  if (attendedSessions.length === 0) return null;
  return {
    type: 'statement',
    patientName: patient.fullName,
    dateRange: resolveDateRange(period, attendedSessions),
    purpose: text.purpose,
    recipient: text.recipient,
    location: text.location,
    attendedSessions,
  };
}

const REPORT_FINDERS = { record: findSessionRecord, progress: findProgressReport, statement: findStatement };

export async function getReportText(
  database: Database,
  patientId: string,
  type: ReportType,
): Promise<ReportText> {
  const draft = await findDraft<ReportText>(database, createReportDraftKey(patientId, type));
  return reportTextSchema.parse({ ...EMPTY_REPORT_TEXT, ...draft });
}

/** Resolves null when the period holds no session for this type of report. */
export async function findReport(
  database: Database,
  patientId: string,
  options: ReportOptions,
): Promise<Report | null> {
  const patient = await getPatient(database, patientId);
  const text = await getReportText(database, patientId, options.type);
  return REPORT_FINDERS[options.type](database, { ...options, patient, text });
}
