import { screen } from '@testing-library/react-native';
import {
  fillField,
  openNewSession,
  openTimelineEntry,
  pressButton,
  pressControl,
} from '../../../test/actions';
import { beginManualRecord } from '../../../test/aiActions';
import { addPatient, addRecord, addSession, TEST_NOW } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { listSessions } from '../../../test/seriesBuilders';
import type { Database } from '../../database/Database';

describe('notes on an elapsed scheduled session', () => {
  async function saveNotes() {
    const { database } = await renderApp({
      seed: async (seedDatabase) =>
        addSession(seedDatabase, await addPatient(seedDatabase, { feeCents: 14_000 }), {
          status: 'scheduled',
        }),
    });
    await openTimelineEntry();
    await fillField('Notes', 'Slept well.');
    await pressButton('Save');
    return database;
  }

  it.each([
    ['Done', 'done', 14_000],
    ['Missed', 'missed', null],
    ['Decide later', 'scheduled', null],
  ])('are saved with the answer "%s"', async (answer, status, feeCents) => {
    const database = await saveNotes();

    await pressButton(answer);
    await screen.findByText('Session saved');

    expect(await listSessions(database)).toMatchObject([{ status, feeCents, notes: 'Slept well.' }]);
  });

  it('stay in the editor when the question is cancelled', async () => {
    const database = await saveNotes();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Slept well.');
    expect(await listSessions(database)).toMatchObject([{ status: 'scheduled' }]);
  });
});

describe('saving a record', () => {
  async function saveRecord() {
    await fillField('Subjective', 'Sleeps better.');
    await pressButton('Save record');
    await screen.findByText('Record saved');
  }

  it('stores the attendance that was asked on the way', async () => {
    const { database } = await renderApp({
      seed: async (seedDatabase) =>
        addSession(seedDatabase, await addPatient(seedDatabase, { feeCents: 14_000 }), {
          status: 'scheduled',
        }),
    });
    await openTimelineEntry();

    await pressButton('Write a record by hand');
    await pressButton(/^SOAP/);
    await pressButton('Done');
    await saveRecord();

    expect(await listSessions(database)).toMatchObject([{ status: 'done', feeCents: 14_000 }]);
  });

  it('leaves no draft of a new series', async () => {
    const { database } = await renderApp({ seed: addPatient });
    await openNewSession();
    await pressButton(/^Repeat/);
    await pressControl('radio', 'Weekly');

    await beginManualRecord('SOAP');
    await saveRecord();
    await pressButton('Back');
    await screen.findByRole('button', { name: 'New session' });

    expect(await database.selectFrom('drafts').select('formName').execute()).toEqual([]);
  });
});

describe('an overlap', () => {
  async function saveOverlappingSession() {
    const { database } = await renderApp({
      seed: async (seedDatabase) => {
        await addPatient(seedDatabase);
        const otherPatientId = await addPatient(seedDatabase, { fullName: 'Noah Weiss' });
        await addSession(seedDatabase, otherPatientId, { startsAt: TEST_NOW });
      },
    });
    await openNewSession();
    await pressButton('Save');
    await screen.findByText('This overlaps 1 other session');
    return database;
  }

  it('can be saved after the warning', async () => {
    const database = await saveOverlappingSession();

    await pressButton('Save anyway');
    await screen.findByText('Session saved');

    expect(await listSessions(database)).toHaveLength(2);
  });

  it('is not saved when the user goes back', async () => {
    const database = await saveOverlappingSession();

    await pressButton('Go back');

    expect(await listSessions(database)).toHaveLength(1);
  });
});

describe('a saved session', () => {
  async function seedSession(database: Database) {
    const sessionId = await addSession(database, await addPatient(database), { notes: 'Saved text' });
    await addRecord(database, sessionId);
    return addPatient(database, { fullName: 'Noah Weiss' });
  }

  it('moves to another patient with its unsaved text', async () => {
    const { database, seeded: patientId } = await renderApp({ seed: seedSession });
    await openTimelineEntry();
    await fillField('Notes', 'Changed');

    await pressButton('Move to another patient');
    await pressButton(/Noah Weiss/);
    await pressButton('Move');
    await screen.findByRole('heading', { name: 'Noah Weiss' });
    await pressButton('Save');
    await screen.findByText('Session saved');

    expect(await listSessions(database)).toMatchObject([{ patientId, notes: 'Changed' }]);
  });

  it('is saved before it is exported', async () => {
    const { database } = await renderApp({ seed: seedSession });
    await openTimelineEntry();
    await fillField('Notes', 'Changed');

    await pressButton('Export this session');
    await pressButton('Save and export');
    await screen.findByRole('radio', { name: /record/i });

    expect(await listSessions(database)).toMatchObject([{ notes: 'Changed' }]);
  });

  it('names its notes and record before it is deleted', async () => {
    await renderApp({ seed: seedSession });
    await openTimelineEntry();

    await pressButton('Delete session');

    expect(await screen.findByText('Delete this session, its notes and 1 record?')).toBeOnTheScreen();
  });
});
