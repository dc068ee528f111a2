import { screen } from '@testing-library/react-native';
import { fillField, pickDate, pressButton, pressControl } from '../../../test/actions';
import { addPatient, addSession, parseLocalTime } from '../../../test/builders';
import { openProgress } from '../../../test/progressActions';
import { renderApp } from '../../../test/renderApp';
import { addScore } from '../../../test/scoreBuilders';
import type { Database } from '../../database/Database';
import { listScores } from '../../database/scores';

async function seedOneScore(database: Database) {
  const patientId = await addPatient(database);
  await addScore(database, patientId, { total: 18, scoreDate: '2027-01-05' });
  return patientId;
}

describe('ProgressView', () => {
  it('stores the scale, the total and a date picked after typing', async () => {
    const { database, seeded: patientId } = await renderApp({ seed: addPatient });
    await openProgress();

    await pressButton('Add a score');
    await pressControl('radio', 'GAD-7');
    await fillField('Total', '12');
    await pickDate(/^Date/, parseLocalTime('2027-03-01T12:00'));
    await pressButton('Save score');

    await screen.findByText('Add another GAD-7 score to see the change.');
    expect(await listScores(database, patientId)).toMatchObject([
      { scale: 'GAD-7', total: 12, scoreDate: '2027-03-01' },
    ]);
  });

  it('shows the change since the first score after a second one', async () => {
    await renderApp({ seed: seedOneScore });
    await openProgress();

    await pressButton('Add a score');
    await fillField('Total', '8');
    await pressButton('Save score');

    expect(await screen.findByText('10 lower since Jan 5')).toBeOnTheScreen();
  });

  it('rejects a total above the scale’s range', async () => {
    const { database, seeded: patientId } = await renderApp({ seed: addPatient });
    await openProgress();

    await pressButton('Add a score');
    await fillField('Total', '28');
    await pressButton('Save score');

    expect(await screen.findByText('Enter a whole number from 0 to 27.')).toBeOnTheScreen();
    expect(await listScores(database, patientId)).toEqual([]);
  });

  it('edits a score without adding another', async () => {
    const { database, seeded: patientId } = await renderApp({ seed: seedOneScore });
    await openProgress();

    await pressButton(/^PHQ-9, 18/);
    await fillField('Total', '13');
    await pressButton('Save score');

    await screen.findByRole('button', { name: /^PHQ-9, 13/ });
    expect(await listScores(database, patientId)).toMatchObject([{ total: 13, scoreDate: '2027-01-05' }]);
  });

  it('returns to the empty state when the only score is deleted', async () => {
    await renderApp({ seed: seedOneScore });
    await openProgress();

    await pressButton(/^PHQ-9, 18/);
    await pressButton('Delete score');
    await pressButton('Delete');

    expect(await screen.findByText('No scores yet')).toBeOnTheScreen();
  });

  it('reopens an unsaved score that was kept as a draft', async () => {
    await renderApp({ seed: addPatient });
    await openProgress();
    await pressButton('Add a score');
    await fillField('Total', '12');

    await pressButton('Cancel');
    await pressButton('Keep as draft');
    await pressButton('Add a score');

    expect(await screen.findByLabelText('Total')).toHaveDisplayValue('12');
  });

  it('leaves no draft of a score that was edited and then deleted', async () => {
    const { database } = await renderApp({ seed: seedOneScore });
    await openProgress();
    await pressButton(/^PHQ-9, 18/);
    await fillField('Total', '13');

    await pressButton('Delete score');
    await pressButton('Delete');
    await screen.findByText('No scores yet');

    expect(await database.selectFrom('drafts').selectAll().execute()).toEqual([]);
  });

  it('gives the chart a text alternative', async () => {
    await renderApp({ seed: seedOneScore });

    await openProgress();

    expect(await screen.findByRole('img')).toHaveAccessibleName(
      'PHQ-9 chart with one score: 18, moderately severe, on January 5, 2027.',
    );
  });

  it('shows attendance and the unpaid total', async () => {
    await renderApp({
      async seed(database) {
        const patientId = await addPatient(database, { feeCents: 14_000 });
        await addSession(database, patientId, { status: 'done', feeCents: 14_000 });
        await addSession(database, patientId, { status: 'missed' });
      },
    });

    await openProgress();

    expect(await screen.findByLabelText('Done: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Missed: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unpaid: $140')).toBeOnTheScreen();
  });

  it('omits the unpaid figure for a patient with no fee', async () => {
    await renderApp({ seed: addPatient });

    await openProgress();

    await screen.findByLabelText('Done: 0');
    expect(screen.queryByText('Unpaid')).toBeNull();
  });
});
