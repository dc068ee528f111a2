import { expect } from '@playwright/test';
import { test } from './fixtures';

test('finds a new patient’s note by search after a restart', async ({ page, preview }) => {
  await preview.openApp('empty');
  await preview.pressButton('Add patient');
  await preview.fillField('Full name', 'Beatriz Conceição');
  await preview.pressButton('Save');
  await preview.openPatient('Beatriz Conceição');
  await preview.pressButton('New session');
  await preview.fillField('Notes', 'Relata insônia desde março.');
  await preview.pressButton('Save');
  await preview.getText('Session saved').waitFor();

  await page.reload();
  await preview.fillField('Search names, notes, documents', 'INSONIA');
  await preview.pressButton(/^Session notes/);

  await expect(preview.getControl('textbox', 'Notes')).toHaveValue('Relata insônia desde março.');
});

test('offers an unsaved note back after a restart', async ({ page, preview }) => {
  await preview.openApp();
  await preview.openPatient('Daniel Park');
  await preview.pressButton('New session');
  await preview.fillField('Notes', 'Half a thought');
  await preview.getText('Draft saved').waitFor();

  await page.reload();
  await preview.openPatient('Daniel Park');
  await preview.pressButton(/Unsaved session/);

  await expect(preview.getControl('textbox', 'Notes')).toHaveValue('Half a thought');
});

test('exposes no patient to a screen reader while locked', async ({ preview }) => {
  await preview.openApp();
  expect(await preview.phone.ariaSnapshot()).toContain('Helena');
  await preview.setPanelCheckbox('Biometrics fail', true);

  await preview.pressPanelButton('61 s in the background');
  await preview.getText('Locked').waitFor();

  expect(await preview.phone.ariaSnapshot()).not.toContain('Helena');
});

test('stays empty after erasing and restarting', async ({ page, preview }) => {
  await preview.openApp();
  await preview.openTab('Settings');
  await preview.pressButton('Erase all data');
  await preview.fillField('Type ERASE to confirm', 'ERASE');
  await preview.pressButton('Erase everything');
  await preview.getText('All data erased').waitFor();

  await page.reload();

  await expect(preview.getText('No patients yet')).toBeVisible();
});
