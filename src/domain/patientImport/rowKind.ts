import { parseStatus } from './cellValues';
import type { SpreadsheetRow } from './spreadsheet';
import { splitWords } from './words';

const TOTAL_LABEL =
  /^(?:grand |sub ?)?(?:total|totals|totais|totales)(?: (?:de|of|geral|general|patients|clients|pacientes|clientes|rows|records|fees|\d+))*$/;
// Some of these are also names, so they count only in a row of figures.
const SUMMARY_LABEL = /^(?:sum|soma|suma|count|average|m[eé]dia|promedio):?$/i;
// Such as "Exported on 2027-01-10", "Source: front desk", "* paid in cash", "Page 1 of 3" or "12 patients".
const FOOTNOTE =
  /^[#*(]|[:;@]|\d[/-]\d|^\d+ |^(?:exported|generated|printed|updated|report|page|end of|confidential|exportado|gerado|generado|atualizado|actualizado|relat[oó]rio|p[aá]gina) (?:\d|on|by|at|from|of|report|file|list|em|por|el|de)|\p{L}{5}\.$/iu;

function listFilledCells({ cells }: SpreadsheetRow): string[] {
  return cells.filter((text) => text !== '');
}

/** True for a totals row, a ruled line or a repeated header, which are left out without a message. */
export function isLayoutRow(row: SpreadsheetRow, headers: readonly string[] | null): boolean {
  if (headers?.every((header, columnIndex) => header === (row.cells[columnIndex] ?? ''))) return true;
  if (!row.cells.some((text) => /[\p{L}\p{N}]/u.test(text))) return true;
  const [firstText = ''] = listFilledCells(row);
  return TOTAL_LABEL.test(splitWords(firstText).join(' '));
}

/** True for a row that reads as a section heading, a summary or a footnote. */
export function isRemarkRow(row: SpreadsheetRow): boolean {
  const [text, ...otherTexts] = listFilledCells(row);
  if (text === undefined) return false;
  if (otherTexts.length > 0) return SUMMARY_LABEL.test(text) && !/\p{L}{2}/u.test(otherTexts.join(' '));
  return FOOTNOTE.test(text) || parseStatus(text.replace(/s$/i, '')) !== null;
}
