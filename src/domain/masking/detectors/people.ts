import type { IdentifierSpan } from '../maskingResult';
import type { Note } from '../text/Note';
import {
  getNextWord,
  hasNameCasing,
  isPossessiveSuffix,
  listFollowingTokens,
  type Token,
} from '../text/tokenize';
import { WordList } from '../text/WordList';
import { GIVEN_NAMES } from '../wordLists/givenNames';
import { MONTHS, NAME_PARTICLES, RELATIVES, ROLES, TITLES } from '../wordLists/grammar';
import { SURNAMES } from '../wordLists/surnames';
import {
  followsAmbiguousTitle,
  followsClinicalIntroducer,
  followsDeterminer,
  followsRelativeOrRole,
  followsTitle,
  isClinicalUse,
  isPersonObject,
  isPersonSubject,
  isUsedAsName,
} from './nameContext';
import { createSpan, extendRun, scanTokens } from './spans';

const MAX_NAME_WORD_COUNT = 5;
const MIN_UNCUED_NAME_LENGTH = 3;
const MIN_UNKNOWN_NAME_LENGTH = 4;
const CONJUNCTIONS = new WordList('and e y');
const NICKNAME_PREFIXES = new WordList('big little lil');
const PORTUGUESE_ARTICLES = new WordList('o a do da ao');

function isRelationWord(word: string): boolean {
  return TITLES.has(word) || RELATIVES.has(word) || ROLES.has(word);
}

function isListedPersonName(token: Token): boolean {
  return GIVEN_NAMES.has(token.folded) || SURNAMES.has(token.folded);
}

