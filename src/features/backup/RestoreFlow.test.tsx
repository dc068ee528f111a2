import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openPatient, pressButton } from '../../../test/actions';
import {
  chooseBackupFile,
  confirmRestore,
  openBackupScreen,
  openRestoreScreen,
  submitBackupFile,
} from '../../../test/backup/backupActions';
import {
  createBackupBytes,
  createInstall,
  editBackup,
  listFiles,
  RAW_KEY_PASSPHRASE,
  restoreBackup,
  seedPatient,
} from '../../../test/backup/backupSupport';
import { PDF_BYTES, seedEveryTable } from '../../../test/backup/seedEveryTable';
import { addPatient, addSession } from '../../../test/builders';
import { launchApp, renderApp } from '../../../test/renderApp';
import { listReplacedData } from '../../database/backup/replacedData';
import { updateSettings } from '../../database/settings';

let backup: Buffer;

beforeAll(async () => {
  backup = await createBackupBytes(async (database) => {
    await updateSettings(database, { disclaimerAccepted: true });
    await addPatient(database, { fullName: 'Helena Duarte' });
    await addSession(database, await addPatient(database, { fullName: 'Daniel Park' }));
  });
});

async function renderRestoreScreen() {
  const app = await renderApp({ seed: seedPatient('Current Patient') });
  await openRestoreScreen();
  return app;
}

async function renderRestoredApp() {
  const services = await createInstall(async (database) => {
    await updateSettings(database, { disclaimerAccepted: true });
    await addPatient(database, { fullName: 'Current Patient' });
  });
  await restoreBackup(services, backup);
  return renderApp({ services });
}

it('restores from the empty state', async () => {
  const { services } = await renderApp();
  await pressButton('Import a list or restore a backup');
  await pressButton(/^Restore a backup/);
  await submitBackupFile(services, backup);

  await pressButton('Restore this backup');

  expect(await screen.findByText('Helena Duarte')).toBeOnTheScreen();
});

it('restores from Settings after a confirmation', async () => {
  const { services } = await renderRestoreScreen();
  await submitBackupFile(services, backup);

  await confirmRestore();

  expect(await screen.findByText('Helena Duarte')).toBeOnTheScreen();
  expect(screen.queryByText('Current Patient')).toBeNull();
});

it('restores from the recovery screen and keeps the unreadable file', async () => {
  const services = await createInstall(seedPatient('Current Patient'));
  const [unreadableFileName] = listFiles(services);
  await services.secureStore.deleteItem('databaseLocator');
  launchApp(services);
  await pressButton('Restore a backup');
  await submitBackupFile(services, backup);

  await confirmRestore();

  expect(await screen.findByText('Helena Duarte')).toBeOnTheScreen();
  expect(listFiles(services)).toContain(unreadableFileName);
});

it('starts no restore while the key is only unavailable', async () => {
  const services = await createInstall(seedPatient('Current Patient'));
  services.secureStore.isLocked = true;
  launchApp(services);

  await pressButton('Restore a backup');

  expect(await screen.findByText('Restart the phone first')).toBeOnTheScreen();
});

it('offers to add sessions to the calendar when the backup had sync on', async () => {
  const { services } = await renderRestoreScreen();
  await submitBackupFile(services, await createBackupBytes(seedEveryTable));

  await confirmRestore();

  expect(await screen.findByText('Add sessions to your calendar?')).toBeOnTheScreen();
});

it('shows the date and counts before replacing anything', async () => {
  const { services } = await renderRestoreScreen();
  const locator = await services.secureStore.getItem('databaseLocator');

  await submitBackupFile(services, backup);

  expect(await screen.findByText('Backup of Mar 15, 2027')).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
  expect(screen.getByText('1 on this phone now')).toBeOnTheScreen();
  expect(await services.secureStore.getItem('databaseLocator')).toBe(locator);
});

it('leaves no file behind when the user leaves the review', async () => {
  const { services } = await renderRestoreScreen();
  const fileNames = listFiles(services);
  await submitBackupFile(services, backup);
  await screen.findByText('Backup of Mar 15, 2027');

  await pressButton('Back');

  await waitFor(() => expect(listFiles(services)).toEqual(fileNames));
});

it('accepts the right passphrase after a wrong one', async () => {
  const { services } = await renderRestoreScreen();
  await submitBackupFile(services, backup, 'a wrong passphrase');
  await screen.findByText(/^This passphrase doesn’t open the file/);

  await fillField('Passphrase', RAW_KEY_PASSPHRASE);
  await pressButton('Open backup');

  expect(await screen.findByText('Backup of Mar 15, 2027')).toBeOnTheScreen();
});

it('refuses another kind of file before asking for a passphrase', async () => {
  const { services } = await renderRestoreScreen();

  await chooseBackupFile(services, PDF_BYTES);

  expect(await screen.findByText(/^This file isn’t a backup from this app/)).toBeOnTheScreen();
});

it.each([
  [/^This backup is damaged or incomplete/, async () => backup.subarray(0, -4_096)],
  [/^This backup was made by a newer version/, () => editBackup(backup, ['PRAGMA user_version = 999'])],
])('shows %s', async (expectedMessage, createBytes) => {
  const { services } = await renderRestoreScreen();

  await submitBackupFile(services, await createBytes());

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

describe('replaced data', () => {
  it('can be brought back', async () => {
    await renderRestoredApp();
    await openBackupScreen();
    await pressButton(/^1 patient/);
    await pressButton('Bring back');
    await screen.findByText('Bring back this data?');

    await pressButton('Bring back');

    expect(await screen.findByText('Current Patient')).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    await renderRestoredApp();
    await openBackupScreen();
    await pressButton(/^1 patient/);
    await pressButton('Discard');
    await screen.findByText('Discard the replaced data?');

    await pressButton('Discard');

    await screen.findByText('Replaced data discarded');
    await waitFor(() => expect(screen.queryByText('Replaced data')).toBeNull());
  });

  it.each([
    ['Discard replaced data', 0],
    ['Keep it', 1],
  ])('follows "%s" after a patient is deleted', async (buttonName, expectedCount) => {
    const { services } = await renderRestoredApp();
    await openPatient('Helena Duarte');
    await pressButton('Edit');
    await pressButton('Delete patient');
    await pressButton('Delete');

    await pressButton(buttonName);

    expect(await listReplacedData(services.secureStore)).toHaveLength(expectedCount);
  });
});
