import { resemblesEnglishWord } from '../text/classifyWord';
import type { Note } from '../text/Note';
import {
  getNextWord,
  getPreviousWord,
  hasNameCasing,
  isPossessiveSuffix,
  type Token,
} from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import { GIVEN_NAMES } from '../wordLists/givenNames';
import { CONJUNCTIONS, MONTHS, TITLES } from '../wordLists/grammar';
import { SURNAMES } from '../wordLists/surnames';
import { THERAPY_WORDS } from '../wordLists/therapyWords';
import { isClinicalUse, isEponymousUse } from './clinicalContext';
import { isUsedAsName } from './isUsedAsName';
import {
  followsAmbiguousTitle,
  followsRelativeOrRole,
  followsTitle,
  isListedPersonName,
  isMonthUse,
  isPersonObject,
  isPersonSubject,
  isRelationWord,
} from './nameContext';

const MAX_ACRONYM_LENGTH = 3;
const MIN_LOWER_CASE_NAME_LENGTH = 3;
const MIN_CUED_UNKNOWN_LENGTH = 4;
const MIN_UNCUED_UNKNOWN_LENGTH = 5;
const MAX_ROMANCE_NAME_LENGTH = 10;
const PORTUGUESE_ARTICLES = new WordList('o a do da ao');
const REPORTING_VERBS = new WordList(
  'diz disse falou contou ligou mandou quer acha dice dijo conto llamo quiere',
);
// Spellings that Portuguese and Spanish use in names, but seldom in other words.
const FOREIGN_SPELLING = /[kw]|th|tx|[^aeiou]y|(?:son|ilton|[aei]lton|ivaldo|nildo|nilda|eide|ilene|nei)$/;
const NAME_ENDING =
  /(?:ton|[aei]ld[oa]|inh[oa]|ete|ene|ane|ele|m[ai]r|air|[^aeiou][iu]|ch[oa]|an|el|[^d]ez|iana|lia|[^e]iro|berto)$/;

/** Matches "Ann, her sister" and "Ann (sister)". */
function precedesRelation({ next }: Token): boolean {
  return /[,(]/.test(next.separator) && (isRelationWord(next.folded) || isRelationWord(getNextWord(next)));
}

function isIntroduced(token: Token): boolean {
  return followsRelativeOrRole(token) || followsAmbiguousTitle(token);
}

function actsAsPerson(note: Note, token: Token): boolean {
  return isPersonSubject(note, token) || isPersonObject(token);
}

function precedesSurname(note: Note, { next }: Token): boolean {
  return next.isAdjacent && note.isUncommonWord(next) && SURNAMES.has(next.folded);
}

/** Matches "Tove" in "Ann and Tove", "Tove and Ann" and "Tove Smith". */
function isBesideListedName(note: Note, token: Token): boolean {
  const isName = (other: Token): boolean => note.getWordClass(other) === 'name';
  return (
    precedesSurname(note, token) ||
    (CONJUNCTIONS.has(getNextWord(token)) && isName(token.next.next)) ||
    (CONJUNCTIONS.has(getPreviousWord(token)) && isName(token.previous.previous))
  );
}

function isTitledName(note: Note, token: Token): boolean {
  if (!followsTitle(token)) return false;
  const wordClass = note.getWordClass(token);
  return (
    token.isCapitalized || isListedPersonName(token) || (wordClass !== 'ordinary' && wordClass !== 'allowed')
  );
}

/** Decides for "Frank", "Beck" or "April" in the middle of a sentence. */
function isCapitalizedAmbiguousName(note: Note, token: Token): boolean {
  const isGivenName = GIVEN_NAMES.has(token.folded);
  const isApposition = /^[,)]/.test(token.next.separator);
  if (isIntroduced(token)) return token.isAdjacent || isApposition || isListedPersonName(token);
  if (note.followsDeterminer(token)) return false;
  if (token.separator === ' & ' && note.isUncommonWord(token.previous)) return isListedPersonName(token);
  if (MONTHS.has(token.folded) || note.getWordClass(token) === 'allowed')
    return isGivenName && actsAsPerson(note, token);
  if (note.getWordClass(token) === 'eponym') {
    return isPersonObject(token) || (isGivenName && isPersonSubject(note, token));
  }
  const isInTitle = token.previous.isCapitalized || (token.next.isAdjacent && token.next.isCapitalized);
  const canBeName = isListedPersonName(token) || !(isInTitle || THERAPY_WORDS.has(token.folded));
  return isGivenName || (canBeName && actsAsPerson(note, token));
}

