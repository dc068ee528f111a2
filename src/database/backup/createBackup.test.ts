import { truncateSync } from 'node:fs';
import { sql } from 'kysely';
import {
  createBackupBytes,
  createInstall,
  listFiles,
  listPatientNames,
  PASSPHRASE,
  RAW_KEY_PASSPHRASE,
  readBackupBytes,
  restoreBackup,
  seedPatient,
  withStorage,
} from '../../../test/backup/backupSupport';
import { seedEveryTable } from '../../../test/backup/seedEveryTable';
import { addPatient, addSession } from '../../../test/builders';
import { openTestDatabase, type TestServices } from '../../../test/createTestServices';
import type { SqlValue } from '../../services/SqliteService';
import { classifyBackupError } from './BackupError';
import { createBackup } from './createBackup';
import type { TaskProgress } from './TaskMonitor';

/** Calls `afterStatement` after each statement of the connections that are opened from now on. */
function observeStatements(
  { sqlite }: TestServices,
  afterStatement: (statement: string, rows: unknown[]) => unknown,
) {
  const { openConnection } = sqlite;
  sqlite.openConnection = async (fileName, key) => {
    const connection = await openConnection(fileName, key);
    return {
      ...connection,
      async executeStatement<Row>(statement: string, parameters?: readonly SqlValue[]) {
        const rows = await connection.executeStatement<Row>(statement, parameters);
        await afterStatement(statement, rows);
        return rows;
      },
    };
  };
}

it('writes no plaintext', async () => {
  const bytes = await createBackupBytes(seedEveryTable, PASSPHRASE);

  const plaintexts = ['SQLite format', 'CREATE TABLE', 'Helena', 'insomnia', '%PDF', 'Marsh', PASSPHRASE];
  expect(plaintexts.filter((text) => bytes.includes(text))).toEqual([]);
});

it('leaves the AI key out of the decrypted file', async () => {
  const services = await createInstall(seedEveryTable);
  await services.secureStore.setItem('aiKey', 'secret-ai-key');
  const { uri } = await createBackup(services, RAW_KEY_PASSPHRASE);
  await services.sqlite.importFile(uri, 'backup');

  const connection = await services.sqlite.openConnection('backup', RAW_KEY_PASSPHRASE);
  const tables = await connection.executeStatement<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const content = JSON.stringify(
    await Promise.all(tables.map(({ name }) => connection.executeStatement(`SELECT * FROM ${name}`))),
  );
  await connection.close();

  expect(content).toContain('Helena Duarte');
  expect(content).not.toContain('secret-ai-key');
});

it('names the file by its date and leaves no scratch file', async () => {
  const services = await createInstall(seedEveryTable);
  const fileNames = listFiles(services);

  const { uri } = await createBackup(services, RAW_KEY_PASSPHRASE);

  expect(uri).toMatch(/\/practice-backup-2027-03-15\.db$/);
  expect(listFiles(services)).toEqual(fileNames);
});

it('passes no stored text or PDF bytes through JavaScript', async () => {
  const services = await createInstall(seedEveryTable);
  const values: unknown[] = [];
  observeStatements(services, (_statement, rows) =>
    values.push(...rows.flatMap((row) => Object.values(row!))),
  );

  await createBackup(services, RAW_KEY_PASSPHRASE);

  expect(values).toContain('document_files');
  expect(
    values.filter((value) => ArrayBuffer.isView(value) || /Helena|insomnia/.test(String(value))),
  ).toEqual([]);
});

describe('with a write during the copy', () => {
  async function backUpDuringWrite() {
    const services = await createInstall(seedPatient('Before'));
    const database = await openTestDatabase(services);
    // The patients are copied by then, and the sessions are not.
    observeStatements(services, async (statement) => {
      if (statement.includes('INSERT INTO "main"."patients"'))
        await addSession(database, await addPatient(database, { fullName: 'During' }));
    });
    return { services, bytes: await readBackupBytes(services) };
  }

  it('commits the write without waiting for the backup', async () => {
    const { services } = await backUpDuringWrite();

    expect(await listPatientNames(services)).toEqual(['Before', 'During']);
  });

  it('holds the snapshot from before the write', async () => {
    const { bytes } = await backUpDuringWrite();
    const target = await createInstall();

    await restoreBackup(target, bytes);

    expect(await listPatientNames(target)).toEqual(['Before']);
    expect(
      await withStorage(target, (database) => database.selectFrom('sessions').select('id').execute()),
    ).toEqual([]);
  });
});

it('copies every table of the schema', async () => {
  const services = await createInstall(seedEveryTable);
  const { rows } = await withStorage(services, (database) =>
    sql<{ name: string }>`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`.execute(
      database,
    ),
  );

  const { rowCounts } = await createBackup(services, RAW_KEY_PASSPHRASE);

  expect(Object.keys(rowCounts)).toEqual(rows.map((row) => row.name));
});

it('reports progress that rises to 1', async () => {
  const reports: TaskProgress[] = [];

  await createBackup(await createInstall(seedEveryTable), RAW_KEY_PASSPHRASE, {
    onProgress: (progress) => reports.push(progress),
  });

  const fractions = reports.map((report) => report.fraction);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect([reports[0].stage, reports.at(-1)]).toEqual(['copying', { stage: 'verifying', fraction: 1 }]);
});

it('deletes the partial file when cancelled', async () => {
  const services = await createInstall(seedEveryTable);
  const fileNames = listFiles(services);
  const controller = new AbortController();

  const backup = createBackup(services, RAW_KEY_PASSPHRASE, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(backup).rejects.toMatchObject({ failure: 'cancelled' });
  expect(listFiles(services)).toEqual(fileNames);
});

it('hands over no file that fails verification', async () => {
  const services = await createInstall(seedEveryTable);
  function truncateScratchFile() {
    const fileName = listFiles(services).find((name) => name.endsWith('.tmp'))!;
    truncateSync(services.sqlite.getFilePath(fileName), 8_192);
  }

  const backup = createBackup(services, RAW_KEY_PASSPHRASE, {
    onProgress: ({ stage }) => stage === 'verifying' && truncateScratchFile(),
  });

  expect(await backup.catch(classifyBackupError)).toBe('damaged');
  expect(services.files.bytesByUri.size).toBe(0);
});
