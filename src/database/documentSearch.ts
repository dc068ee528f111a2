import { createExcerpt } from '../domain/searchText';
import type { Database } from './Database';
import { getPageText } from './documentQueries';
import { matchSearchEntry } from './search';

// Each batch is its own statement, so a save waits for one batch at most.
const BATCH_SIZE = 100;

export interface DocumentMatch {
  pageIndex: number;
  matchingPageCount: number;
  excerpt: string;
}

/** Returns the members of `documentIds` whose file name or text contains `query`. */
export async function searchDocuments(
  database: Database,
  { query, documentIds, signal }: { query: string; documentIds: readonly string[]; signal?: AbortSignal },
): Promise<string[]> {
  const matchingIds: string[] = [];
  for (let start = 0; start < documentIds.length && !signal?.aborted; start += BATCH_SIZE) {
    const rows = await database
      .selectFrom('documents')
      .select('id')
      .where('id', 'in', documentIds.slice(start, start + BATCH_SIZE))
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom('search_entries')
            .select('search_entries.id')
            .whereRef('sourceId', '=', 'documents.id')
            .where(matchSearchEntry(query)),
        ),
      )
      .execute();
    matchingIds.push(...rows.map((row) => row.id));
  }
  return matchingIds;
}

export async function listMatchingPageIndexes(
  database: Database,
  documentId: string,
  query: string,
): Promise<number[]> {
  const rows = await database
    .selectFrom('search_entries')
    .select('pageIndex')
    .where('sourceId', '=', documentId)
    .where(matchSearchEntry(query))
    .orderBy('pageIndex')
    .execute();
  return rows.flatMap((row) => row.pageIndex ?? []);
}

/** Describes the first page that contains `query`. Null when no page does, as for a match in the file name. */
export async function findDocumentMatch(
  database: Database,
  documentId: string,
  query: string,
): Promise<DocumentMatch | null> {
  const pageIndexes = await listMatchingPageIndexes(database, documentId, query);
  const [pageIndex] = pageIndexes;
  if (pageIndex === undefined) return null;
  const excerpt = createExcerpt(await getPageText(database, documentId, pageIndex), query);
  return excerpt === null ? null : { pageIndex, matchingPageCount: pageIndexes.length, excerpt };
}
