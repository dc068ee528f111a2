import { FakeDisplayService } from '../dev/FakeDisplayService';
import { SAMPLE_PROFILE } from '../dev/sample/seedProfile';
import { addCalendarDays } from '../src/domain/calendarDate';
import { Formatter } from '../src/domain/formatter';
import type {
  ProgressReport,
  ReportContext,
  ReportSession,
  SessionRecordReport,
  Statement,
} from '../src/domain/reports/report';
import { groupScoresByScale, type ScoreScale } from '../src/domain/score';
import { parseLocalTime } from './builders';

const FIRST_DATE = '2026-10-06';

const IDENTIFICATION = {
  patientName: 'Helena Duarte',
  dateRange: { startDate: FIRST_DATE, endDate: '2027-01-12' },
  purpose: '',
  recipient: '',
};

export function buildReportContext(overrides: Partial<ReportContext> = {}): ReportContext {
  const formatter = new Formatter(new FakeDisplayService().getLocale());
  return { profile: SAMPLE_PROFILE, issueDate: '2027-03-15', formatter, ...overrides };
}

/** A done session at 10:00, `weekIndex` weeks after Tuesday, October 6, 2026. */
export function buildReportSession(weekIndex: number, overrides: Partial<ReportSession> = {}): ReportSession {
  const startsAt = parseLocalTime(`${addCalendarDays(FIRST_DATE, 7 * weekIndex)}T10:00`);
  return { startsAt, durationMin: 50, status: 'done', record: null, notes: '', ...overrides };
}

/** One score every three weeks from October 6, 2026. */
export function buildScoreSeries(scale: ScoreScale, totals: number[]) {
  return groupScoresByScale(
    totals.map((total, index) => ({
      id: `score-${index}`,
      patientId: 'patient',
      scale,
      total,
      scoreDate: addCalendarDays(FIRST_DATE, 21 * index),
    })),
  );
}

export function buildSessionRecord(overrides: Partial<SessionRecordReport> = {}): SessionRecordReport {
  return {
    ...IDENTIFICATION,
    type: 'record',
    birthDate: '1992-05-14',
    includesRecords: true,
    sessions: [buildReportSession(0)],
    ...overrides,
  };
}

export function buildProgressReport(overrides: Partial<ProgressReport> = {}): ProgressReport {
  return {
    ...IDENTIFICATION,
    type: 'progress',
    birthDate: '1992-05-14',
    attendance: { scheduled: 0, done: 14, missed: 1, cancelled: 0 },
    summary: '',
    recommendations: '',
    scoreSeries: [],
    includesRecords: false,
    sessions: [buildReportSession(0)],
    ...overrides,
  };
}

export function buildStatement(overrides: Partial<Statement> = {}): Statement {
  return {
    ...IDENTIFICATION,
    type: 'statement',
    location: '',
    attendedSessions: [buildReportSession(0)],
    ...overrides,
  };
}
