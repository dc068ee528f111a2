import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import {
  enterPasscode,
  fillField,
  lockApp,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  simulateBackground,
} from '../../../test/actions';
import { beginManualRecord } from '../../../test/aiActions';
import { addPatient, addRecord, addSession, parseLocalTime } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { listStatuses } from '../../../test/seriesBuilders';
import { findSession } from '../../database/sessions';
import type { SessionFields } from '../../domain/session';

function buildStart(time: string, overrides: Partial<SessionFields> = {}) {
  return { startsAt: parseLocalTime(time), ...overrides };
}

const ELAPSED_TODAY = buildStart('2027-03-15T10:00', { status: 'scheduled' });

/** Opens the Sessions tab. `seeded` holds the ids of `sessions`, which belong to Helena. */
async function renderAgenda(sessions: Partial<SessionFields>[]) {
  const app = await renderApp({
    seed: async (database) => {
      const patientId = await addPatient(database);
      return Promise.all(sessions.map((session) => addSession(database, patientId, session)));
    },
  });
  await openTab('Sessions');
  await screen.findByRole('heading', { name: /^Today, |^No sessions$/ });
  return app;
}

describe('days', () => {
  it('lists today, the coming days and then the recent ones', async () => {
    await renderAgenda(['2027-03-12T09:00', '2027-03-17T09:00'].map((time) => buildStart(time)));

    const headings = await screen.findAllByRole('heading', { name: /March|Recent/ });

    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Today, March 15',
      'Wednesday, March 17',
      'Recent',
      'Friday, March 12',
    ]);
  });

  it('counts a day’s sessions in the week strip, without cancelled ones', async () => {
    await renderAgenda([
      buildStart('2027-03-17T09:00'),
      buildStart('2027-03-17T10:00', { status: 'cancelled' }),
    ]);

    expect(await screen.findByRole('radio', { name: /March 17, 2027, 1 session$/ })).toBeOnTheScreen();
  });

  it('goes to a picked date', async () => {
    await renderAgenda([buildStart('2026-06-02T09:00')]);

    await pickDate(/go to date/, parseLocalTime('2026-06-02T00:00'));

    expect(await screen.findByText('Tuesday, June 2, 2026')).toBeOnTheScreen();
  });

  it('returns from the next week to today', async () => {
    await renderAgenda([]);
    await pressButton('Next week');
    await screen.findByText(/from Mar 22/);

    await pressButton('Today');

    expect(await screen.findByText('Nothing is booked from Mar 15 to Mar 21.')).toBeOnTheScreen();
  });

  it('follows the date across midnight in the background', async () => {
    const { services } = await renderAgenda([buildStart('2027-03-16T09:00')]);
    services.clock.setTime(parseLocalTime('2027-03-15T23:59:50'));

    await simulateBackground(services, 20_000);

    expect(await screen.findByText('Today, March 16')).toBeOnTheScreen();
  });

  it('starts a new session on the selected day for the picked patient', async () => {
    await renderAgenda([]);
    await pressControl('radio', /March 18/);
    await screen.findByText(/from Mar 18/);

    await pressButton('New session');
    await pressButton(/Helena Duarte/);

    expect(await screen.findByRole('button', { name: 'Date, Thu, Mar 18' })).toBeOnTheScreen();
  });
});

