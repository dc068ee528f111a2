import { addPatient, addRecord, addSession, parseLocalTime, TEST_NOW } from '../../test/builders';
import { openTestDatabase } from '../../test/createTestServices';
import { describeInTimeZone } from '../../test/describeInTimeZone';
import {
  DEFAULT_SECTIONS,
  REPORT_TYPES,
  type ReportOptions,
  type ReportType,
} from '../domain/reports/reportOptions';
import { createReportDraftKey } from '../domain/reports/reportText';
import type { SessionFields } from '../domain/session';
import type { Database } from './Database';
import { saveDraft } from './drafts';
import { findReport } from './reports';
import { saveScore } from './scores';

const MARCH = { kind: 'custom', dateRange: { startDate: '2027-03-01', endDate: '2027-03-10' } } as const;
const EVERY_SECTION = ['attendance', 'summary', 'scores', 'records', 'absences', 'notes'] as const;

let database: Database;
let patientId: string;

beforeAll(async () => {
  database = await openTestDatabase();
});

beforeEach(async () => {
  patientId = await addPatient(database);
});

function addSessionOn(date: string, fields: Partial<SessionFields> = {}) {
  return addSession(database, patientId, { startsAt: parseLocalTime(`${date}T10:00`), ...fields });
}

function addScore(scoreDate: string, total: number) {
  return saveScore(
    database,
    { id: patientId + scoreDate, patientId },
    { scale: 'PHQ-9', total, scoreDate },
    TEST_NOW,
  );
}

function readReport(type: ReportType, options: Partial<ReportOptions> = {}) {
  return findReport(database, patientId, {
    type,
    period: { kind: 'all' },
    sections: DEFAULT_SECTIONS[type],
    ...options,
  });
}

describe.each(REPORT_TYPES)('a %s', (type) => {
  it('is null when the range holds no session', async () => {
    await addSessionOn('2027-02-28');
    await addSessionOn('2027-03-11');

    expect(await readReport(type, { period: MARCH })).toBeNull();
  });

  it('is null when only another patient has sessions', async () => {
    await addSession(database, await addPatient(database, { fullName: 'Noah Weiss' }));

    expect(await readReport(type)).toBeNull();
  });

  it('never holds the sourceText of a record', async () => {
    await addRecord(database, await addSessionOn('2027-03-03'), { sourceText: 'Sent to the model' });

    expect(JSON.stringify(await readReport(type, { sections: EVERY_SECTION }))).not.toContain(
      'Sent to the model',
    );
  });

  it('spans its sessions when the period has no dates', async () => {
    await addSessionOn('2027-03-10');
    await addSessionOn('2026-12-01');
    await addSessionOn('2027-04-01', { status: 'scheduled' });

    expect((await readReport(type))?.dateRange).toEqual({ startDate: '2026-12-01', endDate: '2027-03-10' });
  });
});

describeInTimeZone('America/Sao_Paulo', () => {
  it.each([
    ['includes 21:30 on the last day', '2027-03-11T00:30Z', true],
    ['includes midnight on the first day', '2027-03-01T03:00Z', true],
    ['excludes 21:30 before the first day', '2027-03-01T00:30Z', false],
    ['excludes midnight after the last day', '2027-03-11T03:00Z', false],
  ])('%s', async (_name, instant, isExpected) => {
    await addSession(database, patientId, { startsAt: Date.parse(instant) });

    expect((await readReport('record', { period: MARCH })) !== null).toBe(isExpected);
  });
});

