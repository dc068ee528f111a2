import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../actions';
import type { TestServices } from '../createTestServices';
import { RAW_KEY_PASSPHRASE } from './backupSupport';

export async function openBackupScreen() {
  await openTab('Settings');
  await pressButton(/^Backup/);
}

/** From any tab. */
export async function fillNewPassphrase(passphrase = RAW_KEY_PASSPHRASE, confirmation = passphrase) {
  await openBackupScreen();
  await pressButton('Back up now');
  await fillField('Passphrase', passphrase);
  await fillField('Passphrase again', confirmation);
}

/** From any tab. */
export async function openRestoreScreen() {
  await openBackupScreen();
  await pressButton('Restore a backup');
}

/** From the first step of the restore flow. */
export async function chooseBackupFile({ externalFiles }: TestServices, bytes: Uint8Array) {
  externalFiles.filesToPick = [{ name: 'backup.db', bytes }];
  await pressButton('Choose backup file');
}

/** From the first step of the restore flow. */
export async function submitBackupFile(
  services: TestServices,
  bytes: Uint8Array,
  passphrase = RAW_KEY_PASSPHRASE,
) {
  await chooseBackupFile(services, bytes);
  await fillField('Passphrase', passphrase);
  await pressButton('Open backup');
}

/** From the review step, on a phone that has data. */
export async function confirmRestore() {
  await pressButton('Restore this backup');
  await pressButton('Replace');
  await screen.findByText('Backup restored');
}
