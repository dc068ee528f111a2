import { addCalendarDays, type CalendarDate } from '../calendarDate';
import { createPatientSchema, type PatientFields } from '../patient';
import { cleanLine } from '../text';
import { createStatusParser } from './cellValues';
import {
  IMPORT_FIELD_LABELS,
  listColumnIndexes,
  type ColumnMapping,
  type ImportField,
} from './columnMapping';
import type { DateOrder } from './dateCell';
import { readDateColumn, type DateColumn, type DateQuestion } from './dateColumn';
import { isLayoutRow, isRemarkRow } from './rowKind';
import { RowReader } from './RowReader';
import type { Spreadsheet, SpreadsheetRow } from './spreadsheet';
import { quoteValue } from './truncateText';

// A start date can lie ahead, so a two-digit year in the next twelve months stays in this century.
const FUTURE_START_DAY_COUNT = 366;

export interface RowError {
  /** Null for an error of the whole row. */
  field: ImportField | null;
  /** In the user's words. It can quote the cell, so it belongs on screen and never in a log. */
  message: string;
}

export interface ValidRow {
  status: 'valid';
  rowNumber: number;
  fields: PatientFields;
  warnings: string[];
}

export interface InvalidRow {
  status: 'invalid';
  rowNumber: number;
  fullName: string;
  errors: RowError[];
}

export interface ParsedRows {
  rows: (ValidRow | InvalidRow)[];
  /** Until `dateOrder` answers it, each row with an ambiguous date is invalid. */
  dateQuestion: DateQuestion | null;
}

export interface ParseOptions {
  today: CalendarDate;
  dateOrder: DateOrder | null;
}

type DateField = 'birthDate' | 'startDate';

const DATE_ERROR_MESSAGES = {
  invalid: 'This isn’t a valid date.',
  ambiguous: 'The order of day and month is ambiguous.',
};

function createFieldError(field: ImportField, text: string, explanation: string): RowError {
  if (text === '') return { field, message: explanation };
  return { field, message: `${IMPORT_FIELD_LABELS[field]} ${quoteValue(text)}: ${explanation}` };
}

function findLayoutError(row: SpreadsheetRow, { headers }: Spreadsheet): string | null {
  if (isRemarkRow(row)) return 'This looks like a heading or a footnote, not a patient.';
  if (headers && row.cells.slice(headers.length).some((text) => text !== ''))
    return 'This row has more cells than the header. Put quotation marks around any value that contains the separator.';
  return null;
}

/** Validates each row with the rules of the patient form. */
export function parsePatientRows(
  spreadsheet: Spreadsheet,
  mapping: ColumnMapping,
  { today, dateOrder }: ParseOptions,
): ParsedRows {
  const schema = createPatientSchema(today);
  const readers = spreadsheet.rows
    .filter((row) => !isLayoutRow(row, spreadsheet.headers))
    .map((row) => new RowReader(row, mapping));

  function readDates(field: DateField, latestDate: CalendarDate): DateColumn {
    const [columnIndex = -1] = listColumnIndexes(mapping, field);
    const texts = readers.map((reader) => reader.readFirst(field));
    const header = spreadsheet.headers?.[columnIndex] ?? '';
    return readDateColumn(texts, { header, latestDate, chosenOrder: dateOrder });
  }
  const dateColumns = {
    birthDate: readDates('birthDate', today),
    startDate: readDates('startDate', addCalendarDays(today, FUTURE_START_DAY_COUNT)),
  };
  const parseStatus = createStatusParser(readers.map((reader) => reader.readFirst('status')));

  function parseRow(reader: RowReader, rowIndex: number): ValidRow | InvalidRow {
    const { rowNumber } = reader.row;
    const values = reader.readTextValues(parseStatus);
    const fullName = cleanLine(values.fullName);
    const layoutError = findLayoutError(reader.row, spreadsheet);
    if (layoutError !== null)
      return { status: 'invalid', rowNumber, fullName, errors: [{ field: null, message: layoutError }] };

    const errors: RowError[] = [];
    const warnings = [...reader.warnings];

    function readDate(field: DateField): CalendarDate | null {
      const result = dateColumns[field].results[rowIndex] ?? { status: 'invalid' };
      if (result.status === 'valid') return result.date;
      const text = reader.readFirst(field);
      if (result.status === 'incomplete')
        warnings.push(`${IMPORT_FIELD_LABELS[field]} ${quoteValue(text)} is incomplete, so it is left out.`);
      else errors.push(createFieldError(field, text, DATE_ERROR_MESSAGES[result.status]));
      return null;
    }

    const result = schema.safeParse({
      ...values,
      birthDate: readDate('birthDate'),
      startDate: readDate('startDate') ?? today,
    });
    if (result.success && errors.length === 0)
      return { status: 'valid', rowNumber, fields: result.data, warnings };
    for (const { path, message } of result.error?.issues ?? []) {
      const field = path[0] as ImportField;
      errors.push(
        createFieldError(field, field === 'fullName' ? fullName : reader.readFirst(field), message),
      );
    }
    return { status: 'invalid', rowNumber, fullName, errors };
  }

  return {
    rows: readers.map(parseRow),
    dateQuestion: dateColumns.birthDate.question ?? dateColumns.startDate.question,
  };
}