describe('a session record', () => {
  it('lists sessions oldest first, each with its newest record', async () => {
    const sessionId = await addSessionOn('2027-03-10');
    await addSessionOn('2027-03-03');
    await addRecord(database, sessionId, { generatedAt: 2, sections: { Summary: 'Newest' } });
    await addRecord(database, sessionId, { generatedAt: 1, sections: { Summary: 'Oldest' } });

    expect(await readReport('record')).toMatchObject({
      sessions: [{ record: null }, { record: { sections: { Summary: 'Newest' } } }],
    });
  });

  it('covers only the chosen session, even with another on its day', async () => {
    await addSessionOn('2027-03-03', { durationMin: 50 });
    const sessionId = await addSessionOn('2027-03-03', { durationMin: 90 });

    expect(await readReport('record', { period: { kind: 'session', sessionId } })).toMatchObject({
      sessions: [{ durationMin: 90 }],
    });
  });

  it('includes a session that has a record but is still marked as scheduled', async () => {
    await addRecord(database, await addSessionOn('2027-03-03', { status: 'scheduled' }));
    await addSessionOn('2027-03-10', { status: 'scheduled' });

    expect(await readReport('record')).toMatchObject({ sessions: [{ record: { template: 'SOAP' } }] });
  });

  it('omits missed and cancelled sessions without the absences section', async () => {
    await addSessionOn('2027-03-01', { status: 'missed' });
    await addSessionOn('2027-03-02', { status: 'cancelled' });
    await addSessionOn('2027-03-03');

    expect(await readReport('record', { sections: ['records'] })).toMatchObject({
      sessions: [{ status: 'done' }],
    });
  });
});

describe('a progress report', () => {
  it('counts attendance within the range', async () => {
    await addSessionOn('2027-02-24');
    await addSessionOn('2027-03-01');
    await addSessionOn('2027-03-10', { status: 'missed' });

    expect(await readReport('progress', { period: MARCH })).toMatchObject({
      attendance: { done: 1, missed: 1, cancelled: 0 },
    });
  });

  it('holds no record, note or score by default', async () => {
    await addRecord(database, await addSessionOn('2027-03-03', { notes: 'Private' }));
    await addScore('2027-03-03', 12);

    expect(await readReport('progress')).toMatchObject({
      sessions: [{ record: null, notes: '' }],
      scoreSeries: [],
    });
  });

  it('holds only the scores within the range', async () => {
    await addSessionOn('2027-03-03');
    await addScore('2027-02-28', 18);
    await addScore('2027-03-10', 8);

    expect(await readReport('progress', { period: MARCH, sections: ['scores'] })).toMatchObject({
      scoreSeries: [{ scores: [{ total: 8 }] }],
    });
  });

  it('extends "all sessions" to a baseline score from before the first session', async () => {
    await addSessionOn('2027-03-03');
    await addScore('2027-02-28', 18);

    expect((await readReport('progress', { sections: ['scores'] }))?.dateRange.startDate).toBe('2027-02-28');
  });

  it('omits a written summary whose section is off', async () => {
    await addSessionOn('2027-03-03');
    await saveDraft(
      database,
      createReportDraftKey(patientId, 'progress'),
      { summary: 'A', recommendations: 'B' },
      TEST_NOW,
    );

    expect(await readReport('progress', { sections: ['attendance'] })).toMatchObject({
      summary: '',
      recommendations: '',
    });
  });
});

it('gives a statement the times of done sessions and nothing clinical, whatever the sections', async () => {
  await addRecord(database, await addSessionOn('2027-03-03', { notes: 'Private', tags: ['panic'] }));
  await addSessionOn('2027-03-04', { status: 'missed' });
  await addSessionOn('2027-03-05', { status: 'cancelled' });
  await addScore('2027-03-03', 12);
  await saveDraft(
    database,
    createReportDraftKey(patientId, 'progress'),
    { purpose: 'Panic disorder' },
    TEST_NOW,
  );

  expect(await readReport('statement', { period: MARCH, sections: EVERY_SECTION })).toEqual({
    type: 'statement',
    patientName: 'Helena Duarte',
    dateRange: MARCH.dateRange,
    purpose: '',
    recipient: '',
    location: '',
    attendedSessions: [{ startsAt: parseLocalTime('2027-03-03T10:00'), durationMin: 50 }],
  });
});
