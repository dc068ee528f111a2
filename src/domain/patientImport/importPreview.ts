import type { PatientFields } from '../patient';
import { DuplicateIndex, type PatientIdentity } from './DuplicateIndex';
import type { InvalidRow, ParsedRows, ValidRow } from './parsePatientRows';

export interface DuplicateRow {
  status: 'duplicate';
  rowNumber: number;
  fullName: string;
  /** In the user's words. */
  reason: string;
}

export interface ImportPreview {
  newRows: ValidRow[];
  duplicateRows: DuplicateRow[];
  invalidRows: InvalidRow[];
}

export type PreviewRowData = ValidRow | DuplicateRow | InvalidRow;

export type ExistingPatient = Pick<PatientFields, 'fullName' | 'birthDate' | 'status'>;

/** Sorts rows into those to import, those that repeat a patient or an earlier row, and invalid ones. */
export function buildImportPreview(
  rows: ParsedRows['rows'],
  existingPatients: readonly ExistingPatient[],
): ImportPreview {
  const index = new DuplicateIndex<PatientIdentity & { reason: string }>(
    existingPatients.map((patient) => ({
      ...patient,
      reason: `Already in your ${patient.status === 'archived' ? 'archived ' : ''}patients.`,
    })),
  );
  const preview: ImportPreview = { newRows: [], duplicateRows: [], invalidRows: [] };
  for (const row of rows) {
    if (row.status === 'invalid') {
      preview.invalidRows.push(row);
      continue;
    }
    const { rowNumber, fields } = row;
    const { fullName, birthDate } = fields;
    const duplicate = index.findDuplicate(fields);
    if (duplicate) {
      preview.duplicateRows.push({ status: 'duplicate', rowNumber, fullName, reason: duplicate.reason });
    } else {
      preview.newRows.push(row);
      index.addEntry({ fullName, birthDate, reason: `Same person as row ${rowNumber}.` });
    }
  }
  return preview;
}
