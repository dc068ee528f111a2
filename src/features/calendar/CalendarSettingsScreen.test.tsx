import { screen, waitFor } from '@testing-library/react-native';
import {
  enterPasscode,
  fillField,
  lockApp,
  openTab,
  openTimelineEntry,
  pressButton,
  pressControl,
  simulateBackground,
} from '../../../test/actions';
import { addPatient, addSession } from '../../../test/builders';
import {
  addCalendarSession,
  renderAppWithSync,
  TUESDAY_AT_15,
  waitForEventCount,
} from '../../../test/calendarSupport';
import { createTestServices, openTestDatabase } from '../../../test/createTestServices';
import { launchApp, renderApp } from '../../../test/renderApp';
import type { Database } from '../../database/Database';
import { getSettings, updateSettings } from '../../database/settings';

async function seedUpcomingSession(database: Database) {
  await addSession(database, await addPatient(database, { preferredName: 'Lena' }), {
    startsAt: TUESDAY_AT_15,
  });
}

async function openCalendarSettings() {
  await openTab('Settings');
  await pressButton(/^Calendar/);
}

async function turnOnSync(answer: 'Add to calendar' | 'Only new sessions') {
  await pressButton('Allow calendar access');
  await pressButton('Choose a calendar');
  await pressControl('radio', /^Practice/);
  await pressButton('Turn on calendar sync');
  await pressButton(answer);
  await screen.findByText('Your calendar is up to date');
}

function findCalendarSwitch() {
  return screen.findByRole('switch', { name: /Add to calendar/ });
}

describe('Settings', () => {
  it('adds upcoming sessions in the chosen calendar and title style', async () => {
    const { services } = await renderApp({ seed: seedUpcomingSession });
    await openCalendarSettings();

    await pressControl('radio', 'Initials only');
    await turnOnSync('Add to calendar');

    expect(services.calendar.events).toMatchObject([{ calendarId: 'practice', title: 'Session – HD' }]);
  });

  it('adds no existing session after "Only new sessions"', async () => {
    const { services } = await renderApp({ seed: seedUpcomingSession });
    await openCalendarSettings();

    await turnOnSync('Only new sessions');

    expect(services.calendar.events).toEqual([]);
  });

  it('leads to the phone’s settings after a refusal', async () => {
    const { services } = await renderApp();
    services.calendar.grantsRequests = false;
    await openCalendarSettings();

    await pressButton('Allow calendar access');
    await pressButton('Open phone settings');

    expect(services.linking.openedUrls).toEqual(['app-settings:']);
  });

  it('says what to do when the phone has no calendar', async () => {
    const { services } = await renderApp();
    services.calendar.calendars = [];
    await openCalendarSettings();

    await pressButton('Allow calendar access');
    await pressButton('Choose a calendar');

    expect(await screen.findByText('No calendar found')).toBeOnTheScreen();
  });

  it('removes upcoming events when sync is turned off', async () => {
    const { services } = await renderAppWithSync();
    await openCalendarSettings();

    await pressButton('Turn off calendar sync');
    await pressButton('Turn off');

    await waitForEventCount(services, 0);
  });

  it('removes the events on "Erase all data"', async () => {
    const { services } = await renderAppWithSync();
    await openTab('Settings');

    await pressButton('Erase all data');
    await fillField('Type ERASE to confirm', 'ERASE');
    await pressButton('Erase everything');
    await screen.findByText('All data erased');

    expect(services.calendar.events).toEqual([]);
  });
});

describe('the editor’s switch', () => {
  it('leads through the setup and is then on', async () => {
    await renderApp({ seed: seedUpcomingSession });
    await openTimelineEntry();

    await pressControl('switch', /Add to calendar/);
    await turnOnSync('Only new sessions');
    await pressButton('Back');

    expect(await findCalendarSwitch()).toBeChecked();
  });

  it('is off and explains how to grant access when permission is denied', async () => {
    const { services } = await renderAppWithSync();
    services.calendar.setPermission('blocked');

    await openTimelineEntry();

    expect(await screen.findByRole('switch', { name: /in your phone’s settings/ })).not.toBeChecked();
  });

  it('turns off on return from deleting the event in the calendar app', async () => {
    const { services } = await renderAppWithSync();
    await openTimelineEntry();
    await findCalendarSwitch();

    services.calendar.deleteEventExternally('event-1');
    await simulateBackground(services, 1_000);

    await waitFor(async () => expect(await findCalendarSwitch()).not.toBeChecked());
  });

  it('is no unsaved change after sync has turned it off', async () => {
    const { services } = await renderAppWithSync();
    await openTimelineEntry();
    await findCalendarSwitch();
    services.calendar.deleteEventExternally('event-1');
    await simulateBackground(services, 1_000);
    await waitFor(async () => expect(await findCalendarSwitch()).not.toBeChecked());

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'New session' })).toBeOnTheScreen();
  });
});

describe('after a restore', () => {
  async function launchRestoredApp() {
    const services = createTestServices();
    const database = await openTestDatabase(services);
    await updateSettings(database, { disclaimerAccepted: true, calendarSync: true });
    const patientId = await addPatient(database);
    await addCalendarSession(database, patientId);
    await addCalendarSession(database, patientId, { isCalendarEnabled: false });
    launchApp(services);
    await screen.findByText('Add sessions to your calendar?');
    return { services, database };
  }

  it('adds the upcoming sessions whose switch is on to the chosen calendar', async () => {
    const { services } = await launchRestoredApp();

    await pressButton('Choose a calendar');
    await pressControl('radio', /^Personal/);

    await waitFor(() => expect(services.calendar.events).toMatchObject([{ calendarId: 'personal' }]));
  });

  it('turns sync off when the offer is declined', async () => {
    const { database } = await launchRestoredApp();

    await pressButton('Turn sync off');

    await waitFor(async () => expect(await getSettings(database)).toMatchObject({ calendarSync: false }));
  });

  it('repeats an offer that a lock dismissed', async () => {
    const { services } = await launchRestoredApp();

    await lockApp(services);
    await enterPasscode(services);

    expect(await screen.findByText('Add sessions to your calendar?')).toBeOnTheScreen();
  });
});
