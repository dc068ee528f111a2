import type { PatientFormValues, PatientStatus } from '../patient';
import { normalizeSearchText } from '../searchText';
import {
  cleanCell,
  extractFeeText,
  extractFirstEmail,
  extractFirstPhone,
  parseYesNo,
  reorderName,
  type StatusParser,
} from './cellValues';
import { listColumnIndexes, type ColumnMapping, type ImportField } from './columnMapping';
import type { SpreadsheetRow } from './spreadsheet';
import { quoteValue } from './truncateText';

const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?E\+\d+$/i;

export type RowTextValues = Omit<PatientFormValues, 'birthDate' | 'startDate'>;

/** Reads the fields of one row through a column mapping. */
export class RowReader {
  /** What was left out or assumed, in the user's words. */
  readonly warnings: string[] = [];

  constructor(
    readonly row: SpreadsheetRow,
    private readonly mapping: ColumnMapping,
  ) {}

  /** Returns the value of the field's most preferred column that has one. */
  readFirst(field: ImportField): string {
    const texts = listColumnIndexes(this.mapping, field).map((index) =>
      cleanCell(this.row.cells[index] ?? ''),
    );
    return texts.find((text) => text !== '') ?? '';
  }

  /** Returns the values that the patient form would hold, except the dates, which depend on their whole column. */
  readTextValues(parseStatus: StatusParser): RowTextValues {
    return {
      fullName: this.readName(),
      preferredName: this.readFirst('preferredName'),
      phone: this.readPhone(),
      email: extractFirstEmail(this.readFirst('email')),
      emergencyContact: this.listCells('emergencyContact').map(cleanCell).filter(Boolean).join(', '),
      fee: extractFeeText(this.readFirst('fee')),
      status: this.readStatus(parseStatus),
      notes: this.listCells('notes').join('\n').normalize('NFC'),
    };
  }

  /** Returns the field's non-empty cells as written, from left to right. */
  private listCells(field: ImportField): string[] {
    return listColumnIndexes(this.mapping, field)
      .sort((first, second) => first - second)
      .map((index) => this.row.cells[index] ?? '')
      .filter((text) => text !== '');
  }

  /** `cleanCell` is not used here, because "Nan" and "Na" are names. */
  private readNamePart(field: ImportField): string {
    return this.listCells(field)
      .filter((text) => /\p{L}/u.test(text) && !/^#?(?:n\/a|null)$/i.test(text))
      .join(' ');
  }

  private readName(): string {
    const fullName = this.readNamePart('fullName');
    const firstName = this.readNamePart('firstName');
    const lastName = this.readNamePart('lastName');
    if (fullName !== '') {
      // In "Patient, Surname" the first column holds only the given name.
      const isComplete =
        firstName !== '' || normalizeSearchText(fullName).includes(normalizeSearchText(lastName));
      return isComplete ? reorderName(fullName) : `${fullName} ${lastName}`;
    }
    // A "Name" column next to a last name column can already hold the full name.
    if (normalizeSearchText(firstName).endsWith(` ${normalizeSearchText(lastName)}`)) return firstName;
    return [firstName, this.readNamePart('middleName'), lastName].join(' ');
  }

  private readPhone(): string {
    const text = this.readFirst('phone');
    if (!SCIENTIFIC_NOTATION.test(text)) return extractFirstPhone(text);
    this.warnings.push(`The spreadsheet shortened the phone to “${text}”, so it is left out.`);
    return '';
  }

  private readStatus(parseStatus: StatusParser): PatientStatus {
    if (parseYesNo(this.readFirst('isArchived')) === true) return 'archived';
    const text = this.readFirst('status');
    const status = text === '' ? 'active' : parseStatus(text);
    if (status === null) this.warnings.push(`The status ${quoteValue(text)} is imported as active.`);
    return status ?? 'active';
  }
}
