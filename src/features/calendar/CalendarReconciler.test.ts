import fc from 'fast-check';
import { addPatient, buildPatient, buildSession, parseLocalTime, TEST_NOW } from '../../../test/builders';
import { addCalendarSession, seedCalendarSettings, TUESDAY_AT_15 } from '../../../test/calendarSupport';
import { createTestServices, openTestDatabase } from '../../../test/createTestServices';
import { runInTransaction } from '../../database/Database';
import { deletePatient, savePatient } from '../../database/patients';
import { deleteSessions, findSession, saveSession, setSessionStatus } from '../../database/sessions';
import { updateSettings } from '../../database/settings';
import type { SessionFields } from '../../domain/session';
import { CalendarError } from '../../services/CalendarService';
import { CalendarReconciler } from './CalendarReconciler';
import { removeAllCalendarEvents } from './removeAllCalendarEvents';

const HOUR_MS = 3_600_000;
const WEEK_MS = 7 * 24 * HOUR_MS;

/** Sync is on, and Helena ("Lena") has one session tomorrow that is not synced yet. */
async function setUpSync() {
  const services = createTestServices();
  const { calendar } = services;
  calendar.setPermission('granted');
  const database = await openTestDatabase(services);
  await seedCalendarSettings(database);
  const patientId = await addPatient(database, { preferredName: 'Lena' });
  const sessionId = await addCalendarSession(database, patientId);
  const refreshData = jest.fn(async () => undefined);

  function startReconciler() {
    const reconciler = new CalendarReconciler(database, services, refreshData);
    reconciler.start();
    return reconciler;
  }
  function editSession(overrides: Partial<SessionFields>, newPatientId = patientId) {
    const fields = buildSession({ startsAt: TUESDAY_AT_15, isCalendarEnabled: true, ...overrides });
    return saveSession(database, { id: sessionId, patientId: newPatientId }, fields, TEST_NOW);
  }
  /** Runs `sideEffect` after the calendar has created the next event, and before the app learns its id. */
  function interceptNextCreation(sideEffect: () => unknown) {
    const createEvent = calendar.createEvent.bind(calendar);
    jest.spyOn(calendar, 'createEvent').mockImplementationOnce(async (calendarId, details) => {
      const eventId = await createEvent(calendarId, details);
      await sideEffect();
      return eventId;
    });
  }
  const reconciler = startReconciler();
  const helpers = { startReconciler, editSession, interceptNextCreation, refreshData };
  return { ...services, ...helpers, database, patientId, sessionId, reconciler };
}

async function setUpSyncedSession() {
  const context = await setUpSync();
  await context.reconciler.syncAndVerify();
  return context;
}

describe('adding events', () => {
  it('writes only the title, start and end', async () => {
    const { calendar, reconciler, editSession } = await setUpSync();
    await editSession({ notes: 'Private' });

    await reconciler.syncChanges();

    expect(calendar.events).toEqual([
      {
        id: 'event-1',
        calendarId: 'practice',
        title: 'Session – Lena',
        startsAt: parseLocalTime('2027-03-16T15:00'),
        endsAt: parseLocalTime('2027-03-16T15:50'),
      },
    ]);
  });

  it('stores the event id without changing updatedAt', async () => {
    const { database, reconciler, sessionId } = await setUpSync();
    const session = await findSession(database, sessionId);

    await reconciler.syncChanges();

    expect(await findSession(database, sessionId)).toEqual({ ...session, calendarEventId: 'event-1' });
  });

  it.each<[string, Partial<SessionFields>]>([
    ['whose switch is off', { isCalendarEnabled: false }],
    ['that is done', { status: 'done' }],
    ['that is cancelled', { status: 'cancelled' }],
    ['of an earlier day', { status: 'scheduled', startsAt: TEST_NOW - WEEK_MS }],
  ])('adds no event for a session %s', async (_description, overrides) => {
    const { calendar, reconciler, editSession } = await setUpSync();
    await editSession(overrides);

    await reconciler.syncChanges();

    expect(calendar.events).toEqual([]);
  });

  it('adopts an existing event with the same title and start', async () => {
    const { calendar, reconciler } = await setUpSync();
    const endsAt = TUESDAY_AT_15 + 2 * HOUR_MS;
    await calendar.createEvent('practice', { title: 'Session – Lena', startsAt: TUESDAY_AT_15, endsAt });

    await reconciler.syncChanges();

    expect(calendar.events).toMatchObject([{ id: 'event-1', endsAt: parseLocalTime('2027-03-16T15:50') }]);
  });

  it('gives two sessions with the same title and start an event each', async () => {
    const { calendar, database, reconciler, patientId } = await setUpSync();
    await addCalendarSession(database, patientId);

    await reconciler.syncChanges();

    expect(calendar.events).toHaveLength(2);
  });

  it('adds one event when runs are requested together', async () => {
    const { calendar, reconciler } = await setUpSync();

    await Promise.all([reconciler.syncChanges(), reconciler.syncAndVerify(), reconciler.syncChanges()]);

    expect(calendar.events).toHaveLength(1);
  });

  it('adds no further event after stop', async () => {
    const { calendar, database, reconciler, patientId, interceptNextCreation } = await setUpSync();
    await addCalendarSession(database, patientId, { startsAt: TUESDAY_AT_15 + WEEK_MS });
    interceptNextCreation(() => void reconciler.stop());

    await reconciler.syncChanges();

    expect(calendar.events).toHaveLength(1);
  });
});

