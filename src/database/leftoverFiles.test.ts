import { writeFileSync } from 'node:fs';
import { createInstall, listFiles, listPatientNames, seedPatient } from '../../test/backup/backupSupport';
import { createTestServices, type TestServices } from '../../test/createTestServices';
import { openStorage } from './openStorage';

function addFiles({ sqlite }: TestServices, fileNames: string[]) {
  for (const fileName of fileNames) writeFileSync(sqlite.getFilePath(fileName), 'content');
}

it('deletes scratch files and unreferenced databases at launch', async () => {
  const services = await createInstall(seedPatient('Helena'));
  const fileNames = listFiles(services);
  addFiles(services, ['a.tmp', 'a.tmp-journal', 'b.db', 'b.db-journal']);

  await listPatientNames(services);

  expect(listFiles(services)).toEqual(fileNames);
});

it('deletes no database while the key is missing', async () => {
  const services = createTestServices();
  addFiles(services, ['a.tmp', 'b.db', 'b.db-wal']);

  await openStorage(services);

  expect(listFiles(services)).toEqual(['b.db', 'b.db-wal']);
});

it('deletes no database while the active one is damaged', async () => {
  const services = await createInstall();
  addFiles(services, [...listFiles(services), 'b.db']);

  await openStorage(services);

  expect(listFiles(services)).toContain('b.db');
});

it('launches when a leftover file cannot be deleted', async () => {
  const services = await createInstall(seedPatient('Helena'));
  addFiles(services, ['a.tmp', 'b.db']);
  services.sqlite.deleteFile = () => Promise.reject(new Error('EPERM'));

  expect(await listPatientNames(services)).toEqual(['Helena']);
});
