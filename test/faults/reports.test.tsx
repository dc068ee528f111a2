import { act, screen, waitFor } from '@testing-library/react-native';
import { listExportLogs } from '../../src/database/exportLogs';
import { enterPasscode, fillField, lockApp, pressButton, pressControl } from '../actions';
import { renderApp } from '../renderApp';
import {
  deliverPdf,
  openExport,
  pressDeliveryButton,
  seedThreeSessions,
  shareAndReadHtml,
  waitForDeliveryToEnd,
  waitForPreview,
} from '../reportActions';

async function renderExport() {
  const { services, database, seeded } = await renderApp({ seed: seedThreeSessions });
  await openExport();
  await waitForPreview();
  return { services, listLogs: () => listExportLogs(database, seeded.patientId) };
}

async function dismissMessage(text: string | RegExp) {
  await screen.findByText(text);
  await pressButton('OK');
  await waitForDeliveryToEnd();
}

describe('a full disk', () => {
  it('is named when the PDF cannot be rendered', async () => {
    const { services } = await renderExport();
    services.files.isDiskFull = true;

    await pressControl('radio', 'Statement');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });

  it('shares nothing when the log cannot be written', async () => {
    const { services } = await renderExport();
    services.sqliteFaults.isDiskFull = true;

    await pressDeliveryButton('Share PDF');
    await dismissMessage(/out of storage/);

    expect(services.externalFiles.receivedFiles).toEqual([]);
  });

  it('logs nothing when the file cannot be written', async () => {
    const { services, listLogs } = await renderExport();
    services.files.isDiskFull = true;

    await pressDeliveryButton('Share PDF');
    await dismissMessage(/out of storage/);

    expect(await listLogs()).toEqual([]);
  });

  it('keeps the summary on screen until its draft can be written', async () => {
    const { services } = await renderExport();
    await pressButton(/^Details/);
    services.sqliteFaults.isDiskFull = true;
    await fillField('Summary', 'Fewer panic attacks.');

    await pressButton('Done');
    await pressButton('Keep editing');
    services.sqliteFaults.isDiskFull = false;
    await pressButton('Done');

    expect(await shareAndReadHtml(services)).toContain('Fewer panic attacks.');
  });
});

describe('a lock', () => {
  it('returns to the export with its options and text', async () => {
    const { services } = await renderExport();
    await pressControl('radio', 'Statement');
    await pressButton(/^Details/);
    await fillField('Recipient', 'Northwind');

    await lockApp(services);
    await enterPasscode(services);
    await pressButton('Done');

    expect(await shareAndReadHtml(services)).toMatch(/<h1>Statement of attendance.*Northwind/s);
  });

  it('keeps the share sheet closed when it comes between the tap and the sheet', async () => {
    const { services, listLogs } = await renderExport();
    const writeFile = services.files.writeTemporaryFile.bind(services.files);
    let finishWrite = () => Promise.resolve();
    const spy = jest
      .spyOn(services.files, 'writeTemporaryFile')
      .mockImplementationOnce(
        (...parameters) =>
          new Promise((resolve) => (finishWrite = () => writeFile(...parameters).then(resolve))),
      );
    await pressDeliveryButton('Share PDF');
    await waitFor(() => expect(spy).toHaveBeenCalled());

    await lockApp(services);
    await act(finishWrite);
    await enterPasscode(services);
    await waitForDeliveryToEnd();

    expect(services.externalFiles.receivedFiles).toEqual([]);
    expect(await listLogs()).toEqual([]);
  });
});

describe('the print service', () => {
  it('can be tried again after rendering fails', async () => {
    const { services } = await renderExport();
    services.print.doesRenderingFail = true;
    await pressControl('radio', 'Statement');
    await screen.findByText('Couldn’t make the PDF');

    services.print.doesRenderingFail = false;
    await pressButton('Try again');

    expect(await shareAndReadHtml(services)).toContain('<h1>Statement of attendance</h1>');
  });

  it('leaves no log or file when printing fails', async () => {
    const { services, listLogs } = await renderExport();
    services.print.printDialogResult = 'failed';

    await pressDeliveryButton('Print');
    await dismissMessage('Couldn’t print the PDF');

    expect(await listLogs()).toEqual([]);
    expect(services.files.bytesByUri.size).toBe(0);
  });

  it('leaves no log when the print dialog is cancelled', async () => {
    const { services, listLogs } = await renderExport();
    const printPdf = jest.spyOn(services.print, 'printPdf').mockResolvedValue('cancelled');

    await pressDeliveryButton('Print');
    await waitFor(() => expect(printPdf).toHaveBeenCalled());
    await waitForDeliveryToEnd();

    expect(await listLogs()).toEqual([]);
  });

  it('keeps the log of an earlier share when printing the same PDF fails', async () => {
    const { services, listLogs } = await renderExport();
    await deliverPdf(services);
    services.print.printDialogResult = 'failed';

    await pressDeliveryButton('Print');
    await dismissMessage('Couldn’t print the PDF');

    expect(await listLogs()).toHaveLength(1);
  });
});

it('reports a share sheet that fails to open, and logs nothing', async () => {
  const { services, listLogs } = await renderExport();
  services.sharing.doesSharingFail = true;

  await pressDeliveryButton('Share PDF');
  await dismissMessage('Couldn’t share the PDF');

  expect(await listLogs()).toEqual([]);
});

it.each([
  ['Share PDF', 'shareSheet'],
  ['Print', 'printer'],
] as const)('"%s" works after the viewer crashes', async (buttonName, expectedDestination) => {
  const { services } = await renderExport();
  await act(async () => services.pdfWebView.crashProcess());
  await screen.findByText('Couldn’t show the pages');

  const file = await deliverPdf(services, buttonName);

  expect(file.destination).toBe(expectedDestination);
});
