import { act, screen, userEvent } from '@testing-library/react-native';
import {
  fillField,
  openNewSession,
  openPatient,
  openTimelineEntry,
  pickDate,
  pressButton,
  pressControl,
} from '../../../test/actions';
import { addPatient, addSession, parseLocalTime } from '../../../test/builders';
import { renderAppWithSync, waitForEventCount } from '../../../test/calendarSupport';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  addSeries,
  editSession,
  formatLocalTime,
  listSessions,
  listStartTimes,
  listStatuses,
} from '../../../test/seriesBuilders';
import type { Database } from '../../database/Database';

async function seedSeries(database: Database) {
  return addSeries(database, await addPatient(database));
}

async function beginSeries(intervalLabel: string) {
  await openNewSession();
  await pickDate(/^Date/, parseLocalTime('2027-03-16T00:00'));
  await pressButton(/^Repeat/);
  await pressControl('radio', intervalLabel);
}

describe('a new series', () => {
  it('repeats for a count', async () => {
    const { database } = await renderApp({ seed: addPatient });
    await beginSeries('Every 2 weeks');

    await fillField('Number of sessions', '3');
    await pressButton('Save');
    await screen.findByText('Sessions saved');

    expect(await listStartTimes(database)).toEqual([
      '2027-03-16T12:00',
      '2027-03-30T12:00',
      '2027-04-13T12:00',
    ]);
  });

  it('shows the count that an end date gives', async () => {
    await renderApp({ seed: addPatient });
    await beginSeries('Weekly');

    await pressButton('Ends after');
    await pressControl('radio', 'On a date');
    const picker = await screen.findByTestId('date-picker');
    await act(async () => picker.props.onConfirm(new Date(2027, 3, 8)));

    expect(await screen.findByText('4 sessions, the last on Apr 6, 2027')).toBeOnTheScreen();
  });

  it('is not saved when it runs for more than a year', async () => {
    const { database } = await renderApp({ seed: addPatient });
    await beginSeries('Weekly');

    await fillField('Number of sessions', '54');
    await pressButton('Save');

    expect(screen.getByText(/^Enter 2 to 53 sessions/)).toBeOnTheScreen();
    expect(await listSessions(database)).toEqual([]);
  });

  it('warns about an overlap in a later week', async () => {
    await renderApp({
      seed: async (database) => {
        await addPatient(database);
        const otherPatientId = await addPatient(database, { fullName: 'Noah Weiss' });
        await addSession(database, otherPatientId, { startsAt: parseLocalTime('2027-03-30T12:30') });
      },
    });
    await beginSeries('Weekly');

    await pressButton('Save');

    expect(await screen.findByText(/^Noah Weiss · Tue, Mar 30/)).toBeOnTheScreen();
  });

  it('keeps its interval after the process is killed', async () => {
    const { services } = await renderApp({ seed: addPatient });
    await beginSeries('Every 4 weeks');
    await screen.findByText('Draft saved');

    await restartApp(services);
    await openTimelineEntry();

    expect(await screen.findByText('Every 4 weeks')).toBeOnTheScreen();
  });
});

describe('an occurrence', () => {
  it('changes the time of this and the following sessions', async () => {
    const { database } = await renderApp({ seed: seedSeries });
    await openTimelineEntry();

    await pickDate(/^Time/, parseLocalTime('2027-03-16T09:30'));
    await pressButton('Save');
    await pressButton('This and following');
    await screen.findByText('Session saved');

    expect((await listStartTimes(database)).at(-1)).toBe('2027-04-06T09:30');
  });

  it('cancels only this session', async () => {
    const { database } = await renderApp({ seed: seedSeries });
    await openTimelineEntry();

    await pressControl('radio', 'Cancelled');
    await pressButton('Save');
    await pressButton('This session');
    await screen.findByText('Session saved');

    expect(await listStatuses(database)).toEqual(['cancelled', 'scheduled', 'scheduled', 'scheduled']);
  });

  it('deletes the following sessions, except one with notes and one that is paid', async () => {
    const { database, seeded: ids } = await renderApp({
      seed: async (seedDatabase) => {
        const seriesIds = await seedSeries(seedDatabase);
        await editSession(seedDatabase, seriesIds[1], { feeCents: 14_000, isPaid: true });
        await editSession(seedDatabase, seriesIds[3], { notes: 'Review the goals.' });
        return seriesIds;
      },
    });
    await openTimelineEntry(1);

    await pressButton('Delete session');
    await pressButton('This and following');
    await screen.findByText('2 sessions deleted');

    expect((await listSessions(database)).map((session) => session.id)).toEqual([ids[1], ids[3]]);
  });

  it('extends a series that is near its end in one step', async () => {
    const { database } = await renderApp({ seed: seedSeries });
    await openTimelineEntry();

    await pressButton(/^Extend series/);
    await screen.findByText('Weekly until Jun 29');

    expect(await listSessions(database)).toHaveLength(16);
  });
});

it('removes only the calendar event of week 3 when that session is cancelled', async () => {
  const { services } = await renderAppWithSync([]);
  await beginSeries('Weekly');
  await fillField('Number of sessions', '4');
  await pressButton('Save');
  await waitForEventCount(services, 4);
  await pressButton('Show 3 later sessions');
  await userEvent.press(await screen.findByText('30'));
  await screen.findByRole('button', { name: 'Date, Tue, Mar 30' });

  await pressControl('radio', 'Cancelled');
  await pressButton('Save');
  await pressButton('This session');
  await waitForEventCount(services, 3);

  expect(services.calendar.events.map((event) => formatLocalTime(event.startsAt))).toEqual([
    '2027-03-16T12:00',
    '2027-03-23T12:00',
    '2027-04-06T12:00',
  ]);
});

describe('archiving a patient', () => {
  async function archivePatient() {
    const { database } = await renderApp({
      seed: async (seedDatabase) =>
        addSeries(seedDatabase, await addPatient(seedDatabase), {
          startsAt: parseLocalTime('2027-03-02T15:00'),
        }),
    });
    await openPatient();
    await pressButton('Edit');
    await pressControl('radio', 'Archived');
    await pressButton('Save');
    return database;
  }

  it('cancels only the future sessions', async () => {
    const database = await archivePatient();

    await pressButton('Cancel 2 sessions');
    await screen.findByText('Patient saved');

    expect(await listStatuses(database)).toEqual(['done', 'scheduled', 'cancelled', 'cancelled']);
  });

  it('keeps them when the user declines', async () => {
    const database = await archivePatient();

    await pressButton('Keep scheduled');
    await screen.findByText('Patient saved');

    expect(await listStatuses(database)).toEqual(['done', 'scheduled', 'scheduled', 'scheduled']);
  });
});
