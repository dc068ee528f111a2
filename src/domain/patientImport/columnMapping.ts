/** What a column can be imported as, with the label that the user sees. */
export const IMPORT_FIELD_LABELS = {
  fullName: 'Full name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  preferredName: 'Preferred name',
  birthDate: 'Birth date',
  phone: 'Phone',
  email: 'E-mail',
  emergencyContact: 'Emergency contact',
  fee: 'Session fee',
  startDate: 'Start date',
  status: 'Status',
  isArchived: 'Archived (yes or no)',
  notes: 'Notes',
} as const;

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;
export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];

/** Any one of these is enough for a patient. */
export const NAME_FIELDS: readonly ImportField[] = ['fullName', 'firstName', 'lastName'];

/** Fields that take several columns. Phone and e-mail use the first value; the others join their values. */
export const MULTI_COLUMN_FIELDS: ReadonlySet<ImportField> = new Set([
  'middleName',
  'lastName',
  'phone',
  'email',
  'emergencyContact',
  'notes',
]);

export interface ColumnAssignment {
  columnIndex: number;
  field: ImportField;
}

/** In order of preference among the columns of one field. A column appears at most once. */
export type ColumnMapping = readonly ColumnAssignment[];

export function findColumnField(mapping: ColumnMapping, columnIndex: number): ImportField | null {
  return mapping.find((assignment) => assignment.columnIndex === columnIndex)?.field ?? null;
}

export function listColumnIndexes(mapping: ColumnMapping, field: ImportField): number[] {
  return mapping.filter((assignment) => assignment.field === field).map(({ columnIndex }) => columnIndex);
}

export function hasNameColumn(mapping: ColumnMapping): boolean {
  return mapping.some(({ field }) => NAME_FIELDS.includes(field));
}

/** A null `field` leaves the column out. A single-column field loses its previous column. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const otherColumns = mapping.filter((assignment) => assignment.columnIndex !== columnIndex);
  if (field === null) return otherColumns;
  return [
    { columnIndex, field },
    ...otherColumns.filter((assignment) => assignment.field !== field || MULTI_COLUMN_FIELDS.has(field)),
  ];
}
