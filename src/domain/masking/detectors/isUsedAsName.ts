import { canBeOrdinaryWord } from '../text/classifyWord';
import type { Note } from '../text/Note';
import {
  followsPhrase,
  getNextWord,
  getPreviousWord,
  hasNameCasing,
  isPossessiveSuffix,
  type Token,
} from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import { isClinicalUse } from './clinicalContext';
import {
  followsAmbiguousTitle,
  followsRelativeOrRole,
  followsTitle,
  isMonthUse,
  isPersonObject,
  isPersonSubject,
} from './nameContext';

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
  needs_to has_to have_to used_to able_to how_to not_to can could would should will must cannot t so_much`);
// Weaker than the list above: dictation can run one clause into the next, as in "I told her hope was late".
const WEAK_ORDINARY_USE_PRECEDERS = new WordList('is was are were be been her esta ficou foi');
const ORDINARY_USE_FOLLOWERS = new WordList('to that of de que');

function isVerbOrNoun(note: Note, token: Token): boolean {
  const isModalVerb = MODAL_VERBS.has(token.folded) && MODAL_FOLLOWERS.has(getNextWord(token));
  return isModalVerb || note.followsDeterminer(token);
}

function hasNameEvidence(note: Note, token: Token): boolean {
  if (followsAmbiguousTitle(token) || isPossessiveSuffix(token.next)) return true;
  return isPersonSubject(note, token) && !followsPhrase(token, ORDINARY_USE_PRECEDERS);
}

/** A surname such as "Long" or "Dias" is ordinary unless it stands where only a name would. */
function isSurnamePosition(note: Note, token: Token): boolean {
  if (token.isAdjacent && token.previous.type === 'digits') return false;
  const nextClass = token.next.isAdjacent ? note.getWordClass(token.next) : null;
  const startsNounPhrase = nextClass === 'ordinary' || ORDINARY_USE_FOLLOWERS.has(getNextWord(token));
  return hasNameEvidence(note, token) || (token.isCapitalized && !startsNounPhrase);
}

/** A given name such as "Hope" or "Clara" is a name unless it stands where an ordinary word would. */
function isGivenNamePosition(note: Note, token: Token): boolean {
  if (token.isCapitalized || hasNameEvidence(note, token)) return true;
  if (note.isCased && !token.isUpperCase) return false;
  if (followsRelativeOrRole(token) || isPersonObject(token)) return true;
  if (
    WEAK_ORDINARY_USE_PRECEDERS.has(getPreviousWord(token)) ||
    followsPhrase(token, ORDINARY_USE_PRECEDERS) ||
    ORDINARY_USE_FOLLOWERS.has(getNextWord(token))
  )
    return false;
  // Portuguese and Spanish put an adjective after its noun, and mark a person object with a preposition.
  return note.language === 'en' || !token.isAdjacent || note.getWordClass(token.previous) !== 'ordinary';
}

/** Decides whether `token`, which spells a known person's name, is that name or an ordinary word. */
export function isUsedAsName(note: Note, token: Token, isGivenName: boolean): boolean {
  if (isMonthUse(token)) return false;
  if (followsTitle(token) || note.isUncommonWord(token)) return true;
  const wordClass = note.getWordClass(token);
  if (wordClass === 'eponym') return !isClinicalUse(note, token);
  if (hasNameCasing(token)) return true;
  if (wordClass === 'function') return isGivenName && token.isCapitalized && isPersonSubject(note, token);
  if (!canBeOrdinaryWord(token.folded, note.language)) return true;
  if (isVerbOrNoun(note, token)) return false;
  return isGivenName ? isGivenNamePosition(note, token) : isSurnamePosition(note, token);
}
