import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { createBackup } from '../../src/database/backup/createBackup';
import { importBackupFile } from '../../src/database/backup/importBackupFile';
import { stageRestore } from '../../src/database/backup/stageRestore';
import { switchDatabase } from '../../src/database/backup/switchDatabase';
import { withConnection } from '../../src/database/backup/withConnection';
import { closeDatabase } from '../../src/database/createDatabase';
import type { Database } from '../../src/database/Database';
import { deleteDatabaseFile } from '../../src/database/databaseFiles';
import { openStorage } from '../../src/database/openStorage';
import { addPatient } from '../builders';
import { createTestServices, type TestServices } from '../createTestServices';

export const PASSPHRASE = 'maple river quiet lantern';
/** SQLCipher takes this form as a raw key and skips key derivation, which keeps tests with many runs fast. */
export const RAW_KEY_PASSPHRASE = `x'${'ab'.repeat(32)}'`;

type Seed = (database: Database) => Promise<unknown>;

/** Launches storage, runs `operation`, and closes it again. */
export async function withStorage<Result>(
  services: TestServices,
  operation: (database: Database) => Promise<Result>,
) {
  const result = await openStorage(services);
  if (result.status !== 'ready') throw new Error(`openStorage failed with '${result.failure}'`);
  try {
    return await operation(result.database);
  } finally {
    await closeDatabase(result.database);
  }
}

export function seedPatient(fullName: string): Seed {
  return (database) => addPatient(database, { fullName });
}

export async function createInstall(seed: Seed = async () => undefined) {
  const services = createTestServices();
  await withStorage(services, seed);
  return services;
}

export async function readBackupBytes(services: TestServices, passphrase = RAW_KEY_PASSPHRASE) {
  const { uri } = await createBackup(services, passphrase);
  return Buffer.from(await services.files.readBytes(uri));
}

/** The backup of another phone. */
export async function createBackupBytes(seed: Seed, passphrase = RAW_KEY_PASSPHRASE) {
  return readBackupBytes(await createInstall(seed), passphrase);
}

/** Changes a backup as someone who knows its passphrase could. */
export async function editBackup(bytes: Uint8Array, statements: string[]) {
  const { sqlite, databaseDirectory } = createTestServices();
  const filePath = path.join(databaseDirectory, 'backup');
  writeFileSync(filePath, bytes);
  await withConnection(sqlite, { fileName: 'backup', key: RAW_KEY_PASSPHRASE }, async (database) => {
    for (const statement of statements) await sql.raw(statement).execute(database);
  });
  return readFileSync(filePath);
}

/** Runs every step that the Restore screen runs, with storage closed. */
export async function restoreBackup(
  services: TestServices,
  bytes: Uint8Array,
  passphrase = RAW_KEY_PASSPHRASE,
) {
  services.externalFiles.filesToPick = [{ name: 'backup.db', bytes }];
  const [pickedFile] = await services.filePicker.pickFiles({ kind: 'backup', allowsMultiple: false });
  const scratchFileName = await importBackupFile(services, pickedFile);
  const staged = await stageRestore(services, scratchFileName, passphrase).finally(() =>
    deleteDatabaseFile(services.sqlite, scratchFileName),
  );
  await switchDatabase(services, staged.file);
}

/** Reads every row of every table of the active database, independently of the code under test. */
export function dumpTables(services: TestServices) {
  return withStorage(services, async (database) => {
    const { rows: tables } = await sql<{ name: string }>`
      SELECT name FROM sqlite_schema WHERE type = 'table'`.execute(database);
    const rowsByTable: Record<string, Record<string, unknown>[]> = {};
    for (const { name } of tables) {
      const { rows } = await sql<object>`SELECT * FROM ${sql.id(name)} ORDER BY rowid`.execute(database);
      rowsByTable[name] = rows.map((row) => ({ ...row }));
    }
    return rowsByTable;
  });
}

export function listPatientNames(services: TestServices) {
  return withStorage(services, async (database) =>
    (await database.selectFrom('patients').select('fullName').execute()).map((row) => row.fullName),
  );
}

export function listFiles({ databaseDirectory }: TestServices) {
  return readdirSync(databaseDirectory).sort();
}

/** Everything that a restore could change. */
export async function readStoredState(services: TestServices) {
  return {
    files: listFiles(services).map((name) => [
      name,
      readFileSync(path.join(services.databaseDirectory, name), 'base64'),
    ]),
    locator: await services.secureStore.getItem('databaseLocator'),
    aiKey: await services.secureStore.getItem('aiKey'),
  };
}
