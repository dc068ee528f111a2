import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import type { Database } from '../../src/database/Database';
import {
  enterPasscode,
  fillField,
  lockApp,
  openNewSession,
  openPatient,
  openTimelineEntry,
  pressButton,
  pressControl,
} from '../actions';
import { addPatient, addSession } from '../builders';
import { renderApp } from '../renderApp';
import { addSeries, listSessions, listStatuses } from '../seriesBuilders';

async function seedSeries(database: Database) {
  return addSeries(database, await addPatient(database));
}

it('saves no part of a series when inserting its occurrences fails', async () => {
  const { database } = await renderApp({ seed: addPatient });
  await sql`CREATE TRIGGER fail_occurrence BEFORE INSERT ON sessions WHEN new.seriesId IS NOT NULL
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`.execute(database);
  await openNewSession();
  await pressButton(/^Repeat/);
  await pressControl('radio', 'Weekly');

  await pressButton('Save');
  await screen.findByText(/out of storage/);

  expect(await listSessions(database)).toEqual([]);
});

it('keeps the note when the app locks during the attendance question', async () => {
  const { services } = await renderApp({
    seed: async (database) => addSession(database, await addPatient(database), { status: 'scheduled' }),
  });
  await openTimelineEntry();
  await fillField('Notes', 'Slept well.');
  await pressButton('Save');
  await screen.findByText('Did this session take place?');

  await lockApp(services);
  await enterPasscode(services);

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Slept well.');
  expect(screen.getByRole('radio', { name: 'Scheduled' })).toBeChecked();
});

it('cancels nothing when the app locks during the scope question', async () => {
  const { services, database } = await renderApp({ seed: seedSeries });
  await openTimelineEntry();
  await pressControl('radio', 'Cancelled');
  await pressButton('Save');
  await screen.findByText('Cancel which sessions?');

  await lockApp(services);
  await enterPasscode(services);
  await screen.findByLabelText('Notes');

  expect(await listStatuses(database)).toEqual(['scheduled', 'scheduled', 'scheduled', 'scheduled']);
});

it('keeps the note when the overlap check cannot read', async () => {
  const { services } = await renderApp({ seed: addPatient });
  await openNewSession();
  await fillField('Notes', 'Slept well.');
  services.sqliteFaults.doReadsFail = true;

  await pressButton('Save');
  await pressButton('OK');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Slept well.');
});

it('keeps the unpaid total when marking it paid meets a full disk', async () => {
  const { services } = await renderApp({
    seed: async (database) => addSession(database, await addPatient(database), { feeCents: 14_000 }),
  });
  await openPatient();
  services.sqliteFaults.isDiskFull = true;

  await pressButton('Mark all paid');
  await screen.findByText(/out of storage/);
  await pressButton('OK');

  expect(screen.getByText('$140 unpaid')).toBeOnTheScreen();
});
