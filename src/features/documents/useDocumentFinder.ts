import { useState } from 'react';
import { listMatchingPageIndexes } from '../../database/documentSearch';
import { normalizeSearchText } from '../../domain/searchText';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

export interface DocumentFinder {
  query: string;
  setQuery(query: string): void;
  status: 'idle' | 'searching' | 'failed' | 'finished';
  matchingPageIndexes: number[];
  /** The matching page that is shown. */
  currentPageIndex: number | undefined;
  /** Moves to the next or the previous matching page, and wraps at both ends. */
  stepPage(offset: 1 | -1): void;
}

/** The state of a search inside one document. */
export function useDocumentFinder(
  documentId: string,
  initialQuery: string,
  initialPageIndex = 0,
): DocumentFinder {
  const [query, setQuery] = useState(initialQuery);
  const [requestedPageIndex, setRequestedPageIndex] = useState(initialPageIndex);
  const hasQuery = normalizeSearchText(query) !== '';
  const pagesQuery = useDatabaseQuery(
    ['documentMatchingPages', documentId, query],
    (database) => listMatchingPageIndexes(database, documentId, query),
    { enabled: hasQuery, keepsPreviousData: hasQuery },
  );
  const matchingPageIndexes = pagesQuery.data ?? [];
  const position = Math.max(0, matchingPageIndexes.indexOf(requestedPageIndex));
  const statusByQueryStatus = { pending: 'searching', error: 'failed', success: 'finished' } as const;

  function stepPage(offset: 1 | -1): void {
    setRequestedPageIndex(matchingPageIndexes.at((position + offset) % matchingPageIndexes.length) ?? 0);
  }

  return {
    query,
    setQuery,
    status: hasQuery ? statusByQueryStatus[pagesQuery.status] : 'idle',
    matchingPageIndexes,
    currentPageIndex: matchingPageIndexes[position],
    stepPage,
  };
}
