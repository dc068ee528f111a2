import type { Patient, PatientFields } from '../domain/patient';
import { DuplicateIndex } from '../domain/patientImport/DuplicateIndex';
import type { ExistingPatient } from '../domain/patientImport/importPreview';
import { runInTransaction, type Database } from './Database';
import { listPatientSearchTexts } from './patients';
import { createSearchEntryColumns } from './searchEntries';

// Each statement is a round trip to native code. At 13 columns this stays far below SQLite's 32,766 parameters.
const BATCH_ROW_COUNT = 200;

export function listExistingPatients(database: Database): Promise<ExistingPatient[]> {
  return database.selectFrom('patients').select(['fullName', 'birthDate', 'status']).execute();
}

async function insertPatients(transaction: Database, patients: readonly Patient[]): Promise<void> {
  await transaction.insertInto('patients').values(patients).execute();
  const searchEntries = patients.map((patient) => ({
    patientId: patient.id,
    sourceType: 'patient' as const,
    sourceId: patient.id,
    ...createSearchEntryColumns(listPatientSearchTexts(patient)),
  }));
  await transaction.insertInto('search_entries').values(searchEntries).execute();
}

/** Adds all of `patients` or none, and skips those already stored, so that repeating an import adds nobody. */
export function importPatients(
  database: Database,
  patients: readonly PatientFields[],
  createId: () => string,
  now: number,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const storedPatients = new DuplicateIndex(await listExistingPatients(transaction));
    const newPatients = patients
      .filter((fields) => storedPatients.findDuplicate(fields) === undefined)
      .map((fields) => ({ ...fields, id: createId(), createdAt: now, updatedAt: now }));
    for (let startIndex = 0; startIndex < newPatients.length; startIndex += BATCH_ROW_COUNT) {
      await insertPatients(transaction, newPatients.slice(startIndex, startIndex + BATCH_ROW_COUNT));
    }
  });
}
