import { act, screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import {
  enterPasscode,
  fillField,
  lockApp,
  openNewSession,
  openTab,
  openTimelineEntry,
  pressButton,
} from '../actions';
import {
  acceptResult,
  beginManualRecord,
  generateResult,
  listDraftFormNames,
  listRecords,
  MASKED_NOTES,
  openAiSheet,
  pressStructureWithAi,
  renderAppWithAi,
  sendText,
  waitForResult,
} from '../aiActions';
import { addPatient } from '../builders';
import { renderApp, restartApp } from '../renderApp';

async function generateResultForNewSession() {
  await openNewSession();
  await fillField('Notes', 'Slept badly for the whole week.');
  await pressStructureWithAi();
  await sendText();
  await waitForResult();
}

describe('a lock', () => {
  it('keeps the edited text of the sheet', async () => {
    const { services } = await renderAppWithAi();
    await openAiSheet();
    await pressButton('Edit text');
    await fillField('Text to send', 'Slept badly for the whole week.');

    await lockApp(services);
    await enterPasscode(services);
    await pressButton('Finish editing');

    expect(screen.getByText('Slept badly for the whole week.')).toBeOnTheScreen();
  });

  it('keeps a reply that arrives while the app is locked', async () => {
    const { services } = await renderAppWithAi();
    services.structuring.setRepliesHeld(true);
    await openAiSheet();
    await sendText();

    await lockApp(services);
    await act(async () => services.structuring.setRepliesHeld(false));
    await enterPasscode(services);

    expect(await screen.findByLabelText('Plan')).toHaveDisplayValue('Continue weekly; sleep diary');
  });

  it('keeps a record written by hand for a new session without notes', async () => {
    const { services, database } = await renderApp({ seed: addPatient });
    await openNewSession();
    await beginManualRecord('Free summary');
    await fillField('Summary', 'First meeting.');

    await lockApp(services);
    await enterPasscode(services);
    await pressButton('Save record');
    await screen.findByText('Record saved');

    expect(await listRecords(database)).toMatchObject([{ sections: { Summary: 'First meeting.' } }]);
  });
});

describe('a killed process', () => {
  it('keeps an unaccepted result with its source text', async () => {
    const { services, database } = await renderAppWithAi();
    await generateResult();

    await restartApp(services);
    await openTimelineEntry();
    await pressButton(/Not accepted yet/);
    await acceptResult();

    expect(await listRecords(database)).toMatchObject([
      { sourceText: MASKED_NOTES, model: 'FakeStructuringService' },
    ]);
  });

  it('keeps the result of a session that was never saved', async () => {
    const { services } = await renderAppWithAi();
    await generateResultForNewSession();

    await restartApp(services);
    await openNewSession();
    await pressButton(/Not accepted yet/);

    expect(await screen.findByLabelText('Plan')).toHaveDisplayValue('Continue weekly; sleep diary');
  });
});

describe('a full disk', () => {
  it('still shows a reply that could not be stored, and says so', async () => {
    const { services } = await renderAppWithAi();
    await openAiSheet();
    services.sqliteFaults.isDiskFull = true;

    await sendText();
    await pressButton('OK');

    expect(await screen.findByText('Draft not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Continue weekly; sleep diary');
  });

  it('lets Accept succeed after space is freed', async () => {
    const { services, database } = await renderAppWithAi();
    await generateResult();
    services.sqliteFaults.isDiskFull = true;
    await pressButton('Accept');
    await screen.findByText(/out of storage/);
    await pressButton('OK');

    services.sqliteFaults.isDiskFull = false;
    await acceptResult();

    expect(await listRecords(database)).toHaveLength(1);
  });
});

it('rolls the new session back when its record cannot be inserted', async () => {
  const { database, seeded: sessionId } = await renderAppWithAi();
  await generateResultForNewSession();
  await sql`CREATE TRIGGER refuse BEFORE INSERT ON clinical_records BEGIN SELECT RAISE(ABORT, 'refused'); END`.execute(
    database,
  );

  await pressButton('Accept');
  await screen.findByText('Couldn’t save');

  expect(await database.selectFrom('sessions').select('id').execute()).toEqual([{ id: sessionId }]);
  expect(await listDraftFormNames(database)).toEqual(['newRecord', 'session']);
});

describe('a locked keychain', () => {
  it('is reported on Send, and nothing is sent', async () => {
    const { services } = await renderAppWithAi();
    await openAiSheet();
    services.secureStore.isLocked = true;

    await sendText();

    expect(await screen.findByText('Couldn’t read your key')).toBeOnTheScreen();
    expect(services.structuring.requests).toEqual([]);
  });

  it('is reported on saving a key, which stays in its field', async () => {
    const { services } = await renderAppWithAi();
    await openTab('Settings');
    await pressButton(/^AI structuring/);
    await fillField('AI key', 'typed-key');
    services.secureStore.isLocked = true;

    await pressButton('Save');
    await screen.findByText('Couldn’t save the key');
    await pressButton('OK');

    expect(screen.getByLabelText('AI key')).toHaveDisplayValue('typed-key');
  });
});
