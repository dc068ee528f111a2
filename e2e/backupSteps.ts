import { readFile } from 'node:fs/promises';
import type { Preview } from './preview';

export const PASSPHRASE = 'maple river quiet lantern';

export async function openBackupScreen(preview: Preview) {
  await preview.openTab('Settings');
  await preview.pressButton(/^Backup/);
}

export async function fillNewPassphrase(preview: Preview) {
  await preview.fillField('Passphrase', PASSPHRASE);
  await preview.fillField('Passphrase again', PASSPHRASE);
}

/** From the Backup screen. Ends on "Backup saved". */
export async function downloadBackup(preview: Preview) {
  await preview.pressButton('Back up now');
  await fillNewPassphrase(preview);
  const download = preview.page.waitForEvent('download');
  await preview.pressButton('Create backup');
  await preview.getText('Backup saved').waitFor();
  return readFile(await (await download).path());
}

export async function chooseBackupFile(preview: Preview, buffer: Buffer) {
  const chooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton('Choose backup file');
  const name = 'practice-backup-2027-01-10.db';
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function submitPassphrase(preview: Preview, passphrase = PASSPHRASE) {
  await preview.fillField('Passphrase', passphrase);
  await preview.pressButton('Open backup');
}
