import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { test } from './fixtures';
import { chooseCsvFile, openPatientImport } from './patientImportActions';
import type { Preview } from './preview';

const WINDOWS_LIST = readFileSync(path.join(__dirname, '../test/fixtures/csv/excel-windows.csv'));

async function previewWindowsList(preview: Preview) {
  await openPatientImport(preview);
  await chooseCsvFile(preview, 'pacientes.csv', WINDOWS_LIST);
  await preview.pressButton('Continue');
}

test('imports a Windows-1252 list, and finds only duplicates the second time', async ({ preview }) => {
  await preview.openApp('empty');

  await previewWindowsList(preview);
  await preview.pressButton('Import 2 patients');
  await expect(preview.getText('2 active')).toBeVisible();
  await expect(preview.getText('João Conceição')).toBeVisible();

  await previewWindowsList(preview);
  await expect(preview.getControl('radio', '2 duplicate')).toBeChecked();
});
