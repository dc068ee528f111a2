import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton, pressControl, simulateBackground } from '../../../test/actions';
import { fillNewPassphrase } from '../../../test/backup/backupActions';
import {
  createInstall,
  listPatientNames,
  PASSPHRASE,
  restoreBackup,
} from '../../../test/backup/backupSupport';
import { addPatient, TEST_NOW } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import type { Database } from '../../database/Database';
import { getSettings, updateSettings } from '../../database/settings';

const DAY_MS = 86_400_000;

async function seedOldChange(database: Database) {
  await addPatient(database);
  await updateSettings(database, { firstChangeSinceBackupAt: TEST_NOW - 15 * DAY_MS });
}

it('hands a restorable file to the save dialog', async () => {
  const { services } = await renderApp({ seed: addPatient });
  await fillNewPassphrase(PASSPHRASE);

  await pressButton('Create backup');
  await screen.findByText('Backup saved');

  const [file] = services.externalFiles.receivedFiles;
  const otherPhone = await createInstall();
  await restoreBackup(otherPhone, file.bytes, PASSPHRASE);
  expect(file).toMatchObject({ name: 'practice-backup-2027-03-15.db', destination: 'saveDialog' });
  expect(await listPatientNames(otherPhone)).toEqual(['Helena Duarte']);
});

it('shows a saved backup in Settings', async () => {
  await renderApp({ seed: seedOldChange });
  await fillNewPassphrase();
  await pressButton('Create backup');

  await pressButton('Done');
  await screen.findByText('Up to date');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Backup' })).toHaveTextContent(/Today$/);
});

it('shows an error beside a confirmation that differs', async () => {
  await renderApp();
  await fillNewPassphrase(PASSPHRASE, 'another passphrase');

  await pressButton('Create backup');

  expect(await screen.findByText('The two passphrases don’t match.')).toBeOnTheScreen();
});

it('makes no backup when device authentication fails', async () => {
  const { services } = await renderApp();
  await fillNewPassphrase();
  services.authentication.doBiometricsMatch = false;
  await pressButton('Create backup');

  await act(async () => services.authentication.closePrompt('failed'));

  expect(await screen.findByText(/must confirm it’s you/)).toBeOnTheScreen();
  expect(services.externalFiles.receivedFiles).toEqual([]);
});

describe('after a cancelled save dialog', () => {
  async function cancelSaveDialog() {
    const app = await renderApp({ seed: addPatient });
    app.services.externalFiles.isSaveCancelled = true;
    await fillNewPassphrase();
    await pressButton('Create backup');
    await screen.findByText('Not saved yet');
    return app;
  }

  it('does not count the backup', async () => {
    const { database } = await cancelSaveDialog();

    expect((await getSettings(database)).lastBackupAt).toBeNull();
  });

  it('saves the same file on the second try, dated by its snapshot', async () => {
    const { services, database } = await cancelSaveDialog();
    services.externalFiles.isSaveCancelled = false;
    services.clock.advanceTime(30_000);

    await pressButton('Save backup');
    await screen.findByText('Backup saved');

    expect((await getSettings(database)).lastBackupAt).toBe(TEST_NOW);
    expect(services.files.bytesByUri.size).toBe(0);
  });

  it('still reports a write that came after the snapshot as not backed up', async () => {
    const { services } = await cancelSaveDialog();
    services.externalFiles.isSaveCancelled = false;
    // The Settings tab is still mounted below the flow, so its control gives a write from the background.
    const darkOption = screen.getByText('Dark', { includeHiddenElements: true });
    await act(async () => fireEvent.press(darkOption));

    await pressButton('Save backup');
    await pressButton('Done');

    expect(await screen.findByText('Changes to back up')).toBeOnTheScreen();
  });

  it('deletes the temporary file on leaving', async () => {
    const { services } = await cancelSaveDialog();

    await pressButton('Back');

    await waitFor(() => expect(services.files.bytesByUri.size).toBe(0));
  });
});

describe('the reminder', () => {
  it('appears when a change is older than 14 days', async () => {
    const { services } = await renderApp({ seed: addPatient });
    await openTab('Settings');
    await pressControl('radio', 'Dark');
    await openTab('Patients');
    expect(screen.queryByText('No backup yet')).toBeNull();

    await simulateBackground(services, 15 * DAY_MS);

    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  });

  it('counts from the oldest change', async () => {
    const { database } = await renderApp({ seed: seedOldChange });

    await openTab('Settings');
    await pressControl('radio', 'Dark');

    expect(await getSettings(database)).toMatchObject({
      appearance: 'dark',
      firstChangeSinceBackupAt: TEST_NOW - 15 * DAY_MS,
    });
  });

  it('disappears when dismissed', async () => {
    await renderApp({ seed: seedOldChange });

    await pressButton('Dismiss backup reminder');

    await waitFor(() => expect(screen.queryByText('No backup yet')).toBeNull());
  });
});
