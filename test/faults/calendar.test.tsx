import { screen, waitFor } from '@testing-library/react-native';
import { addWeeks } from 'date-fns/addWeeks';
import { fillField, openTab, openTimelineEntry, pressButton, simulateBackground } from '../actions';
import { addPatient, parseLocalTime } from '../builders';
import {
  addCalendarSession,
  seedCalendarSettings,
  renderAppWithSync,
  TUESDAY_AT_15,
  waitForEventCount,
} from '../calendarSupport';
import { createTestServices } from '../createTestServices';
import { renderApp } from '../renderApp';

const FAILURE_TOAST = 'Sessions are saved, but the calendar wasn’t updated';

describe('permission revoked after the second of four events', () => {
  async function renderInterruptedSync() {
    const services = createTestServices();
    const { calendar } = services;
    calendar.setPermission('granted');
    const createEvent = calendar.createEvent.bind(calendar);
    jest
      .spyOn(calendar, 'createEvent')
      .mockImplementationOnce(createEvent)
      .mockImplementationOnce(createEvent)
      .mockImplementationOnce((calendarId, details) => {
        calendar.setPermission('blocked');
        return createEvent(calendarId, details);
      });
    const app = await renderApp({
      services,
      seed: async (database) => {
        await seedCalendarSettings(database);
        const patientId = await addPatient(database);
        for (const week of [0, 1, 2, 3])
          await addCalendarSession(database, patientId, {
            startsAt: addWeeks(TUESDAY_AT_15, week).getTime(),
          });
      },
    });
    await screen.findByText(FAILURE_TOAST);
    return app;
  }

  it('leads from the agenda to the cause', async () => {
    await renderInterruptedSync();
    await openTab('Sessions');

    await pressButton('Your calendar isn’t up to date');

    expect(await screen.findByText(/can’t be updated without access/)).toBeOnTheScreen();
  });

  it('keeps the stored ids and every switch', async () => {
    const { database } = await renderInterruptedSync();

    const rows = await database.selectFrom('sessions').selectAll().orderBy('startsAt').execute();

    expect(rows.map((row) => [row.calendarEventId, row.isCalendarEnabled])).toEqual([
      ['event-1', 1],
      ['event-2', 1],
      [null, 1],
      [null, 1],
    ]);
  });

  it('adds the other two events once access is granted again', async () => {
    const { services } = await renderInterruptedSync();

    services.calendar.setPermission('granted');
    await simulateBackground(services, 1_000);

    await waitForEventCount(services, 4);
  });
});

describe('a calendar that refuses writes', () => {
  async function saveLongerSession() {
    const app = await renderAppWithSync();
    app.services.calendar.doWritesFail = true;
    await openTimelineEntry();
    await fillField('Duration in minutes', '90');
    await pressButton('Save');
    await screen.findByText(FAILURE_TOAST);
    return app;
  }

  it('does not prevent the save', async () => {
    const { database } = await saveLongerSession();

    expect(await database.selectFrom('sessions').select('durationMin').execute()).toEqual([
      { durationMin: 90 },
    ]);
  });

  it('is updated on Retry', async () => {
    const { services } = await saveLongerSession();
    services.calendar.doWritesFail = false;

    await pressButton('Retry');

    await waitFor(() =>
      expect(services.calendar.events).toMatchObject([{ endsAt: parseLocalTime('2027-03-16T16:30') }]),
    );
  });
});
