import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { getTimeline, TIMELINE_PAGE_SIZE, type Timeline } from '../../database/timeline';
import { useCurrentTime } from '../../services/useCurrentTime';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

export interface TimelineModel {
  query: UseQueryResult<Timeline>;
  now: number;
  includesLaterOccurrences: boolean;
  toggleLaterOccurrences(): void;
  loadOlderEntries(): void;
}

export function useTimeline(patientId: string): TimelineModel {
  const now = useCurrentTime();
  const [limit, setLimit] = useState(TIMELINE_PAGE_SIZE);
  const [includesLaterOccurrences, setIncludesLaterOccurrences] = useState(false);
  const options = { patientId, limit, includesLaterOccurrences };
  // `now` is not in the key: each minute would start a new query, whose failure would empty the timeline.
  const query = useDatabaseQuery(
    ['timeline', options],
    (database) => getTimeline(database, { ...options, now }),
    {
      keepsPreviousData: true,
    },
  );
  return {
    query,
    now,
    includesLaterOccurrences,
    toggleLaterOccurrences: () => setIncludesLaterOccurrences(!includesLaterOccurrences),
    loadOlderEntries: () => {
      if (query.data?.hasOlderEntries) setLimit(limit + TIMELINE_PAGE_SIZE);
    },
  };
}
