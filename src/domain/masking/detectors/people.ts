import type { IdentifierSpan } from '../maskingResult';
import type { Note } from '../text/Note';
import { hasNameCasing, listFollowingTokens, type Token } from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import { GIVEN_NAMES } from '../wordLists/givenNames';
import { CONJUNCTIONS, NAME_PARTICLES, NAME_SUFFIXES } from '../wordLists/grammar';
import { SURNAMES } from '../wordLists/surnames';
import { TOWNS } from '../wordLists/towns';
import { isNameStart } from './isNameStart';
import { isClinicalUse } from './clinicalContext';
import {
  followsRelativeOrRole,
  followsTitle,
  isListedPersonName,
  isPersonSubject,
  isRelationWord,
} from './nameContext';
import { createSpan, extendRun, scanTokens } from './spans';

const MAX_NAME_WORD_COUNT = 5;
const MAX_PARTICLE_COUNT = 2;
const NICKNAME_PREFIXES = new WordList('big little lil wee');

function isNameContinuation(note: Note, token: Token): boolean {
  const wordClass = note.getWordClass(token);
  if (!note.isContentWord(token) || wordClass === 'allowed') return false;
  if (wordClass === 'eponym' && !token.isCapitalized && isClinicalUse(note, token)) return false;
  if (NAME_SUFFIXES.has(token.folded)) return note.language === 'en';
  if (token.isCapitalized) return !isRelationWord(token.folded) || isListedPersonName(token);
  if (token.previous.isCapitalized) return false;
  if (wordClass === 'unknown') return note.language === 'en' || token.separator === '-';
  if (wordClass !== 'ordinary') return true;
  return note.language === 'en' && SURNAMES.has(token.folded) && isPersonSubject(note, token);
}

/** Matches the "J" of "J. Smith" and the "O" of "O'Brien". */
function isInitial(token: Token): boolean {
  const followingPattern = token.isUpperCase ? /^[.'’]/ : /^['’]/;
  return token.type === 'word' && token.text.length === 1 && followingPattern.test(token.next.separator);
}

/** Returns the next word of a name, across particles and initials. "Ana e Rui" is two names. */
function findNextNameWord(note: Note, token: Token): Token | null {
  for (const next of listFollowingTokens(token, MAX_PARTICLE_COUNT + 1)) {
    if (isInitial(next) || (NAME_PARTICLES.has(next.folded) && !CONJUNCTIONS.has(next.folded))) continue;
    const canBeSurname = next === token.next || SURNAMES.has(next.folded) || next.isCapitalized;
    return canBeSurname && isNameContinuation(note, next) ? next : null;
  }
  return null;
}

function includeNamePrefixes(note: Note, first: Token): Token {
  return extendRun(first, MAX_PARTICLE_COUNT, ({ isAdjacent, previous, separator }) => {
    const isPrefix =
      isInitial(previous) ||
      NICKNAME_PREFIXES.has(previous.folded) ||
      (separator === '-' && NAME_PARTICLES.has(previous.folded)) ||
      (hasNameCasing(previous) &&
        note.getWordClass(previous) === 'ordinary' &&
        !isRelationWord(previous.folded));
    return isAdjacent && isPrefix ? previous : null;
  });
}

function matchName(note: Note, first: Token): IdentifierSpan | null {
  if (!isNameStart(note, first)) return null;
  const last = extendRun(first, MAX_NAME_WORD_COUNT, (current) => findNextNameWord(note, current));
  const isPerson = GIVEN_NAMES.has(first.folded) || followsTitle(first) || followsRelativeOrRole(first);
  if (!isPerson && last !== first && isClinicalUse(note, last)) return null;
  const isTown = !isPerson && first === last && TOWNS.has(first.folded) && !SURNAMES.has(first.folded);
  return createSpan(includeNamePrefixes(note, first), last, isTown ? 'place' : 'person');
}

/** Finds people, and the proper nouns that no other detector has a cue for. */
export function findPeople(note: Note): IdentifierSpan[] {
  return scanTokens(note.words, (word) => matchName(note, word));
}
