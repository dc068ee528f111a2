import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions';
import { addPatient, addSession } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import type { Database } from '../../database/Database';

async function seedPractice(database: Database) {
  const patientId = await addPatient(database, { notes: 'Allergic to penicillin.' });
  await addSession(database, patientId, { notes: 'Reports early Insônia again.' });
  await addPatient(database, { fullName: 'Noah Weiss' });
  await addPatient(database, {
    fullName: 'Ingrid Møller',
    status: 'archived',
    notes: 'Agoraphobia resolved.',
  });
}

function searchFor(query: string) {
  return fillField('Search names, notes, documents', query);
}

it('lists only the matching patient', async () => {
  await renderApp({ seed: seedPractice });

  await searchFor('insonia');
  await screen.findByText('1 patient');

  expect(screen.getByText('Helena Duarte')).toBeOnTheScreen();
  expect(screen.queryByText('Noah Weiss')).not.toBeOnTheScreen();
});

it('highlights the match as it was written', async () => {
  await renderApp({ seed: seedPractice });

  await searchFor('insonia');

  expect(await screen.findByText('Insônia')).toHaveStyle({ backgroundColor: '#FBEED5' });
});

it('opens the session of an excerpt', async () => {
  await renderApp({ seed: seedPractice });
  await searchFor('insonia');

  await pressButton(/Session notes/);

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Reports early Insônia again.');
});

it('opens the details for a match in the general notes', async () => {
  await renderApp({ seed: seedPractice });
  await searchFor('penicillin');

  await pressButton(/General notes/);

  expect(await screen.findByRole('radio', { name: 'Details' })).toBeChecked();
});

it('leaves archived patients out', async () => {
  await renderApp({ seed: seedPractice });

  await searchFor('agoraphobia');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('offers to include archived patients', async () => {
  await renderApp({ seed: seedPractice });
  await searchFor('agoraphobia');

  await pressButton('Also search 1 archived patient');

  expect(await screen.findByText('Ingrid Møller')).toBeOnTheScreen();
});

it('shows a failed search as an error, not as no matches', async () => {
  const { services } = await renderApp({ seed: seedPractice });
  services.sqliteFaults.doReadsFail = true;

  await searchFor('insonia');

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
});
