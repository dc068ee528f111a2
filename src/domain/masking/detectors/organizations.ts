import type { IdentifierSpan } from '../maskingResult';
import type { Note } from '../text/Note';
import {
  followsPhrase,
  getNextWord,
  getPreviousWord,
  hasNameCasing,
  isPossessiveSuffix,
  listFollowingTokens,
  matchPhrase,
  type Token,
} from '../text/tokenize';
import { WordList } from '../text/WordList';
import { GIVEN_NAMES } from '../wordLists/givenNames';
import { MONTHS, NAME_CONNECTORS, UNITS } from '../wordLists/grammar';
import {
  EMPLOYER_CUES,
  GENERIC_WORDS,
  LARGE_EMPLOYERS,
  ORGANIZATION_PREFIXES,
  ORGANIZATION_SUFFIXES,
} from '../wordLists/organizationWords';
import { THERAPY_WORDS } from '../wordLists/therapyWords';
import { TOWNS } from '../wordLists/towns';
import { isClinicalUse, isNameMaterial, isRelationWord } from './nameContext';
import { createSpan, extendRun, scanTokens } from './spans';

const MAX_NAME_WORD_COUNT = 6;
const MAX_UNCASED_WORD_COUNT = 3;

const LOCATION_PREPOSITIONS = new WordList('at from for to na no en da do pela del la');
const NAME_PREPOSITIONS = new WordList('at from for to in with left quit joined na no em en de da do pela');
const SAINTS = new WordList('st saint san santa santo sao');

function startsInUpperCase(token: Token): boolean {
  return token.isCapitalized || (token.isUpperCase && token.text.length > 1);
}

function isOrganizationWord({ folded }: Token): boolean {
  return ORGANIZATION_PREFIXES.has(folded) || ORGANIZATION_SUFFIXES.has(folded);
}

/** True for a word that can tell one organization from another. */
function isDistinctive(note: Note, token: Token): boolean {
  const word = token.folded;
  return (
    note.isContentWord(token) &&
    note.getWordClass(token) !== 'allowed' &&
    !isOrganizationWord(token) &&
    !isRelationWord(word) &&
    ![GENERIC_WORDS, MONTHS, UNITS].some((list) => list.has(word))
  );
}

/** Returns the next capitalized word of a name, across "&", "of" and a possessive. */
function findNextCapitalizedWord(note: Note, token: Token): Token | null {
  const { next } = token;
  if (isPossessiveSuffix(next) || (next.separator.trim() === '&' && next.type === 'word')) return next;
  for (const following of listFollowingTokens(token, 3)) {
    // In "Ana Lima do Colégio Sol", the name of the school starts after the connector.
    if (following !== next && ORGANIZATION_PREFIXES.has(following.folded) && !isOrganizationWord(token))
      break;
    if (startsInUpperCase(following) && note.isContentWord(following) && !MONTHS.has(following.folded))
      return following;
    if (!NAME_CONNECTORS.has(following.folded)) break;
  }
  return null;
}

/** Matches "from Bluebird Care": ordinary words that are capitalized although they name nothing clinical. */
function isProperNounAfterPreposition(note: Note, tokens: Token[]): boolean {
  const [first] = tokens;
  if (!first?.isCapitalized || !NAME_PREPOSITIONS.has(getPreviousWord(first))) return false;
  return (
    !hasNameCasing(first.previous.previous) &&
    !THERAPY_WORDS.has(getPreviousWord(first.previous)) &&
    note.getWordClass(first) === 'ordinary' &&
    isDistinctive(note, first) &&
    !GIVEN_NAMES.has(first.folded) &&
    !TOWNS.has(tokens.map(({ folded }) => folded).join('_')) &&
    !tokens.some((token) => THERAPY_WORDS.has(token.folded) || note.getWordClass(token) === 'allowed')
  );
}

/** Matches capitalized words that hold a word such as "School", or that follow "works at". */
function matchCapitalizedName(note: Note, first: Token): IdentifierSpan | null {
  if (!note.isCased || !startsInUpperCase(first) || !note.isContentWord(first)) return null;
  if (
    first.isSentenceStart &&
    !note.isUncommonWord(first) &&
    !isOrganizationWord(first) &&
    !SAINTS.has(first.folded)
  )
    return null;
  if (isRelationWord(first.folded)) return null;

  const tokens = [first];
  const last = extendRun(first, MAX_NAME_WORD_COUNT, (current) => {
    const next = findNextCapitalizedWord(note, current);
    if (next) tokens.push(next);
    return next;
  });
  const hasEmployerCue = followsPhrase(first, EMPLOYER_CUES);
  const hasPrefix = ORGANIZATION_PREFIXES.has(getPreviousWord(first));
  const isAcronym = first.isUpperCase && first === last;
  if (
    !tokens.some((token) => isDistinctive(note, token)) &&
    !(tokens.length > 2 && tokens.some(isOrganizationWord))
  )
    return null;
  const isGivenName = GIVEN_NAMES.has(first.folded);
  const isOrganization =
    hasEmployerCue ||
    hasPrefix ||
    (first !== last &&
      (tokens.some(isOrganizationWord) ||
        (tokens.some((token) => token !== first && token.separator.includes('&')) &&
          !isGivenName &&
          !GIVEN_NAMES.has(last.folded)))) ||
    (first !== last && (first.folded === 'st' || first.folded === 'saint')) ||
    isProperNounAfterPreposition(note, tokens) ||
    (getPreviousWord(first) === 'at' && !isGivenName && (!isAcronym || note.isUncommonWord(first))) ||
    (ORGANIZATION_SUFFIXES.has(getNextWord(last)) &&
      hasNameCasing(first) &&
      !isGivenName &&
      !isPossessiveSuffix(last));
  return isOrganization && !isClinicalUse(last) ? createSpan(first, last, 'organization') : null;
}

