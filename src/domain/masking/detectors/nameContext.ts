import type { Note } from '../text/Note';
import { followsPhrase, getPreviousWord, isPossessiveSuffix, type Token } from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import { GIVEN_NAMES } from '../wordLists/givenNames';
import {
  AMBIGUOUS_TITLES,
  MONTHS,
  PERSON_OBJECT_CUES,
  PERSON_VERBS,
  RELATIVES,
  ROLES,
  TITLES,
} from '../wordLists/grammar';
import { SURNAMES } from '../wordLists/surnames';

const REGULAR_PAST_TENSE = { en: /..[^e]ed$|^agreed$/, pt: /..(?:ou|eu|iu)$/, es: /..ó$/ };
const RELATION_SEPARATOR = /^\s?[,(:=–-]?\s?$/;
const SCENIC_WORDS = new WordList(`
  oak pine maple cedar elm willow birch ash river lake valley hill ridge park forest spring stone rock bay
  harbor meadow green blue red white golden silver sun star north south east west central royal azul verde
  branco branca blanco blanca vermelho dourado dorado ouro oro serra sierra vale valle rio mar sol lua luna
  estrela estrella monte campo jardim jardin flor flores horizonte norte sul sur real bom boa buen bela
  bella vista esperanca esperanza uniao union santa santo sao san creek cross magnolia cypress aspen summit
  grove haven crest mountain mount`);
const TIME_WORDS = new WordList('in since until till last next this early late mid of by during em en desde');

export function isRelationWord(word: string): boolean {
  return TITLES.has(word) || RELATIVES.has(word) || ROLES.has(word);
}

export function isListedPersonName(token: Token): boolean {
  return GIVEN_NAMES.has(token.folded) || SURNAMES.has(token.folded);
}

export function followsTitle(token: Token): boolean {
  return TITLES.has(getPreviousWord(token));
}

export function followsAmbiguousTitle(token: Token): boolean {
  return AMBIGUOUS_TITLES.has(getPreviousWord(token));
}

/** Matches the name in "sister Ann", "sister, Ann" and "sister (Ann)". */
export function followsRelative(token: Token): boolean {
  return RELATIVES.has(token.previous.folded) && RELATION_SEPARATOR.test(token.separator);
}

export function followsRelativeOrRole(token: Token): boolean {
  return (
    followsRelative(token) || (ROLES.has(token.previous.folded) && RELATION_SEPARATOR.test(token.separator))
  );
}

/** True when `token` owns something or is the subject of a verb that people perform. */
export function isPersonSubject(note: Note, token: Token): boolean {
  if (!token.next.isAdjacent) return false;
  return (
    (isPossessiveSuffix(token.next) && token.next.next.separator !== '-') ||
    PERSON_VERBS[note.language].has(token.next.folded) ||
    REGULAR_PAST_TENSE[note.language].test(token.next.text.toLowerCase())
  );
}

export function isPersonObject(token: Token): boolean {
  return followsPhrase(token, PERSON_OBJECT_CUES);
}

/** True for a word that could be part of the name of a town or a business in a note without capitals. */
export function isNameMaterial(note: Note, token: Token): boolean {
  return note.isUncommonWord(token) || SCENIC_WORDS.has(token.folded);
}

export function isMonthUse(token: Token): boolean {
  return (
    MONTHS.has(token.folded) && TIME_WORDS.has(getPreviousWord(token)) && !isPossessiveSuffix(token.next)
  );
}
