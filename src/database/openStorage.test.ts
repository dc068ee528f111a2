import { statSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { createInstall, listFiles, listPatientNames, seedPatient } from '../../test/backup/backupSupport';
import { interceptOperations } from '../../test/backup/interceptOperations';
import { createTestServices } from '../../test/createTestServices';
import { openStorage } from './openStorage';

describe('a database file truncated to zero bytes', () => {
  async function createTruncatedInstall() {
    const services = await createInstall(seedPatient('Helena Duarte'));
    const filePath = path.join(services.databaseDirectory, listFiles(services)[0]);
    truncateSync(filePath);
    return { services, filePath };
  }

  it('fails as damaged', async () => {
    const { services } = await createTruncatedInstall();

    expect(await openStorage(services)).toEqual({ status: 'failed', failure: 'damaged' });
  });

  it('is not written to', async () => {
    const { services, filePath } = await createTruncatedInstall();

    await openStorage(services);

    expect(statSync(filePath).size).toBe(0);
  });
});

it.each(['PRAGMA user_version', 'CREATE TABLE', 'COMMIT'])(
  'starts empty after a first launch that stopped before %s',
  async (statementStart) => {
    const services = createTestServices();
    const interruptedLaunch = await openStorage(
      interceptOperations(services, (statement) => {
        if (statement.toUpperCase().startsWith(statementStart.toUpperCase()))
          throw new Error('disk I/O error');
      }),
    );
    expect(interruptedLaunch.status).toBe('failed');

    expect(await listPatientNames(services)).toEqual([]);
  },
);
