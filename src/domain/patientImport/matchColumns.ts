import { parseStatus, parseYesNo } from './cellValues';
import { MULTI_COLUMN_FIELDS, NAME_FIELDS, type ColumnMapping, type ImportField } from './columnMapping';
import { isRelativeHeader, matchHeader, type HeaderMatch } from './matchHeader';
import { listColumnValues, type Spreadsheet } from './spreadsheet';

const UNQUALIFIED_NAME_PHRASES = new Set(['name', 'nome', 'nombre']);

// These headers have second meanings: "Client" can hold a code, and "Estado" a state of Brazil.
const VALUE_TESTS: Partial<Record<ImportField, (text: string) => boolean>> = {
  fullName: (text) => text.includes(' ') || !/\d/.test(text),
  startDate: (text) => /\d/.test(text),
  status: (text) => parseStatus(text) !== null,
  isArchived: (text) => parseYesNo(text) !== null,
};

interface Candidate extends HeaderMatch {
  columnIndex: number;
  header: string;
  values: string[];
}

/** A bare "Contact" column can hold phones, addresses or names. */
function inferContactField(values: readonly string[]): ImportField {
  if (values.length === 0 || values.some((text) => /\d/.test(text) && !text.includes('@'))) return 'phone';
  return values.some((text) => text.includes('@')) ? 'email' : 'fullName';
}

function listCandidates(spreadsheet: Spreadsheet): Candidate[] {
  return (spreadsheet.headers ?? []).flatMap((header, columnIndex) => {
    const match = matchHeader(header);
    if (!match) return [];
    const values = listColumnValues(spreadsheet, columnIndex);
    const field = match.isContact && match.field === 'phone' ? inferContactField(values) : match.field;
    return [{ ...match, field, columnIndex, header, values }];
  });
}

/** Drops the columns that have a patient's kind of header but describe someone else. */
function removeOtherPeople(candidates: readonly Candidate[], spreadsheet: Spreadsheet): Candidate[] {
  const nameCandidates = candidates.filter(({ field }) => NAME_FIELDS.includes(field));
  const isContactAnotherPerson =
    nameCandidates.some(({ isContact }) => isContact) && nameCandidates.some(({ isContact }) => !isContact);
  const relativeIndex = (spreadsheet.headers ?? []).findIndex(
    (header, columnIndex) =>
      isRelativeHeader(header) && listColumnValues(spreadsheet, columnIndex).length > 0,
  );

  return candidates.filter(({ columnIndex, header, field, isContact }) => {
    if (field === 'notes' || field === 'emergencyContact') return true;
    const sameField = candidates.filter((other) => other.field === field);
    if (isContact) return !isContactAnotherPerson && sameField.every((other) => other.isContact);
    // "Name, Phone, Guardian, Phone": a repeated header, or a repeated field after a relative's column.
    const isAfterRelative = relativeIndex < columnIndex;
    return !sameField.some(
      (other) =>
        (other.header === header && other.columnIndex < columnIndex) ||
        (isAfterRelative && other.columnIndex < relativeIndex),
    );
  });
}

/** An unqualified "Name" holds given names when at least half of its values are one word. */
function hasGivenNames({ field, phrase, values }: Candidate): boolean {
  if (!UNQUALIFIED_NAME_PHRASES.has(phrase)) return field === 'firstName';
  return values.filter((text) => !text.includes(' ')).length >= values.length / 2;
}

/** "Apelido" is a nickname in Brazil and the surname in Portugal, so it is the surname where one is missing. */
function resolveApelido(candidates: readonly Candidate[]): Candidate[] {
  const isSurname = candidates.some(hasGivenNames) && candidates.every(({ field }) => field !== 'lastName');
  return candidates.map((candidate) =>
    isSurname && candidate.phrase === 'apelido' ? { ...candidate, field: 'lastName' } : candidate,
  );
}

/** Next to a last name column, "Name" is the first name. */
function resolveField({ field, phrase }: Candidate, candidates: readonly Candidate[]): ImportField {
  const fields = candidates.map((candidate) => candidate.field);
  const isFirstName =
    UNQUALIFIED_NAME_PHRASES.has(phrase) && fields.includes('lastName') && !fields.includes('firstName');
  return isFirstName ? 'firstName' : field;
}

/** A second column of remarks is often administrative, so joining it to the notes is the user's choice. */
function canMatchSeveralColumns(field: ImportField): boolean {
  return MULTI_COLUMN_FIELDS.has(field) && field !== 'notes';
}

/** Proposes a field for each column that has a known header and a value that fits it. */
export function matchColumns(spreadsheet: Spreadsheet): ColumnMapping {
  const candidates = resolveApelido(
    removeOtherPeople(listCandidates(spreadsheet), spreadsheet).filter(({ field, values }) =>
      values.some((text) => VALUE_TESTS[field]?.(text) ?? true),
    ),
  ).sort((first, second) => first.rank - second.rank || first.columnIndex - second.columnIndex);
  return candidates
    .map((candidate) => ({ columnIndex: candidate.columnIndex, field: resolveField(candidate, candidates) }))
    .filter(
      ({ field }, index, assignments) =>
        canMatchSeveralColumns(field) || assignments.findIndex((other) => other.field === field) === index,
    );
}
