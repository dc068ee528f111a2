import { screen } from '@testing-library/react-native';
import { fillField, openTimelineEntry, pressButton } from '../../../test/actions';
import { listRecords } from '../../../test/aiActions';
import { addPatient, addRecord, addSession, TEST_NOW } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import type { Database } from '../../database/Database';

async function seedRecord(database: Database) {
  const sessionId = await addSession(database, await addPatient(database));
  await addRecord(database, sessionId, {
    template: 'DAP',
    sections: { Data: 'Early insomnia.', Assessment: '', Plan: 'Keep the diary.' },
  });
  return sessionId;
}

async function renderRecord() {
  const app = await renderApp({ seed: seedRecord });
  await openTimelineEntry();
  await pressButton(/^DAP record/);
  return app;
}

async function saveEdits() {
  await pressButton('Save');
  await screen.findByText('Record saved');
}

it('lists the records of a session newest first', async () => {
  await renderApp({
    seed: async (database) => addRecord(database, await seedRecord(database), { generatedAt: TEST_NOW }),
  });

  await openTimelineEntry();

  const titles = await screen.findAllByText(/^(SOAP|DAP) record$/);
  expect(titles.map((title) => title.props.children)).toEqual(['SOAP record', 'DAP record']);
});

it('stores an edit with editedAt, and shows it', async () => {
  const { database } = await renderRecord();
  await pressButton('Edit');

  await fillField('Plan', 'Begin exposure.');
  await saveEdits();

  expect(await listRecords(database)).toMatchObject([
    { sections: { Plan: 'Begin exposure.' }, editedAt: TEST_NOW },
  ]);
  expect(await screen.findByText('Begin exposure.')).toBeOnTheScreen();
});

it('leaves editedAt empty after a save without changes', async () => {
  const { database } = await renderRecord();
  await pressButton('Edit');

  await saveEdits();

  expect(await listRecords(database)).toMatchObject([{ editedAt: null }]);
});

it('offers edits that were kept as a draft', async () => {
  await renderRecord();
  await pressButton('Edit');
  await fillField('Plan', 'Begin exposure.');
  await pressButton('Cancel');
  await pressButton('Keep as draft');

  await pressButton('Continue your unsaved changes');

  expect(await screen.findByLabelText('Plan')).toHaveDisplayValue('Begin exposure.');
});

it('copies the sections that have text', async () => {
  const { services } = await renderRecord();

  await pressButton('Copy as text');

  expect(services.clipboard.text).toBe('Data\nEarly insomnia.\n\nPlan\nKeep the diary.');
});

it('deletes the record and keeps its session', async () => {
  const { database } = await renderRecord();

  await pressButton('Delete record');
  await pressButton('Delete');
  await screen.findByText('Record deleted');

  expect(await listRecords(database)).toEqual([]);
  expect(await database.selectFrom('sessions').select('id').execute()).toHaveLength(1);
});

it('opens from a search result', async () => {
  await renderApp({ seed: seedRecord });
  await fillField(/^Search/, 'insomnia');

  await pressButton(/DAP record/);

  expect(await screen.findByText('Keep the diary.')).toBeOnTheScreen();
});
