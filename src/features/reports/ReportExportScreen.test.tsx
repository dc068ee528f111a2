import { act, screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openPatient,
  openTimelineEntry,
  pickDate,
  pressButton,
  pressControl,
} from '../../../test/actions';
import { addRecord, parseLocalTime } from '../../../test/builders';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  deliverPdf,
  openExport,
  seedThreeSessions,
  shareAndReadHtml,
  waitForPreview,
} from '../../../test/reportActions';
import { findSavedExport, listExportLogs } from '../../database/exportLogs';

async function renderExport() {
  const app = await renderApp({ seed: seedThreeSessions });
  await openExport();
  await waitForPreview();
  return app;
}

async function toggleSection(name: RegExp) {
  await pressButton(/^Sections/);
  await pressControl('switch', name);
  await pressButton('Done');
}

it('shares the bytes that the viewer shows', async () => {
  const { services } = await renderExport();

  const file = await deliverPdf(services);

  expect(file.bytes).toEqual(services.pdfWebView.viewedFiles.at(-1));
});

it('offers no PDF while the one for a changed option is rendering', async () => {
  const { services } = await renderExport();
  const renderPdf = jest.spyOn(services.print, 'renderPdf').mockReturnValueOnce(new Promise(() => undefined));

  await pressControl('radio', 'Statement');
  await waitFor(() => expect(renderPdf).toHaveBeenCalled());

  expect(screen.getByText('Preparing the PDF…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
});

it('ignores a render that finishes after a newer one', async () => {
  const { services } = await renderExport();
  const renderPdf = services.print.renderPdf.bind(services.print);
  let finishOlderRender = () => Promise.resolve();
  const spy = jest
    .spyOn(services.print, 'renderPdf')
    .mockImplementationOnce(
      (html) => new Promise((resolve) => (finishOlderRender = () => renderPdf(html).then(resolve))),
    );
  await pressControl('radio', 'Session record');
  await waitFor(() => expect(spy).toHaveBeenCalled());
  await pressControl('radio', 'Statement');
  await waitForPreview();

  await act(finishOlderRender);

  expect(await shareAndReadHtml(services)).toContain('<h1>Statement of attendance</h1>');
});

it.each(['Session record', 'Progress report', 'Statement'])(
  'leaves rough notes out of a default %s',
  async (type) => {
    const { services } = await renderExport();

    await pressControl('radio', type);

    expect(await shareAndReadHtml(services)).not.toContain('Private note');
  },
);

it('includes rough notes once they are chosen', async () => {
  const { services } = await renderExport();

  await pressControl('radio', 'Session record');
  await toggleSection(/^Rough notes/);

  expect(await shareAndReadHtml(services)).toContain('Private note of 2027-03-03');
});

it('does not carry the records of a session record over to a progress report', async () => {
  const { services, database, seeded } = await renderExport();
  await addRecord(database, seeded.sessionIds[0], { sections: { Summary: 'Recorded text' } });

  await pressControl('radio', 'Session record');
  await toggleSection(/^Rough notes/);
  await pressControl('radio', 'Progress report');

  expect(await shareAndReadHtml(services)).not.toMatch(/Recorded text|Private note/);
});

it('says how many sessions have no record', async () => {
  const { database, seeded } = await renderExport();
  await addRecord(database, seeded.sessionIds[0]);

  await pressControl('radio', 'Session record');

  expect(await screen.findByText('2 sessions have no record')).toBeOnTheScreen();
});

it('says so when scores are chosen and there are none', async () => {
  await renderExport();

  await toggleSection(/^Scores/);

  expect(await screen.findByText('No scores in range')).toBeOnTheScreen();
  await waitForPreview();
});

it('exports only the session from whose screen it was opened', async () => {
  const { services } = await renderApp({ seed: seedThreeSessions });

  await openTimelineEntry(1);
  await pressButton('Export this session');

  const html = await shareAndReadHtml(services);
  expect(html?.match(/Wednesday, \w+ \d+/g)).toEqual(['Wednesday, March 3']);
});

it('limits the report to a preset', async () => {
  const { services } = await renderExport();

  await pressControl('radio', 'Statement');
  await pressButton(/^Dates/);
  await pressControl('radio', /^Last month/);

  expect(await shareAndReadHtml(services)).toContain('attended 1 session');
});

it('shows "No sessions in range" and nothing to share for empty custom dates', async () => {
  await renderExport();

  await pressButton(/^Dates/);
  await pressControl('radio', 'Custom dates');
  await pickDate(/^From/, parseLocalTime('2027-03-11T00:00'));

  expect(await screen.findByText('No sessions in range')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share PDF' })).not.toBeOnTheScreen();
});

it('keeps the summary across a restart', async () => {
  const { services } = await renderExport();
  await pressButton(/^Details/);
  await fillField('Summary', 'Fewer panic attacks.');
  await screen.findByText('Draft saved');

  await restartApp(services);
  await openExport();

  expect(await shareAndReadHtml(services)).toContain('Fewer panic attacks.');
});

it('logs the purpose, the recipient and a copy of the PDF', async () => {
  const { services, database, seeded } = await renderExport();
  await pressControl('radio', 'Statement');
  await pressButton(/^Details/);
  await fillField('Recipient', ' Northwind ');
  await fillField('Purpose', 'Absence from work');
  await pressButton('Done');

  const file = await deliverPdf(services);

  const [log] = await listExportLogs(database, seeded.patientId);
  expect(log).toMatchObject({
    type: 'statement',
    rangeStart: '2027-02-24',
    rangeEnd: '2027-03-10',
    recipient: 'Northwind',
    purpose: 'Absence from work',
    pageCount: 2,
  });
  expect(new Uint8Array((await findSavedExport(database, log.id))?.bytes ?? [])).toEqual(file.bytes);
});

it('logs one export when the same PDF is shared and printed', async () => {
  const { services, database, seeded } = await renderExport();

  await deliverPdf(services, 'Share PDF');
  const printedFile = await deliverPdf(services, 'Print');

  expect(printedFile.destination).toBe('printer');
  expect(await listExportLogs(database, seeded.patientId)).toHaveLength(1);
});

it('leaves no file and no log after a preview alone', async () => {
  const { services, database, seeded } = await renderExport();

  expect(services.files.bytesByUri.size).toBe(0);
  expect(await listExportLogs(database, seeded.patientId)).toEqual([]);
});

it('keeps a shared file until the next launch, and then only the encrypted copy', async () => {
  const { services } = await renderExport();
  await deliverPdf(services);
  expect(services.files.bytesByUri.size).toBe(1);

  await restartApp(services);
  await openPatient();
  await pressControl('radio', 'Details');

  expect(await screen.findByRole('button', { name: /^Progress report/ })).toBeOnTheScreen();
  expect(services.files.bytesByUri.size).toBe(0);
});

it('offers to fill in the profile, and prints it', async () => {
  const { services } = await renderExport();

  await pressButton('Add your name and license');
  await fillField('Name', 'Dr. Sofia Marsh');
  await pressButton('Save');
  await screen.findByText('Profile saved');

  expect(await shareAndReadHtml(services)).toContain('Dr. Sofia Marsh');
  expect(screen.queryByText('Add your name and license')).toBeNull();
});
