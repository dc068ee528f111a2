import { normalizeSearchText } from '../domain/searchText';
import type { Database, SearchSourceType } from './Database';

export interface SearchSource {
  sourceType: SearchSourceType;
  sourceId: string;
  patientId: string | null;
  pageIndex?: number;
}

/** Joins with a line break, which no normalized query contains, so that no match spans two fields. */
export function createSearchEntryText(fieldTexts: readonly (string | null)[]): string {
  return fieldTexts
    .map((text) => normalizeSearchText(text ?? ''))
    .filter((text) => text !== '')
    .join('\n');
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
  const text = createSearchEntryText(fieldTexts);
  if (text === '') return;
  await transaction
    .insertInto('search_entries')
    .values({ ...source, pageIndex, text })
    .execute();
}
