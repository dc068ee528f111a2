import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  enterPasscode,
  fillField,
  lockApp,
  openNewSession,
  openTimelineEntry,
  pickDate,
  pressButton,
  pressControl,
} from '../../../test/actions';
import { addPatient, addSession, parseLocalTime } from '../../../test/builders';
import { renderApp, restartApp } from '../../../test/renderApp';
import type { Database } from '../../database/Database';

function listSessions(database: Database) {
  return database.selectFrom('sessions').selectAll().execute();
}

async function seedSession(database: Database) {
  return addSession(database, await addPatient(database), { notes: 'Saved text', tags: ['sleep'] });
}

async function saveSession() {
  await pressButton('Save');
  await screen.findByText('Session saved');
}

describe('saving', () => {
  it('stores a new session as done, for 50 minutes, with its notes', async () => {
    const { database } = await renderApp({ seed: addPatient });
    await openNewSession();

    await fillField('Notes', 'Slept well.');
    await saveSession();

    expect(await listSessions(database)).toMatchObject([
      { status: 'done', durationMin: 50, notes: 'Slept well.' },
    ]);
  });

  it('shows the saved session in the timeline', async () => {
    await renderApp({ seed: addPatient });
    await openNewSession();

    await fillField('Notes', 'Slept well.');
    await saveSession();

    expect(await screen.findByTestId('timeline-entry')).toHaveTextContent(/Session 1.*Slept well/);
  });

  it('makes one session from a double tap on Save', async () => {
    const { database } = await renderApp({ seed: addPatient });
    await openNewSession();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('Session saved');

    expect(await listSessions(database)).toHaveLength(1);
  });

  it('begins as scheduled when the start moves to the future', async () => {
    await renderApp({ seed: addPatient });
    await openNewSession();

    await pickDate(/^Date/, parseLocalTime('2027-03-20T00:00'));

    expect(screen.getByRole('radio', { name: 'Scheduled' })).toBeChecked();
  });

  it('keeps a chosen status when the start moves', async () => {
    await renderApp({ seed: addPatient });
    await openNewSession();
    await pressControl('radio', 'Cancelled');

    await pickDate(/^Date/, parseLocalTime('2027-03-20T00:00'));

    expect(screen.getByRole('radio', { name: 'Cancelled' })).toBeChecked();
  });

  it.each(['9', '241', '', '5.5'])('rejects the duration "%s"', async (duration) => {
    await renderApp({ seed: addPatient });
    await openNewSession();

    await fillField('Duration in minutes', duration);
    await pressButton('Save');

    expect(await screen.findByText('Enter 10 to 240 minutes.')).toBeOnTheScreen();
  });

  it('reports a full disk and keeps the text', async () => {
    const { services } = await renderApp({ seed: addPatient });
    await openNewSession();
    await fillField('Notes', 'Do not lose this.');
    services.sqliteFaults.isDiskFull = true;

    await pressButton('Save');
    await screen.findByText(/out of storage/);
    await pressButton('OK');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Do not lose this.');
  });

  it('deletes a session after confirmation', async () => {
    const { database } = await renderApp({ seed: seedSession });
    await openTimelineEntry();

    await pressButton('Delete session');
    await pressButton('Delete');
    await screen.findByText('No sessions yet');

    expect(await listSessions(database)).toEqual([]);
  });
});

describe('tags', () => {
  it('saves a tag that is still being typed', async () => {
    const { database } = await renderApp({ seed: seedSession });
    await openTimelineEntry();

    await pressButton('Add tag');
    await fillField('New tag', 'panic');
    await saveSession();

    expect(await listSessions(database)).toMatchObject([{ tags: '["sleep","panic"]' }]);
  });

  it('suggests a tag from an earlier session', async () => {
    await renderApp({ seed: seedSession });
    await openNewSession();

    await pressButton('Add tag');
    await pressButton('Add tag sleep');

    expect(screen.getByRole('button', { name: 'Remove tag sleep' })).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  it('offers the text of a new session back after the process is killed', async () => {
    const { services } = await renderApp({ seed: addPatient });
    await openNewSession();
    await fillField('Notes', 'Half a thought');
    await screen.findByText('Draft saved');

    await restartApp(services);
    await openNewSession();

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half a thought');
  });

  it('stores the draft as soon as the app leaves the foreground', async () => {
    const { services } = await renderApp({ seed: seedSession });
    await openTimelineEntry();
    await fillField('Notes', 'Typed last');

    await act(async () => services.appLifecycle.setStatus('inactive'));
    await act(async () => services.appLifecycle.setStatus('active'));
    await restartApp(services);
    await openTimelineEntry();

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Typed last');
  });

  it('marks a session with a kept draft in the timeline', async () => {
    await renderApp({ seed: seedSession });
    await openTimelineEntry();
    await fillField('Notes', 'Changed');

    await pressButton('Back');
    await pressButton('Keep as draft');

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });

  it('stays in the editor when the user keeps editing', async () => {
    await renderApp({ seed: seedSession });
    await openTimelineEntry();
    await fillField('Notes', 'Changed');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Changed');
  });

  it('leaves no draft after discarding', async () => {
    const { database } = await renderApp({ seed: seedSession });
    await openTimelineEntry();
    await fillField('Notes', 'Changed');
    await screen.findByText('Draft saved');

    await pressButton('Back');
    await pressButton('Discard changes');
    await screen.findByRole('button', { name: 'New session' });

    expect(await database.selectFrom('drafts').selectAll().execute()).toEqual([]);
  });

  it('leaves no draft after saving', async () => {
    const { database } = await renderApp({ seed: seedSession });
    await openTimelineEntry();
    await fillField('Notes', 'Changed');
    await screen.findByText('Draft saved');

    await saveSession();

    expect(await database.selectFrom('drafts').selectAll().execute()).toEqual([]);
  });

  it('says so when the draft cannot be stored', async () => {
    const { services } = await renderApp({ seed: seedSession });
    await openTimelineEntry();
    services.sqliteFaults.isDiskFull = true;

    await fillField('Notes', 'Changed');

    expect(await screen.findByText('Draft not saved')).toBeOnTheScreen();
  });

  it('returns to the open editor, with its text, after a lock', async () => {
    const { services } = await renderApp({ seed: seedSession });
    await openTimelineEntry();
    await fillField('Notes', 'Changed');

    await lockApp(services);
    await enterPasscode(services);

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Changed');
  });
});

it('re-renders no other control for a keystroke in the notes', async () => {
  await renderApp({ seed: (database) => addPatient(database, { feeCents: 14_000 }) });
  await openNewSession();
  // The first change arms the leave guard, which re-renders the editor once.
  await fillField('Notes', 'S');
  // A host element gets a new props object on each render.
  const listControlProps = () =>
    ['button', 'radio', 'switch'].flatMap((role) =>
      screen.getAllByRole(role).map((control) => control.props),
    );
  const previousProps = listControlProps();

  await fillField('Notes', 'Sl');

  expect(listControlProps().filter((props) => !previousProps.includes(props))).toHaveLength(0);
});
