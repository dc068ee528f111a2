import { identifyMedication } from '../text/medications';
import type { Note } from '../text/Note';
import {
  followsPhrase,
  getNextWord,
  getPreviousWord,
  isPossessiveSuffix,
  listFollowingTokens,
  listPrecedingTokens,
  type Token,
} from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import { GIVEN_NAMES } from '../wordLists/givenNames';
import { CONJUNCTIONS, NAME_CONNECTORS } from '../wordLists/grammar';
import { THERAPY_WORDS } from '../wordLists/therapyWords';
import { isListedPersonName, isPersonSubject } from './nameContext';

const INSTRUMENT_NOUNS = new WordList(`
  scale scales inventory questionnaire test tests index checklist task battery screener`);
/** Nouns that follow an author's name, with or without a possessive. */
const AUTHORED_NOUNS = new WordList(`
  scale scales inventory model method protocol technique criteria triangle triangles stages hierarchy theory
  curve framework wheel matrix manual sign syndrome effect triad`);
/** Nouns that a person can also have: "Zung depression" is a term, and "Tove's depression" is not. */
const PERSONAL_NOUNS = new WordList(`
  score scores form forms rating assessment interview disease disorder dementia palsy therapy approach
  depression anxiety sleepiness schema schemas body bodies tasks screen screening worksheet handout measure
  exercise cycle figure workbook`);
const EPONYMOUS_NOUNS = new WordList('sign syndrome effect triad palsy');
const EPONYM_INTRODUCERS = new WordList('sindrome sindrome_de mal_de metodo lei ley lei_maria_da');
const AUTHOR_INTRODUCERS = new WordList(`
  escala_de inventario_de questionario_de cuestionario_de teste_de test_de modelo_de metodo_de tecnica_de
  protocolo_de criterios_de escala inventario teste tecnica protocolo`);
/** These also introduce a person, as in "a terapia de João". */
const PERSONAL_INTRODUCERS = new WordList('doenca_de enfermedad_de transtorno_de trastorno_de terapia_de');
const TERM_STARTS = new WordList(`
  escala inventario questionario cuestionario teste test bateria modelo tecnica protocolo transtorno trastorno
  terapia treino entrenamiento esquema esquemas modo`);
const MEDICATION_VERBS = new WordList(`
  taking takes prescribed restarted discontinued toma tomando tomar usa usando uso_de iniciou
  suspendeu suspendio also_on still_on now_on back_on is_on started_on currently_on remains_on switched_to
  dose_of`);
// As in "takes Tove to school".
const PERSON_COMPLEMENTS = new WordList('to home out along back');
const MEDICATION_LINKS = new WordList('to or plus por');
const DOSING_WORDS = new WordList('prn sos nocte qhs bid tid bd xr xl');
const DOSE_UNITS = new WordList('mg mcg ml milligrams miligramas miligramos gotas');
const MAX_DOSE_TOKEN_COUNT = 3;
const MAX_TERM_TOKEN_COUNT = 6;

/** Matches "Iowa" in "Iowa Gambling Task" and "harvard" in "harvard trauma questionnaire". */
function startsInstrumentName(note: Note, token: Token): boolean {
  for (let word = token.next, count = 0; word.isAdjacent && count < MAX_TERM_TOKEN_COUNT; count++) {
    if (INSTRUMENT_NOUNS.has(word.folded)) return true;
    const isTermWord = word.isCapitalized
      ? !note.isUncommonWord(word) || !isListedPersonName(word)
      : THERAPY_WORDS.has(word.folded);
    if (!isTermWord) break;
    word = word.next;
  }
  return false;
}

/** Matches "Corman" in "Test de la Familia de Corman" and "Dismórfico" in "Transtorno Dismórfico". */
function continuesTerm(token: Token): boolean {
  if (!token.isCapitalized) return false;
  let hasCapitalizedWord = false;
  for (const word of listPrecedingTokens(token, MAX_TERM_TOKEN_COUNT)) {
    if (TERM_STARTS.has(word.folded)) return hasCapitalizedWord || word === token.previous;
    if (word.isCapitalized) hasCapitalizedWord = true;
    else if (!NAME_CONNECTORS.has(word.folded)) break;
  }
  return false;
}

/** Matches the last word of "Zoloft 50 mg and Yaz" and "from Zoloft to Fanapt". */
function continuesMedicationList(token: Token): boolean {
  const link = getPreviousWord(token);
  if (!CONJUNCTIONS.has(link) && !MEDICATION_LINKS.has(link)) return false;
  const previousItem = listPrecedingTokens(token.previous, MAX_DOSE_TOKEN_COUNT).find(
    ({ type, folded }) => type !== 'digits' && !DOSE_UNITS.has(folded),
  );
  return previousItem !== undefined && identifyMedication(previousItem.folded) !== null;
}

function isMedicationPosition(note: Note, token: Token): boolean {
  const hasCue =
    followsPhrase(token, MEDICATION_VERBS) || (continuesMedicationList(token) && !isListedPersonName(token));
  return hasCue && !PERSON_COMPLEMENTS.has(getNextWord(token)) && !isPersonSubject(note, token);
}

/** Matches "Zarit 61" and "Zyban 150 mg", but not "Lee 10 min late". */
function precedesScoreOrDose(token: Token): boolean {
  const { next } = token;
  if (next.type !== 'digits' || next.separator !== ' ') return false;
  const following = listFollowingTokens(token, MAX_DOSE_TOKEN_COUNT);
  if (following.some(({ folded }) => DOSE_UNITS.has(folded))) return true;
  const isBareNumber = next.text.length <= 2 && !/^[ :/.-]\w/.test(next.next.separator + next.next.text);
  return isBareNumber && (token.isSentenceStart || !token.isAdjacent || token.previous.isCapitalized);
}

function precedesClinicalNoun(note: Note, token: Token): boolean {
  const isOwner = isPossessiveSuffix(token.next);
  const noun = getNextWord(isOwner ? token.next : token);
  if (AUTHORED_NOUNS.has(noun)) return true;
  if (isOwner && note.getWordClass(token) !== 'eponym') return false;
  return PERSONAL_NOUNS.has(noun) || INSTRUMENT_NOUNS.has(noun) || DOSING_WORDS.has(noun);
}

/** True where even a given name is part of a term, as in "Russell's sign" and "Lei Maria da Penha". */
export function isEponymousUse(note: Note, token: Token): boolean {
  return (
    followsPhrase(token, EPONYM_INTRODUCERS) ||
    (isPossessiveSuffix(token.next) && EPONYMOUS_NOUNS.has(getNextWord(token.next))) ||
    (getPreviousWord(token) === 'the' && startsInstrumentName(note, token))
  );
}

/** True for the name in "Kessler scale", "síndrome de Rett" and "Zyban 150 mg". */
export function isClinicalUse(note: Note, token: Token): boolean {
  if (precedesClinicalNoun(note, token) || isEponymousUse(note, token)) return true;
  if (GIVEN_NAMES.has(token.folded) && note.getWordClass(token) !== 'eponym') return false;
  return (
    followsPhrase(token, AUTHOR_INTRODUCERS) ||
    (followsPhrase(token, PERSONAL_INTRODUCERS) && !note.isUncommonWord(token)) ||
    startsInstrumentName(note, token) ||
    continuesTerm(token) ||
    isMedicationPosition(note, token) ||
    precedesScoreOrDose(token)
  );
}
