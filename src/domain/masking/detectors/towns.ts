import type { IdentifierSpan } from '../maskingResult';
import type { Note } from '../text/Note';
import { followsPhrase, getPreviousWord, hasNameCasing, matchPhrase, type Token } from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import { GIVEN_NAMES } from '../wordLists/givenNames';
import { MONTHS, NAME_CONNECTORS } from '../wordLists/grammar';
import { THERAPY_WORDS } from '../wordLists/therapyWords';
import { TOWNS } from '../wordLists/towns';
import { isClinicalUse } from './clinicalContext';
import {
  followsRelativeOrRole,
  followsTitle,
  isNameMaterial,
  isPersonObject,
  isRelationWord,
} from './nameContext';
import { createSpan, extendRun, scanTokens } from './spans';

const MAX_NAME_WORD_COUNT = 3;
const MIN_UNKNOWN_NAME_LENGTH = 5;
const PLACE_PREPOSITIONS = new WordList('in near outside into around em en');
const PLACE_CUES = new WordList(`
  moved_to move_to moving_to moves_to moved_from back_to back_from relocated_to relocating_to drove_to
  drive_to driving_to flew_to flying_to fly_to trip_to went_to going_to travel_to travelling_to traveling_to
  commute_to commutes_to commuting_to originally_from lives_in live_in living_in lived_in grew_up_in born_in
  town_of village_of mora_em morar_em morava_em morou_em mora_no mora_na mudou_para mudou_pra mudar_para
  mudar_pra mudanca_para viagem_para viagem_pra viajou_para viajou_pra viajar_para voltar_para voltar_pra
  voltou_para voltou_de veio_de foi_para foi_pra natural_de nasceu_em cidade_de interior_de bairro bairro_de
  bairro_do vive_en vivia_en vivir_en mudo_a mudarse_a mudanza_a viaje_a viajo_a viajar_a volver_a_su
  nacio_en pueblo_de ciudad_de barrio barrio_de traslado_a over_from visiting_from down_from up_from
  viagem_a viaja_a viaja_para viaja_pra muda_a muda_para vuelve_de volvio_de llego_de chegou_de`);
const WEAK_PLACE_CUES = new WordList('to from of de para pra a no na do da desde');
const NAME_PREFIXES = new WordList(`
  north south east west new port fort lake mount san santa santo sao vila villa rio jardim parque puerto
  porto monte cerro sierra royal great upper lower virgen`);
const NAME_SUFFIXES = new WordList(`
  city county falls springs heights beach creek valley bay hills park island wells spa bridge sul norte sur
  mar`);

const TOWN_ENDING =
  /.{3}(?:ville|town|ton|burgh?|borough|bury|ford|field|wood|mouth|chester|shire|wick|dale|polis|landia)$/;

function hasPreposition(first: Token): boolean {
  return PLACE_PREPOSITIONS.has(getPreviousWord(first));
}

function hasWeakCue(first: Token): boolean {
  return hasPreposition(first) || WEAK_PLACE_CUES.has(getPreviousWord(first));
}

function isListedTown(note: Note, first: Token, last: Token): boolean {
  if (first !== last) {
    return hasWeakCue(first) || last.isCapitalized || note.isUncommonWord(first) || note.isUncommonWord(last);
  }
  if (!note.isContentWord(first) || note.getWordClass(first) === 'allowed') return false;
  const hasVerbCue = followsPhrase(first, PLACE_CUES);
  // A town such as "reading" or "bath".
  if (!note.isUncommonWord(first) && !hasNameCasing(first)) return hasVerbCue && !note.isCased;
  const canBePerson = GIVEN_NAMES.has(first.folded) || isPersonObject(first);
  return hasVerbCue || hasPreposition(first) || (hasWeakCue(first) && !canBePerson);
}

function isCapitalizedTown(note: Note, first: Token): boolean {
  const { next } = first;
  const hasSecondWord = next.isAdjacent && next.isCapitalized;
  if (followsPhrase(first, PLACE_CUES)) return true;
  if (hasSecondWord && (NAME_PREFIXES.has(first.folded) || NAME_SUFFIXES.has(next.folded))) return true;
  return (
    hasPreposition(first) && !GIVEN_NAMES.has(first.folded) && (hasSecondWord || note.isUncommonWord(first))
  );
}

function isUncasedTown(note: Note, first: Token): boolean {
  const { next, folded } = first;
  if (NAME_PREFIXES.has(folded) && next.isAdjacent && isNameMaterial(note, next)) return hasWeakCue(first);
  if (!note.isUncommonWord(first)) return false;
  if (followsPhrase(first, PLACE_CUES)) return true;
  if (GIVEN_NAMES.has(folded) || folded.length < MIN_UNKNOWN_NAME_LENGTH) return false;
  return (hasPreposition(first) && !note.isCased) || (hasWeakCue(first) && TOWN_ENDING.test(folded));
}

function isUnlistedTown(note: Note, first: Token): boolean {
  if (!note.isContentWord(first) || note.getWordClass(first) === 'allowed' || isRelationWord(first.folded))
    return false;
  if (MONTHS.has(first.folded) || THERAPY_WORDS.has(first.folded) || (first.isUpperCase && note.isCased))
    return false;
  return hasNameCasing(first) ? isCapitalizedTown(note, first) : isUncasedTown(note, first);
}

function findNextNameWord(note: Note, token: Token): Token | null {
  const hasConnector = token.next.isAdjacent && NAME_CONNECTORS.has(token.next.folded);
  const next = hasConnector ? token.next.next : token.next;
  if (!next.isAdjacent || !note.isContentWord(next) || note.getWordClass(next) === 'allowed') return null;
  if (token.isCapitalized) return next.isCapitalized && !MONTHS.has(next.folded) ? next : null;
  const isNameWord =
    NAME_PREFIXES.has(token.folded) ||
    NAME_SUFFIXES.has(next.folded) ||
    (hasConnector && note.isUncommonWord(next));
  return isNameWord ? next : null;
}

export function findTowns(note: Note): IdentifierSpan[] {
  return scanTokens(note.words, (first) => {
    const listedEnd = matchPhrase(first, TOWNS);
    const isTown = (listedEnd && isListedTown(note, first, listedEnd)) || isUnlistedTown(note, first);
    if (!isTown || followsTitle(first) || (followsRelativeOrRole(first) && first.isAdjacent)) return null;
    const last = extendRun(listedEnd ?? first, MAX_NAME_WORD_COUNT, (current) =>
      findNextNameWord(note, current),
    );
    return isClinicalUse(note, first) || isClinicalUse(note, last) ? null : createSpan(first, last, 'place');
  });
}
