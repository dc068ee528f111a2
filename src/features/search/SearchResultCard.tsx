import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PatientSummary } from '../../database/patientSummaries';
import { INITIAL_MATCH_LIMIT, listPatientMatches } from '../../database/searchMatches';
import { formatCount } from '../../domain/text';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { CardGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/theme/tokens';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { SearchMatchRow } from './SearchMatchRow';

const MATCH_PAGE_SIZE = 10;

/** Loads its own excerpts, so that only visible results pay for them. */
export const SearchResultCard = memo(function SearchResultCard({
  patient,
  query,
}: {
  patient: PatientSummary;
  query: string;
}): ReactNode {
  const navigation = useNavigation();
  const patientId = patient.id;
  const [limit, setLimit] = useRecyclingState(INITIAL_MATCH_LIMIT, [patientId, query]);
  const matchesQuery = useDatabaseQuery(
    ['patientMatches', patientId, query, limit],
    async (database) => ({ patientId, ...(await listPatientMatches(database, { patientId, query, limit })) }),
    { keepsPreviousData: true },
  );
  // The list recycles this component, so the previous data can be another patient's.
  const result = matchesQuery.data?.patientId === patientId ? matchesQuery.data : undefined;
  const hiddenCount = result ? result.matchCount - result.matches.length : 0;

  return (
    <View style={styles.card}>
      <CardGroup>
        <ListRow
          leading={<Avatar name={patient.fullName} size={32} />}
          title={patient.fullName}
          subtitle={patient.status === 'archived' ? 'Archived' : undefined}
          isEmphasized
          value={result && formatCount(result.matchCount, 'match', 'matches')}
          onPress={() => navigation.navigate('PatientDetail', { patientId })}
        />
        {result?.matches.map((match) => (
          <SearchMatchRow
            key={`${match.sourceId}:${match.pageIndex}`}
            match={match}
            patientId={patientId}
            query={query}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={`Show ${Math.min(hiddenCount, MATCH_PAGE_SIZE)} more`}
            variant="plain"
            isCompact
            onPress={() => setLimit(limit + MATCH_PAGE_SIZE)}
          />
        )}
        {matchesQuery.isError && (
          <Button
            label="Couldn’t load the matches. Try again"
            variant="plainDanger"
            isCompact
            onPress={() => matchesQuery.refetch()}
          />
        )}
      </CardGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
});
