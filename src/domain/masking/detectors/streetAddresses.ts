import type { IdentifierSpan } from '../maskingResult';
import type { Note } from '../text/Note';
import { isOrdinalWord, parseNumber } from '../text/numberWords';
import {
  followsPhrase,
  getPreviousWord,
  hasNameCasing,
  listFollowingTokens,
  matchPhrase,
  type Token,
} from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import {
  AMBIGUOUS_STREET_SUFFIXES,
  APARTMENT_LABELS,
  NUMBER_LABELS,
  NUMBERED_STREET_PREFIXES,
  POST_BOXES,
  RESIDENCE_CUES,
  SHORT_STREET_PREFIXES,
  STREET_PREFIXES,
  STREET_SUFFIXES,
} from '../wordLists/addressWords';
import { NAME_CONNECTORS, UNITS } from '../wordLists/grammar';
import { includeDetails, includeHouseNumber, isNumberSuffix, isNumeric } from './addressNumbers';
import { createSpan, extendRun, findPatternSpans, scanTokens } from './spans';

const ADDRESS_PREPOSITIONS = new WordList('at on to is address');
const ARTICLES = new WordList('el la los las');
const INDEFINITE_ARTICLES = new WordList('um uma un una');
const MAX_ENGLISH_NAME_WORD_COUNT = 3;
const MAX_NAME_WORD_COUNT = 5;
const MAX_ABBREVIATION_LENGTH = 4;
const COMPOUND_STREET_ENDING = /(?:strasse|gasse|platz|weg|straat|laan|gracht|gatan?|vagen|vej|veien|katu)$/;
// United Kingdom, Canada, and a United States ZIP code after its state.
const POSTCODE_PATTERN =
  /\b(?:[a-z]{1,2}\d[a-z\d]? \d(?!mg|am|pm|hr|wk|yr|st|nd|rd|th)[abd-hjlnp-uw-z]{2}|[a-z]\d[a-z] ?\d[a-z]\d|(?<=, )[a-z]{2} \d{5}(?:-\d{4})?)\b/g;

// Brasília numbers its sectors and blocks instead of naming streets.
const SECTOR_ADDRESS_PATTERN =
  /\b[a-z]{2,4} \d{1,4},? (?:bloco|bl|conjunto|conj|lote)\.? \w{1,2}\b(?:,? (?:apto?|casa)\.? \d{1,4})?/g;

function findEnglishNameStart(note: Note, suffix: Token): Token {
  return extendRun(suffix, MAX_ENGLISH_NAME_WORD_COUNT, ({ isAdjacent, previous }) => {
    if (!isAdjacent) return null;
    if (isNumberSuffix(previous) || isOrdinalWord(previous.folded, note.language)) return previous;
    const isNameWord =
      note.isContentWord(previous) && !isNumeric(note, previous) && !UNITS.has(previous.folded);
    return isNameWord && (previous.isCapitalized || !suffix.isCapitalized) ? previous : null;
  });
}

/** Matches "12 Elm Street, flat 2" and "on elm street", but not "a 20 minute drive". */
function matchEnglishStreet(note: Note, suffix: Token): IdentifierSpan | null {
  const isAmbiguous = AMBIGUOUS_STREET_SUFFIXES.has(suffix.folded);
  if (!(isAmbiguous || STREET_SUFFIXES.has(suffix.folded)) || isNumberSuffix(suffix)) return null;
  const nameStart = findEnglishNameStart(note, suffix);
  const isNumberedStreet = !isAmbiguous && suffix.isAdjacent && suffix.previous.type === 'digits';
  if (nameStart === suffix && !isNumberedStreet) return null;

  const first = includeHouseNumber(note, nameStart);
  const hasNumber = first !== nameStart;
  const hasPreposition = ADDRESS_PREPOSITIONS.has(getPreviousWord(first));
  const isProperName = hasNameCasing(suffix) || note.isUncommonWord(suffix.previous);
  const isAddress = isAmbiguous
    ? (hasNumber && (hasPreposition || isProperName)) || (isProperName && getPreviousWord(first) === 'on')
    : hasNumber || hasPreposition || isProperName;
  if (!isAddress) return null;
  const isStartKnown = hasNumber || hasPreposition || suffix.isCapitalized;
  return createSpan(isStartKnown ? first : suffix.previous, includeDetails(note, suffix), 'address');
}

function listRomanceNameWords(note: Note, prefix: Token): Token[] {
  const words: Token[] = [];
  for (const token of [prefix.next, ...listFollowingTokens(prefix.next, MAX_NAME_WORD_COUNT)]) {
    // An article directly after a name starts the next phrase.
    if (ARTICLES.has(token.folded) && token.previous === words.at(-1)) break;
    if (NAME_CONNECTORS.has(token.folded)) continue;
    const endsName =
      isNumeric(note, token) ||
      token.folded === 'dia' ||
      NUMBER_LABELS.has(token.folded) ||
      !note.isContentWord(token);
    if (endsName || (words.at(-1)?.isCapitalized && !token.isCapitalized)) break;
    words.push(token);
  }
  return words;
}

