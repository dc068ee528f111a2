import { screen } from '@testing-library/react-native';
import {
  enterPasscode,
  fillField,
  lockApp,
  openPatient,
  openTab,
  pressButton,
  pressControl,
} from '../actions';
import { addPatient, addSession } from '../builders';
import { renderAppWithSync } from '../calendarSupport';
import type { TestServices } from '../createTestServices';
import { renderApp } from '../renderApp';
import { confirmErase } from '../storageActions';

/** Keeps the next calendar deletion pending until the returned function is called. */
function blockEventDeletion({ calendar }: TestServices) {
  let releaseDeletion = (): void => undefined;
  const released = new Promise<void>((resolve) => (releaseDeletion = resolve));
  jest.spyOn(calendar, 'deleteEvent').mockImplementationOnce(async (eventId) => {
    await released;
    calendar.deleteEventExternally(eventId);
  });
  return releaseDeletion;
}

describe('while erasing', () => {
  it('replaces the screens with a progress message', async () => {
    const { services } = await renderAppWithSync();
    const releaseDeletion = blockEventDeletion(services);

    await confirmErase();

    expect(await screen.findByText('Erasing all data…')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
    releaseDeletion();
    await screen.findByText('No patients yet');
  });

  it('finishes behind the lock', async () => {
    const { services } = await renderAppWithSync();
    const releaseDeletion = blockEventDeletion(services);
    await confirmErase();

    await lockApp(services);
    releaseDeletion();
    await screen.findByText('No patients yet', { includeHiddenElements: true });
    await enterPasscode(services);

    expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
    expect(services.calendar.events).toEqual([]);
  });
});

describe('a database that turns out to be damaged', () => {
  it('replaces a sheet that reads from it with the recovery screen', async () => {
    const { services } = await renderApp({ seed: addPatient });
    await openTab('Sessions');
    await screen.findByText('No sessions');
    services.sqliteFaults.isFileDamaged = true;

    await pressButton('New session');

    expect(await screen.findByText('Your records can’t be read')).toBeOnTheScreen();
  });
});

describe('a failed reload', () => {
  /** A settings change reloads every query on screen, and reads nothing before it writes. */
  async function failReload(services: TestServices) {
    await openTab('Settings');
    await pressButton(/^Auto-lock/);
    services.sqliteFaults.doReadsFail = true;
    await pressControl('radio', '5 minutes');
    await openTab('Patients');
  }

  it('keeps the patient list and says that it may be out of date', async () => {
    const { services } = await renderApp({ seed: addPatient });

    await failReload(services);

    expect(await screen.findByText('This may be out of date.')).toBeOnTheScreen();
    expect(screen.getByText('Helena Duarte')).toBeOnTheScreen();
  });

  it('keeps the search results', async () => {
    const { services } = await renderApp({
      seed: (database) => addPatient(database, { notes: 'Insomnia.' }),
    });
    await fillField('Search names, notes, documents', 'insomnia');
    await screen.findByText('1 patient');

    await failReload(services);

    expect(await screen.findByText('This may be out of date.')).toBeOnTheScreen();
    expect(screen.getByText('Helena Duarte')).toBeOnTheScreen();
  });

  it('reloads on "Try again"', async () => {
    const { services, database } = await renderApp({ seed: addPatient });
    await addPatient(database, { fullName: 'Noah Weiss' });
    await failReload(services);
    await screen.findByText('This may be out of date.');
    services.sqliteFaults.doReadsFail = false;

    await pressButton('Try again');

    expect(await screen.findByText('Noah Weiss')).toBeOnTheScreen();
  });

  it('lets the user leave a form, and keeps the timeline behind it', async () => {
    const { services } = await renderApp({
      seed: async (database) => addSession(database, await addPatient(database)),
    });
    await openPatient();
    await pressButton('Edit');
    await fillField('Phone', '555 0142');
    await pressButton('Cancel');
    services.sqliteFaults.doReadsFail = true;

    await pressButton('Keep as draft');

    expect(await screen.findByText('This may be out of date.')).toBeOnTheScreen();
    expect(screen.getByTestId('timeline-entry')).toBeOnTheScreen();
  });
});
