import type { IdentifierKind, IdentifierSpan, MaskingPatient } from '../maskingResult';
import type { Note } from '../text/Note';
import { tokenizeText, type Token } from '../text/tokenizeText';
import { GIVEN_NAMES } from '../wordLists/givenNames';
import { NAME_PARTICLES, RELATIVES, ROLES, TITLES } from '../wordLists/grammar';
import { isUsedAsName } from './isUsedAsName';
import { createSpan, extendRun, scanTokens } from './spans';

interface KnownName {
  kind: IdentifierKind;
  isGivenName: boolean;
}

const MAX_NAME_WORD_COUNT = 4;

function isNameWord(note: Note, token: Token): boolean {
  const word = token.folded;
  if (!note.isContentWord(token) || NAME_PARTICLES.has(word) || TITLES.has(word)) return false;
  return GIVEN_NAMES.has(word) || !(RELATIVES.has(word) || ROLES.has(word));
}

function findMentions(note: Note, namesByWord: Map<string, KnownName>): IdentifierSpan[] {
  return scanTokens(note.words, (word) => {
    const name = namesByWord.get(word.folded);
    if (!name) return null;
    const last = extendRun(word, MAX_NAME_WORD_COUNT, ({ next, folded }) =>
      next.isAdjacent && next.folded !== folded && namesByWord.get(next.folded)?.isGivenName === false
        ? next
        : null,
    );
    return last !== word || isUsedAsName(note, word, name.isGivenName)
      ? createSpan(word, last, name.kind)
      : null;
  });
}

/** The field is free text, such as "Ann Lee (sister), evenings only, 555-0100". */
export function findEmergencyContact(note: Note, patient: MaskingPatient): IdentifierSpan[] {
  const words = tokenizeText(patient.emergencyContact ?? '').filter(
    (token) =>
      isNameWord(note, token) &&
      (token.isCapitalized || note.isUncommonWord(token) || GIVEN_NAMES.has(token.folded)),
  );
  const toEntry = (word: Token, index: number): [string, KnownName] => [
    word.folded,
    { kind: 'person', isGivenName: index === 0 || word.previous !== words[index - 1] || !word.isAdjacent },
  ];
  return findMentions(note, new Map(words.map(toEntry)));
}

/** Finds further mentions of the names in `spans`, which are ordered and do not overlap. */
export function findRepeatedNames(note: Note, spans: readonly IdentifierSpan[]): IdentifierSpan[] {
  const namesByWord = new Map<string, KnownName>();
  let spanIndex = 0;
  for (const word of note.words) {
    while ((spans[spanIndex]?.end ?? Infinity) <= word.start) spanIndex++;
    const span = spans[spanIndex];
    if (!span || word.start < span.start || !isNameWord(note, word)) continue;
    const isPerson = span.kind === 'person';
    const isPlaceOrOrganization = span.kind === 'place' || span.kind === 'organization';
    if (isPerson || (isPlaceOrOrganization && note.isUncommonWord(word))) {
      const isGivenName = isPerson && word.start === span.start && GIVEN_NAMES.has(word.folded);
      if (!namesByWord.has(word.folded)) namesByWord.set(word.folded, { kind: span.kind, isGivenName });
    }
  }
  return findMentions(note, namesByWord);
}
