import type { PatientFields } from '../patient';
import { hasNameColumn } from './columnMapping';
import { buildImportPreview } from './importPreview';
import { matchColumns } from './matchColumns';
import { parsePatientRows, type ParseOptions, type RowError } from './parsePatientRows';
import { readSpreadsheet } from './readSpreadsheet';
import { listFilledColumns } from './spreadsheet';

export interface ValidationError extends RowError {
  /** Null for an error of the whole file. */
  row: number | null;
}

export interface PatientList {
  patients: PatientFields[];
  /** Every row that is left out, and why. */
  validationErrors: ValidationError[];
  /** What the screens show beside an import: unused columns, and values that were left out. */
  warnings: string[];
}

function createFileError(message: string): ValidationError {
  return { row: null, field: null, message };
}

/** Runs the steps of the import screens without a user: the matched columns, and no existing patients. */
export function parsePatientList(bytes: Uint8Array, options: ParseOptions): PatientList {
  const result = readSpreadsheet(bytes);
  if (result.status === 'refused') {
    const { title, message } = result.refusal;
    return { patients: [], validationErrors: [createFileError(`${title}. ${message}`)], warnings: [] };
  }
  const { spreadsheet } = result;
  const mapping = matchColumns(spreadsheet);
  if (!hasNameColumn(mapping)) {
    const message = 'No name column was found. Add a header such as Name, Nome or Nombre above the names.';
    return { patients: [], validationErrors: [createFileError(message)], warnings: [] };
  }

  const { rows, dateQuestion } = parsePatientRows(spreadsheet, mapping, options);
  const { newRows, duplicateRows, invalidRows } = buildImportPreview(rows, []);
  const validationErrors: ValidationError[] = [
    ...invalidRows.flatMap(({ rowNumber, errors }) => errors.map((error) => ({ row: rowNumber, ...error }))),
    ...duplicateRows.map(({ rowNumber, reason }) => ({ row: rowNumber, field: null, message: reason })),
  ].sort((first, second) => first.row - second.row);
  if (dateQuestion && options.dateOrder === null) {
    const message = `The order of day and month in “${dateQuestion.text}” is ambiguous. Pass --date-order day-first or --date-order month-first.`;
    validationErrors.unshift(createFileError(message));
  }

  const unusedColumns = listFilledColumns(spreadsheet).filter(
    (column) => !mapping.some(({ columnIndex }) => columnIndex === column.columnIndex),
  );
  return {
    patients: newRows.map((row) => row.fields),
    validationErrors,
    warnings: [
      ...unusedColumns.map(({ title }) => `Column “${title}” is not imported.`),
      ...newRows.flatMap((row) => row.warnings.map((warning) => `Row ${row.rowNumber}: ${warning}`)),
    ],
  };
}