function includeSuffixes(last: Token): Token {
  return extendRun(last, MAX_UNCASED_WORD_COUNT, ({ next }) =>
    next.isAdjacent && (ORGANIZATION_SUFFIXES.has(next.folded) || isPossessiveSuffix(next)) ? next : null,
  );
}

/** Without capitals, a name runs through unusual words and up to a nearby word such as "logistics". */
function findUncasedNameEnd(note: Note, first: Token): Token {
  const following = listFollowingTokens(first, MAX_UNCASED_WORD_COUNT);
  const stopIndex = following.findIndex((token) => !note.isContentWord(token) && token.folded !== 'and');
  const suffix = following
    .slice(0, stopIndex === -1 ? undefined : stopIndex)
    .find(({ folded }) => ORGANIZATION_SUFFIXES.has(folded));
  const last = extendRun(suffix ?? first, MAX_UNCASED_WORD_COUNT, (current) => {
    const { next } = current;
    const word =
      (NAME_CONNECTORS.has(next.folded) || next.folded === 'and') && next.isAdjacent ? next.next : next;
    const needsWord = SAINTS.has(current.folded);
    return word.isAdjacent &&
      note.isContentWord(word) &&
      (needsWord || (!suffix && isNameMaterial(note, word)))
      ? word
      : null;
  });
  return includeSuffixes(last);
}

/** Matches "works at harlow logistics", "colégio santa rita" and "st brendan's". */
function matchIntroducedName(note: Note, first: Token): IdentifierSpan | null {
  if (note.isCased && !note.isUncommonWord(first)) return null;
  if (first.isCapitalized || !(isDistinctive(note, first) || SAINTS.has(first.folded))) return null;
  const isUnusual = isNameMaterial(note, first);
  const hasConnector = NAME_CONNECTORS.has(getPreviousWord(first));
  const prefix = extendRun(first, 3, ({ isAdjacent, previous }) =>
    isAdjacent && (NAME_CONNECTORS.has(previous.folded) || GENERIC_WORDS.has(previous.folded))
      ? previous
      : null,
  ).previous;
  // "escola da Ana" is Ana's school.
  const isOwner = hasConnector && GIVEN_NAMES.has(first.folded);
  const hasArticle =
    /^(?:l[aeo]s|el)$/.test(prefix.next.folded) || (prefix.next.folded === 'la' && isUnusual);
  if (
    ORGANIZATION_PREFIXES.has(prefix.folded) &&
    prefix.next.isAdjacent &&
    ((isUnusual && !isOwner) || hasArticle)
  ) {
    return createSpan(prefix, findUncasedNameEnd(note, first), 'organization');
  }
  const isSaintName =
    /^(?:st|saint)$/.test(getPreviousWord(first)) && first.previous.separator !== '' && isUnusual;
  if (isSaintName) return createSpan(first.previous, findUncasedNameEnd(note, first), 'organization');
  const followsAt = getPreviousWord(first) === 'at';
  const hasEmployerCue = followsPhrase(first, EMPLOYER_CUES)
    ? isUnusual || followsAt
    : followsAt && note.isUncommonWord(first) && !GIVEN_NAMES.has(first.folded);
  return hasEmployerCue ? createSpan(first, findUncasedNameEnd(note, first), 'organization') : null;
}

/** Matches "oakfield primary" and "at green valley high school". */
function matchNameBeforeSuffix(note: Note, suffix: Token): IdentifierSpan | null {
  if (!ORGANIZATION_SUFFIXES.has(suffix.folded) || suffix.isCapitalized) return null;
  const first = extendRun(suffix, MAX_UNCASED_WORD_COUNT, ({ isAdjacent, previous }) =>
    isAdjacent && note.isContentWord(previous) && !note.isUncommonWord(previous.next) ? previous : null,
  );
  if (first === suffix || first.isCapitalized || !isDistinctive(note, first)) return null;
  const hasPreposition = LOCATION_PREPOSITIONS.has(getPreviousWord(first));
  const isName = note.isUncommonWord(first)
    ? hasPreposition || (first.next === suffix && !GIVEN_NAMES.has(first.folded))
    : !note.isCased && getPreviousWord(first) === 'at';
  return isName ? createSpan(first, includeSuffixes(suffix), 'organization') : null;
}

function matchLargeEmployer(word: Token): IdentifierSpan | null {
  const last =
    LOCATION_PREPOSITIONS.has(getPreviousWord(word)) || hasNameCasing(word)
      ? matchPhrase(word, LARGE_EMPLOYERS)
      : null;
  return last && createSpan(word, last, 'organization');
}

/** Finds employers, schools, clinics and churches. */
export function findOrganizations(note: Note): IdentifierSpan[] {
  return scanTokens(
    note.words,
    (word) =>
      matchCapitalizedName(note, word) ??
      matchIntroducedName(note, word) ??
      matchNameBeforeSuffix(note, word) ??
      matchLargeEmployer(word),
  );
}
