import fc from 'fast-check';
import {
  createBackupBytes,
  createInstall,
  dumpTables,
  listPatientNames,
  PASSPHRASE,
  readBackupBytes,
  restoreBackup,
  seedPatient,
} from '../../../test/backup/backupSupport';
import { seedEveryTable } from '../../../test/backup/seedEveryTable';
import { addDocument, addPatient, addRecord, addSession, TEST_NOW } from '../../../test/builders';
import { runInTransaction, type Database } from '../Database';
import { getDatabaseLocator } from '../databaseLocator';

type TableDump = Awaited<ReturnType<typeof dumpTables>>;

function resetDeviceValues(tables: TableDump): TableDump {
  return {
    ...tables,
    settings: tables.settings.map((row) => ({ ...row, calendarId: null, lastBackupAt: TEST_NOW })),
    sessions: tables.sessions.map((row) => ({ ...row, calendarEventId: null, calendarEventState: null })),
    orphaned_calendar_events: [],
  };
}

it('has a fixture row in every table, so that no table can be left out unnoticed', async () => {
  const tables = await dumpTables(await createInstall(seedEveryTable));

  expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual([]);
});

it('restores every table into an empty install, except for device-specific values', async () => {
  const source = await createInstall(seedEveryTable);
  const target = await createInstall();

  await restoreBackup(target, await readBackupBytes(source, PASSPHRASE), PASSPHRASE);

  expect(await dumpTables(target)).toEqual(resetDeviceValues(await dumpTables(source)));
});

it('encrypts the restored database with a new random key', async () => {
  const source = await createInstall(seedEveryTable);
  const target = await createInstall();
  const earlierKeys = [
    (await getDatabaseLocator(source.secureStore)).active.key,
    (await getDatabaseLocator(target.secureStore)).active.key,
  ];

  await restoreBackup(target, await readBackupBytes(source, PASSPHRASE), PASSPHRASE);

  const { key } = (await getDatabaseLocator(target.secureStore)).active;
  expect(key).toMatch(/^x'[0-9a-f]{64}'$/);
  expect(earlierKeys).not.toContain(key);
});

it.each([
  ['decomposed accents', 'cora\u00e7\u00e3o de p\u00e3o', 'corac\u0327a\u0303o de pa\u0303o'],
  ['SQL punctuation', `it's "a"; DROP--?`, `it's "a"; DROP--?`],
])('opens with a passphrase that has %s', async (_name, backupPassphrase, restorePassphrase) => {
  const target = await createInstall();

  await restoreBackup(
    target,
    await createBackupBytes(seedPatient('Helena'), backupPassphrase),
    restorePassphrase,
  );

  expect(await listPatientNames(target)).toEqual(['Helena']);
});

it('restores tables of several batches with gaps in their rowids', async () => {
  const source = await createInstall((database) =>
    runInTransaction(database, async (transaction) => {
      const patientId = await addPatient(transaction);
      for (let index = 0; index < 1_200; index++)
        await addSession(transaction, patientId, { feeCents: index % 7 });
      for (let index = 0; index < 21; index++) await addDocument(transaction, patientId);
      await transaction.deleteFrom('sessions').where('feeCents', '=', 0).execute();
    }),
  );
  const target = await createInstall();

  await restoreBackup(target, await readBackupBytes(source));

  expect(await dumpTables(target)).toEqual(resetDeviceValues(await dumpTables(source)));
});

describe('generated practices', () => {
  const text = fc.string({ unit: 'binary', maxLength: 200 });
  const session = fc.record({
    notes: text,
    tags: fc.array(text, { maxLength: 3 }),
    startsAt: fc.integer({ min: 0, max: 4e12 }),
    feeCents: fc.option(fc.nat()),
    isPaid: fc.boolean(),
    summaries: fc.array(text, { maxLength: 2 }),
  });
  const document = fc.record({
    fileName: text,
    pageTexts: fc.array(text, { minLength: 1, maxLength: 3 }),
    bytes: fc.uint8Array({ minLength: 1, maxLength: 12_000, size: 'max' }),
  });
  const patient = fc.record({
    fullName: text,
    notes: text,
    status: fc.constantFrom('active' as const, 'archived' as const),
    sessions: fc.array(session, { maxLength: 6 }),
    documents: fc.array(document, { maxLength: 2 }),
  });
  type GeneratedPatient = typeof patient extends fc.Arbitrary<infer Value> ? Value : never;

  async function addGeneratedPatient(
    database: Database,
    { sessions, documents, ...fields }: GeneratedPatient,
  ) {
    const patientId = await addPatient(database, fields);
    for (const { summaries, ...sessionFields } of sessions) {
      const sessionId = await addSession(database, patientId, sessionFields);
      for (const Summary of summaries)
        await addRecord(database, sessionId, { template: 'FREE', sections: { Summary } });
    }
    for (const documentFields of documents) await addDocument(database, patientId, documentFields);
  }

  it('restores each one exactly', async () => {
    const property = fc.asyncProperty(fc.array(patient, { maxLength: 5 }), async (patients) => {
      const source = await createInstall((database) =>
        runInTransaction(database, async (transaction) => {
          for (const generated of patients) await addGeneratedPatient(transaction, generated);
        }),
      );
      const target = await createInstall();

      await restoreBackup(target, await readBackupBytes(source));

      expect(await dumpTables(target)).toEqual(resetDeviceValues(await dumpTables(source)));
    });
    await fc.assert(property, { seed: 7, numRuns: 25 });
  });
});
