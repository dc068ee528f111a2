import type { Note } from '../text/Note';
import {
  followsPhrase,
  getNextWord,
  getPreviousWord,
  hasNameCasing,
  isPossessiveSuffix,
  listFollowingTokens,
  type Token,
} from '../text/tokenize';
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
const MODAL_VERBS = new WordList('will may');
const MODAL_FOLLOWERS = new WordList(`
  not be have do go get try need want also then probably likely never always still only just now i we you he
  she they it there ask add address allow assess attend avoid become begin benefit book bring call cancel change
  check come complete consider consult contact continue coordinate cover decide die discuss draft drive drop
  email end explore fail feel fill find finish focus follow give happen help hold improve include increase
  introduce join judge keep know leave let liaise listen live log look lose make mean meet miss monitor move
  offer pay phone pick plan practice practise prepare provide put raise reach read reassess record reduce refer
  reflect remain repeat request require reschedule resume return review revisit ring run say schedule see seek
  send set share show sign sit sleep speak spend start stay stop take talk taper tell text think track turn
  update use visit wait walk watch work write`);
const ORDINARY_USE_PRECEDERS = new WordList(`
  i we you they of in without how too very more lost lose losing loses feel feels felt feeling find finds
  found finding have has had having express expresses expressed brings bring gives give showed shows real
  false new free good bad own pay pays paid em en muy tao bem tan sempre siempre nunca nao eu yo me se ter
  tem tener tiene e_a pronto tends_to want_to wants_to wanted_to trying_to tries_to going_to need_to
  needs_to has_to have_to used_to able_to how_to not_to can could would should will must cannot t`);
const ORDINARY_USE_FOLLOWERS = new WordList('to that of de que');
const CLINICAL_HEAD_NOUNS = new WordList(`
  scale scales inventory questionnaire test index score scores checklist form forms rating assessment
  interview syndrome disease disorder dementia therapy model method protocol technique approach criteria
  triad triangle depression anxiety sleepiness schema schemas body bodies stages tasks hierarchy theory sign
  effect curve task battery`);
const CLINICAL_INTRODUCERS = new WordList(`
  escala_de inventario_de questionario_de cuestionario_de teste_de test_de sindrome_de doenca_de mal_de
  enfermedad_de transtorno_de trastorno_de modelo_de metodo_de tecnica_de protocolo_de terapia_de criterios_de
  escala inventario teste sindrome metodo tecnica protocolo lei ley lei_maria_da`);
const MEDICATION_VERBS = new WordList(`
  taking takes prescribed toma tomando tomar uso_de also_on still_on now_on back_on is_on started_on
  currently_on remains_on switched_to dose_of`);
const SCENIC_WORDS = new WordList(`
  oak pine maple cedar elm willow birch ash river lake valley hill ridge park forest spring stone rock bay
  harbor meadow green blue red white golden silver sun star north south east west central royal
  azul verde branco branca blanco blanca vermelho dourado dorado ouro oro serra sierra vale valle rio mar sol
  lua luna estrela estrella monte campo jardim jardin flor flores horizonte norte sul sur real bom boa buen
  bela bella vista esperanca esperanza uniao union santa santo sao san`);
const TIME_WORDS = new WordList('in since until till last next this early late mid of by during em en desde');
const EPONYMOUS_NOUNS = new WordList('sign syndrome effect triad');
const DOSING_WORDS = new WordList('prn sos nocte qhs bid tid bd xr xl');
const DOSE_UNITS = new WordList('mg mcg ml milligrams miligramas miligramos gotas');
const MAX_DOSE_TOKEN_COUNT = 3;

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
    isPossessiveSuffix(token.next) ||
    PERSON_VERBS.has(token.next.folded) ||
    REGULAR_PAST_TENSE[note.language].test(token.next.text.toLowerCase())
  );
}

export function isPersonObject(token: Token): boolean {
  return followsPhrase(token, PERSON_OBJECT_CUES);
}

/** True where even a given name is part of a term, as in "Russell's sign" and "Lei Maria da Penha". */
export function isEponymousUse(token: Token): boolean {
  return (
    followsPhrase(token, CLINICAL_INTRODUCERS) ||
    (isPossessiveSuffix(token.next) && EPONYMOUS_NOUNS.has(getNextWord(token.next)))
  );
}

/** Matches "Zarit 61" and "Zyban 150 mg", but not "Lee 10 min late". */
function precedesScoreOrDose(token: Token): boolean {
  const { next } = token;
  if (next.type !== 'digits' || next.separator !== ' ' || GIVEN_NAMES.has(token.folded)) return false;
  const following = listFollowingTokens(token, MAX_DOSE_TOKEN_COUNT);
  if (following.some(({ folded }) => DOSE_UNITS.has(folded))) return true;
  const isBareNumber = next.text.length <= 2 && !/^[ :/.-]\w/.test(next.next.separator + next.next.text);
  return isBareNumber && (token.isSentenceStart || !token.isAdjacent || token.previous.isCapitalized);
}

/** True for the name in "Kessler scale", "síndrome de Rett" and "Zyban 150 mg". */
export function isClinicalUse(token: Token): boolean {
  const noun = isPossessiveSuffix(token.next) ? getNextWord(token.next) : getNextWord(token);
  return (
    CLINICAL_HEAD_NOUNS.has(noun) ||
    DOSING_WORDS.has(noun) ||
    isEponymousUse(token) ||
    (followsPhrase(token, MEDICATION_VERBS) && !GIVEN_NAMES.has(token.folded)) ||
    precedesScoreOrDose(token)
  );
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

function isOrdinaryPosition(note: Note, token: Token): boolean {
  if (followsPhrase(token, ORDINARY_USE_PRECEDERS) || ORDINARY_USE_FOLLOWERS.has(getNextWord(token)))
    return true;
  // Portuguese and Spanish put an adjective after its noun, and mark a person object with a preposition.
  return note.language !== 'en' && token.isAdjacent && note.getWordClass(token.previous) === 'ordinary';
}

/**
 * Decides whether `token`, which spells a known person's name, is that name or an ordinary word.
 * A given name counts as a name unless its context says otherwise. A surname needs evidence.
 */
export function isUsedAsName(note: Note, token: Token, isGivenName: boolean): boolean {
  if (isMonthUse(token)) return false;
  if (note.isUncommonWord(token) || followsTitle(token)) return true;
  const wordClass = note.getWordClass(token);
  if (wordClass === 'eponym') return !isClinicalUse(token);
  if (hasNameCasing(token)) return true;
  const isSubject = isPersonSubject(note, token);
  if (wordClass === 'function') return isGivenName && token.isCapitalized && isSubject;
  if (MODAL_VERBS.has(token.folded) && MODAL_FOLLOWERS.has(getNextWord(token))) return false;
  if (
    note.followsDeterminer(token) ||
    (token.isAdjacent && token.previous.type === 'digits' && !isGivenName)
  ) {
    return false;
  }
  if (followsAmbiguousTitle(token)) return true;
  if (isSubject && (isPossessiveSuffix(token.next) || !followsPhrase(token, ORDINARY_USE_PRECEDERS)))
    return true;
  if (!isGivenName) return false;
  if (token.isCapitalized) return true;
  if (note.isCased && !token.isUpperCase) return false;
  return followsRelativeOrRole(token) || isPersonObject(token) || !isOrdinaryPosition(note, token);
}
