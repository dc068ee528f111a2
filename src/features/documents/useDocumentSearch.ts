import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DocumentSummary } from '../../database/documentQueries';
import { searchDocuments } from '../../database/documentSearch';
import { normalizeSearchText } from '../../domain/searchText';
import { useDatabase } from '../storage/StorageContext';

export interface DocumentSearch {
  /** The query that these results answer, which trails the typed one until its scan ends. */
  query: string;
  matchingIds: string[];
}

/** Disabled while `query` has nothing to search for. A new query aborts the previous scan. */
export function useDocumentSearch(
  query: string,
  summaries: readonly DocumentSummary[],
): UseQueryResult<DocumentSearch> {
  const database = useDatabase();
  const documentIds = summaries.map(({ id }) => id);
  const isEnabled = normalizeSearchText(query) !== '';
  return useQuery({
    queryKey: ['documentSearch', query, documentIds],
    queryFn: async ({ signal }) => ({
      query,
      matchingIds: await searchDocuments(database, { query, documentIds, signal }),
    }),
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
  });
}
