import { addPatient, addSession } from '../../test/builders';
import { openTestDatabase } from '../../test/createTestServices';
import { countAttendance } from './attendance';

describe('countAttendance', () => {
  it('counts the patient’s sessions by status', async () => {
    const database = await openTestDatabase();
    const patientId = await addPatient(database);
    for (const status of ['done', 'done', 'missed'] as const)
      await addSession(database, patientId, { status });
    await addSession(database, await addPatient(database), { status: 'cancelled' });

    expect(await countAttendance(database, patientId)).toEqual({
      scheduled: 0,
      done: 2,
      missed: 1,
      cancelled: 0,
    });
  });

  it('includes the start of timeRange and excludes its end', async () => {
    const database = await openTestDatabase();
    const patientId = await addPatient(database);
    await addSession(database, patientId, { startsAt: 1_000, status: 'done' });
    await addSession(database, patientId, { startsAt: 2_000, status: 'missed' });

    const attendance = await countAttendance(database, patientId, { startsAt: 1_000, endsAt: 2_000 });

    expect(attendance).toMatchObject({ done: 1, missed: 0 });
  });
});
