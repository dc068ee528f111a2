import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LATEST_SCHEMA_VERSION } from '../../src/database/migrateDatabase';
import { createInstall, dumpTables, PASSPHRASE, readBackupBytes, restoreBackup } from './backupSupport';
import { PDF_BYTES, seedEveryTable } from './seedEveryTable';

// One backup for each schema version. A released version's file must never be written again.
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const SCHEMA_VERSIONS = Array.from({ length: LATEST_SCHEMA_VERSION }, (_, index) => index + 1);

function getFixturePath(schemaVersion: number) {
  return path.join(FIXTURE_DIRECTORY, `schema-${schemaVersion}.sqlcipher`);
}

beforeAll(async () => {
  if (process.env.WRITE_BACKUP_FIXTURE !== '1') return;
  const bytes = await readBackupBytes(await createInstall(seedEveryTable), PASSPHRASE);
  writeFileSync(getFixturePath(LATEST_SCHEMA_VERSION), bytes);
});

it.each(SCHEMA_VERSIONS)('restores the stored backup of schema version %i', async (schemaVersion) => {
  const services = await createInstall();

  await restoreBackup(services, readFileSync(getFixturePath(schemaVersion)), PASSPHRASE);

  expect(await dumpTables(services)).toMatchObject({
    patients: [{ fullName: 'Helena Duarte' }],
    sessions: [{ notes: 'Reports insomnia.' }],
    document_files: [{ bytes: PDF_BYTES }],
  });
});