/** Matches "Rua das Flores, 12" and "calle mayor doce", but not "na rua com medo". */
function matchRomanceStreet(note: Note, prefix: Token): IdentifierSpan | null {
  const isShort = SHORT_STREET_PREFIXES.has(prefix.folded);
  const separatorPattern = isShort ? /^[./] ?$/ : /^\.? $/;
  if (!(isShort || STREET_PREFIXES.has(prefix.folded)) || !separatorPattern.test(prefix.next.separator))
    return null;
  if (prefix.next.isSentenceStart && !isShort && prefix.text.length > MAX_ABBREVIATION_LENGTH) return null;
  const words = listRomanceNameWords(note, prefix);
  const nameEnd = words.at(-1);
  if (!nameEnd) return null;

  const properEnd = words.filter((word) => word.isCapitalized || note.getWordClass(word) === 'name').at(-1);
  const last = includeDetails(note, nameEnd);
  const hasNumber =
    last !== nameEnd && !INDEFINITE_ARTICLES.has(nameEnd.next.folded) && !nameEnd.next.isCapitalized;
  if (hasNumber && (properEnd || !(isShort || note.language === 'en')))
    return createSpan(prefix, last, 'address');
  return properEnd && !isShort ? createSpan(prefix, properEnd, 'address') : null;
}

/** Matches "Calle 28 # 12-40" and "rua 7, número 12". */
function matchNumberedStreet(note: Note, prefix: Token): IdentifierSpan | null {
  const number = NUMBERED_STREET_PREFIXES.has(prefix.folded) ? parseNumber(prefix.next, note.language) : null;
  const last = number && includeDetails(note, number.last);
  return last && last !== number.last ? createSpan(prefix, last, 'address') : null;
}

/** Matches "Hauptstraße 12" and "Kerkstraat 4". */
function matchCompoundStreet(note: Note, street: Token): IdentifierSpan | null {
  if (street.next.type !== 'digits' || !COMPOUND_STREET_ENDING.test(street.folded)) return null;
  return createSpan(includeHouseNumber(note, street), includeDetails(note, street), 'address');
}

/** Matches "Apt. 4", and "Los Aromos 455, depto 31", where only the apartment shows that it is an address. */
function matchApartment(note: Note, label: Token): IdentifierSpan | null {
  if (!APARTMENT_LABELS.has(label.folded)) return null;
  const houseNumber = label.previous;
  const last = includeDetails(note, label);
  if (label.next.type !== 'digits' || last === label) return null;
  if (houseNumber.type !== 'digits' || !note.isContentWord(houseNumber.previous))
    return createSpan(label, last, 'address');
  const first = extendRun(houseNumber.previous, MAX_NAME_WORD_COUNT, ({ isAdjacent, previous }) =>
    isAdjacent && previous.isCapitalized ? previous : null,
  );
  return createSpan(includeHouseNumber(note, first), last, 'address');
}

/** Matches "lives at 42 Larkspur" and "vive en Gorriti 4500", which lack a word for "street". */
function matchResidence(note: Note, first: Token): IdentifierSpan | null {
  if (!followsPhrase(first, RESIDENCE_CUES)) return null;
  const houseNumberEnd = parseNumber(first, note.language)?.last;
  const beforeName = houseNumberEnd ?? first.previous;
  const nameEnd = extendRun(beforeName, MAX_NAME_WORD_COUNT, ({ next }) =>
    next.isAdjacent && (next.isCapitalized || note.isUncommonWord(next)) ? next : null,
  );
  const hasNumber =
    houseNumberEnd !== undefined ||
    (note.language !== 'en' &&
      nameEnd.next.isAdjacent &&
      isNumeric(note, nameEnd.next) &&
      !INDEFINITE_ARTICLES.has(nameEnd.next.folded));
  return nameEnd !== beforeName && hasNumber
    ? createSpan(first, includeDetails(note, nameEnd), 'address')
    : null;
}

function matchPostBox(note: Note, first: Token): IdentifierSpan | null {
  const labelEnd = matchPhrase(first, POST_BOXES);
  return labelEnd && isNumeric(note, labelEnd.next)
    ? createSpan(first, includeDetails(note, labelEnd), 'address')
    : null;
}

const MATCHERS = [
  matchEnglishStreet,
  matchRomanceStreet,
  matchNumberedStreet,
  matchCompoundStreet,
  matchApartment,
  matchPostBox,
  matchResidence,
];

export function findStreetAddresses(note: Note): IdentifierSpan[] {
  return [
    ...MATCHERS.flatMap((match) => scanTokens(note.tokens, (token) => match(note, token))),
    ...[POSTCODE_PATTERN, SECTOR_ADDRESS_PATTERN].flatMap((pattern) =>
      findPatternSpans(note, pattern, 'address'),
    ),
  ];
}
