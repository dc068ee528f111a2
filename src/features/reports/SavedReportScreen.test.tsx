import { screen } from '@testing-library/react-native';
import { openPatient, pressButton, pressControl } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';
import { deliverPdf, openExport, seedThreeSessions, waitForPreview } from '../../../test/reportActions';
import { listExportLogs } from '../../database/exportLogs';

async function exportAndReopen() {
  const app = await renderApp({ seed: seedThreeSessions });
  await openExport();
  const exportedFile = await deliverPdf(app.services);
  await pressButton('Back');
  await pressControl('radio', 'Details');
  await pressButton(/^Progress report/);
  await waitForPreview();
  return { ...app, exportedFile };
}

it('explains the list of a patient without exports', async () => {
  await renderApp({ seed: seedThreeSessions });

  await openPatient();
  await pressControl('radio', 'Details');

  expect(await screen.findByText(/^None yet/)).toBeOnTheScreen();
});

it('shares the saved copy again without a second log', async () => {
  const { services, database, seeded, exportedFile } = await exportAndReopen();

  const file = await deliverPdf(services);

  expect(new Uint8Array(file.bytes)).toEqual(exportedFile.bytes);
  expect(await listExportLogs(database, seeded.patientId)).toHaveLength(1);
});

it('deletes the log and its copy after confirmation', async () => {
  const { database } = await exportAndReopen();

  await pressButton('Delete this copy');
  await pressButton('Delete');

  expect(await screen.findByText(/^None yet/)).toBeOnTheScreen();
  expect(await database.selectFrom('export_files').selectAll().execute()).toEqual([]);
});
