import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openNewSession,
  openPatient,
  openTab,
  openTimelineEntry,
  pressButton,
  pressControl,
} from '../../../test/actions';
import { addPatient, addSession, parseLocalTime } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { listSessions } from '../../../test/seriesBuilders';
import type { Database } from '../../database/Database';
import type { SessionFields } from '../../domain/session';

function seedPatient(database: Database) {
  return addPatient(database, { feeCents: 14_000 });
}

/** One paid session, then two unpaid ones. */
async function seedUnpaidSessions(database: Database) {
  const patientId = await seedPatient(database);
  await addSession(database, patientId, {
    startsAt: parseLocalTime('2027-02-24T10:00'),
    feeCents: 14_000,
    isPaid: true,
  });
  await addSession(database, patientId, { startsAt: parseLocalTime('2027-03-03T10:00'), feeCents: 14_000 });
  await addSession(database, patientId, { startsAt: parseLocalTime('2027-03-10T10:00'), feeCents: 9_050 });
}

async function listPaidFlags(database: Database) {
  return (await listSessions(database)).map((session) => session.isPaid);
}

describe('in the session editor', () => {
  async function openSavedSession(fields: Partial<SessionFields>) {
    const { database } = await renderApp({
      seed: async (seedDatabase) => addSession(seedDatabase, await seedPatient(seedDatabase), fields),
    });
    await openTimelineEntry();
    return database;
  }

  async function saveSession() {
    await pressButton('Save');
    await screen.findByText('Session saved');
  }

  it('marks a new done session paid at the patient’s fee', async () => {
    const { database } = await renderApp({ seed: seedPatient });
    await openNewSession();

    await pressControl('switch', 'Paid · $140');
    await saveSession();

    expect(await listSessions(database)).toMatchObject([{ feeCents: 14_000, isPaid: true }]);
  });

  it('stores a custom amount', async () => {
    const database = await openSavedSession({ feeCents: 14_000 });

    await pressButton('Change amount');
    await fillField('Amount for this session', '90,50');
    await saveSession();

    expect(await listSessions(database)).toMatchObject([{ feeCents: 9_050 }]);
  });

  it('shows an invalid amount even after the status hides the fee', async () => {
    await openSavedSession({ feeCents: 14_000 });
    await pressButton('Change amount');
    await fillField('Amount for this session', '1x');

    await pressControl('radio', 'Cancelled');
    await pressButton('Save');

    expect(await screen.findByText('Enter an amount such as 140 or 140.50.')).toBeOnTheScreen();
  });

  it('keeps the amount field open while its error is corrected', async () => {
    await openSavedSession({ feeCents: 14_000 });
    await pressButton('Change amount');
    await fillField('Amount for this session', '1x');
    await pressButton('Change amount');
    await pressButton('Save');
    const amountField = await screen.findByLabelText('Amount for this session');
    await act(async () => fireEvent(amountField, 'focus'));

    await fillField('Amount for this session', '1');

    expect(screen.getByLabelText('Amount for this session')).toHaveDisplayValue('1');
  });

  it('does not give a later patient fee to a done session that had none', async () => {
    const database = await openSavedSession({ feeCents: null });

    await fillField('Notes', 'Edited');
    await saveSession();

    expect(await listSessions(database)).toMatchObject([{ feeCents: null }]);
  });

  it('charges a missed session when the user says so', async () => {
    const database = await openSavedSession({ status: 'missed' });

    await pressControl('switch', 'Charge for this session');
    await saveSession();

    expect(await listSessions(database)).toMatchObject([{ feeCents: 14_000, isPaid: false }]);
  });

  it('shows nothing for a patient with no fee', async () => {
    await renderApp({ seed: addPatient });

    await openNewSession();

    expect(screen.queryByText(/Paid|charge/)).toBeNull();
  });
});

describe('on the patient', () => {
  it('marks all sessions paid in one tap', async () => {
    const { database } = await renderApp({ seed: seedUnpaidSessions });
    await openPatient();
    await screen.findByText('$230.50 unpaid');

    await pressButton('Mark all paid');
    await screen.findByText('2 sessions marked paid');

    expect(await listPaidFlags(database)).toEqual([true, true, true]);
  });

  it('leaves an earlier payment alone on undo', async () => {
    const { database } = await renderApp({ seed: seedUnpaidSessions });
    await openPatient();
    await pressButton('Mark all paid');

    await pressButton('Undo');

    await waitFor(async () => expect(await listPaidFlags(database)).toEqual([true, false, false]));
  });
});

describe('in the unpaid list', () => {
  async function openUnpaidList() {
    const { database } = await renderApp({ seed: seedUnpaidSessions });
    await openTab('Sessions');
    await pressButton('2 unpaid sessions');
    return database;
  }

  it('marks one session paid', async () => {
    const database = await openUnpaidList();

    await pressButton('Mark paid, Helena Duarte, Mar 3, 2027');
    await screen.findByText('1 session marked paid');

    expect(await listPaidFlags(database)).toEqual([true, true, false]);
  });

  it('ignores a second tap on the row that takes the first one’s position', async () => {
    const database = await openUnpaidList();
    await pressButton('Mark paid, Helena Duarte, Mar 3, 2027');
    await screen.findByText('1 session marked paid');

    await pressButton('Mark paid, Helena Duarte, Mar 10, 2027');

    expect(await listPaidFlags(database)).toEqual([true, true, false]);
  });

  it('says so when everything is paid', async () => {
    await openUnpaidList();

    await pressButton('Mark all paid, Helena Duarte');

    expect(await screen.findByText('All paid')).toBeOnTheScreen();
  });
});

it('keeps every amount when the currency changes', async () => {
  await renderApp({ seed: seedUnpaidSessions });
  await openTab('Settings');

  await pressButton(/^Currency/);
  await pressControl('radio', 'EUR · Euro');
  await openTab('Patients');
  await openPatient();

  expect(await screen.findByText('€230.50 unpaid')).toBeOnTheScreen();
});
