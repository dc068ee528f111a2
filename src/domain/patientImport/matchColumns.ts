import { parseStatus, parseYesNo } from './cellValues';
import { IMPORT_FIELDS, MULTI_COLUMN_FIELDS, type ColumnMapping, type ImportField } from './columnMapping';
import { CONTACT_WORDS, FIELD_VOCABULARIES, FILLER_WORDS, RELATIVE_WORDS } from './headerVocabulary';
import { listColumnValues, type Spreadsheet } from './spreadsheet';
import { createWordSet, splitWords } from './words';

const MAX_HEADER_LENGTH = 80;
const CONTACT_WORD_SET = createWordSet(CONTACT_WORDS);
const RELATIVE_WORD_SET = createWordSet(RELATIVE_WORDS);
const UNQUALIFIED_NAME_PHRASES = new Set(['name', 'nome', 'nombre']);
const NAME_FIELDS: readonly ImportField[] = ['fullName', 'firstName', 'lastName'];

/** Earlier rules are the better headers of their field. */
const HEADER_RULES = IMPORT_FIELDS.flatMap((field) => {
  const { phrases, modifiers = '' } = FIELD_VOCABULARIES[field];
  const optionalWords = createWordSet(`${FILLER_WORDS} ${modifiers}`);
  return phrases.split(',').map((phrase) => ({ field, requiredWords: splitWords(phrase), optionalWords }));
});
type HeaderRule = (typeof HEADER_RULES)[number];

// These headers have second meanings: "Client" can hold a code, and "Estado" a state of Brazil.
const VALUE_TESTS: Partial<Record<ImportField, (text: string) => boolean>> = {
  fullName: (text) => !/^\S*\d\S*$/.test(text),
  phone: (text) => /\d{2}/.test(text),
  status: (text) => parseStatus(text) !== null,
  isArchived: (text) => parseYesNo(text) !== null,
};

interface Candidate {
  columnIndex: number;
  rule: HeaderRule;
  /** True for "Contact phone", which is the patient's in some layouts and a relative's in others. */
  isContact: boolean;
}

function splitHeaderWords(header: string): string[] {
  if (header.length > MAX_HEADER_LENGTH) return [];
  const spacedHeader = header
    .replace(/(\p{Ll}{2}|\p{Lu}{2}(?=\p{Lu}\p{Ll}{2}))(\p{Lu})/gu, '$1 $2') // firstName
    .replace(/whats app/i, 'whatsapp')
    .replace(/(\p{L})(\d)/gu, '$1 $2') // Phone1
    .replace(/\b([a-z])\.(?=[a-z]\b)/gi, '$1') // D.O.B.
    .replace('#', ' number ');
  return splitWords(spacedHeader).filter((word) => !/^\d[ao]?$/.test(word));
}

function findRule(words: readonly string[]): HeaderRule | undefined {
  return HEADER_RULES.find(
    ({ requiredWords, optionalWords }) =>
      requiredWords.every((word) => words.includes(word)) &&
      words.every((word) => requiredWords.includes(word) || optionalWords.has(word)),
  );
}

/** Reads "Contact name" as a name, and a bare "Contact" or "Contact number" as a phone. */
function findContactRule(words: readonly string[]): HeaderRule | undefined {
  const otherWords = words.filter((word) => !CONTACT_WORD_SET.has(word));
  if (otherWords.length === words.length) return undefined;
  return findRule([...otherWords, 'phone']) ?? findRule(otherWords);
}

function listCandidates(headers: readonly string[]): Candidate[] {
  return headers.flatMap((header, columnIndex) => {
    const words = splitHeaderWords(header);
    const plainRule = findRule(words);
    const rule = plainRule ?? findContactRule(words);
    return rule ? [{ columnIndex, rule, isContact: plainRule === undefined }] : [];
  });
}

export function countKnownHeaders(cells: readonly string[]): number {
  return new Set(listCandidates(cells).map(({ rule }) => rule.field)).size;
}

/** Drops the columns that have a patient's kind of header but describe someone else. */
function removeOtherPeople(candidates: readonly Candidate[], headers: readonly string[]): Candidate[] {
  const nameCandidates = candidates.filter(({ rule }) => NAME_FIELDS.includes(rule.field));
  const isContactAnotherPerson =
    nameCandidates.some(({ isContact }) => isContact) && nameCandidates.some(({ isContact }) => !isContact);
  const relativeIndex = headers.findIndex((header) =>
    splitHeaderWords(header).some((word) => RELATIVE_WORD_SET.has(word)),
  );

  return candidates.filter(({ columnIndex, rule: { field }, isContact }) => {
    if (field === 'notes' || field === 'emergencyContact') return true;
    const sameField = candidates.filter((other) => other.rule.field === field);
    if (isContact) return !isContactAnotherPerson && sameField.every((other) => other.isContact);
    // "Name, Phone, Guardian, Phone": a repeated header, or a repeated field after a relative's column.
    return !sameField.some(
      (other) =>
        other.columnIndex < columnIndex &&
        (headers[other.columnIndex] === headers[columnIndex] ||
          (other.columnIndex < relativeIndex && relativeIndex < columnIndex)),
    );
  });
}

/** Next to a last name column, "Name" is the first name. */
function resolveField({ rule }: Candidate, candidates: readonly Candidate[]): ImportField {
  const fields = candidates.map((candidate) => candidate.rule.field);
  const isFirstName =
    UNQUALIFIED_NAME_PHRASES.has(rule.requiredWords.join(' ')) &&
    fields.includes('lastName') &&
    !fields.includes('firstName');
  return isFirstName ? 'firstName' : rule.field;
}

/** Proposes a field for each column that has a known header and a value that fits it. */
export function matchColumns(spreadsheet: Spreadsheet): ColumnMapping {
  const headers = spreadsheet.headers ?? [];
  const candidates = removeOtherPeople(listCandidates(headers), headers).filter(({ columnIndex, rule }) =>
    listColumnValues(spreadsheet, columnIndex).some((text) => VALUE_TESTS[rule.field]?.(text) ?? true),
  );
  return candidates
    .sort((first, second) => HEADER_RULES.indexOf(first.rule) - HEADER_RULES.indexOf(second.rule))
    .map((candidate) => ({ columnIndex: candidate.columnIndex, field: resolveField(candidate, candidates) }))
    .filter(
      ({ field }, index, assignments) =>
        MULTI_COLUMN_FIELDS.has(field) || assignments.findIndex((other) => other.field === field) === index,
    );
}