/** Matches "Ann, her sister" and "Ann (sister)". */
function precedesRelation(token: Token): boolean {
  const { next } = token;
  return /[,(]/.test(next.separator) && (isRelationWord(next.folded) || isRelationWord(getNextWord(next)));
}

function isTitledName(note: Note, token: Token): boolean {
  if (!followsTitle(token) || !note.isContentWord(token)) return false;
  if (token.isCapitalized || note.isUncommonWord(token) || isListedPersonName(token)) return true;
  return note.getWordClass(token) === 'eponym';
}

/** Matches a word such as "frank" or "Beck", which needs evidence to be a name. */
function isAmbiguousName(note: Note, token: Token): boolean {
  const isGivenName = GIVEN_NAMES.has(token.folded);
  const isIntroduced = followsRelativeOrRole(token) || followsAmbiguousTitle(token);
  if (hasNameCasing(token)) {
    if (isIntroduced) return token.isAdjacent || isListedPersonName(token);
    if (MONTHS.has(token.folded)) return isPersonObject(token);
    if (note.getWordClass(token) === 'eponym')
      return (
        isPersonObject(token) ||
        (isGivenName && isPersonSubject(note, token) && !isPossessiveSuffix(token.next))
      );
    if (followsDeterminer(note, token)) return false;
    return (
      (isGivenName && note.getWordClass(token) !== 'allowed') ||
      (isListedPersonName(token) && (isPersonObject(token) || isPersonSubject(note, token)))
    );
  }
  if (!isGivenName || !isUsedAsName(note, token, true)) return false;
  const hasSurname =
    token.next.isAdjacent && note.isUncommonWord(token.next) && SURNAMES.has(token.next.folded);
  return (
    isIntroduced ||
    hasSurname ||
    precedesRelation(token) ||
    (!MONTHS.has(token.folded) && (isPersonSubject(note, token) || isPersonObject(token)))
  );
}

/** Matches a word that no list holds. */
function isUnknownName(note: Note, token: Token): boolean {
  if (token.folded.length < MIN_UNCUED_NAME_LENGTH) return token.isCapitalized && !token.isSentenceStart;
  if (hasNameCasing(token)) return true;
  // An acronym in a typed note.
  if (token.isUpperCase && note.isCased) return false;
  if (followsRelativeOrRole(token) || followsAmbiguousTitle(token) || precedesRelation(token)) return true;
  if (followsDeterminer(note, token)) return false;
  // The Portuguese and Spanish vocabularies are small, so there an unknown word needs more evidence.
  if (token.isCapitalized)
    return note.language === 'en' || isPersonSubject(note, token) || isInNameList(note, token);
  if (note.isCased || token.folded.length < MIN_UNKNOWN_NAME_LENGTH) return false;
  const hasArticle = note.language === 'pt' && PORTUGUESE_ARTICLES.has(token.previous.folded);
  return isPersonSubject(note, token) || isPersonObject(token) || isInNameList(note, token) || hasArticle;
}

/** Matches both names in "Ann and Tove", and the first in "Tove Smith". */
function isInNameList(note: Note, token: Token): boolean {
  const isName = (other: Token): boolean => note.getWordClass(other) === 'name';
  return (
    (token.next.isAdjacent && isName(token.next) && SURNAMES.has(token.next.folded)) ||
    (CONJUNCTIONS.has(getNextWord(token)) && isName(token.next.next)) ||
    (CONJUNCTIONS.has(token.previous.folded) && isName(token.previous.previous))
  );
}

function isNameStart(note: Note, token: Token): boolean {
  if (isTitledName(note, token)) return !TITLES.has(token.folded);
  const wordClass = note.getWordClass(token);
  if (wordClass === 'function' || TITLES.has(token.folded)) return false;
  const isIntroduced = followsRelativeOrRole(token);
  // "Nora" and "Nina" also mean "daughter-in-law" and "girl".
  const isRelation = isRelationWord(token.folded) && (note.language !== 'en' || wordClass !== 'name');
  if (isRelation && !(GIVEN_NAMES.has(token.folded) && (isIntroduced || hasNameCasing(token)))) return false;
  switch (wordClass) {
    case 'name':
      if (isIntroduced || isPersonObject(token)) return true;
      if (followsClinicalIntroducer(token)) return false;
      if (token.isUpperCase && note.isCased && token.folded.length < MIN_UNKNOWN_NAME_LENGTH) return false;
      if (GIVEN_NAMES.has(token.folded))
        return token.isCapitalized || token.folded.length >= MIN_UNCUED_NAME_LENGTH;
      return !isClinicalUse(token) && (token.isCapitalized || !followsDeterminer(note, token));
    case 'unknown':
      return (isIntroduced || !isClinicalUse(token)) && isUnknownName(note, token);
    case 'allowed':
      return GIVEN_NAMES.has(token.folded) && !token.isUpperCase && isAmbiguousName(note, token);
    default:
      return (isIntroduced || !isClinicalUse(token)) && isAmbiguousName(note, token);
  }
}

function isNameContinuation(note: Note, token: Token): boolean {
  const wordClass = note.getWordClass(token);
  if (wordClass === 'function' || wordClass === 'allowed' || wordClass === null) return false;
  if (token.isCapitalized) return !isRelationWord(token.folded) || isListedPersonName(token);
  if (token.previous.isCapitalized) return false;
  if (wordClass === 'unknown') return note.language === 'en' || token.separator === '-';
  return (
    wordClass !== 'ordinary' ||
    (note.language === 'en' && SURNAMES.has(token.folded) && isPersonSubject(note, token))
  );
}

function isInitial(token: Token): boolean {
  const { next } = token;
  return (
    token.text.length === 1 &&
    token.type === 'word' &&
    (token.isUpperCase ? /^[.'’]/ : /^['’]/).test(next.separator)
  );
}

/** Returns the next word of a name, across particles and initials. "Ann and Tove" is two names. */
function findNextNameWord(note: Note, token: Token): Token | null {
  for (const next of listFollowingTokens(token, 3)) {
    const isParticle = NAME_PARTICLES.has(next.folded) && !CONJUNCTIONS.has(next.folded);
    if (isParticle || isInitial(next)) continue;
    const isSurname = next === token.next || SURNAMES.has(next.folded) || next.isCapitalized;
    return isSurname && isNameContinuation(note, next) ? next : null;
  }
  return null;
}

function includeNamePrefixes(first: Token): Token {
  return extendRun(first, 2, ({ isAdjacent, previous, separator }) => {
    const isPrefix =
      (isInitial(previous) && previous.folded !== 'd') ||
      NICKNAME_PREFIXES.has(previous.folded) ||
      (separator === '-' && NAME_PARTICLES.has(previous.folded));
    return isAdjacent && isPrefix ? previous : null;
  });
}

export function findPeople(note: Note): IdentifierSpan[] {
  return scanTokens(note.words, (word) => {
    if (!isNameStart(note, word)) return null;
    const last = extendRun(word, MAX_NAME_WORD_COUNT, (current) => findNextNameWord(note, current));
    return createSpan(includeNamePrefixes(word), last, 'person');
  });
}
