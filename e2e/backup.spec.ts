import { expect } from '@playwright/test';
import { chooseBackupFile, downloadBackup, openBackupScreen, submitPassphrase } from './backupSteps';
import { test } from './fixtures';

test('restores a downloaded backup into an empty install', async ({ preview }) => {
  await preview.openApp();
  await openBackupScreen(preview);
  const backup = await downloadBackup(preview);
  await preview.openApp('empty');
  await preview.pressButton('Import a list or restore a backup');
  await preview.pressButton(/^Restore a backup/);
  await chooseBackupFile(preview, backup);
  await submitPassphrase(preview, 'a wrong passphrase');
  await preview.getText(/^This passphrase doesn’t open/).waitFor();
  await submitPassphrase(preview);

  await preview.pressButton('Restore this backup');

  await expect(preview.getText('Helena Duarte')).toBeVisible();
});

test('brings back the data that a restore replaced, after a restart', async ({ preview, page }) => {
  await preview.openApp('empty');
  await openBackupScreen(preview);
  const emptyBackup = await downloadBackup(preview);
  await preview.openApp();
  await openBackupScreen(preview);
  await preview.pressButton('Restore a backup');
  await chooseBackupFile(preview, emptyBackup);
  await submitPassphrase(preview);
  await preview.pressButton('Restore this backup');
  await preview.pressButton('Replace');
  await preview.getText('No patients yet').waitFor();
  await page.reload();

  await openBackupScreen(preview);
  await preview.pressButton(/^\d+ patients/);
  await preview.pressButton('Bring back');
  await preview.getText('Bring back this data?').waitFor();
  await preview.pressButton('Bring back');

  await expect(preview.getText('Helena Duarte')).toBeVisible();
});
