import { createSignature } from '../domain/searchSignature';
import { normalizeSearchText } from '../domain/searchText';
import type { Database, SearchSourceType } from './Database';

export interface SearchSource {
  sourceType: SearchSourceType;
  sourceId: string;
  patientId: string | null;
  pageIndex?: number;
}

/** Joins with a line break, which no normalized query contains, so that no match spans two fields. */
export function createSearchEntryColumns(fieldTexts: readonly (string | null)[]): {
  text: string;
  signature: Uint8Array;
} {
  const text = fieldTexts
    .map((fieldText) => normalizeSearchText(fieldText ?? ''))
    .filter((fieldText) => fieldText !== '')
    .join('\n');
  return { text, signature: createSignature(text) };
}

/** Call it in the transaction that writes the source row. Triggers follow deletes and moves. */
export async function replaceSearchEntry(
  transaction: Database,
  source: SearchSource,
  fieldTexts: readonly (string | null)[],
): Promise<void> {
  const pageIndex = source.pageIndex ?? null;
  await transaction
    .deleteFrom('search_entries')
    .where('sourceId', '=', source.sourceId)
    .where('pageIndex', 'is', pageIndex)
    .execute();
  const columns = createSearchEntryColumns(fieldTexts);
  if (columns.text === '') return;
  await transaction
    .insertInto('search_entries')
    .values({ ...source, pageIndex, ...columns })
    .execute();
}
