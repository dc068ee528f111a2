import { createScanPdf, createTextPdf } from '../../dev/sample/createSamplePdf';
import { createNumberedPdf, createProtectedPdf } from '../../test/testPdfs';
import { choosePdfs } from '../documentActions';
import { test } from '../fixtures';
import { captureState } from './captureState';

const LETTER_TEXT =
  'Dear colleague,\n\nThank you for seeing this patient, who describes six months of worry and poor sleep. The symptoms began after a move and have not improved with rest.\n\nKind regards,\nDr. Anna Berg';

test('document list and search', async ({ preview }) => {
  await preview.openApp();
  await preview.setPanelCheckbox('Reads wait', true);
  await preview.openTab('Documents');
  await captureState(preview, 'documents-loading');
  await preview.setPanelCheckbox('Reads fail', true);
  await preview.setPanelCheckbox('Reads wait', false);
  await captureState(preview, 'documents-error');
  await preview.setPanelCheckbox('Reads fail', false);
  await preview.pressButton('Try again');
  await captureState(preview, 'documents');
  await preview.fillField('Search documents', 'zebra');
  await captureState(preview, 'documents-no-match');
  await preview.fillField('Search documents', 'insomnia');
  await captureState(preview, 'documents-search');
  await preview.pressButton(/^Psychiatry referral/);
  await captureState(preview, 'document-matches');
});

test('document text and editing', async ({ preview }) => {
  await preview.openApp();
  await preview.openTab('Documents');
  await preview.pressButton(/^Psychiatry referral/);
  await captureState(preview, 'document');
  await preview.pressButton('Edit page 1');
  await captureState(preview, 'document-page-editor');
  await preview.pressButton('Cancel');
  await preview.pressButton('More actions');
  await captureState(preview, 'document-menu');
  await preview.pressButton('Delete document');
  await captureState(preview, 'document-delete');
  await preview.pressButton('Keep document');
  await preview.pressButton('More actions');
  await preview.pressButton('Edit name and date');
  await preview.fillField('Name', '');
  await preview.pressButton('Save');
  await captureState(preview, 'document-form-error');
});

test('original pages', async ({ preview }) => {
  await preview.openApp();
  await preview.openTab('Documents');
  await preview.pressButton(/^Psychiatry referral/);
  await preview.pressButton('View original');
  await preview.getText('Page 1 of 3').waitFor();
  await captureState(preview, 'document-original');
  await preview.pressPanelButton('Crash the PDF reader');
  await captureState(preview, 'document-original-error');
  await preview.pressButton('Back');
  await preview.pressButton('Back');
  await preview.pressButton(/^Scan 0042/);
  await captureState(preview, 'document-scan');
  await preview.pressButton('View original');
  await preview.getText('Page 1 of 1').waitFor();
  await captureState(preview, 'document-scan-original');
});

test('importing several files', async ({ preview }) => {
  const letter = await createTextPdf([LETTER_TEXT], new Date(2024, 4, 14));
  await preview.openApp('empty');
  await preview.openTab('Documents');
  await captureState(preview, 'documents-empty');
  await preview.setPanelCheckbox('PDF reader pauses halfway', true);
  await choosePdfs(preview, {
    'Old notes 2024.pdf': await createNumberedPdf(50),
    'Test results.pdf': await createProtectedPdf(),
    'Letter from Dr. Berg.pdf': letter,
    'Letter from Dr. Berg (1).pdf': letter,
    'Scan 0043.pdf': await createScanPdf(),
  });
  await preview.getText('Page 25 of 50').waitFor();
  await captureState(preview, 'document-import-progress');
  await preview.pressPanelButton('Crash the PDF reader');
  await captureState(preview, 'document-import-crash');
  await preview.setPanelCheckbox('PDF reader pauses halfway', false);
  await preview.pressButton('Skip');
  await preview.getText('Text preview').waitFor();
  await captureState(preview, 'document-import-review');
  await preview.pressButton('Save');
  await preview.getControl('button', 'Save anyway').waitFor();
  await captureState(preview, 'document-import-duplicate');
  await preview.pressButton('Skip');
  await preview.getText('Page 1 of 1').waitFor();
  await captureState(preview, 'document-import-scan');
  await preview.pressButton('Save');
  await captureState(preview, 'document-import-summary');
});

test('a refused file and a failed picker', async ({ preview }) => {
  await preview.openApp('empty');
  await preview.openTab('Documents');
  await choosePdfs(preview, { 'Test results.pdf': await createProtectedPdf() });
  await preview.getText('Protected PDF not supported').waitFor();
  await captureState(preview, 'document-import-refused');
  await preview.setPanelCheckbox('File picker fails', true);
  await preview.pressButton('Choose another file');
  await captureState(preview, 'document-import-picker-error');
});
