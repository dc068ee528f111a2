import type { IdentifierSpan, MaskingPatient } from '../maskingResult';
import { canBeOrdinaryWord } from '../text/classifyWord';
import type { Note } from '../text/Note';
import { findPatternRanges } from '../text/ranges';
import {
  hasNameCasing,
  listFoldedWords,
  listFollowingTokens,
  tokenizeText,
  type Token,
} from '../text/tokenizeText';
import { GIVEN_NAMES } from '../wordLists/givenNames';
import { NAME_PARTICLES, NAME_SUFFIXES, RELATIVES, TITLES } from '../wordLists/grammar';
import { isUsedAsName } from './isUsedAsName';
import { followsRelative, followsRelativeOrRole, followsTitle } from './nameContext';
import { createSpan, extendRun, scanTokens } from './spans';

interface PatientName {
  /** Every word that identifies the patient, and the joined form of "O'Brien" or "Mary-Jane". */
  parts: Set<string>;
  /** The first word of the full name and the words of the preferred name. */
  givenNames: Set<string>;
  /** Particles, initials and suffixes, which count only beside a part. */
  fillers: Set<string>;
  initials: Set<string>;
  contactWords: Set<string>;
}

const MAX_NAME_TOKEN_COUNT = 12;
const MAX_FILLER_COUNT = 2;
const MIN_SHORT_FORM_LENGTH = 3;
const MIN_MISSPELLED_LENGTH = 6;
// Han, kana, Hangul and Thai, where no space separates a name from the next word.
const UNSPACED_SCRIPT_RUN = /[\u0E00-\u0E7F\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]+/g;

function parsePatientName({ fullName, preferredName, emergencyContact }: MaskingPatient): PatientName {
  const listWords = (name: string): string[] =>
    tokenizeText(name).flatMap((token) => (token.type === 'word' ? token.folded : []));
  const fullNameWords = listWords(fullName).filter((word) => !TITLES.has(word));
  const preferredWords = listWords(preferredName ?? '').filter((word) => !TITLES.has(word));
  const isFiller = (word: string, index: number, words: string[]): boolean =>
    words.length > 1 &&
    (word.length === 1 ||
      NAME_SUFFIXES.has(word) ||
      (NAME_PARTICLES.has(word) && index > 0 && index < words.length - 1));
  const [fullNameParts = [], preferredParts = []] = [fullNameWords, preferredWords].map((words) =>
    words.filter((word, index) => !isFiller(word, index, words)),
  );
  const joinedForms = `${fullName} ${preferredName ?? ''}`
    .split(/\s+/)
    .map(listWords)
    .flatMap((words) => (words.length > 1 ? words.join('') : []));
  const letters = fullNameParts.map((part) => part.charAt(0));
  return {
    parts: new Set([...fullNameParts, ...preferredParts, ...joinedForms, fullNameWords.join('')]),
    givenNames: new Set([...fullNameParts.slice(0, 1), ...preferredParts]),
    fillers: new Set([...fullNameWords.filter(isFiller), ...preferredWords.filter(isFiller), ...letters]),
    initials: new Set(letters.length < 2 ? [] : [letters.join(''), `${letters[0]}${letters.at(-1)}`]),
    contactWords: new Set(listFoldedWords(emergencyContact ?? '')),
  };
}

function differsByOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1) ||
    (isTransposed && first.slice(index + 2) === second.slice(index + 2))
  );
}

/** Matches "Anas", "Margret", "Xime" and initials. A listed name is left out: it can be another person's. */
function isNameVariant(note: Note, token: Token, name: PatientName): boolean {
  const word = token.folded;
  if (word.endsWith('s') && name.parts.has(word.slice(0, -1))) {
    return note.isContentWord(token) && !canBeOrdinaryWord(word, note.language);
  }
  if (note.getWordClass(token) !== 'unknown' || followsRelativeOrRole(token) || name.contactWords.has(word)) {
    return false;
  }
  if (token.isUpperCase && name.initials.has(word)) return true;
  return (
    (word.length >= MIN_SHORT_FORM_LENGTH && [...name.givenNames].some((part) => part.startsWith(word))) ||
    [...name.parts].some((part) => part.length >= MIN_MISSPELLED_LENGTH && differsByOneEdit(word, part))
  );
}

function isNameWord(note: Note, token: Token, name: PatientName): boolean {
  return token.type === 'word' && (name.parts.has(token.folded) || isNameVariant(note, token, name));
}

