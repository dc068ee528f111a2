import { screen, waitFor } from '@testing-library/react-native';
import { createScanPdf, createTextPdf } from '../../../../dev/sample/createSamplePdf';
import { fillField, pickDate, pressButton } from '../../../../test/actions';
import { addPatient } from '../../../../test/builders';
import { startImport, waitForSavedDocument } from '../../../../test/documentActions';
import { renderApp } from '../../../../test/renderApp';
import { createNumberedPdf, createProtectedPdf } from '../../../../test/testPdfs';
import { getDocumentBytes, listDocumentSummaries } from '../../../database/documentQueries';

const createReferral = () => createTextPdf(['Referred for anxiety.'], new Date(2024, 4, 14, 12));

it('previews the text and saves nothing before Save', async () => {
  const { services, database } = await renderApp();

  await startImport(services, { 'Referral.pdf': await createReferral() });

  expect(await screen.findByText('Referred for anxiety.')).toBeOnTheScreen();
  expect(await listDocumentSummaries(database)).toEqual([]);
});

it('saves the original bytes unattached, dated by the file', async () => {
  const { services, database } = await renderApp();
  const bytes = await createReferral();
  await startImport(services, { 'Referral.pdf': bytes });

  await pressButton('Save');

  await waitForSavedDocument();
  const [summary] = await listDocumentSummaries(database);
  expect(summary).toMatchObject({ fileName: 'Referral.pdf', patientId: null, documentDate: '2024-05-14' });
  expect(new Uint8Array(await getDocumentBytes(database, summary.id))).toEqual(bytes);
});

it('saves the chosen name, date and patient', async () => {
  const { services, database } = await renderApp({ seed: (database) => addPatient(database) });
  await startImport(services, { 'scan.pdf': await createReferral() });

  await fillField('Name', ' Psychiatry referral ');
  await pickDate(/^Document date/, new Date(2019, 1, 3));
  await pressButton('Attach to a patient');
  await pressButton(/Helena Duarte/);
  await pressButton('Save');

  await waitForSavedDocument();
  expect(await listDocumentSummaries(database)).toMatchObject([
    { fileName: 'Psychiatry referral', documentDate: '2019-02-03', patientName: 'Helena Duarte' },
  ]);
});

it('says "No text found" for a scan and still saves it', async () => {
  const { services, database } = await renderApp();
  await startImport(services, { 'Scan.pdf': await createScanPdf() });
  await screen.findByText('No text found');

  await pressButton('Save');

  await waitForSavedDocument();
  expect(await listDocumentSummaries(database)).toMatchObject([{ pageCount: 1, previewText: '' }]);
});

it('warns when the same bytes are imported under another name', async () => {
  const { services } = await renderApp();
  const bytes = await createReferral();
  await startImport(services, { 'Referral.pdf': bytes, 'Copy.pdf': bytes });

  await pressButton('Save');

  expect(await screen.findByText('You already imported this file as Referral.pdf.')).toBeOnTheScreen();
});

it.each([
  ['Protected PDF not supported', createProtectedPdf],
  ['This PDF has over 200 pages', () => createNumberedPdf(201)],
  ['This file is empty', async () => new Uint8Array()],
])('refuses with "%s" and leaves no temporary copy', async (expectedMessage, createBytes) => {
  const { services } = await renderApp();

  await startImport(services, { 'File.pdf': await createBytes() });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(services.files.bytesByUri.size).toBe(0);
});

it('imports the remaining files after a refusal', async () => {
  const { services, database } = await renderApp();
  await startImport(services, {
    'Locked.pdf': await createProtectedPdf(),
    'Referral.pdf': await createReferral(),
  });

  await pressButton('Save');

  expect(await screen.findByText('1 of 2 files imported')).toBeOnTheScreen();
  expect(screen.getByText(/^Protected PDF not supported/)).toBeOnTheScreen();
  expect(await listDocumentSummaries(database)).toMatchObject([{ fileName: 'Referral.pdf' }]);
});

it('stops the WebView when Cancel is pressed during reading', async () => {
  const { services } = await renderApp();
  services.pdfWebView.setPaused(true);
  await startImport(services, { 'Notes.pdf': await createNumberedPdf(6) });
  await screen.findByText('Page 3 of 6');

  await pressButton('Cancel');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  expect(screen.queryByTestId('pdf-web-view', { includeHiddenElements: true })).toBeNull();
});

it('deletes the copies of waiting files when the user stops importing', async () => {
  const { services } = await renderApp();
  await startImport(services, { 'First.pdf': await createReferral(), 'Second.pdf': await createScanPdf() });
  await screen.findByText('Text preview');
  expect(services.files.bytesByUri.size).toBe(1);

  await pressButton('Back');
  await pressButton('Stop importing');

  await waitFor(() => expect(services.files.bytesByUri.size).toBe(0));
});

it('returns to the list when the picker is cancelled', async () => {
  const { services } = await renderApp();

  await startImport(services, {});

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

it('imports after a failed picker is tried again', async () => {
  const { services } = await renderApp();
  services.filePicker.doesPickingFail = true;
  await startImport(services, { 'Referral.pdf': await createReferral() });
  await screen.findByText('Couldn’t open your files');
  services.filePicker.doesPickingFail = false;

  await pressButton('Try again');

  expect(await screen.findByText('Referred for anxiety.')).toBeOnTheScreen();
});
