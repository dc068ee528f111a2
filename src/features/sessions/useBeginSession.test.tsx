import { screen } from '@testing-library/react-native';
import { fillField, openNewSession, openTab, pressButton, pressControl } from '../../../test/actions';
import { addPatient, addSession, parseLocalTime } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import type { SessionFields } from '../../domain/session';

async function beginSessionFromAgenda(dayName: RegExp) {
  await openTab('Sessions');
  await pressControl('radio', dayName);
  await pressButton('New session');
  await pressButton(/^Helena Duarte$/);
}

describe('for a patient with a session today', () => {
  function renderTodaySession(fields: Partial<SessionFields>) {
    const startsAt = parseLocalTime('2027-03-15T10:00');
    return renderApp({
      seed: async (database) => addSession(database, await addPatient(database), { startsAt, ...fields }),
    });
  }

  it.each(['scheduled', 'done'] as const)('opens a %s session that has no notes', async (status) => {
    await renderTodaySession({ status });
    await beginSessionFromAgenda(/March 15/);

    await pressButton('Open today’s session');

    expect(await screen.findByRole('button', { name: 'Time, 10:00' })).toBeOnTheScreen();
  });

  it('begins another session on request', async () => {
    await renderTodaySession({ status: 'scheduled' });
    await beginSessionFromAgenda(/March 15/);

    await pressButton('Add another session');

    expect(await screen.findByRole('button', { name: 'Time, 12:00' })).toBeOnTheScreen();
  });

  it.each<[string, Partial<SessionFields>]>([
    ['has its notes', { status: 'done', notes: 'Slept well.' }],
    ['is cancelled', { status: 'cancelled' }],
  ])('asks nothing when that session %s', async (_description, fields) => {
    await renderTodaySession(fields);

    await beginSessionFromAgenda(/March 15/);

    expect(await screen.findByRole('button', { name: 'Time, 12:00' })).toBeOnTheScreen();
  });

  it('asks nothing for another day', async () => {
    await renderTodaySession({ status: 'scheduled' });

    await beginSessionFromAgenda(/March 18/);

    expect(await screen.findByRole('button', { name: 'Date, Thu, Mar 18' })).toBeOnTheScreen();
  });
});

it('asks before it resumes an unsaved session of another day', async () => {
  await renderApp({ seed: addPatient });
  await openNewSession();
  await fillField('Notes', 'Half a thought');
  await pressButton('Back');
  await pressButton('Keep as draft');
  await screen.findByText('Unsaved session');
  await pressButton('Back');

  await beginSessionFromAgenda(/March 18/);
  await pressButton('Open the draft');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Half a thought');
});
