import type { IdentifierKind, IdentifierSpan, MaskingPatient } from '../maskingResult';
import type { Note } from '../text/Note';
import { isOrdinalWord, parseNumber } from '../text/numberWords';
import { getNextWord, type Token } from '../text/tokenize';
import { WordList } from '../text/WordList';
import { UNITS } from '../wordLists/grammar';
import { findPatternSpans } from './spans';

/** Consecutive groups of digits, written or dictated, and the letters among them. */
interface NumberRun {
  first: Token;
  last: Token;
  groups: string[];
  hasLetters: boolean;
  isDictated: boolean;
}

const MIN_PHONE_DIGIT_COUNT = 7;
const MIN_UNCUED_ID_DIGIT_COUNT = 6;
const MIN_CUED_DIGIT_COUNT = 4;
const MAX_CUE_DISTANCE = 4;
const MAX_LETTER_GROUP_LENGTH = 3;
const GROUP_SEPARATOR = /^(?:[ \u00A0./–-]?|\) ?| \(| - )$/;
const PHONE_CUES = new WordList(`
  phone tel telephone cell mobile mob fax landline ext extension whatsapp zap telefone fone celular cel telemovel
  ramal telefono tfno tlf movil`);
const ID_CUES = new WordList(`
  id ssn mrn nhs ni nino passport license licence policy claim case docket member group account acct ref
  reference auth authorization badge plate reg registration medicare medicaid insurance record chart file
  invoice security card cpf rg cnpj cnh crm crp sus nif utente matricula processo protocolo prontuario
  carteirinha cartao beneficio placa passaporte boletim bo dni nie curp rfc rut cedula nss cuil pasaporte
  expediente poliza historia nhc tarjeta folio afiliado`);
const NUMBER_CUES = new WordList('number numero num nr ending ends final');
const CUE_FILLERS = new WordList(
  'is was no n o s in e es el de do da dela dele number numero num nr new nuevo novo',
);
const CLINICAL_CODE_CUES = new WordList('cpt icd cid cie dsm');
const DIGIT_WORDS: Record<string, string> = { oh: '0', o: '0', meia: '6' };
const DICTATED_JOINERS = new WordList('double triple dash hyphen traco guion barra slash');
const CURRENCY_SYMBOL = /[$€£]/;

function findCueKind(first: Token): IdentifierKind | null {
  let hasNumberCue = first.separator.includes('#');
  let token = first.previous;
  for (let distance = 0; distance < MAX_CUE_DISTANCE; distance++, token = token.previous) {
    if (PHONE_CUES.has(token.folded)) return 'phone';
    if (ID_CUES.has(token.folded)) return 'id';
    hasNumberCue ||= NUMBER_CUES.has(token.folded);
    if (!CUE_FILLERS.has(token.folded) && !NUMBER_CUES.has(token.folded)) break;
  }
  return hasNumberCue ? 'id' : null;
}

/** Matches "AB" in "AB-1234", "AB 1234" and "1234AB", but no unit and no short word of the sentence. */
function isLetterGroup(note: Note, token: Token): boolean {
  if (token.type !== 'word' || ID_CUES.has(token.folded) || PHONE_CUES.has(token.folded)) return false;
  const touchesDigits = (left: Token, right: Token): boolean =>
    /^[-/]?$/.test(right.separator) && (left.type === 'digits' || right.type === 'digits');
  if (touchesDigits(token.previous, token) || touchesDigits(token, token.next)) return true;
  if (token.text.length > MAX_LETTER_GROUP_LENGTH || CUE_FILLERS.has(token.folded)) return false;
  if (token.isUpperCase && note.isCased)
    return note.getWordClass(token) !== 'allowed' && token.folded !== 'i';
  if (note.isCased) return false;
  return token.text.length === 1 ? !/^[aiwy]$/.test(token.folded) : note.getWordClass(token) === 'unknown';
}

function readDigitGroup(
  note: Note,
  token: Token,
  isInsideRun: boolean,
): { digits: string; last: Token } | null {
  if (token.type === 'digits') return { digits: token.text, last: token };
  const number = isOrdinalWord(token.folded, note.language) ? null : parseNumber(token, note.language);
  if (number) return { digits: String(number.value), last: number.last };
  if (!Object.hasOwn(DIGIT_WORDS, token.folded)) return null;
  const precedesNumber =
    parseNumber(token.next, note.language) !== null || DICTATED_JOINERS.has(token.next.folded);
  const isDigit =
    token.folded === 'o' ? note.language === 'en' && precedesNumber : isInsideRun || precedesNumber;
  return isDigit ? { digits: DIGIT_WORDS[token.folded] ?? '', last: token } : null;
}

