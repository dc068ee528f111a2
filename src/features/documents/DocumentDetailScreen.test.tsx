import { screen } from '@testing-library/react-native';
import { createTextPdf } from '../../../dev/sample/createSamplePdf';
import { fillField, pressButton } from '../../../test/actions';
import { addDocument, addPatient } from '../../../test/builders';
import { openDocument } from '../../../test/documentActions';
import { renderApp } from '../../../test/renderApp';
import { getDocumentSummary, listDocumentSummaries, listPageTexts } from '../../database/documentQueries';
import type { NewDocument } from '../../database/documents';

async function openSeededDocument(overrides: Partial<NewDocument> = {}) {
  const app = await renderApp({
    seed: async (database) => {
      await addPatient(database, { fullName: 'Noah Weiss' });
      return addDocument(database, await addPatient(database), overrides);
    },
  });
  await openDocument(overrides.fileName);
  return { ...app, documentId: app.seeded };
}

it('saves the edit of one page and shows it', async () => {
  const { database, documentId } = await openSeededDocument({ pageTexts: ['First', 'Second'] });

  await pressButton('Edit page 2');
  await fillField('Page text', 'Corrected');
  await pressButton('Save');

  expect(await screen.findByText('Corrected')).toBeOnTheScreen();
  expect(await listPageTexts(database, documentId)).toEqual(['First', 'Corrected']);
});

it('renames the document', async () => {
  await openSeededDocument();

  await pressButton('More actions');
  await pressButton('Edit name and date');
  await fillField('Name', 'Psychiatry letter');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Psychiatry letter' })).toBeOnTheScreen();
});

it('moves the document to another patient', async () => {
  const { database, documentId } = await openSeededDocument();

  await pressButton('Patient, Helena Duarte');
  await pressButton('Move to another patient');
  await pressButton(/Noah Weiss/);

  await screen.findByText('Document moved');
  expect(await getDocumentSummary(database, documentId)).toMatchObject({ patientName: 'Noah Weiss' });
});

it('detaches the document', async () => {
  await openSeededDocument();

  await pressButton('Patient, Helena Duarte');
  await pressButton('Detach from this patient');

  expect(await screen.findByRole('button', { name: 'Attach to a patient' })).toBeOnTheScreen();
});

it('deletes the document after a confirmation that names it', async () => {
  const { database } = await openSeededDocument();
  await pressButton('More actions');
  await pressButton('Delete document');
  await screen.findByText('Delete Referral.pdf?');

  await pressButton('Delete');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  expect(await listDocumentSummaries(database)).toEqual([]);
});

it('shares the original bytes under a safe file name', async () => {
  const { services } = await openSeededDocument({ fileName: 'Letter 3/5', bytes: new Uint8Array([1, 2, 3]) });

  await pressButton('Share PDF');

  const [{ name, bytes }] = services.externalFiles.receivedFiles;
  expect({ name, bytes: [...bytes] }).toEqual({ name: 'Letter 3 5.pdf', bytes: [1, 2, 3] });
});

it('steps to the previous matching page, wrapping to the last', async () => {
  await openSeededDocument({ pageTexts: ['Sleep', 'Work', 'Sleeps better'] });
  await fillField('Find in this document', 'sleep');
  await screen.findByText('Page 1 · result 1 of 2');

  await pressButton('Previous matching page');

  expect(screen.getByText('Page 3 · result 2 of 2')).toBeOnTheScreen();
});

it('mounts only the first pages of a 200-page document', async () => {
  await openSeededDocument({ pageTexts: Array.from({ length: 200 }, () => 'A line of notes.') });

  expect((await screen.findAllByText('A line of notes.')).length).toBeLessThan(40);
});

it('shows the original pages with zoom', async () => {
  const bytes = await createTextPdf(['First', 'Second']);
  const { services } = await openSeededDocument({ bytes });

  await pressButton('View original');
  await pressButton('Zoom in');

  expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  expect(services.pdfWebView).toMatchObject({ viewedFiles: [bytes], zoomLevels: [1.5] });
});
