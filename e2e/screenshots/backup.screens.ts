import {
  chooseBackupFile,
  downloadBackup,
  fillNewPassphrase,
  openBackupScreen,
  submitPassphrase,
} from '../backupSteps';
import { PREVIEW_START_TIME, test } from '../fixtures';
import { captureState } from './captureState';

const DAY_MS = 86_400_000;

test('making a backup', async ({ preview }) => {
  await preview.openApp();
  await openBackupScreen(preview);
  await captureState(preview, 'backup-never');
  await preview.pressButton('Back up now');
  await captureState(preview, 'backup-passphrase');
  await preview.fillField('Passphrase', 'too short');
  await preview.pressButton('Create backup');
  await captureState(preview, 'backup-passphrase-error');

  await fillNewPassphrase(preview);
  await preview.setPanelCheckbox('Disk is full', true);
  await preview.pressButton('Create backup');
  await preview.getText(/^This phone is out of storage/).waitFor();
  await captureState(preview, 'backup-disk-full');
  await preview.setPanelCheckbox('Disk is full', false);

  await preview.setPanelCheckbox('Reads wait', true);
  await preview.pressButton('Create backup');
  await captureState(preview, 'backup-progress');
  // Finishing behind the lock leaves the file unsaved.
  await preview.setPanelCheckbox('Biometrics fail', true);
  await preview.pressPanelButton('61 s in the background');
  await preview.setPanelCheckbox('Reads wait', false);
  await preview.phone.getByText('Not saved yet').waitFor({ state: 'attached' });
  await preview.page.getByRole('button', { name: 'Enter the right passcode' }).click();
  await captureState(preview, 'backup-unsaved');

  await preview.pressButton('Save backup');
  await preview.getText('Backup saved').waitFor();
  await captureState(preview, 'backup-saved');
  await preview.pressButton('Done');
  await captureState(preview, 'backup-current');
});

test('the reminder', async ({ preview, page }) => {
  await preview.openApp();
  await openBackupScreen(preview);
  await downloadBackup(preview);
  await preview.pressButton('Done');
  await preview.pressButton('Back');
  await preview.getControl('radio', 'Light').click();
  await preview.getControl('radio', 'System').click();
  await openBackupScreen(preview);
  await preview.getText('Changes to back up').waitFor();
  await captureState(preview, 'backup-outdated');

  await page.clock.setSystemTime(PREVIEW_START_TIME + 15 * DAY_MS);
  await preview.pressPanelButton('61 s in the background');
  await preview.getText(/^No backup since/).waitFor();
  await captureState(preview, 'backup-reminder');
});

test('restoring', async ({ preview }) => {
  await preview.openApp();
  await openBackupScreen(preview);
  const backup = await downloadBackup(preview);
  await preview.pressButton('Done');
  await preview.pressButton('Back');
  await preview.openTab('Patients');
  await preview.pressButton('New patient');
  await preview.fillField('Full name', 'Nora Lindqvist');
  await preview.pressButton('Save');
  await preview.getText('Nora Lindqvist').first().waitFor();
  await preview.page.reload();
  await openBackupScreen(preview);

  await preview.pressButton('Restore a backup');
  await captureState(preview, 'restore-start');
  await chooseBackupFile(preview, Buffer.from('not a backup'));
  await captureState(preview, 'restore-not-backup');
  await chooseBackupFile(preview, backup);
  await captureState(preview, 'restore-passphrase');
  await submitPassphrase(preview, 'a wrong passphrase');
  await preview.getText(/^This passphrase doesn’t open/).waitFor();
  await captureState(preview, 'restore-wrong-passphrase');
  await preview.setPanelCheckbox('Reads wait', true);
  await submitPassphrase(preview);
  await captureState(preview, 'restore-progress');
  await preview.setPanelCheckbox('Reads wait', false);
  await preview.getText(/^Backup of/).waitFor();
  await captureState(preview, 'restore-review');
  await preview.pressButton('Restore this backup');
  await captureState(preview, 'restore-confirm');
  await preview.pressButton('Replace');
  await preview.getText('Backup restored').waitFor();

  await openBackupScreen(preview);
  await preview.getText('Replaced data').waitFor();
  await captureState(preview, 'restore-replaced-data');
  await preview.pressButton(/^\d+ patients/);
  await captureState(preview, 'restore-replaced-actions');
});

test('restoring from the recovery screen', async ({ preview }) => {
  await preview.openApp();
  await openBackupScreen(preview);
  const backup = await downloadBackup(preview);
  await preview.launchApp('keyLost');
  await preview.getText('The key to your records is missing').waitFor();
  await captureState(preview, 'restore-recovery');
  await preview.pressButton('Restore a backup');
  await chooseBackupFile(preview, backup);
  await submitPassphrase(preview);
  await preview.pressButton('Restore this backup');
  await preview.pressButton('Replace');
  await openBackupScreen(preview);
  await preview.getText('Records without their key').waitFor();
  await captureState(preview, 'restore-keyless-data');
});
