import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { Database } from '../../database/Database';
import { useDatabase } from './StorageContext';

/** Reads from the database, and reads again after every write. `queryKey` names every input of `readData`. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<Data>,
  options: { enabled?: boolean; keepsPreviousData?: boolean } = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey,
    queryFn: () => readData(database),
    enabled: options.enabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}