/** Returns the next part after `token`, across fillers such as "da" or a middle initial. */
function findNextPart(note: Note, token: Token, name: PatientName): Token | null {
  for (const next of listFollowingTokens(token, MAX_FILLER_COUNT + 1)) {
    // In "Will will try", the repeated word is a verb.
    if (isNameWord(note, next, name)) return next.folded === token.folded ? null : next;
    if (!name.fillers.has(next.folded) || next.folded === 's') break;
  }
  return null;
}

/** Includes the "O" of "O'Brien" and the "van der" of "van der Merwe", but no preposition. */
function includeLeadingFillers(note: Note, first: Token, name: PatientName): Token {
  return extendRun(first, MAX_FILLER_COUNT, (current) => {
    const { previous } = current;
    if (!current.isAdjacent || !name.fillers.has(previous.folded)) return null;
    return note.isContentWord(previous) || /^['’.-]/.test(current.separator) ? previous : null;
  });
}

function isOtherGivenName(note: Note, token: Token, name: PatientName): boolean {
  if (!note.isContentWord(token) || isNameWord(note, token, name)) return false;
  if (TITLES.has(token.folded) || RELATIVES.has(token.folded)) return false;
  if (name.contactWords.has(token.folded)) return true;
  if (note.isUncommonWord(token)) {
    return GIVEN_NAMES.has(token.folded) || hasNameCasing(token) || followsRelative(token);
  }
  return GIVEN_NAMES.has(token.folded) && (hasNameCasing(token) || followsRelative(token));
}

/** Returns the first token of a relative's name that ends in the patient's surname at `surname`. */
function findRelativeStart(note: Note, surname: Token, name: PatientName): Token | null {
  if (!surname.isAdjacent) return null;
  if (followsTitle(surname)) return followsRelative(surname.previous) ? surname : null;
  const { previous } = surname;
  const givenName =
    NAME_PARTICLES.has(previous.folded) && name.fillers.has(previous.folded) && previous.isAdjacent
      ? previous.previous
      : previous;
  return isOtherGivenName(note, givenName, name) ? givenName : null;
}

function matchName(note: Note, token: Token, name: PatientName): IdentifierSpan | null {
  if (!isNameWord(note, token, name)) return null;
  const isGivenName = name.givenNames.has(token.folded);
  const first = includeLeadingFillers(note, token, name);
  const last = extendRun(token, MAX_NAME_TOKEN_COUNT, (current) => findNextPart(note, current, name));
  const relativeStart =
    isGivenName || !name.parts.has(token.folded) ? null : findRelativeStart(note, first, name);
  // Two parts in a row are a name, except in "do an exercise" for a patient called An Do.
  const isSequence =
    first !== last && [first, last].some((word) => note.isContentWord(word) || word.text !== word.folded);
  const isName = isSequence || isUsedAsName(note, token, isGivenName);
  if (relativeStart && (isName || !note.isCased)) {
    // In "told Ann Lee Maria", the given name after the surname is still the patient's.
    const relativeEnd = extendRun(token, MAX_NAME_TOKEN_COUNT, (current) => {
      const next = findNextPart(note, current, name);
      return next && !name.givenNames.has(next.folded) ? next : null;
    });
    return createSpan(relativeStart, relativeEnd, 'person');
  }
  return isName ? createSpan(first, last, 'patient') : null;
}

function findUnspacedNames(note: Note, { fullName, preferredName }: MaskingPatient): IdentifierSpan[] {
  const parts = `${fullName} ${preferredName ?? ''}`.match(UNSPACED_SCRIPT_RUN);
  if (!parts) return [];
  const alternatives = parts.flatMap((part) => [part.normalize('NFC'), part.normalize('NFD')]);
  const pattern = new RegExp(`(?:${alternatives.sort((a, b) => b.length - a.length).join('|')})+`, 'g');
  return findPatternRanges(note.text, pattern).map((range) => ({ ...range, kind: 'patient' }));
}

/** Returns 'patient' spans, and 'person' spans for relatives who share a surname. Spans can overlap. */
export function findPatientNames(note: Note, patient: MaskingPatient): IdentifierSpan[] {
  const name = parsePatientName(patient);
  return [
    ...scanTokens(note.words, (word) => matchName(note, word, name)),
    ...findUnspacedNames(note, patient),
  ];
}
