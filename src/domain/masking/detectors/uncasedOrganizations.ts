import type { IdentifierSpan } from '../maskingResult';
import type { Note } from '../text/Note';
import {
  getPreviousWord,
  hasNameCasing,
  isPossessiveSuffix,
  listFollowingTokens,
  matchPhrase,
  type Token,
} from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import { GIVEN_NAMES } from '../wordLists/givenNames';
import { NAME_CONNECTORS } from '../wordLists/grammar';
import {
  ENGLISH_SAINTS,
  GENERIC_WORDS,
  LARGE_EMPLOYERS,
  ORGANIZATION_PREFIXES,
  ORGANIZATION_SUFFIXES,
  SAINTS,
} from '../wordLists/organizationWords';
import { TOWNS } from '../wordLists/towns';
import { isEponymousUse } from './clinicalContext';
import { isNameMaterial, isPersonSubject } from './nameContext';
import { followsEmployerCue, isDistinctive } from './organizationContext';
import { createSpan, extendRun, scanTokens } from './spans';

const MAX_WORD_COUNT = 3;
const LOCATION_PREPOSITIONS = new WordList('at from for to na no en da do pela del la');
const MEMBERSHIP_VERBS = new WordList('attends attended attending joined joining left leaving quit');
const SPANISH_ARTICLES = new WordList('el la los las les');

function includeSuffixes(last: Token): Token {
  return extendRun(last, MAX_WORD_COUNT, ({ next }) =>
    next.isAdjacent && (ORGANIZATION_SUFFIXES.has(next.folded) || isPossessiveSuffix(next)) ? next : null,
  );
}

function findNearbySuffix(note: Note, first: Token): Token | null {
  for (const token of listFollowingTokens(first, MAX_WORD_COUNT)) {
    if (ORGANIZATION_SUFFIXES.has(token.folded)) return token;
    if (!note.isContentWord(token) && token.folded !== 'and') break;
  }
  return null;
}

function findNextNameWord(note: Note, token: Token): Token | null {
  const { next } = token;
  const word = next.isAdjacent && NAME_CONNECTORS.has(next.folded) ? next.next : next;
  if (!word.isAdjacent || !note.isContentWord(word)) return null;
  return SAINTS.has(token.folded) || isNameMaterial(note, word) ? word : null;
}

/** Without capitals, a name runs to a nearby word such as "logistics", or else through unusual words. */
function findNameEnd(note: Note, first: Token): Token {
  return includeSuffixes(
    findNearbySuffix(note, first) ??
      extendRun(first, MAX_WORD_COUNT, (current) => findNextNameWord(note, current)),
  );
}

/** Returns the "colégio" of "colégio santa rita" or "escola estadual do ipê". */
function findPrefix(note: Note, first: Token): Token | null {
  const afterPrefix = extendRun(first, MAX_WORD_COUNT, ({ isAdjacent, previous }) =>
    isAdjacent && (NAME_CONNECTORS.has(previous.folded) || GENERIC_WORDS.has(previous.folded))
      ? previous
      : null,
  );
  if (!ORGANIZATION_PREFIXES.has(getPreviousWord(afterPrefix))) return null;
  // "escola da Ana" is Ana's school, while "colegio la esperanza" is a name.
  const isOwner = NAME_CONNECTORS.has(getPreviousWord(first)) && GIVEN_NAMES.has(first.folded);
  const hasArticle = SPANISH_ARTICLES.has(afterPrefix.folded) && !isPersonSubject(note, first);
  // In "motorista da viação cometa", the cue shows that an ordinary word is the name.
  const isEmployer =
    afterPrefix === first && followsEmployerCue(first.previous) && !isPersonSubject(note, first.previous);
  return hasArticle || isEmployer || (isNameMaterial(note, first) && !isOwner) ? afterPrefix.previous : null;
}

function isEmployerPosition(note: Note, first: Token): boolean {
  const followsAt = getPreviousWord(first) === 'at';
  if (followsEmployerCue(first)) return followsAt || isNameMaterial(note, first);
  if (!followsAt) return false;
  if (isNameMaterial(note, first) && first.next.isAdjacent && isNameMaterial(note, first.next)) return true;
  return (
    !GIVEN_NAMES.has(first.folded) &&
    (note.isUncommonWord(first) || TOWNS.has(first.folded)) &&
    !isPersonSubject(note, first)
  );
}

/** Matches "works at harlow logistics", "colégio santa rita" and "st brendan's". */
function matchIntroducedName(note: Note, first: Token): IdentifierSpan | null {
  if (!first.isAdjacent || first.isCapitalized || (note.isCased && !note.isUncommonWord(first))) return null;
  // The "st" of "1st" has no separator.
  const followsSaint = ENGLISH_SAINTS.has(first.previous.folded) && first.previous.separator !== '';
  const saint = followsSaint && isNameMaterial(note, first) ? first.previous : null;
  const start = findPrefix(note, first) ?? saint ?? (isEmployerPosition(note, first) ? first : null);
  if (!start || !(isDistinctive(note, first) || SAINTS.has(first.folded))) return null;
  return createSpan(start, findNameEnd(note, first), 'organization');
}

/** Matches "oakfield primary" and "at green valley high school". */
function matchNameBeforeSuffix(note: Note, suffix: Token): IdentifierSpan | null {
  if (!ORGANIZATION_SUFFIXES.has(suffix.folded) || suffix.isCapitalized) return null;
  const first = extendRun(suffix, MAX_WORD_COUNT, (current) =>
    current.isAdjacent && note.isContentWord(current.previous) && !note.isUncommonWord(current)
      ? current.previous
      : null,
  );
  if (first === suffix || first.isCapitalized || !isDistinctive(note, first)) return null;
  const isName = note.isUncommonWord(first)
    ? LOCATION_PREPOSITIONS.has(getPreviousWord(first)) ||
      (first.next === suffix && !GIVEN_NAMES.has(first.folded))
    : !note.isCased && getPreviousWord(first) === 'at';
  return isName ? createSpan(first, includeSuffixes(suffix), 'organization') : null;
}

/** Matches "attends grace baptist church", but not "left the local church". */
function matchNameAfterMembershipVerb(note: Note, first: Token): IdentifierSpan | null {
  if (note.isCased || !MEMBERSHIP_VERBS.has(getPreviousWord(first)) || !isDistinctive(note, first))
    return null;
  const suffix = findNearbySuffix(note, first);
  const hasName = [first, first.next].some(
    (word) => isNameMaterial(note, word) || GIVEN_NAMES.has(word.folded),
  );
  return suffix && hasName ? createSpan(first, includeSuffixes(suffix), 'organization') : null;
}

function matchLargeEmployer(note: Note, first: Token): IdentifierSpan | null {
  if (!LOCATION_PREPOSITIONS.has(getPreviousWord(first)) && !hasNameCasing(first)) return null;
  const last = matchPhrase(first, LARGE_EMPLOYERS);
  return last && !isEponymousUse(note, first) ? createSpan(first, last, 'organization') : null;
}

/** Finds employers, schools, clinics and churches without relying on capitals. */
export function findUncasedOrganizations(note: Note): IdentifierSpan[] {
  return scanTokens(
    note.words,
    (word) =>
      matchLargeEmployer(note, word) ??
      matchIntroducedName(note, word) ??
      matchNameAfterMembershipVerb(note, word) ??
      matchNameBeforeSuffix(note, word),
  );
}