describe('updating events', () => {
  it('makes no calendar call after a save that changes only the notes', async () => {
    const { calendar, reconciler, editSession } = await setUpSyncedSession();
    calendar.setPermission('blocked');
    await editSession({ notes: 'Slept well.' });

    await reconciler.syncChanges();

    expect(reconciler.getStatus().failure).toBeNull();
  });

  it.each([
    ['a later day', TUESDAY_AT_15 + WEEK_MS],
    ['an earlier year', TUESDAY_AT_15 - 60 * WEEK_MS],
  ])('moves the event with its session to %s', async (_description, startsAt) => {
    const { calendar, reconciler, editSession } = await setUpSyncedSession();
    await editSession({ startsAt });

    await reconciler.syncChanges();

    expect(calendar.events).toMatchObject([{ id: 'event-1', startsAt }]);
  });

  it('renames upcoming events and leaves past ones', async () => {
    const { calendar, clock, database, reconciler, patientId } = await setUpSyncedSession();
    await addCalendarSession(database, patientId, { startsAt: TUESDAY_AT_15 + WEEK_MS });
    await reconciler.syncChanges();
    clock.advanceTime(WEEK_MS);
    await savePatient(database, patientId, buildPatient({ preferredName: 'Nell' }), TEST_NOW);

    await reconciler.syncChanges();

    expect(calendar.events.map((event) => event.title)).toEqual(['Session – Lena', 'Session – Nell']);
  });

  it('renames the event of a past session that moves to another patient', async () => {
    const { calendar, clock, database, reconciler, editSession } = await setUpSyncedSession();
    clock.advanceTime(WEEK_MS);
    await editSession({ status: 'done' }, await addPatient(database, { fullName: 'Noah Weiss' }));

    await reconciler.syncChanges();

    expect(calendar.events).toMatchObject([{ title: 'Session – NW' }]);
  });

  it('applies a new title style', async () => {
    const { calendar, database, reconciler } = await setUpSyncedSession();
    await updateSettings(database, { calendarTitleStyle: 'initials' });

    await reconciler.syncChanges();

    expect(calendar.events).toMatchObject([{ title: 'Session – HD' }]);
  });

  it('replaces the event when the calendar changes', async () => {
    const { calendar, database, reconciler } = await setUpSyncedSession();
    await updateSettings(database, { calendarId: 'personal' });

    await reconciler.syncChanges();

    expect(calendar.events).toMatchObject([{ calendarId: 'personal' }]);
  });

  it.each(['done', 'missed'] as const)('keeps the event when the status changes to %s', async (status) => {
    const { calendar, database, reconciler, sessionId } = await setUpSyncedSession();
    await setSessionStatus(database, sessionId, status, TEST_NOW);

    await reconciler.syncChanges();

    expect(calendar.events).toHaveLength(1);
  });
});

describe('removing events', () => {
  type Context = Awaited<ReturnType<typeof setUpSync>>;
  const sessionChanges: [string, (context: Context) => Promise<void>][] = [
    ['the session is cancelled', ({ editSession }) => editSession({ status: 'cancelled' })],
    ['the switch is turned off', ({ editSession }) => editSession({ isCalendarEnabled: false })],
    ['the session is deleted', ({ database, sessionId }) => deleteSessions(database, [sessionId])],
    ['the patient is deleted', ({ database, patientId }) => deletePatient(database, patientId)],
  ];

  describe.each([
    ['an upcoming', 0],
    ['a past', 60 * WEEK_MS],
  ])('of %s session', (_period, elapsedMs) => {
    it.each(sessionChanges)('removes the event when %s', async (_description, applyChange) => {
      const context = await setUpSyncedSession();
      context.clock.advanceTime(elapsedMs);
      await applyChange(context);

      await context.reconciler.syncChanges();

      expect(context.calendar.events).toEqual([]);
    });
  });

  it('removes upcoming events and keeps past ones when sync is turned off', async () => {
    const { calendar, clock, database, reconciler, patientId } = await setUpSyncedSession();
    await addCalendarSession(database, patientId, { startsAt: TUESDAY_AT_15 + WEEK_MS });
    await reconciler.syncChanges();
    clock.advanceTime(WEEK_MS);
    await updateSettings(database, { calendarSync: false });

    await reconciler.syncChanges();

    expect(calendar.events).toMatchObject([{ startsAt: TUESDAY_AT_15 }]);
  });

  it('removes the event of a session that is deleted while the event is created', async () => {
    const { calendar, database, reconciler, sessionId, interceptNextCreation } = await setUpSync();
    interceptNextCreation(async () => {
      await deleteSessions(database, [sessionId]);
      void reconciler.syncChanges();
    });

    await reconciler.syncChanges();

    expect(calendar.events).toEqual([]);
  });
});

