import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Database } from '../src/database/Database';
import { loadPdfLib } from '../src/domain/reports/loadPdfLib';
import { openPatient, pressButton } from './actions';
import { addPatient, addSession, parseLocalTime } from './builders';
import type { TestServices } from './createTestServices';
import { simulatePdfTask } from './simulatePdfTask';

/** Helena Duarte with done sessions on February 24, March 3 and March 10. */
export async function seedThreeSessions(database: Database) {
  const patientId = await addPatient(database);
  const sessionIds: string[] = [];
  for (const date of ['2027-02-24', '2027-03-03', '2027-03-10']) {
    const fields = { startsAt: parseLocalTime(`${date}T10:00`), notes: `Private note of ${date}` };
    sessionIds.push(await addSession(database, patientId, fields));
  }
  return { patientId, sessionIds };
}

/** From the Patients tab. */
export async function openExport() {
  await openPatient();
  await pressButton('Export report');
}

export async function waitForPreview() {
  await screen.findByText(/^Page 1 of/);
}

/** Waits until the PDF is ready, then presses the button. */
export async function pressDeliveryButton(name: 'Share PDF' | 'Print') {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false, busy: false }));
}

export async function waitForDeliveryToEnd() {
  await screen.findByRole('button', { name: 'Share PDF', disabled: false, busy: false });
  await screen.findByRole('button', { name: 'Print', disabled: false, busy: false });
}

/** Presses the button and returns the file that left the app. */
export async function deliverPdf({ externalFiles }: TestServices, name: 'Share PDF' | 'Print' = 'Share PDF') {
  const fileIndex = externalFiles.receivedFiles.length;
  await pressDeliveryButton(name);
  await waitFor(() => expect(externalFiles.receivedFiles).toHaveLength(fileIndex + 1));
  await waitForDeliveryToEnd();
  return externalFiles.receivedFiles[fileIndex];
}

/** Reads a PDF of `renderTestPdf`: the HTML it was made from, and the size and stamped text of each page. */
export async function parseTestPdf(bytes: Uint8Array) {
  const pdf = await loadPdfLib().PDFDocument.load(bytes);
  const events = await simulatePdfTask(bytes, 'extract');
  return {
    html: pdf.getSubject(),
    pageSizes: pdf.getPages().map((page) => page.getSize()),
    pageTexts: events.find((event) => event.type === 'extracted')?.content.pageTexts,
  };
}

export async function shareAndReadHtml(services: TestServices) {
  return (await parseTestPdf((await deliverPdf(services)).bytes)).html;
}