function readRun(note: Note, first: Token): NumberRun | null {
  const run: NumberRun = { first, last: first, groups: [], hasLetters: false, isDictated: false };
  let isEmpty = true;
  for (let token = first; token === first || GROUP_SEPARATOR.test(token.separator); token = token.next) {
    const group = readDigitGroup(note, token, !isEmpty);
    if (group) {
      const repeatCount = { double: 2, triple: 3 }[token.previous.folded] ?? 1;
      run.groups.push(group.digits.repeat(repeatCount));
      run.isDictated ||= token.type === 'word';
      token = group.last;
    } else if (DICTATED_JOINERS.has(token.folded) && !isEmpty) continue;
    else if (isLetterGroup(note, token)) run.hasLetters = true;
    else break;
    run.last = token;
    isEmpty = false;
  }
  return isEmpty ? null : run;
}

/** Matches amounts, dose steps, times, year ranges and lists of scores. */
function isQuantity(note: Note, { first, last, groups }: NumberRun): boolean {
  const text = note.foldedText.slice(first.start, last.end);
  return (
    CURRENCY_SYMBOL.test(first.separator) ||
    CLINICAL_CODE_CUES.has(first.previous.folded) ||
    CLINICAL_CODE_CUES.has(first.folded) ||
    /\d ?(?:mg|mcg|ml|ui|iu|lux|kcal|kg|min|am|pm)\b|^\d\d?h/.test(text) ||
    (UNITS.has(getNextWord(last)) && groups.every((group) => group.length < 4 || group.endsWith('00'))) ||
    (groups.length <= 3 && groups.every((group) => /^(?:19|20)\d\d$/.test(group)))
  );
}

function classifyRun(note: Note, run: NumberRun): IdentifierKind | null {
  const { groups, hasLetters, isDictated } = run;
  const digitCount = groups.join('').length;
  if (digitCount < MIN_CUED_DIGIT_COUNT - (hasLetters ? 2 : 0) || isQuantity(note, run)) return null;
  const cueKind = findCueKind(run.first);
  if (cueKind && !(groups.length === 1 && !hasLetters && /^(?:19|20)\d\d$/.test(groups.join('')))) {
    return cueKind === 'id' && isPhoneShaped(run) && !hasIdCue(run) ? 'phone' : cueKind;
  }
  const longestGroupLength = groups.reduce((longest, group) => Math.max(longest, group.length), 0);
  if (isDictated) {
    const isRoundSeries = groups.every((group) => Number(group) % 5 === 0 && group.length > 1);
    return digitCount >= MIN_PHONE_DIGIT_COUNT && groups.length > 2 && !isRoundSeries ? 'phone' : null;
  }
  if (hasLetters)
    return (digitCount >= MIN_UNCUED_ID_DIGIT_COUNT - 2 && longestGroupLength >= 4) || digitCount >= 7
      ? 'id'
      : null;
  if (longestGroupLength <= 3 && groups.every((group) => Number(group) % 5 === 0)) return null;
  if (digitCount < MIN_PHONE_DIGIT_COUNT)
    return longestGroupLength >= MIN_UNCUED_ID_DIGIT_COUNT ? 'id' : null;
  const isPairwisePhone = groups.length >= 5 && groups[0]?.startsWith('0');
  if (longestGroupLength < 3 && !isPairwisePhone && !run.first.separator.endsWith('+')) return null;
  return isPhoneShaped(run) ? 'phone' : 'id';
}

function isPhoneShaped({ groups, hasLetters }: NumberRun): boolean {
  const digitCount = groups.join('').length;
  return !hasLetters && digitCount >= MIN_PHONE_DIGIT_COUNT && digitCount <= 15;
}

function hasIdCue({ first }: NumberRun): boolean {
  let token = first.previous;
  for (let distance = 0; distance < MAX_CUE_DISTANCE; distance++, token = token.previous) {
    if (ID_CUES.has(token.folded)) return true;
  }
  return false;
}

/** Finds phone and document numbers. No checksum is required, since a mistyped number still identifies. */
export function findPhoneAndDocumentNumbers(note: Note): IdentifierSpan[] {
  const spans: IdentifierSpan[] = [];
  let coveredEnd = 0;
  for (const token of note.tokens) {
    const run = token.start < coveredEnd ? null : readRun(note, token);
    if (!run) continue;
    coveredEnd = run.last.end;
    const kind = classifyRun(note, run);
    if (!kind) continue;
    const prefixLength =
      /\(?\+$/.exec(token.separator)?.[0].length ??
      Number(token.separator.endsWith('(') && token.next.separator.startsWith(')'));
    spans.push({ start: token.start - prefixLength, end: coveredEnd, kind });
  }
  return spans;
}

/** Finds the stored phone numbers whatever their grouping, with or without the leading codes. */
export function findStoredPhones(note: Note, { phone, emergencyContact }: MaskingPatient): IdentifierSpan[] {
  const storedNumbers = `${phone ?? ''},${emergencyContact ?? ''}`.match(/\d[\d\s().-]{5,24}\d/g) ?? [];
  return storedNumbers.flatMap((storedNumber) => {
    const digits = [...storedNumber.replace(/\D/g, '')];
    if (digits.length < MIN_PHONE_DIGIT_COUNT) return [];
    const pattern = new RegExp(digits.slice(-MIN_PHONE_DIGIT_COUNT).join('[^\\da-z]{0,3}'), 'g');
    return findPatternSpans(note, pattern, 'phone');
  });
}
