import { addPatient } from '../../test/builders';
import { openTestDatabase } from '../../test/createTestServices';
import { addScore } from '../../test/scoreBuilders';
import { deletePatient } from './patients';
import { listScores } from './scores';

describe('listScores', () => {
  it('returns the patient’s scores within dateRange, oldest first', async () => {
    const database = await openTestDatabase();
    const patientId = await addPatient(database);
    for (const scoreDate of ['2027-03-01', '2027-02-28', '2027-02-01', '2027-01-31'])
      await addScore(database, patientId, { scoreDate });
    await addScore(database, await addPatient(database), { scoreDate: '2027-02-10' });

    const scores = await listScores(database, patientId, { startDate: '2027-02-01', endDate: '2027-02-28' });

    expect(scores.map((score) => score.scoreDate)).toEqual(['2027-02-01', '2027-02-28']);
  });

  it('returns nothing after the patient is deleted', async () => {
    const database = await openTestDatabase();
    const patientId = await addPatient(database);
    await addScore(database, patientId);

    await deletePatient(database, patientId);

    expect(await listScores(database, patientId)).toEqual([]);
  });
});
