import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { searchPatients } from '../../database/search';
import { useDatabase } from '../storage/StorageContext';

export interface PatientSearch {
  /** The query that these results answer, which trails the typed one until its first batch arrives. */
  query: string;
  matchingIds: string[];
}

/** Publishes matches batch by batch. A new query aborts the previous scan. */
export function usePatientSearch(query: string, patientIds: string[]): UseQueryResult<PatientSearch> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['patientSearch', query, patientIds],
    queryFn: async ({ client, queryKey, signal }) => {
      // A reload after a write keeps the complete list on screen, and with it the scroll position.
      const isFirstScan = client.getQueryData(queryKey) === undefined;
      function publishMatches(matchingIds: string[]): void {
        if (isFirstScan && !signal.aborted)
          client.setQueryData<PatientSearch>(queryKey, { query, matchingIds });
      }
      return {
        query,
        matchingIds: await searchPatients(database, {
          query,
          patientIds,
          signal,
          onProgress: publishMatches,
        }),
      };
    },
    placeholderData: keepPreviousData,
  });
}
