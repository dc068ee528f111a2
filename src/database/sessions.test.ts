import { addPatient, addRecord, addSession, TEST_NOW } from '../../test/builders';
import { openTestDatabase } from '../../test/createTestServices';
import { addSeries } from '../../test/seriesBuilders';
import type { SessionFields, SessionStatus } from '../domain/session';
import type { Database } from './Database';
import { getUnpaidSummary, getUnpaidTotal } from './fees';
import { findSession, moveSession, setSessionStatus } from './sessions';

let database: Database;
let patientId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  patientId = await addPatient(database, { feeCents: 14_000 });
});

describe('setSessionStatus', () => {
  async function applyStatuses(fields: Partial<SessionFields>, statuses: SessionStatus[]) {
    const sessionId = await addSession(database, patientId, { status: 'scheduled', ...fields });
    for (const status of statuses) await setSessionStatus(database, sessionId, status, TEST_NOW);
    return findSession(database, sessionId);
  }

  it('charges the patient’s fee for a done session', async () => {
    expect(await applyStatuses({}, ['done'])).toMatchObject({ feeCents: 14_000, isPaid: false });
  });

  it('charges nothing to a patient with no fee', async () => {
    patientId = await addPatient(database);

    expect(await applyStatuses({}, ['done'])).toMatchObject({ feeCents: null });
  });

  it.each(['scheduled', 'done'] as const)(
    'does not charge a %s session that is marked missed',
    async (status) => {
      expect(await applyStatuses({}, [status, 'missed'])).toMatchObject({ status: 'missed', feeCents: null });
    },
  );

  it('removes the patient’s fee on undo', async () => {
    expect(await applyStatuses({}, ['done', 'scheduled'])).toMatchObject({ feeCents: null });
  });

  it('keeps a custom amount through an undo', async () => {
    expect(await applyStatuses({ status: 'done', feeCents: 9_000 }, ['scheduled', 'done'])).toMatchObject({
      feeCents: 9_000,
    });
  });

  it.each(['done', 'missed'] as const)('keeps an advance payment when %s is undone', async (status) => {
    expect(await applyStatuses({ feeCents: 14_000, isPaid: true }, [status, 'scheduled'])).toMatchObject({
      feeCents: 14_000,
      isPaid: true,
    });
  });

  it('leaves a done session’s amount alone after the patient’s fee changes', async () => {
    await applyStatuses({}, ['done']);

    await database.updateTable('patients').set({ feeCents: 16_000 }).execute();
    await applyStatuses({}, ['done']);

    expect(await getUnpaidTotal(database, patientId)).toBe(30_000);
  });
});

describe('the unpaid total', () => {
  it.each<[Partial<SessionFields>, number]>([
    [{ status: 'done' }, 9_000],
    [{ status: 'missed' }, 9_000],
    [{ status: 'done', isPaid: true }, 0],
    [{ status: 'scheduled' }, 0],
    [{ status: 'cancelled' }, 0],
  ])('of a session with an amount and %j is %i', async (fields, expectedCents) => {
    await addSession(database, patientId, { feeCents: 9_000, ...fields });

    expect(await getUnpaidTotal(database, patientId)).toBe(expectedCents);
  });

  it('leaves out other patients', async () => {
    await addSession(database, await addPatient(database), { feeCents: 9_000 });

    expect(await getUnpaidTotal(database, patientId)).toBe(0);
  });

  it('covers all patients without a patientId', async () => {
    await addSession(database, patientId, { feeCents: 14_000 });
    await addSession(database, await addPatient(database), { feeCents: 9_050 });

    expect(await getUnpaidSummary(database)).toEqual({ sessionCount: 2, totalCents: 23_050 });
  });
});

describe('moveSession', () => {
  async function moveToNewPatient(id: string) {
    const newPatientId = await addPatient(database, { fullName: 'Noah Weiss', feeCents: 12_000 });
    await moveSession(database, { id, patientId: newPatientId }, TEST_NOW);
    return newPatientId;
  }

  it('takes the session out of its series', async () => {
    const ids = await addSeries(database, patientId);

    const newPatientId = await moveToNewPatient(ids[0]);

    expect(await findSession(database, ids[0])).toMatchObject({ patientId: newPatientId, seriesId: null });
  });

  it('moves the search entries of the notes and the record', async () => {
    const sessionId = await addSession(database, patientId, { notes: 'Insomnia' });
    await addRecord(database, sessionId);

    const newPatientId = await moveToNewPatient(sessionId);

    expect(
      await database
        .selectFrom('search_entries')
        .select('patientId')
        .where('sourceType', '!=', 'patient')
        .execute(),
    ).toEqual([{ patientId: newPatientId }, { patientId: newPatientId }]);
  });

  it.each<[Partial<SessionFields>, number | null]>([
    [{ feeCents: 14_000 }, 12_000],
    [{ feeCents: 14_000, isPaid: true }, 14_000],
    [{ feeCents: 9_000 }, 9_000],
    [{ status: 'missed' }, null],
  ])('gives a session with %j the amount %s', async (fields, feeCents) => {
    const sessionId = await addSession(database, patientId, fields);

    await moveToNewPatient(sessionId);

    expect(await findSession(database, sessionId)).toMatchObject({ feeCents });
  });
});
