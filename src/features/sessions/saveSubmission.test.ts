import { addPatient, addRecord, addSession, parseLocalTime, TEST_NOW } from '../../../test/builders';
import { openTestDatabase } from '../../../test/createTestServices';
import {
  addSeries,
  buildSubmission,
  editSession,
  listSessions,
  listStartTimes,
  listStatuses,
} from '../../../test/seriesBuilders';
import { runInTransaction, type Database } from '../../database/Database';
import { saveDraft } from '../../database/drafts';
import { findSession } from '../../database/sessions';
import { getTimeline } from '../../database/timeline';
import { SESSION_FORM_NAME } from '../../domain/draft';
import { toSessionFormValues, type SessionFormValues, type SessionSubmission } from '../../domain/session';
import { commitPendingSession } from './commitPendingSession';
import { listNewOverlaps, saveSubmission } from './saveSubmission';

let database: Database;
let patientId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  patientId = await addPatient(database, { feeCents: 14_000 });
});

function addDraft(subjectId: string, values: Partial<SessionFormValues>) {
  return saveDraft(database, { formName: SESSION_FORM_NAME, subjectId, patientId }, values, TEST_NOW);
}

it('leaves a moved session with its new patient', async () => {
  const newPatientId = await addPatient(database, { fullName: 'Noah Weiss' });
  const id = await addSession(database, newPatientId);

  await saveSubmission(database, { id, patientId }, buildSubmission({}), TEST_NOW);

  expect(await findSession(database, id)).toMatchObject({ patientId: newPatientId });
});

describe('a new series', () => {
  it('stores ordinary sessions that share a seriesId', async () => {
    const [firstId] = await addSeries(database, patientId, {
      recurrence: { intervalWeeks: 2, occurrenceCount: 3 },
    });

    expect(await listSessions(database)).toMatchObject([
      { seriesId: firstId, startsAt: parseLocalTime('2027-03-16T15:00') },
      { seriesId: firstId, startsAt: parseLocalTime('2027-03-30T15:00') },
      { seriesId: firstId, startsAt: parseLocalTime('2027-04-13T15:00') },
    ]);
  });

  it('copies the duration and the calendar switch, and nothing that was written or paid', async () => {
    const firstFields = { notes: 'Intake', tags: ['sleep'], feeCents: 14_000, isPaid: true };
    await addSeries(database, patientId, { ...firstFields, durationMin: 80, isCalendarEnabled: true });

    expect((await listSessions(database))[1]).toMatchObject({
      durationMin: 80,
      isCalendarEnabled: true,
      notes: '',
      tags: [],
      feeCents: null,
      isPaid: false,
    });
  });

  it('leaves the attendance of past occurrences unset', async () => {
    await addSeries(database, patientId, { startsAt: parseLocalTime('2027-03-02T15:00') });

    expect(await listStatuses(database)).toEqual(['done', 'scheduled', 'scheduled', 'scheduled']);
  });

  it('is not created again when its first session is saved again', async () => {
    const [firstId] = await addSeries(database, patientId);

    await editSession(database, firstId, { recurrence: { intervalWeeks: 1, occurrenceCount: 4 } });

    expect(await listSessions(database)).toHaveLength(4);
  });
});

