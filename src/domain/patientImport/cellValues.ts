import type { PatientStatus } from '../patient';
import { cleanLine } from '../text';
import { createPhraseTest } from './words';

// The leading comma adds the empty phrase, which matches a cell of only punctuation, such as "-" or "?".
const isPlaceholder =
  createPhraseTest(`, n/a, n/d, s/n, null, nil, nan, none, unknown, not provided, tbd, no email,
  nao informado, nao tem, nao possui, sem, sem email, nenhum, no tiene, ninguno, desconocido, sin datos, sin correo`);

const isYes = createPhraseTest('yes, y, true, 1, x, sim, s, verdadeiro, si, verdadero');
const isNo = createPhraseTest('no, n, false, 0, nao, falso');
const isActive = createPhraseTest(`active, current, ongoing, open, new, in treatment, ativo, ativa, ativo(a),
  em atendimento, em andamento, em tratamento, activo, activa, activo/a, en tratamiento, en curso, vigente`);
const isArchived =
  createPhraseTest(`archived, inactive, not active, discharged, closed, former, ended, terminated,
  completed, deceased, inativo, inativa, inativo(a), arquivado, arquivada, encerrado, encerrada, desligado, desligada,
  desistente, desistiu, desistencia, abandono, finalizado, finalizada, inactivo, inactiva, inactivo/a, archivado, archivada, baja, de baja, cerrado,
  alta, de alta`);

const isAlta = createPhraseTest('alta, de alta');
const isBaja = createPhraseTest('baja, de baja');

const isFree = createPhraseTest('free, pro bono, gratis, gratuito, gratuita, isento, isenta');
const PER_SESSION_SUFFIX = / ?(?:\/|per |por )\s?(?:session|sessão|sessao|sesión|sesion|consulta)$/i;
const NAME_SUFFIX = /^(?:jr|sr|ii|iii|iv|phd|psyd|md|filho|neto|j[uú]nior)\.?$/i;
const VALUE_SEPARATOR = /[;,|/]/;
// Google Contacts puts " ::: " between the values of one cell.
const FURTHER_GOOGLE_VALUES = / ?:::.*/;

/** Returns the cell's first value without a spreadsheet's text markers, or '' for a placeholder such as "N/A". */
export function cleanCell(text: string): string {
  const line = cleanLine(text)
    .replace(FURTHER_GOOGLE_VALUES, '')
    .replace(/^="(.*)"$|^'(?=[+\d])/, '$1');
  // Most cells have a digit, and skipping the phrase test for them shortens the preview of a long list.
  return !/\d/.test(line) && isPlaceholder(line) ? '' : line;
}

export function parseYesNo(text: string): boolean | null {
  if (isYes(text)) return true;
  return isNo(text) ? false : null;
}

/** Yes and no answer a header such as "Active". */
export function parseStatus(text: string): PatientStatus | null {
  if (isActive(text) || isYes(text)) return 'active';
  return isArchived(text) || isNo(text) ? 'archived' : null;
}

export type StatusParser = (text: string) => PatientStatus | null;

/** "Alta" means discharged, except in a Spanish column where it is the only opposite of "Baja". */
export function createStatusParser(columnTexts: readonly string[]): StatusParser {
  const isAltaActive = columnTexts.some(isBaja) && !columnTexts.some(isActive);
  return (text) => (isAltaActive && isAlta(text) ? 'active' : parseStatus(text));
}

/** Turns "Duarte, Helena" into "Helena Duarte", and keeps "Martin King, Jr." as it is. */
export function reorderName(name: string): string {
  const [lastName, ...laterParts] = name.split(',').map((part) => part.trim());
  const suffixes = laterParts.filter((part) => NAME_SUFFIX.test(part));
  const [firstName, ...otherParts] = laterParts.filter((part) => !NAME_SUFFIX.test(part));
  if (firstName === undefined || otherParts.length > 0) return name;
  return [`${firstName} ${lastName}`.trim(), ...suffixes].join(', ');
}

export function extractFirstPhone(text: string): string {
  const phones = text.split(VALUE_SEPARATOR).map((phone) => phone.trim());
  // A short part is an area code or an extension, as in "030/123456".
  return phones.every((phone) => phone.replace(/\D/g, '').length >= 7) ? (phones[0] ?? text) : text;
}

export function extractFirstEmail(text: string): string {
  const emails = text.split(VALUE_SEPARATOR).filter((email) => email.trim() !== '');
  const firstEmail = emails.every((email) => email.includes('@')) ? (emails[0] ?? text) : text;
  return (/<([^<>]+)>/.exec(firstEmail)?.[1] ?? firstEmail).trim().replace(/^mailto:/i, '');
}

/** Returns the text of a fee cell as the patient form would take it. */
export function extractFeeText(text: string): string {
  if (isFree(text)) return '0';
  // The accounting format shows an empty amount as "R$ -".
  return /^[A-Z]{0,2}\p{Sc} ?-$/u.test(text) ? '' : text.replace(PER_SESSION_SUFFIX, '');
}
