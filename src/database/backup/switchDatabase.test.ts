import { readFileSync, writeFileSync } from 'node:fs';
import {
  createBackupBytes,
  createInstall,
  dumpTables,
  listFiles,
  listPatientNames,
  readStoredState,
  restoreBackup,
  seedPatient,
  withStorage,
} from '../../../test/backup/backupSupport';
import { seedEveryTable } from '../../../test/backup/seedEveryTable';
import { addPatient, TEST_NOW } from '../../../test/builders';
import type { TestServices } from '../../../test/createTestServices';
import type { Settings } from '../../domain/settings';
import type { Database } from '../Database';
import { eraseStorage } from '../eraseStorage';
import { updateSettings } from '../settings';
import { discardReplacedData, listReplacedData, reactivateReplacedData } from './replacedData';

async function restorePatient(services: TestServices, fullName = 'From backup') {
  await restoreBackup(services, await createBackupBytes(seedPatient(fullName)));
}

async function getReplacedFileName({ secureStore }: TestServices) {
  return (await listReplacedData(secureStore))[0].fileName;
}

describe('replaced data', () => {
  it('is listed with its date and patient count', async () => {
    const services = await createInstall(seedPatient('Current'));
    const [fileName] = listFiles(services);

    await restorePatient(services);

    expect(await listReplacedData(services.secureStore)).toEqual([
      { fileName, replacedAt: TEST_NOW, patientCount: 1, hasKey: true },
    ]);
  });

  it('comes back whole', async () => {
    const services = await createInstall(seedEveryTable);
    const tables = await dumpTables(services);
    await restorePatient(services);
    await withStorage(services, addPatient);

    await reactivateReplacedData(services, await getReplacedFileName(services));

    expect(await dumpTables(services)).toEqual(tables);
  });

  it('keeps the data that it displaces when it comes back', async () => {
    const services = await createInstall(seedPatient('Current'));
    await restorePatient(services);
    await reactivateReplacedData(services, await getReplacedFileName(services));

    await reactivateReplacedData(services, await getReplacedFileName(services));

    expect(await listPatientNames(services)).toEqual(['From backup']);
  });

  it('survives a second restore', async () => {
    const services = await createInstall(seedPatient('Original'));
    const [fileName] = listFiles(services);
    await restorePatient(services, 'First backup');
    await restorePatient(services, 'Second backup');
    await withStorage(services, addPatient);

    await reactivateReplacedData(services, fileName);

    expect(await listPatientNames(services)).toEqual(['Original']);
  });

  it('is not kept for an empty install', async () => {
    const services = await createInstall();

    await restorePatient(services);

    expect(await listReplacedData(services.secureStore)).toEqual([]);
  });

  it('stays replaced when it no longer opens', async () => {
    const services = await createInstall(seedPatient('Current'));
    await restorePatient(services);
    const fileName = await getReplacedFileName(services);
    writeFileSync(services.sqlite.getFilePath(fileName), Buffer.alloc(4_096, 1));
    const storedState = await readStoredState(services);

    await expect(reactivateReplacedData(services, fileName)).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
    expect(await readStoredState(services)).toEqual(storedState);
  });

  it('loses its file and its key when discarded', async () => {
    const services = await createInstall(seedPatient('Current'));
    await restorePatient(services);
    const fileName = await getReplacedFileName(services);

    await discardReplacedData(services, [fileName]);

    expect(listFiles(services)).not.toContain(fileName);
    expect(await services.secureStore.getItem('databaseLocator')).not.toContain(fileName);
  });

  it('is erased with all data', async () => {
    const services = await createInstall(seedPatient('Current'));
    await restorePatient(services);

    await eraseStorage(services);

    expect(await readStoredState(services)).toEqual({ files: [], locator: null, aiKey: null });
  });
});

describe('an unreadable database', () => {
  it.each<[string, (services: TestServices, filePath: string) => unknown]>([
    ['whose key is lost', ({ secureStore }) => secureStore.deleteItem('databaseLocator')],
    ['that is damaged', (_services, filePath) => writeFileSync(filePath, Buffer.alloc(8_192, 1))],
  ])('%s keeps its bytes through a restore and the next launch', async (_name, breakStorage) => {
    const services = await createInstall(seedPatient('Current'));
    const filePath = services.sqlite.getFilePath(listFiles(services)[0]);
    await breakStorage(services, filePath);
    const content = readFileSync(filePath, 'base64');

    await restorePatient(services);

    expect(await listPatientNames(services)).toEqual(['From backup']);
    expect(readFileSync(filePath, 'base64')).toBe(content);
  });

  it('stays active when the secure store is only locked', async () => {
    const services = await createInstall(seedPatient('Current'));
    services.secureStore.isLocked = true;

    await expect(restorePatient(services)).rejects.toThrow('User interaction is not allowed');

    services.secureStore.isLocked = false;
    expect(await listPatientNames(services)).toEqual(['Current']);
  });
});

describe('the AI key', () => {
  const ENDPOINT = { aiProvider: 'openaiCompatible', aiBaseUrl: 'https://ai.example/v1' } as const;

  function seedEndpoint(changes: Partial<Settings> = {}) {
    return async (database: Database) => {
      await addPatient(database);
      await updateSettings(database, { ...ENDPOINT, ...changes });
    };
  }

  it.each<[string, Partial<Settings>, string | null]>([
    ['is kept for another path on the host', { aiBaseUrl: 'https://ai.example/v2' }, 'secret'],
    ['is deleted for another host', { aiBaseUrl: 'https://other.example/v1' }, null],
    ['is deleted for another provider', { aiProvider: 'gemini' }, null],
  ])('%s', async (_name, changes, expectedKey) => {
    const services = await createInstall(seedEndpoint());
    await services.secureStore.setItem('aiKey', 'secret');

    await restoreBackup(services, await createBackupBytes(seedEndpoint(changes)));

    expect(await services.secureStore.getItem('aiKey')).toBe(expectedKey);
  });

  it('is deleted when its host is unknown', async () => {
    const services = await createInstall(seedEndpoint());
    await services.secureStore.setItem('aiKey', 'secret');
    await services.secureStore.deleteItem('databaseLocator');

    await restoreBackup(services, await createBackupBytes(seedEndpoint()));

    expect(await services.secureStore.getItem('aiKey')).toBeNull();
  });

  it('is deleted when replaced data with another host comes back', async () => {
    const services = await createInstall(seedEndpoint({ aiBaseUrl: 'https://other.example/v1' }));
    await restoreBackup(services, await createBackupBytes(seedEndpoint()));
    await services.secureStore.setItem('aiKey', 'secret');

    await reactivateReplacedData(services, await getReplacedFileName(services));

    expect(await services.secureStore.getItem('aiKey')).toBeNull();
  });
});