describe('a change to an occurrence', () => {
  const THURSDAY_AT_TEN = '2027-03-25T10:00';

  it('moves only that session with the scope "single"', async () => {
    const ids = await addSeries(database, patientId);

    await editSession(database, ids[1], { startsAt: parseLocalTime(THURSDAY_AT_TEN) });

    expect(await listStartTimes(database)).toEqual([
      '2027-03-16T15:00',
      '2027-03-25T10:00',
      '2027-03-30T15:00',
      '2027-04-06T15:00',
    ]);
  });

  it('moves the later sessions with the scope "following"', async () => {
    const ids = await addSeries(database, patientId);

    await editSession(database, ids[1], {
      startsAt: parseLocalTime(THURSDAY_AT_TEN),
      changeScope: 'following',
    });

    expect(await listStartTimes(database)).toEqual([
      '2027-03-16T15:00',
      '2027-03-25T10:00',
      '2027-04-01T10:00',
      '2027-04-08T10:00',
    ]);
  });

  it('gives the later sessions a new duration', async () => {
    const ids = await addSeries(database, patientId);

    await editSession(database, ids[2], { durationMin: 80, changeScope: 'following' });

    expect((await listSessions(database)).map((session) => session.durationMin)).toEqual([50, 50, 80, 80]);
  });

  it('cancels the later sessions', async () => {
    const ids = await addSeries(database, patientId);

    await editSession(database, ids[2], { status: 'cancelled', changeScope: 'following' });

    expect(await listStatuses(database)).toEqual(['scheduled', 'scheduled', 'cancelled', 'cancelled']);
  });

  it('keeps the calendar event of a moved session', async () => {
    const ids = await addSeries(database, patientId);
    const event = { calendarEventId: 'event-1', calendarEventState: JSON.stringify({ patientId }) };
    await database.updateTable('sessions').set(event).execute();

    await editSession(database, ids[1], {
      startsAt: parseLocalTime(THURSDAY_AT_TEN),
      changeScope: 'following',
    });

    const rows = await database.selectFrom('sessions').selectAll().execute();
    expect(rows).toMatchObject([event, event, event, event]);
  });

  describe.each<[string, () => Partial<SessionSubmission>]>([
    ['moving', () => ({ startsAt: parseLocalTime(THURSDAY_AT_TEN) })],
    ['cancelling', () => ({ status: 'cancelled' })],
  ])('%s the following', (_action, buildChanges) => {
    it.each<[string, (sessionId: string) => Promise<unknown>]>([
      ['has notes', (sessionId) => editSession(database, sessionId, { notes: 'Bring the diary.' })],
      ['has a draft', (sessionId) => addDraft(sessionId, { notes: 'Half' })],
      ['has a record', (sessionId) => addRecord(database, sessionId)],
      ['is done', (sessionId) => editSession(database, sessionId, { status: 'done' })],
      ['is missed', (sessionId) => editSession(database, sessionId, { status: 'missed' })],
      ['is cancelled', (sessionId) => editSession(database, sessionId, { status: 'cancelled' })],
    ])('never touches a session that %s', async (_description, protectSession) => {
      const ids = await addSeries(database, patientId);
      await protectSession(ids[2]);
      const expectedSession = await findSession(database, ids[2]);

      await editSession(database, ids[1], { ...buildChanges(), changeScope: 'following' });

      expect(await findSession(database, ids[2])).toEqual(expectedSession);
    });
  });
});