function isAmbiguousName(note: Note, token: Token): boolean {
  if (isMonthUse(token) || (isClinicalUse(note, token) && !isIntroduced(token))) return false;
  // "Addison's" is a disease, unless it is "Addison's mother".
  if (note.getWordClass(token) === 'eponym' && isPossessiveSuffix(token.next) && !isIntroduced(token)) {
    return isRelationWord(getNextWord(token.next));
  }
  if (hasNameCasing(token)) return isCapitalizedAmbiguousName(note, token);
  if (!GIVEN_NAMES.has(token.folded) || !isUsedAsName(note, token, true)) return false;
  if (isIntroduced(token) || precedesRelation(token) || precedesSurname(note, token)) return true;
  return !MONTHS.has(token.folded) && note.getWordClass(token) !== 'allowed' && actsAsPerson(note, token);
}

function isListedName(note: Note, token: Token): boolean {
  if (isIntroduced(token) || isPersonObject(token)) return true;
  const isAcronym = token.isUpperCase && note.isCased && token.text.length <= MAX_ACRONYM_LENGTH;
  if (isAcronym || isEponymousUse(note, token)) return false;
  if (GIVEN_NAMES.has(token.folded))
    return token.isCapitalized || token.text.length >= MIN_LOWER_CASE_NAME_LENGTH;
  return !isClinicalUse(note, token) && (token.isCapitalized || !note.followsDeterminer(token));
}

/** The English vocabulary is large, so a word that it lacks is probably a name. */
function isUnknownEnglishName(note: Note, token: Token): boolean {
  const hasEvidence = actsAsPerson(note, token) || isBesideListedName(note, token);
  if (token.isCapitalized) return hasEvidence || !resemblesEnglishWord(token.folded);
  const isEligible = hasEvidence || (!note.isCased && token.text.length >= MIN_UNCUED_UNKNOWN_LENGTH);
  return isEligible && !resemblesEnglishWord(token.folded);
}

/** The Portuguese and Spanish vocabularies are small, so a word that they lack needs evidence. */
function isUnknownRomanceName(note: Note, token: Token): boolean {
  const word = token.folded;
  if (note.isCased && !token.isCapitalized) return false;
  if (
    FOREIGN_SPELLING.test(word) ||
    REPORTING_VERBS.has(getNextWord(token)) ||
    isBesideListedName(note, token)
  )
    return true;
  const hasArticle = note.language === 'pt' && PORTUGUESE_ARTICLES.has(getPreviousWord(token));
  // A common noun needs an article to be the subject.
  const startsClause = !token.isAdjacent || !(hasArticle || note.isContentWord(token.previous));
  if (word.length > MAX_ROMANCE_NAME_LENGTH) return false;
  if (startsClause && isPersonSubject(note, token)) return true;
  return NAME_ENDING.test(word) && (token.isCapitalized || hasArticle || actsAsPerson(note, token));
}

function isUnknownName(note: Note, token: Token): boolean {
  const isAcronym = token.isUpperCase && note.isCased;
  if (isAcronym || (isClinicalUse(note, token) && !isIntroduced(token))) return false;
  if (hasNameCasing(token)) return true;
  if (token.text.length >= MIN_LOWER_CASE_NAME_LENGTH && (isIntroduced(token) || precedesRelation(token)))
    return true;
  const minLength = token.isCapitalized ? MIN_LOWER_CASE_NAME_LENGTH : MIN_CUED_UNKNOWN_LENGTH;
  if (token.text.length < minLength || note.followsDeterminer(token)) return false;
  return note.language === 'en' ? isUnknownEnglishName(note, token) : isUnknownRomanceName(note, token);
}

/** "Nora" and "Nina" also mean "daughter-in-law" and "girl". */
function isUsedAsRelation(note: Note, token: Token): boolean {
  if (!isRelationWord(token.folded)) return false;
  const isEnglishName = note.language === 'en' && note.isUncommonWord(token);
  return !(GIVEN_NAMES.has(token.folded) && (isEnglishName || isIntroduced(token) || hasNameCasing(token)));
}

/** True when a person's name starts at `token`. The less a word looks like a name, the more evidence it needs. */
export function isNameStart(note: Note, token: Token): boolean {
  if (!note.isContentWord(token) || TITLES.has(token.folded)) return false;
  if (isTitledName(note, token)) return true;
  const continuesEponym = token.separator === '-' && note.getWordClass(token.previous) === 'eponym';
  if (continuesEponym || isUsedAsRelation(note, token)) return false;
  switch (note.getWordClass(token)) {
    case 'name':
      return isListedName(note, token);
    case 'unknown':
      return isUnknownName(note, token);
    default:
      return isAmbiguousName(note, token);
  }
}