describe('an event deleted outside the app', () => {
  const UNLINKED = { calendarEventId: null, isCalendarEnabled: false };
  const LINKED = { calendarEventId: 'event-1', isCalendarEnabled: true };

  it('clears calendarEventId and turns the switch off', async () => {
    const { calendar, database, reconciler, sessionId } = await setUpSyncedSession();
    calendar.deleteEventExternally('event-1');

    await reconciler.syncAndVerify();

    expect(await findSession(database, sessionId)).toMatchObject(UNLINKED);
  });

  it('refreshes the screens', async () => {
    const { calendar, reconciler, refreshData } = await setUpSyncedSession();
    calendar.deleteEventExternally('event-1');

    await reconciler.syncAndVerify();

    expect(refreshData).toHaveBeenCalledTimes(1);
  });

  it('is detected by an update too', async () => {
    const { calendar, database, reconciler, sessionId, editSession } = await setUpSyncedSession();
    calendar.deleteEventExternally('event-1');
    await editSession({ durationMin: 90 });

    await reconciler.syncChanges();

    expect(await findSession(database, sessionId)).toMatchObject(UNLINKED);
  });

  it('is not inferred from a permission error', async () => {
    const { calendar, database, reconciler, sessionId } = await setUpSyncedSession();
    calendar.setPermission('blocked');

    await reconciler.syncAndVerify();

    expect(await findSession(database, sessionId)).toMatchObject(LINKED);
  });

  it('is not inferred from a missing calendar', async () => {
    const { calendar, database, reconciler, sessionId } = await setUpSyncedSession();
    calendar.calendars = [];

    await reconciler.syncAndVerify();

    expect(await findSession(database, sessionId)).toMatchObject(LINKED);
  });

  it('is not inferred from an event that was moved in the calendar app', async () => {
    const { calendar, database, reconciler, sessionId } = await setUpSyncedSession();
    await calendar.updateEvent('event-1', { title: 'Moved', startsAt: 0, endsAt: HOUR_MS });

    await reconciler.syncAndVerify();

    expect(await findSession(database, sessionId)).toMatchObject(LINKED);
  });

  it('is looked for nearest first, and by id only when a listing lacks it, among 1,300 events', async () => {
    const { calendar, database, reconciler, patientId } = await setUpSync();
    await runInTransaction(database, async (transaction) => {
      for (let index = 1; index < 1_300; index++)
        await addCalendarSession(transaction, patientId, { startsAt: TUESDAY_AT_15 + index * 6 * HOUR_MS });
    });
    await reconciler.syncChanges();
    for (const eventId of ['event-1300', 'event-2', 'event-650']) calendar.deleteEventExternally(eventId);
    const hasEvent = jest.spyOn(calendar, 'hasEvent');

    await reconciler.syncAndVerify();

    expect(hasEvent.mock.calls).toEqual([['event-2'], ['event-650'], ['event-1300']]);
  });
});

