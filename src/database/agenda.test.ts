import { addPatient, addRecord, addSession, parseLocalTime, TEST_NOW } from '../../test/builders';
import { openTestDatabase } from '../../test/createTestServices';
import { toTimeRange } from '../domain/calendarDate';
import type { SessionFields } from '../domain/session';
import {
  getAgendaOverview,
  listAgendaSessions,
  listSessionsAwaitingAttendance,
  listSessionsNeedingNotes,
} from './agenda';
import { listPlanExcerpts } from './previousPlan';

async function setUpPatient() {
  const database = await openTestDatabase();
  const patientId = await addPatient(database);
  const addSessionAt = (time: string, overrides: Partial<SessionFields> = {}) =>
    addSession(database, patientId, { startsAt: parseLocalTime(time), ...overrides });
  return { database, patientId, addSessionAt };
}

function getIds(sessions: { id: string }[]) {
  return sessions.map((session) => session.id);
}

describe('listAgendaSessions', () => {
  it('returns the sessions of the range by start', async () => {
    const { database, addSessionAt } = await setUpPatient();
    await addSessionAt('2027-03-14T23:59');
    const lastId = await addSessionAt('2027-03-16T23:59');
    const firstId = await addSessionAt('2027-03-15T00:00');
    await addSessionAt('2027-03-17T00:00');

    const range = toTimeRange({ startDate: '2027-03-15', endDate: '2027-03-16' });

    expect(getIds(await listAgendaSessions(database, range))).toEqual([firstId, lastId]);
  });
});

describe('the next session', () => {
  it('is the one in progress', async () => {
    const { database, addSessionAt } = await setUpPatient();
    const currentId = await addSessionAt('2027-03-15T11:30', { status: 'scheduled' });
    await addSessionAt('2027-03-15T13:00');

    expect((await getAgendaOverview(database, TEST_NOW)).nextSession?.id).toBe(currentId);
  });

  it('skips elapsed and cancelled sessions', async () => {
    const { database, addSessionAt } = await setUpPatient();
    await addSessionAt('2027-03-15T11:10', { status: 'scheduled' });
    await addSessionAt('2027-03-15T13:00', { status: 'cancelled' });
    const nextId = await addSessionAt('2027-06-01T09:00');

    expect((await getAgendaOverview(database, TEST_NOW)).nextSession?.id).toBe(nextId);
  });
});

describe('listSessionsNeedingNotes', () => {
  it('returns only done sessions with no notes and no record', async () => {
    const { database, addSessionAt } = await setUpPatient();
    const dueId = await addSessionAt('2026-01-05T10:00');
    await addSessionAt('2027-03-01T10:00', { notes: 'Written' });
    await addSessionAt('2027-03-02T10:00', { status: 'missed' });
    await addRecord(database, await addSessionAt('2027-03-03T10:00'));

    expect(getIds(await listSessionsNeedingNotes(database, 10))).toEqual([dueId]);
  });
});

describe('listSessionsAwaitingAttendance', () => {
  it('returns scheduled sessions of any earlier day, newest first', async () => {
    const { database, addSessionAt } = await setUpPatient();
    const oldId = await addSessionAt('2026-01-05T10:00', { status: 'scheduled' });
    const recentId = await addSessionAt('2027-03-14T10:00', { status: 'scheduled' });
    await addSessionAt('2027-03-15T09:00', { status: 'scheduled' });

    expect(getIds(await listSessionsAwaitingAttendance(database, 10, TEST_NOW))).toEqual([recentId, oldId]);
  });

  it('omits a session that continues past midnight', async () => {
    const { database, addSessionAt } = await setUpPatient();
    await addSessionAt('2027-03-14T23:30', { status: 'scheduled' });

    expect(await listSessionsAwaitingAttendance(database, 10, parseLocalTime('2027-03-15T00:10'))).toEqual(
      [],
    );
  });
});

describe('listPlanExcerpts', () => {
  it('returns the Plan of the newest record', async () => {
    const { database, patientId, addSessionAt } = await setUpPatient();
    await addRecord(database, await addSessionAt('2027-03-01T10:00'), { generatedAt: 9 });
    const sessionId = await addSessionAt('2027-03-08T10:00', { notes: 'Rough notes' });
    await addRecord(database, sessionId, { sections: { Plan: 'Second version' }, generatedAt: 2 });
    await addRecord(database, sessionId, { sections: { Plan: 'First version' }, generatedAt: 1 });

    expect(await listPlanExcerpts(database, patientId, TEST_NOW)).toMatchObject([
      { source: 'plan', text: 'Second version' },
    ]);
  });

  it('returns the last note when there is no record', async () => {
    const { database, patientId, addSessionAt } = await setUpPatient();
    await addSessionAt('2027-03-01T10:00', { notes: 'Try the diary.' });
    await addSessionAt('2027-03-08T10:00');

    expect(await listPlanExcerpts(database, patientId, TEST_NOW)).toMatchObject([
      { source: 'note', text: 'Try the diary.' },
    ]);
  });

  it('adds a note that is newer than the plan', async () => {
    const { database, patientId, addSessionAt } = await setUpPatient();
    await addRecord(database, await addSessionAt('2027-03-01T10:00'));
    await addSessionAt('2027-03-08T10:00', { notes: 'Stop the diary.' });

    expect(await listPlanExcerpts(database, patientId, TEST_NOW)).toMatchObject([
      { text: 'Keep the diary.' },
      { text: 'Stop the diary.' },
    ]);
  });

  it('returns the end of a free summary whose session has no notes', async () => {
    const { database, patientId, addSessionAt } = await setUpPatient();
    await addRecord(database, await addSessionAt('2027-03-01T10:00'), { sections: { Summary: 'Calm.' } });

    expect(await listPlanExcerpts(database, patientId, TEST_NOW)).toMatchObject([
      { source: 'record', text: 'Calm.' },
    ]);
  });

  it('ignores the session itself and other patients', async () => {
    const { database, patientId, addSessionAt } = await setUpPatient();
    await addSessionAt('2027-03-15T12:00', { notes: 'This session' });
    await addSession(database, await addPatient(database), { notes: 'Another patient' });

    expect(await listPlanExcerpts(database, patientId, TEST_NOW)).toEqual([]);
  });
});
