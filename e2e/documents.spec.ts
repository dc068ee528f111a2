import { expect } from '@playwright/test';
import { createTextPdf } from '../dev/sample/createSamplePdf';
import { createFaxScanPdf } from '../test/testPdfs';
import { choosePdfs } from './documentActions';
import { test } from './fixtures';

test('imports a long PDF into a patient and opens it at the searched word', async ({ preview }) => {
  const filler = 'The week was quiet and the diary was kept.\n'.repeat(40);
  const pageTexts = Array.from({ length: 200 }, () => filler).with(149, `${filler}Describes agoraphobia.`);
  await preview.openApp();
  await preview.openPatient('Noah Weiss');
  await choosePdfs(preview, { 'Old notes.pdf': await createTextPdf(pageTexts) });
  await preview.pressButton('Save');
  await preview.getText('1 document imported').waitFor();
  await preview.pressButton('Back');

  await preview.fillField('Search names, notes, documents', 'AGORAPHOBIA');
  await preview.pressButton(/^Old notes.pdf · page 150/);

  await preview.getText('Found on page 150').waitFor();
  await expect(preview.getText('agoraphobia')).toBeInViewport();
});

test('saves a scan and draws its original page', async ({ preview }) => {
  await preview.openApp('empty');
  await preview.openTab('Documents');
  await choosePdfs(preview, { 'Scan.pdf': await createFaxScanPdf() });
  await preview.getText('No text found').waitFor();
  await preview.pressButton('Save');

  await preview.pressButton(/^Scan.pdf/);
  await preview.pressButton('View original');

  await expect(preview.phone.frameLocator('iframe').locator('canvas')).toBeVisible();
});