describe('failures', () => {
  function throwUnknownError(): never {
    throw new CalendarError('unknown');
  }

  it('reports a missing calendar', async () => {
    const { calendar, reconciler } = await setUpSync();
    calendar.calendars = [];

    await reconciler.syncChanges();

    expect(reconciler.getStatus()).toEqual({ isRunning: false, failure: 'calendarMissing', progress: null });
  });

  it('reports a full disk, and adds no event that it could not record', async () => {
    const { calendar, reconciler, sqliteFaults } = await setUpSync();
    sqliteFaults.isDiskFull = true;

    await reconciler.syncChanges();

    expect([reconciler.getStatus().failure, calendar.events]).toEqual(['diskFull', []]);
  });

  it('continues with other events after one fails', async () => {
    const { calendar, database, reconciler, patientId } = await setUpSync();
    await addCalendarSession(database, patientId, { startsAt: TUESDAY_AT_15 + WEEK_MS });
    jest.spyOn(calendar, 'createEvent').mockImplementationOnce(throwUnknownError);

    await reconciler.syncChanges();

    expect(calendar.events).toMatchObject([{ startsAt: TUESDAY_AT_15 + WEEK_MS }]);
  });

  it('adds no duplicate when a failed call had created the event', async () => {
    const { calendar, reconciler, interceptNextCreation } = await setUpSync();
    interceptNextCreation(throwUnknownError);
    await reconciler.syncChanges();

    await reconciler.retrySync();

    expect([reconciler.getStatus().failure, calendar.events.length]).toEqual([null, 1]);
  });

  it('adds no duplicate when the id was not stored and the session moved before the next launch', async () => {
    const context = await setUpSync();
    context.interceptNextCreation(() => (context.sqliteFaults.isDiskFull = true));
    await context.reconciler.syncChanges();
    context.sqliteFaults.isDiskFull = false;
    await context.editSession({ startsAt: TUESDAY_AT_15 + WEEK_MS });

    await context.startReconciler().syncAndVerify();

    expect(context.calendar.events).toMatchObject([{ id: 'event-1', startsAt: TUESDAY_AT_15 + WEEK_MS }]);
  });

  it('ends with exactly the expected event after any sequence of edits and faults', async () => {
    const stepArbitrary = fc.record({
      weekOffset: fc.integer({ min: 0, max: 2 }),
      status: fc.constantFrom('scheduled' as const, 'cancelled' as const),
      calendarId: fc.constantFrom('practice', 'personal'),
      fault: fc.constantFrom('none', 'writesFail', 'noPermission', 'replyLost'),
    });
    const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 8 }), async (steps) => {
      const { calendar, database, reconciler, editSession, interceptNextCreation } = await setUpSync();
      for (const { weekOffset, status, calendarId, fault } of steps) {
        await editSession({ status, startsAt: TUESDAY_AT_15 + weekOffset * WEEK_MS });
        await updateSettings(database, { calendarId });
        calendar.doWritesFail = fault === 'writesFail';
        calendar.setPermission(fault === 'noPermission' ? 'blocked' : 'granted');
        if (fault === 'replyLost') interceptNextCreation(throwUnknownError);
        await reconciler.syncAndVerify();
        jest.restoreAllMocks();
      }
      calendar.doWritesFail = false;
      calendar.setPermission('granted');
      await editSession({});

      await reconciler.syncAndVerify();

      expect(calendar.events).toMatchObject([{ startsAt: TUESDAY_AT_15 }]);
    });
    await fc.assert(property, { seed: 4, numRuns: 40 });
  });
});

describe('removeAllCalendarEvents', () => {
  it('removes past events and leaves those of other apps', async () => {
    const { calendar, clock, database } = await setUpSyncedSession();
    await calendar.createEvent('practice', { title: 'Dentist', startsAt: 0, endsAt: HOUR_MS });
    clock.advanceTime(60 * WEEK_MS);

    await removeAllCalendarEvents(database, calendar);

    expect(calendar.events).toMatchObject([{ title: 'Dentist' }]);
  });

  it('removes the event of a deleted session', async () => {
    const { calendar, database, sessionId } = await setUpSyncedSession();
    await deleteSessions(database, [sessionId]);

    await removeAllCalendarEvents(database, calendar);

    expect(calendar.events).toEqual([]);
  });

  it('removes an event whose id was never stored', async () => {
    const { calendar, database, reconciler, sqliteFaults, interceptNextCreation } = await setUpSync();
    interceptNextCreation(() => (sqliteFaults.isDiskFull = true));
    await reconciler.syncChanges();

    await removeAllCalendarEvents(database, calendar);

    expect(calendar.events).toEqual([]);
  });

  it('leaves no event when sync is still adding them', async () => {
    const { calendar, database, reconciler, patientId, interceptNextCreation } = await setUpSync();
    await addCalendarSession(database, patientId, { startsAt: TUESDAY_AT_15 + WEEK_MS });
    const removal = new Promise((resolve) =>
      interceptNextCreation(() => resolve(removeAllCalendarEvents(database, calendar))),
    );

    await Promise.all([reconciler.syncChanges(), removal]);

    expect(calendar.events).toEqual([]);
  });

  it('resolves false without permission', async () => {
    const { calendar, database } = await setUpSyncedSession();
    calendar.setPermission('blocked');

    expect(await removeAllCalendarEvents(database, calendar)).toBe(false);
  });
});