describe('listNewOverlaps', () => {
  async function addOtherSession(time: string, overrides: Partial<SessionSubmission> = {}) {
    const otherPatientId = await addPatient(database, { fullName: 'Noah Weiss' });
    await addSession(database, otherPatientId, { startsAt: parseLocalTime(time), ...overrides });
  }

  function listOverlapsOfNewSession(overrides: Partial<SessionSubmission> = {}) {
    const submission = buildSubmission({ startsAt: parseLocalTime('2027-03-16T15:00'), ...overrides });
    return listNewOverlaps(database, null, submission);
  }

  async function listOverlapsOfEdit(sessionId: string, changes: Partial<SessionSubmission>) {
    const session = await findSession(database, sessionId);
    return listNewOverlaps(database, session, buildSubmission({ ...session, ...changes }));
  }

  it.each([
    ['14:10', 50, 0],
    ['14:11', 50, 1],
    ['11:01', 240, 1],
    ['15:49', 50, 1],
    ['15:50', 50, 0],
  ])(
    'compares 15:00 to 15:50 with %s for %i minutes and finds %i',
    async (time, durationMin, expectedCount) => {
      await addOtherSession(`2027-03-16T${time}`, { durationMin });

      expect(await listOverlapsOfNewSession()).toHaveLength(expectedCount);
    },
  );

  it.each(['cancelled', 'missed'] as const)('ignores a %s session', async (status) => {
    await addOtherSession('2027-03-16T15:00', { status });

    expect(await listOverlapsOfNewSession()).toEqual([]);
  });

  it('checks the last occurrence of a new series', async () => {
    await addOtherSession('2028-03-14T15:30');

    expect(await listOverlapsOfNewSession({ recurrence: { intervalWeeks: 1, occurrenceCount: 53 } })).toEqual(
      [{ fullName: 'Noah Weiss', startsAt: parseLocalTime('2028-03-14T15:30') }],
    );
  });

  it('does not report an existing overlap when only the notes change', async () => {
    const [firstId] = await addSeries(database, patientId);
    await addOtherSession('2027-03-16T15:00');

    expect(await listOverlapsOfEdit(firstId, { notes: 'Edited' })).toEqual([]);
  });

  it('checks moved occurrences against other sessions, not against themselves', async () => {
    const [firstId] = await addSeries(database, patientId);
    await addOtherSession('2027-04-06T16:00');

    const changes = { startsAt: parseLocalTime('2027-03-16T15:30'), changeScope: 'following' } as const;

    expect(await listOverlapsOfEdit(firstId, changes)).toMatchObject([{ fullName: 'Noah Weiss' }]);
  });
});

describe('commitPendingSession', () => {
  function commitDraft(sessionId: string) {
    return runInTransaction(database, (transaction) =>
      commitPendingSession(transaction, { patientId, sessionId }, TEST_NOW),
    );
  }

  it('creates the series of a new session', async () => {
    await addDraft('new', {
      ...toSessionFormValues(buildSubmission(), '.'),
      repeatWeeks: 1,
      repeatCount: '3',
    });

    await commitDraft('new');

    expect(await listStartTimes(database)).toEqual([
      '2027-03-10T10:00',
      '2027-03-17T10:00',
      '2027-03-24T10:00',
    ]);
  });

  it('charges the patient’s fee when the draft marks the session done', async () => {
    const sessionId = await addSession(database, patientId, { status: 'scheduled' });
    await addDraft(sessionId, { status: 'done' });

    await commitDraft(sessionId);

    expect(await findSession(database, sessionId)).toMatchObject({ status: 'done', feeCents: 14_000 });
  });

  it('applies the scope that the draft holds', async () => {
    const ids = await addSeries(database, patientId);
    await addDraft(ids[2], { status: 'cancelled', changeScope: 'following' });

    await commitDraft(ids[2]);

    expect(await listStatuses(database)).toEqual(['scheduled', 'scheduled', 'cancelled', 'cancelled']);
  });
});

describe('the timeline of a series', () => {
  async function listTimelineIds(includesLaterOccurrences = false) {
    const timeline = await getTimeline(database, {
      patientId,
      now: TEST_NOW,
      limit: 30,
      includesLaterOccurrences,
    });
    return timeline.entries.map((entry) => entry.id);
  }

  it('collapses future occurrences to the next one and keeps the past', async () => {
    const ids = await addSeries(database, patientId, { startsAt: parseLocalTime('2027-03-09T15:00') });

    expect(await listTimelineIds()).toEqual([ids[1], ids[0]]);
  });

  it('shows the next scheduled occurrence after a cancelled one', async () => {
    const ids = await addSeries(database, patientId, { status: 'cancelled' });

    expect(await listTimelineIds()).toEqual([ids[1], ids[0]]);
  });

  it('keeps a later occurrence that has notes', async () => {
    const ids = await addSeries(database, patientId);
    await editSession(database, ids[3], { notes: 'Review the goals.' });

    expect(await listTimelineIds()).toEqual([ids[3], ids[0]]);
  });

  it('lists every occurrence when expanded', async () => {
    const ids = await addSeries(database, patientId);

    expect(await listTimelineIds(true)).toEqual(ids.reverse());
  });
});