describe('attendance', () => {
  it.each([
    ['Done', 'done'],
    ['Missed', 'missed'],
  ])('stores %s in one tap', async (label, expectedStatus) => {
    const { database, seeded } = await renderAgenda([ELAPSED_TODAY]);

    await pressButton(`${label}: Helena Duarte`);
    await screen.findByText(`Marked as ${expectedStatus}`);

    expect(await findSession(database, seeded[0]!)).toMatchObject({ status: expectedStatus });
  });

  it('restores the scheduled status on Undo', async () => {
    await renderAgenda([ELAPSED_TODAY]);
    await pressButton('Missed: Helena Duarte');
    await within(screen.getByTestId('agenda-session')).findByText('Missed');

    await pressButton('Undo');

    expect(await within(screen.getByTestId('agenda-session')).findByText('Scheduled')).toBeOnTheScreen();
  });

  it('is not offered for a session in progress', async () => {
    await renderAgenda([buildStart('2027-03-15T11:30', { status: 'scheduled' })]);

    await screen.findByTestId('agenda-session');

    expect(screen.queryByRole('button', { name: 'Done: Helena Duarte' })).toBeNull();
  });

  it('can be set for a session of an earlier month', async () => {
    await renderAgenda([buildStart('2027-01-05T10:00', { status: 'scheduled' })]);
    await pressButton('1 earlier session: done or missed?');

    await pressButton('Done: Helena Duarte');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  it('ignores a second tap on the row that takes the first one’s position', async () => {
    const { database } = await renderAgenda(
      ['2027-01-05T10:00', '2027-01-05T11:00'].map((time) => buildStart(time, { status: 'scheduled' })),
    );
    await pressButton('2 earlier sessions: done or missed?');
    await userEvent.press((await screen.findAllByRole('button', { name: /^Done:/ }))[0]);
    await screen.findByText('Marked as done');

    await pressButton(/^Done:/);

    expect(await listStatuses(database)).toEqual(['scheduled', 'done']);
  });

  it('reports a full disk', async () => {
    const { services } = await renderAgenda([ELAPSED_TODAY]);
    services.sqliteFaults.isDiskFull = true;

    await pressButton('Done: Helena Duarte');

    expect(await screen.findByText(/This phone is out of storage/)).toBeOnTheScreen();
  });
});

describe('notes', () => {
  it('puts the cursor in today’s note two taps after the unlock', async () => {
    const { user } = await renderAgenda([ELAPSED_TODAY]);

    await user.press(await screen.findByTestId('agenda-session'));

    expect(await screen.findByLabelText('Notes')).toHaveProp('autoFocus', true);
  });

  it('does not put the cursor in the note again after a record is saved', async () => {
    const { user } = await renderAgenda([buildStart('2027-03-15T10:00')]);
    await user.press(await screen.findByTestId('agenda-session'));
    await fillField('Notes', 'Slept well.');
    await beginManualRecord('SOAP');
    await fillField('Subjective', 'Sleeps better.');

    await pressButton('Save record');
    await screen.findByText('Record saved');

    expect(await screen.findByLabelText('Notes')).toHaveProp('autoFocus', false);
  });

  it('lists a done session without notes from an earlier month', async () => {
    await renderAgenda([buildStart('2027-01-05T10:00')]);

    await pressButton('1 session still needs a note');

    expect(await screen.findByText('Tuesday, January 5')).toBeOnTheScreen();
  });
});

describe('the last plan', () => {
  async function renderUpNext() {
    const app = await renderApp({
      seed: async (database) => {
        const patientId = await addPatient(database);
        await addRecord(database, await addSession(database, patientId));
        await addSession(database, patientId, buildStart('2027-03-15T12:25'));
      },
    });
    await openTab('Sessions');
    await screen.findByRole('button', { name: 'Show last plan' });
    return app;
  }

  it('is hidden at first', async () => {
    await renderUpNext();

    expect(screen.queryByText('Keep the diary.')).toBeNull();
  });

  it('shows after a tap', async () => {
    await renderUpNext();

    await pressButton('Show last plan');

    expect(screen.getByText('Keep the diary.')).toBeOnTheScreen();
  });

  it('is hidden again after a visit to another tab', async () => {
    await renderUpNext();
    await pressButton('Show last plan');

    await openTab('Patients');
    await openTab('Sessions');

    expect(screen.queryByText('Keep the diary.')).toBeNull();
  });

  it('is hidden again in the editor after a lock', async () => {
    const { services, user } = await renderUpNext();
    await user.press(screen.getByTestId('up-next'));
    await screen.findByLabelText('Notes');
    await pressButton('Show last plan');

    await lockApp(services);
    await enterPasscode(services);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Show last plan' })).toBeOnTheScreen());
  });
});
