import { act, screen, waitFor } from '@testing-library/react-native';
import { getSettings, updateSettings } from '../../src/database/settings';
import { enterPasscode, fillField, lockApp, pressButton } from '../actions';
import {
  chooseBackupFile,
  confirmRestore,
  fillNewPassphrase,
  openRestoreScreen,
  submitBackupFile,
} from '../backup/backupActions';
import { createBackupBytes, listFiles, RAW_KEY_PASSPHRASE, seedPatient } from '../backup/backupSupport';
import { addPatient } from '../builders';
import type { TestServices } from '../createTestServices';
import { renderApp } from '../renderApp';

function releaseReads({ sqliteFaults }: TestServices) {
  return act(async () => sqliteFaults.setReadsHeld(false));
}

describe('a backup', () => {
  async function renderFilledForm() {
    const app = await renderApp({ seed: addPatient });
    await fillNewPassphrase();
    return { ...app, fileNames: listFiles(app.services) };
  }

  async function renderRunningBackup() {
    const app = await renderFilledForm();
    app.services.sqliteFaults.setReadsHeld(true);
    await pressButton('Create backup');
    await screen.findByRole('progressbar');
    return app;
  }

  it('on a full disk says so and leaves no file', async () => {
    const { services, fileNames } = await renderFilledForm();
    services.sqliteFaults.isDiskFull = true;

    await pressButton('Create backup');

    expect(await screen.findByText(/^This phone is out of storage/)).toBeOnTheScreen();
    expect(listFiles(services)).toEqual(fileNames);
  });

  it('succeeds without retyping once space is free', async () => {
    const { services } = await renderFilledForm();
    services.sqliteFaults.isDiskFull = true;
    await pressButton('Create backup');
    await screen.findByText(/^This phone is out of storage/);
    services.sqliteFaults.isDiskFull = false;

    await pressButton('Create backup');

    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
  });

  it('is not counted when the destination refuses it', async () => {
    const { services, database } = await renderFilledForm();
    services.externalFiles.receiveFile = () => Promise.reject(new Error('ENOSPC'));

    await pressButton('Create backup');

    expect(await screen.findByText(/^The file wasn’t saved/)).toBeOnTheScreen();
    expect((await getSettings(database)).lastBackupAt).toBeNull();
  });

  it('returns to the form without a file when cancelled', async () => {
    const { services, fileNames } = await renderRunningBackup();

    await pressButton('Cancel');
    await releaseReads(services);

    expect(await screen.findByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
    expect(listFiles(services)).toEqual(fileNames);
  });

  it('that finishes while locked waits with the save dialog until the user is back', async () => {
    const { services } = await renderRunningBackup();
    await lockApp(services);

    await releaseReads(services);
    await waitFor(() => expect(services.files.bytesByUri.size).toBe(1));
    await enterPasscode(services);

    expect(await screen.findByRole('button', { name: 'Save backup' })).toBeEnabled();
    expect(services.externalFiles.receivedFiles).toEqual([]);
  });

  it('is counted when the app locks while the save dialog is open', async () => {
    const { services, database } = await renderFilledForm();
    let closeSaveDialog = (_isSaved: boolean) => {};
    services.externalFiles.receiveFile = () => new Promise((resolve) => (closeSaveDialog = resolve));
    await pressButton('Create backup');
    await screen.findByText('Not saved yet');
    await lockApp(services);

    await act(async () => closeSaveDialog(true));
    await enterPasscode(services);

    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
    expect((await getSettings(database)).lastBackupAt).not.toBeNull();
  });
});

describe('a restore', () => {
  let backup: Buffer;

  beforeAll(async () => {
    backup = await createBackupBytes(async (database) => {
      await updateSettings(database, { disclaimerAccepted: true });
      await addPatient(database);
    });
  });

  async function renderRestoreScreen() {
    const app = await renderApp({ seed: seedPatient('Current Patient') });
    await openRestoreScreen();
    return { ...app, fileNames: listFiles(app.services) };
  }

  it.each([
    ['files', 'while copying the file', chooseBackupFile],
    ['sqliteFaults', 'while building the database', submitBackupFile],
  ] as const)('on a full disk in %s says so %s', async (fakeName, _stage, runSteps) => {
    const { services } = await renderRestoreScreen();
    services[fakeName].isDiskFull = true;

    await runSteps(services, backup);

    expect(await screen.findByText(/^This phone is out of storage. Nothing was changed/)).toBeOnTheScreen();
  });

  it('continues after a lock during the copy', async () => {
    const { services } = await renderRestoreScreen();
    await chooseBackupFile(services, backup);
    await fillField('Passphrase', RAW_KEY_PASSPHRASE);
    services.sqliteFaults.setReadsHeld(true);
    await pressButton('Open backup');
    await lockApp(services);
    await releaseReads(services);
    await enterPasscode(services);

    await confirmRestore();

    expect(await screen.findByText('Helena Duarte')).toBeOnTheScreen();
  });

  it('replaces nothing when a lock dismisses the confirmation', async () => {
    const { services } = await renderRestoreScreen();
    const locator = await services.secureStore.getItem('databaseLocator');
    await submitBackupFile(services, backup);
    await pressButton('Restore this backup');
    await screen.findByText('Replace 1 patient and 0 sessions?');

    await lockApp(services);
    await enterPasscode(services);

    expect(await screen.findByRole('button', { name: 'Restore this backup' })).toBeOnTheScreen();
    expect(await services.secureStore.getItem('databaseLocator')).toBe(locator);
  });

  it('returns to the old data with a message when the switch fails', async () => {
    const { services, fileNames } = await renderRestoreScreen();
    await submitBackupFile(services, backup);
    services.secureStore.setItem = () => Promise.reject(new Error('Keystore failure'));
    await pressButton('Restore this backup');

    await pressButton('Replace');
    await screen.findByText('Couldn’t restore');
    await pressButton('OK');

    expect(await screen.findByText('Current Patient')).toBeOnTheScreen();
    expect(listFiles(services)).toEqual(fileNames);
  });
});
