import { IMPORT_FIELDS, type ImportField } from './columnMapping';
import { CONTACT_WORDS, FIELD_VOCABULARIES, FILLER_WORDS, RELATIVE_WORDS } from './headerVocabulary';
import { createWordSet, splitWords } from './words';

const MAX_HEADER_LENGTH = 80;
const CONTACT_WORD_SET = createWordSet(CONTACT_WORDS);
const RELATIVE_WORD_SET = createWordSet(RELATIVE_WORDS);

const HEADER_RULES = IMPORT_FIELDS.flatMap((field) => {
  const { phrases, modifiers = '' } = FIELD_VOCABULARIES[field];
  const optionalWords = createWordSet(`${FILLER_WORDS} ${modifiers}`);
  return phrases.split(',').map((phrase) => ({ field, requiredWords: splitWords(phrase), optionalWords }));
});

export interface HeaderMatch {
  field: ImportField;
  /** The phrase of the field's vocabulary that the header contains. */
  phrase: string;
  /** Lower is better among the headers of one field. */
  rank: number;
  /** True for "Contact phone", which is the patient's in some layouts and a relative's in others. */
  isContact: boolean;
}

function splitHeaderWords(header: string): string[] {
  if (header.length > MAX_HEADER_LENGTH) return [];
  const spacedHeader = header
    .replace(/whatsapp/i, 'whatsapp') // Keeps the next rule from splitting it.
    .replace(/(\p{Ll}{2}|\p{Lu}\p{Ll}(?=\p{Lu}\p{Ll}))(?=\p{Lu})/gu, '$1 ') // DateOfBirth
    .replace(/(\p{L})(\d)/gu, '$1 $2') // Phone1
    .replace(/\b([a-z])\.(?=[a-z]\b)/gi, '$1') // D.O.B.
    .replace(/(\d)\.(?=[ªº])/g, '$1') // 1.ª consulta
    .replace('#', ' number ');
  return splitWords(spacedHeader).filter((word) => !/^\d$/.test(word));
}

function matchWords(words: readonly string[], isContact: boolean): HeaderMatch | null {
  const rank = HEADER_RULES.findIndex(
    ({ requiredWords, optionalWords }) =>
      requiredWords.every((word) => words.includes(word)) &&
      words.every((word) => requiredWords.includes(word) || optionalWords.has(word)),
  );
  const rule = HEADER_RULES[rank];
  return rule ? { field: rule.field, phrase: rule.requiredWords.join(' '), rank, isContact } : null;
}

export function matchHeader(header: string): HeaderMatch | null {
  const words = splitHeaderWords(header);
  const otherWords = words.filter((word) => !CONTACT_WORD_SET.has(word));
  const plainMatch = matchWords(words, false);
  if (plainMatch || otherWords.length === words.length) return plainMatch;
  // A bare "Contact" or "Contact number" is a phone, and "Contact name" is a name.
  return matchWords([...otherWords, 'phone'], true) ?? matchWords(otherWords, true);
}

export function isRelativeHeader(header: string): boolean {
  return splitHeaderWords(header).some((word) => RELATIVE_WORD_SET.has(word));
}

/** In a two-row header, turns the "Phone" under a merged "Guardian" cell into "Guardian Phone". */
export function qualifyRelativeHeaders(headers: readonly string[], cellsAbove: readonly string[]): string[] {
  // A title or a "label, value" line starts in the first column and has no cell such as "Patient".
  const isGroupRow =
    cellsAbove[0] === '' || cellsAbove.some((text) => matchHeader(text)?.field === 'fullName');
  if (!isGroupRow) return [...headers];
  let groupLabel = '';
  return headers.map((header, columnIndex) => {
    groupLabel = cellsAbove[columnIndex] || groupLabel;
    return isRelativeHeader(groupLabel) ? `${groupLabel} ${header}` : header;
  });
}
