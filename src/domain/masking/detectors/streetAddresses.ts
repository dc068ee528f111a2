import type { IdentifierSpan } from '../maskingResult';
import type { Note } from '../text/Note';
import { isNumberWord, isOrdinalWord, parseNumber } from '../text/numberWords';
import {
  getNextWord,
  getPreviousWord,
  hasNameCasing,
  listFollowingTokens,
  listPrecedingTokens,
  matchPhrase,
  type Token,
} from '../text/tokenize';
import { WordList } from '../text/WordList';
import { NAME_PARTICLES, UNITS } from '../wordLists/grammar';
import { createSpan, extendRun, findPatternSpans, scanTokens } from './spans';

const STREET_SUFFIXES = new WordList(`
  street road rd avenue ave boulevard blvd lane ln crescent cres terrace parkway pkwy highway hwy mews`);
const AMBIGUOUS_STREET_SUFFIXES = new WordList(`
  st dr drive way close court ct place pl square sq circle gardens grove row walk trail hill park rise view loop
  parade green`);
const STREET_PREFIXES = new WordList(`
  rua r avenida av avda travessa tv alameda praca estrada rodovia largo quadra calle c cl carrera cra paseo plaza
  pza camino carretera calzada carrer pasaje ronda bulevar via condominio urbanizacion colonia`);
const UNIT_WORDS = new WordList(`
  apt apartment flat unit suite ste floor room rm building box ap apto apartamento bloco bl casa andar lote
  conjunto sala piso puerta portal escalera depto dpto departamento interior int numero num n no cep cp zip`);
