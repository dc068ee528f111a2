import { NAME_FIELDS } from './columnMapping';
import { matchHeader } from './matchHeader';
import { MAX_COLUMN_COUNT } from './spreadsheet';

export const HEADER_SEARCH_ROW_COUNT = 30;

/** Known fields count most. The number of filled cells puts a header above a title such as "Patients". */
function scoreHeaderRow(cells: readonly string[]): number {
  const texts = cells.slice(0, MAX_COLUMN_COUNT).filter((text) => text.trim() !== '');
  const fields = new Set(texts.flatMap((text) => matchHeader(text)?.field ?? []));
  // One known word, such as "Active", can be a value in a list without a header.
  const isHeader = fields.size > 1 || NAME_FIELDS.some((field) => fields.has(field));
  return isHeader ? fields.size * MAX_COLUMN_COUNT + texts.length : 0;
}

/** Returns the index of the row with the most known column names, or -1 when no row qualifies. */
export function findHeaderIndex(rows: readonly (readonly string[])[]): number {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeaderRow);
  const maxScore = Math.max(0, ...scores);
  if (maxScore === 0) return -1;
  // Of equal neighbors, as in "Patients" above "Name", the lower one is the header.
  return scores.findIndex((score, index) => score === maxScore && scores[index + 1] !== maxScore);
}
