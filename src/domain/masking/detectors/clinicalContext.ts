import {
  followsPhrase,
  getNextWord,
  isPossessiveSuffix,
  listFollowingTokens,
  type Token,
} from '../text/tokenize';
import { WordList } from '../text/WordList';
import { GIVEN_NAMES } from '../wordLists/givenNames';

const CLINICAL_HEAD_NOUNS = new WordList(`
  scale scales inventory questionnaire test index score scores checklist form forms rating assessment
  interview syndrome disease disorder dementia therapy model method protocol technique approach criteria
  triad triangle depression anxiety sleepiness schema schemas body bodies stages tasks hierarchy theory sign
  effect curve task battery screen screener screening worksheet handout measure exercise framework triangles
  cycle wheel matrix figure manual workbook`);
const CLINICAL_INTRODUCERS = new WordList(`
  escala_de inventario_de questionario_de cuestionario_de teste_de test_de sindrome_de doenca_de mal_de
  enfermedad_de transtorno_de trastorno_de modelo_de metodo_de tecnica_de protocolo_de terapia_de criterios_de
  escala inventario teste sindrome metodo tecnica protocolo lei ley lei_maria_da`);
const MEDICATION_VERBS = new WordList(`
  taking takes prescribed toma tomando tomar uso_de also_on still_on now_on back_on is_on started_on
  currently_on remains_on switched_to dose_of`);
const EPONYMOUS_NOUNS = new WordList('sign syndrome effect triad');
const DOSING_WORDS = new WordList('prn sos nocte qhs bid tid bd xr xl');
const DOSE_UNITS = new WordList('mg mcg ml milligrams miligramas miligramos gotas');
const MAX_DOSE_TOKEN_COUNT = 3;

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
