import { act, screen } from '@testing-library/react-native';
import { createTextPdf } from '../../dev/sample/createSamplePdf';
import { listDocumentSummaries, listPageTexts } from '../../src/database/documentQueries';
import { enterPasscode, fillField, lockApp, pressButton, simulateBackground } from '../actions';
import { addDocument } from '../builders';
import { openDocument, startImport, waitForSavedDocument } from '../documentActions';
import { renderApp, restartApp } from '../renderApp';
import { createNumberedPdf } from '../testPdfs';

async function renderWithDocument() {
  const bytes = await createTextPdf(['Original text']);
  return renderApp({
    seed: (database) => addDocument(database, null, { bytes, pageTexts: ['Original text'] }),
  });
}

async function startPausedImport() {
  const app = await renderWithDocument();
  app.services.pdfWebView.setPaused(true);
  await startImport(app.services, { 'Notes.pdf': await createNumberedPdf(4) });
  await screen.findByText('Page 2 of 4');
  return app;
}

describe('a full disk', () => {
  it('keeps the review open, and saves once there is space', async () => {
    const { services, database } = await renderApp();
    await startImport(services, { 'Notes.pdf': await createNumberedPdf(2) });
    await fillField('Name', 'Old notes');
    services.sqliteFaults.isDiskFull = true;

    await pressButton('Save');
    await screen.findByText(/out of storage/);
    expect(await listDocumentSummaries(database)).toEqual([]);
    services.sqliteFaults.isDiskFull = false;
    await pressButton('OK');
    await pressButton('Save');

    await waitForSavedDocument();
    expect(await listDocumentSummaries(database)).toMatchObject([{ fileName: 'Old notes', pageCount: 2 }]);
  });

  it('keeps the stored text of a page whose edit cannot be saved', async () => {
    const { services, database, seeded: documentId } = await renderWithDocument();
    await openDocument();
    await pressButton('Edit page 1');
    await fillField('Page text', 'Edited text');
    services.sqliteFaults.isDiskFull = true;

    await pressButton('Save');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(await listPageTexts(database, documentId)).toEqual(['Original text']);
  });

  it('explains why the PDF cannot be shared', async () => {
    const { services } = await renderWithDocument();
    await openDocument();
    services.files.isDiskFull = true;

    await pressButton('Share PDF');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });
});

describe('a lock', () => {
  it('returns to the review of a file that was read while locked', async () => {
    const { services } = await startPausedImport();

    await lockApp(services);
    services.pdfWebView.setPaused(false);
    await enterPasscode(services);

    expect(await screen.findByText('Text of page 4')).toBeOnTheScreen();
  });

  it('keeps the name that was typed in the review', async () => {
    const { services } = await renderApp();
    await startImport(services, { 'Notes.pdf': await createNumberedPdf(1) });
    await fillField('Name', 'Old notes');

    await lockApp(services);
    await enterPasscode(services);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Old notes');
  });
});

describe('a WebView crash', () => {
  it('leaves the other documents and no temporary copy', async () => {
    const { services, database } = await startPausedImport();

    act(() => services.pdfWebView.crashProcess());

    expect(screen.getByText('Reading stopped')).toBeOnTheScreen();
    expect(await listDocumentSummaries(database)).toMatchObject([{ fileName: 'Referral.pdf' }]);
    expect(services.files.bytesByUri.size).toBe(0);
  });

  it('reads the file again without a second pick', async () => {
    const { services } = await startPausedImport();
    act(() => services.pdfWebView.crashProcess());
    services.pdfWebView.setPaused(false);

    await pressButton('Try again');

    expect(await screen.findByText('Text of page 4')).toBeOnTheScreen();
  });

  it('reloads the viewer on request', async () => {
    const { services } = await renderWithDocument();
    await openDocument();
    await pressButton('View original');
    await screen.findByText('Page 1 of 1');
    act(() => services.pdfWebView.crashProcess());

    await pressButton('Try again');

    expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
  });
});

it('restores a page edit after the app is killed', async () => {
  const { services } = await renderWithDocument();
  await openDocument();
  await pressButton('Edit page 1');
  await fillField('Page text', 'Edited text');
  await simulateBackground(services, 1_000);

  await restartApp(services);
  await openDocument();
  await pressButton('Edit page 1');

  expect(await screen.findByLabelText('Page text')).toHaveDisplayValue('Edited text');
});

it('deletes the shared copy when the share sheet fails', async () => {
  const { services } = await renderWithDocument();
  await openDocument();
  services.sharing.doesSharingFail = true;

  await pressButton('Share PDF');

  expect(await screen.findByText('Couldn’t share the PDF')).toBeOnTheScreen();
  expect(services.files.bytesByUri.size).toBe(0);
});
