import type { IdentifierSpan } from '../maskingResult';
import type { Note } from '../text/Note';
import {
  getNextWord,
  getPreviousWord,
  hasNameCasing,
  isPossessiveSuffix,
  listFollowingTokens,
  type Token,
} from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import { GIVEN_NAMES } from '../wordLists/givenNames';
import { MONTHS, NAME_CONNECTORS } from '../wordLists/grammar';
import {
  ENGLISH_SAINTS,
  ORGANIZATION_PREFIXES,
  ORGANIZATION_SUFFIXES,
  SAINTS,
} from '../wordLists/organizationWords';
import { THERAPY_WORDS } from '../wordLists/therapyWords';
import { TOWNS } from '../wordLists/towns';
import { isClinicalUse } from './clinicalContext';
import { isRelationWord } from './nameContext';
import { followsEmployerCue, isDistinctive, isOrganizationWord } from './organizationContext';
import { createSpan, extendRun, scanTokens } from './spans';

interface CapitalizedRun {
  first: Token;
  last: Token;
  /** The capitalized words, without the connectors between them. */
  words: Token[];
}

const MAX_NAME_WORD_COUNT = 6;
const MAX_CONNECTOR_COUNT = 2;
const NAME_PREPOSITIONS = new WordList(`
  at from for to in with left quit joined na no em en de da do pela of`);

function isCapitalizedWord(note: Note, token: Token): boolean {
  // "São" also means "are".
  if (hasNameCasing(token) && SAINTS.has(token.folded)) return true;
  return (token.isCapitalized || token.isUpperCase) && note.isContentWord(token) && !MONTHS.has(token.folded);
}

/** Returns the next word of a name, across "&", "of" and a possessive. */
function findNextWord(note: Note, token: Token): Token | null {
  const { next } = token;
  if (isPossessiveSuffix(next) || (next.separator.trim() === '&' && next.type === 'word')) return next;
  const word = listFollowingTokens(token, MAX_CONNECTOR_COUNT + 1).find(
    ({ folded }) => !NAME_CONNECTORS.has(folded),
  );
  if (!word || !isCapitalizedWord(note, word)) return null;
  // In "Ana Lima do Colégio Sol", the name of the school starts after the connector.
  const startsAnotherName =
    word !== next && ORGANIZATION_PREFIXES.has(word.folded) && !isOrganizationWord(token);
  return startsAnotherName ? null : word;
}

function readRun(note: Note, first: Token): CapitalizedRun | null {
  if (!isCapitalizedWord(note, first) || isRelationWord(first.folded)) return null;
  const canStartSentence =
    note.isUncommonWord(first) || isOrganizationWord(first) || SAINTS.has(first.folded);
  if (first.isSentenceStart && !canStartSentence) return null;
  const words = [first];
  const last = extendRun(first, MAX_NAME_WORD_COUNT, (current) => {
    const word = findNextWord(note, current);
    if (word) words.push(word);
    return word;
  });
  return { first, last, words };
}

/** Matches "Oak School", "St. Anne's" and "Norwood & Pike", but not "Ann & Tom". */
function hasOrganizationForm({ first, last, words }: CapitalizedRun): boolean {
  if (first === last) return false;
  const hasAmpersand = words.slice(1).some(({ separator }) => separator.includes('&'));
  const isPartnership = hasAmpersand && !GIVEN_NAMES.has(first.folded) && !GIVEN_NAMES.has(last.folded);
  return isPartnership || ENGLISH_SAINTS.has(first.folded) || words.some(isOrganizationWord);
}

/** Matches "works at Target", "na escola Sol", "at Ochsner" and "the Fenwick warehouse". */
function hasOrganizationCue(note: Note, { first, last }: CapitalizedRun): boolean {
  if (followsEmployerCue(first) || ORGANIZATION_PREFIXES.has(getPreviousWord(first))) return true;
  // "at Sam's" is a home, and "at Sam's Diner" is a business.
  if (GIVEN_NAMES.has(first.folded))
    return getPreviousWord(first) === 'at' && first !== last && !isPossessiveSuffix(last);
  if (getPreviousWord(first) === 'at')
    return first.isCapitalized || first !== last || note.isUncommonWord(first);
  // An unknown acronym after "no" or "na" is a school or an employer, unless a score follows it.
  const isAcronym = first.isUpperCase && note.isUncommonWord(first) && first.next.type !== 'digits';
  if (isAcronym && note.language === 'pt' && /^n[ao]$/.test(getPreviousWord(first))) return true;
  return hasNameCasing(first) && !isPossessiveSuffix(last) && ORGANIZATION_SUFFIXES.has(getNextWord(last));
}

/** Matches "Reason for Referral:" and "Difficulty With Sleep". */
function isInHeading(note: Note, { first, last }: CapitalizedRun): boolean {
  const preposition = first.previous;
  const endsLine = last.next.type === 'boundary' || /[:\n]/.test(last.next.separator);
  const followsHeadingWord = preposition.previous.isCapitalized && !note.isUncommonWord(preposition.previous);
  return hasNameCasing(preposition) || (followsHeadingWord && endsLine);
}

/** Matches "from Bluebird Care": ordinary words that are capitalized although they name nothing clinical. */
function isProperNounAfterPreposition(note: Note, run: CapitalizedRun): boolean {
  const { first, words } = run;
  if (!first.isCapitalized || !NAME_PREPOSITIONS.has(getPreviousWord(first)) || isInHeading(note, run))
    return false;
  // As in "Escala de Desesperança" and "esquema de Abandono".
  const head = first.previous.previous;
  const continuesTerm =
    first.previous.isAdjacent &&
    ((hasNameCasing(head) && !note.isUncommonWord(head)) || THERAPY_WORDS.has(head.folded));
  const isClinical = words.some(
    (word) => THERAPY_WORDS.has(word.folded) || note.getWordClass(word) === 'allowed',
  );
  const isPersonOrTown =
    GIVEN_NAMES.has(first.folded) || TOWNS.has(words.map(({ folded }) => folded).join('_'));
  return (
    !continuesTerm &&
    !isClinical &&
    !isPersonOrTown &&
    note.getWordClass(first) === 'ordinary' &&
    isDistinctive(note, first)
  );
}

function isOrganization(note: Note, run: CapitalizedRun): boolean {
  const { words, last } = run;
  // "Family Health Center" names one organization although none of its words is distinctive.
  const isSpecific =
    words.some((word) => isDistinctive(note, word)) || (words.length > 2 && words.some(isOrganizationWord));
  if (!isSpecific || isClinicalUse(note, last)) return false;
  return hasOrganizationForm(run) || hasOrganizationCue(note, run) || isProperNounAfterPreposition(note, run);
}

/** Finds employers, schools, clinics and churches in typed notes. */
export function findCapitalizedOrganizations(note: Note): IdentifierSpan[] {
  if (!note.isCased) return [];
  return scanTokens(note.words, (word) => {
    const run = readRun(note, word);
    return run && isOrganization(note, run) ? createSpan(run.first, run.last, 'organization') : null;
  });
}