const POSITION_WORDS = new WordList(
  'n s e w ne nw se sw north south east west izq izda izquierda dcha derecha esq dto bajo fundos',
);
const ADDRESS_CUES = new WordList('at on to is address of');
const POST_BOXES = new WordList('po_box p_o_box caixa_postal apartado_de_correos apartado_postal');
const ARTICLES = new WordList('el la los las al');
const MAX_NAME_WORD_COUNT = 5;
const MAX_DETAIL_COUNT = 10;
const DETAIL_SEPARATOR = /^[.º°ª]{0,2},? ?[#–-]? ?$/;
// United Kingdom, Canada, and a United States ZIP code after its state.
const POSTCODE_PATTERN =
  /\b(?:[a-z]{1,2}\d[a-z\d]? \d(?!mg|am|pm|hr|wk|yr|st|nd|rd|th)[abd-hjlnp-uw-z]{2}|[a-z]\d[a-z] ?\d[a-z]\d|(?<=, )[a-z]{2} \d{5}(?:-\d{4})?)\b/g;

// Brasília numbers its sectors and blocks instead of naming streets.
const SECTOR_ADDRESS_PATTERN =
  /\b[a-z]{2,4} \d{1,4},? (?:bloco|bl|conjunto|conj|lote)\.? \w{1,2}\b(?:,? (?:apto?|casa)\.? \d{1,4})?/g;

function isNumeric(note: Note, token: Token): boolean {
  return token.type === 'digits' || isNumberWord(token.folded, note.language);
}

function isNumberSuffix(token: Token): boolean {
  return token.separator === '' && token.previous.type === 'digits' && token.text.length <= 2;
}

/** Includes house, floor and unit numbers, compass points and a postcode after the street. */
function includeDetails(note: Note, streetEnd: Token): Token {
  return extendRun(streetEnd, MAX_DETAIL_COUNT, (current) => {
    const { next } = current;
    if (next.type === 'boundary' || !DETAIL_SEPARATOR.test(next.separator)) return null;
    const followsUnitWord = UNIT_WORDS.has(current.folded);
    if (next.separator === '. ' && !followsUnitWord && !UNIT_WORDS.has(next.folded)) return null;
    const isLetter = (token: Token): boolean => token.type === 'word' && token.text.length === 1;
    if (
      UNIT_WORDS.has(next.folded) &&
      (isNumeric(note, next.next) || (isLetter(next.next) && next.folded !== 'no'))
    )
      return next;
    if (
      isNumberSuffix(next) ||
      (isLetter(next) && (followsUnitWord || (next.isUpperCase && next.folded !== 'i')))
    )
      return next;
    if (POSITION_WORDS.has(next.folded) && note.isContentWord(next)) return next;
    const number = parseNumber(next, note.language);
    return number && !UNITS.has(getNextWord(number.last)) ? number.last : null;
  });
}

function includeHouseNumber(note: Note, nameStart: Token): Token {
  return extendRun(nameStart, MAX_DETAIL_COUNT, (current) => {
    const { previous } = current;
    if (!DETAIL_SEPARATOR.test(current.separator) && current.separator !== '/') return null;
    const isPart =
      isNumeric(note, previous) ||
      isNumberSuffix(previous) ||
      (UNIT_WORDS.has(previous.folded) && isNumeric(note, current)) ||
      (POSITION_WORDS.has(previous.folded) && isNumeric(note, previous.previous));
    return isPart && (!current.separator.startsWith('.') || previous.type === 'word') ? previous : null;
  });
}

/** Matches "12 Elm Street, flat 2" and "on elm street", but not "a 20 minute drive". */
function matchEnglishAddress(note: Note, suffix: Token): IdentifierSpan | null {
  const isAmbiguous = AMBIGUOUS_STREET_SUFFIXES.has(suffix.folded);
  if ((!isAmbiguous && !STREET_SUFFIXES.has(suffix.folded)) || suffix.separator === '') return null;
  const isNameWord = (token: Token): boolean =>
    isNumberSuffix(token) ||
    isOrdinalWord(token.folded, note.language) ||
    (note.isContentWord(token) &&
      !isNumeric(note, token) &&
      !UNITS.has(token.folded) &&
      (token.isCapitalized || !suffix.isCapitalized));
  const nameStart = extendRun(suffix, 3, ({ isAdjacent, previous }) =>
    isAdjacent && isNameWord(previous) ? previous : null,
  );
  if (nameStart === suffix) return null;
  const first = includeHouseNumber(note, nameStart);
  const hasNumber = first !== nameStart;
  const hasCue = ADDRESS_CUES.has(getPreviousWord(first));
  const hasUncommonName = note.isUncommonWord(suffix.previous);
  const isAddress = isAmbiguous
    ? (hasNumber && (suffix.isCapitalized || hasCue || hasUncommonName)) ||
      (getPreviousWord(first) === 'on' &&
        suffix.folded !== 'dr' &&
        (hasNameCasing(suffix) || hasUncommonName))
    : hasNumber || hasCue || hasNameCasing(suffix) || hasUncommonName;
  return isAddress
    ? createSpan(
        hasNumber || hasCue || suffix.isCapitalized ? first : suffix.previous,
        includeDetails(note, suffix),
        'address',
      )
    : null;
}

/** Matches "Rua das Flores, 12" and "calle mayor doce", but not "na rua com medo". */
function matchRomanceAddress(note: Note, prefix: Token): IdentifierSpan | null {
  if (!STREET_PREFIXES.has(prefix.folded)) return null;
  const isAbbreviated = prefix.text.length <= 2;
  if (isAbbreviated && !/^[./]/.test(prefix.next.separator) && prefix.folded !== 'av') return null;
  const anchor = prefix.next.isAdjacent || /^[./] ?$/.test(prefix.next.separator) ? prefix.next : null;
  if (!anchor) return null;
  let nameEnd: Token | null = null;
  let isProperName = false;
  for (const token of [anchor, ...listFollowingTokens(anchor, MAX_NAME_WORD_COUNT)]) {
    if (nameEnd && token.previous === nameEnd && ARTICLES.has(token.folded)) break;
    if (NAME_PARTICLES.has(token.folded) && token.folded.length > 1) continue;
    const isName =
      nameEnd === null && isNumeric(note, token)
        ? !isAbbreviated && !note.isContentWord(token)
        : note.isContentWord(token) && !isNumeric(note, token);
    if (!isName || (nameEnd?.isCapitalized && !token.isCapitalized) || UNIT_WORDS.has(token.folded)) break;
    isProperName ||= token.isCapitalized || note.getWordClass(token) === 'name';
    nameEnd = token;
  }
  if (!nameEnd) return null;
  const last = includeDetails(note, nameEnd);
  const hasNumber = last !== nameEnd && !/^(?:um|uma|un|una)$/.test(nameEnd.next.folded);
  if (
    isAbbreviated && prefix.folded !== 'av' ? hasNumber && isProperName : hasNumber && note.language !== 'en'
  )
    return createSpan(prefix, last, 'address');
  if (!isProperName || (isAbbreviated && prefix.folded !== 'av') || prefix.folded === 'via') return null;
  const properEnd = [nameEnd, ...listPrecedingTokens(nameEnd, MAX_NAME_WORD_COUNT)].find(
    (token) => token.isCapitalized || note.isUncommonWord(token),
  );
  return createSpan(prefix, hasNumber ? last : (properEnd ?? nameEnd), 'address');
}

function matchPostBox(note: Note, first: Token): IdentifierSpan | null {
  const labelEnd = matchPhrase(first, POST_BOXES);
  return labelEnd && isNumeric(note, labelEnd.next)
    ? createSpan(first, includeDetails(note, labelEnd), 'address')
    : null;
}

export function findStreetAddresses(note: Note): IdentifierSpan[] {
  return [
    ...scanTokens(
      note.words,
      (word) =>
        matchEnglishAddress(note, word) ?? matchRomanceAddress(note, word) ?? matchPostBox(note, word),
    ),
    ...[POSTCODE_PATTERN, SECTOR_ADDRESS_PATTERN].flatMap((pattern) =>
      findPatternSpans(note, pattern, 'address'),
    ),
  ];
}
