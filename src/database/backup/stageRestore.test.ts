import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import {
  createBackupBytes,
  createInstall,
  editBackup,
  listFiles,
  listPatientNames,
  RAW_KEY_PASSPHRASE,
  readStoredState,
  restoreBackup,
  seedPatient,
  withStorage,
} from '../../../test/backup/backupSupport';
import { PDF_BYTES, seedEveryTable } from '../../../test/backup/seedEveryTable';
import type { TestServices } from '../../../test/createTestServices';
import { classifyBackupError } from './BackupError';

const PAGE_BYTE_COUNT = 4_096;

let backup: Buffer;

beforeAll(async () => {
  backup = await createBackupBytes(seedEveryTable);
});

function flipBit(bytes: Buffer, byteIndex: number) {
  const copy = Buffer.from(bytes);
  copy[byteIndex] ^= 1;
  return copy;
}

function getRestoreOutcome(services: TestServices, bytes: Uint8Array, passphrase?: string) {
  return restoreBackup(services, bytes, passphrase).then(() => 'restored', classifyBackupError);
}

it('rejects a wrong passphrase and changes nothing', async () => {
  const services = await createInstall(seedPatient('Current'));
  const storedState = await readStoredState(services);

  expect(await getRestoreOutcome(services, backup, 'not the passphrase')).toBe('wrongPassphrase');
  expect(await readStoredState(services)).toEqual(storedState);
});

it.each<[string, string, () => Uint8Array | Promise<Uint8Array>]>([
  ['an empty file', 'notBackup', () => new Uint8Array()],
  ['a PDF', 'notBackup', () => PDF_BYTES],
  ['another file of whole pages', 'wrongPassphrase', () => Buffer.alloc(2 * PAGE_BYTE_COUNT, 'text')],
  ['a database without a manifest', 'notBackup', () => editBackup(backup, ['DROP TABLE backup_manifest'])],
  ['a file cut inside a page', 'notBackup', () => backup.subarray(0, -100)],
  ['a file cut between pages', 'damaged', () => backup.subarray(0, -PAGE_BYTE_COUNT)],
  ['an altered first page', 'wrongPassphrase', () => flipBit(backup, 200)],
  ['a newer schema', 'newerVersion', () => editBackup(backup, ['PRAGMA user_version = 999'])],
  [
    'a newer format',
    'newerVersion',
    () => editBackup(backup, ['UPDATE backup_manifest SET formatVersion = 2']),
  ],
  ['an invalid date', 'damaged', () => editBackup(backup, ["UPDATE backup_manifest SET createdAt = 'x'"])],
  ['a missing table', 'damaged', () => editBackup(backup, ['DROP TABLE scores'])],
  ['a missing column', 'damaged', () => editBackup(backup, ['ALTER TABLE patients DROP COLUMN notes'])],
  ['a missing settings row', 'damaged', () => editBackup(backup, ['DELETE FROM settings'])],
  ['a dangling foreign key', 'damaged', () => editBackup(backup, ["UPDATE scores SET patientId = 'gone'"])],
  ['invalid JSON', 'damaged', () => editBackup(backup, ["UPDATE sessions SET tags = '['"])],
  [
    'a rowid beyond 2^53',
    'damaged',
    () => editBackup(backup, ['UPDATE scores SET rowid = 9007199254740993']),
  ],
  [
    'a view in place of a table',
    'damaged',
    () =>
      editBackup(backup, [
        'ALTER TABLE scores RENAME TO hidden',
        'CREATE VIEW scores AS SELECT * FROM hidden',
      ]),
  ],
])('rejects %s as %s and changes nothing', async (_name, expectedFailure, createBytes) => {
  const services = await createInstall(seedPatient('Current'));
  const storedState = await readStoredState(services);

  expect(await getRestoreOutcome(services, await createBytes())).toBe(expectedFailure);
  expect(await readStoredState(services)).toEqual(storedState);
  expect(services.files.bytesByUri.size).toBe(0);
});

it('detects one altered bit in any later page', async () => {
  const services = await createInstall();
  const outcomes = new Set<string>();

  for (let pageIndex = 1; pageIndex < backup.length / PAGE_BYTE_COUNT; pageIndex++)
    outcomes.add(await getRestoreOutcome(services, flipBit(backup, pageIndex * PAGE_BYTE_COUNT + 2_000)));

  expect([...outcomes]).toEqual(['damaged']);
});

it('reports a full disk and changes nothing', async () => {
  const services = await createInstall(seedPatient('Current'));
  const storedState = await readStoredState(services);
  const { openConnection } = services.sqlite;
  // SQLite reports this limit with the same error as a full disk. It is reached during the copy.
  services.sqlite.openConnection = async (fileName, key) => {
    const connection = await openConnection(fileName, key);
    await connection.executeStatement(`PRAGMA max_page_count = ${backup.length / PAGE_BYTE_COUNT - 2}`);
    return connection;
  };

  expect(await getRestoreOutcome(services, backup)).toBe('diskFull');
  expect(await readStoredState(services)).toEqual(storedState);
});

it('takes no trigger, view or table from the file', async () => {
  const services = await createInstall();
  const bytes = await editBackup(backup, [
    'CREATE TABLE foreign_table (value)',
    'CREATE VIEW foreign_view AS SELECT 1',
    'CREATE TRIGGER foreign_trigger AFTER UPDATE ON settings BEGIN DELETE FROM patients; END',
  ]);

  await restoreBackup(services, bytes);

  const { rows } = await withStorage(services, (database) =>
    sql`SELECT name FROM sqlite_schema WHERE name LIKE 'foreign%' OR name = 'backup_manifest'`.execute(
      database,
    ),
  );
  expect(rows).toEqual([]);
  expect(await listPatientNames(services)).toEqual(['Helena Duarte']);
});

it('writes the restored database without plaintext', async () => {
  const services = await createInstall();

  await restoreBackup(services, backup, RAW_KEY_PASSPHRASE);

  const contents = listFiles(services).map((name) => readFileSync(services.sqlite.getFilePath(name)));
  expect(Buffer.concat(contents).includes('Helena')).toBe(false);
});
