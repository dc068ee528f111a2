import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PatientSummary } from '../../database/patientSummaries';
import { formatCount } from '../../domain/text';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Layout';
import { List } from '../../ui/List';
import { QueryFallback } from '../../ui/QueryFallback';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens';
import { SearchResultCard } from './SearchResultCard';
import { usePatientSearch } from './usePatientSearch';

interface SearchResultsProps {
  query: string;
  /** The patients to search, in display order. */
  patients: PatientSummary[];
  headerAccessory: ReactNode;
  excludedArchivedCount: number;
  onIncludeArchived: () => void;
}

export function SearchResults({
  query,
  patients,
  headerAccessory,
  excludedArchivedCount,
  onIncludeArchived,
}: SearchResultsProps): ReactNode {
  const search = usePatientSearch(
    query,
    patients.map((patient) => patient.id),
  );
  if (!search.isSuccess) return <QueryFallback query={search} />;

  const matchingIds = new Set(search.data.matchingIds);
  const matchingPatients = patients.filter((patient) => matchingIds.has(patient.id));
  const { isFetching } = search;
  return (
    <List
      data={matchingPatients}
      keyExtractor={(patient) => patient.id}
      renderItem={({ item }) => <SearchResultCard patient={item} query={search.data.query} />}
      ListHeaderComponent={
        <Row isSpread isWrapping style={styles.header}>
          <Text aria-live="polite" variant="secondary" weight="semibold" color="textSecondary">
            {isFetching ? 'Searching…' : formatCount(matchingPatients.length, 'patient')}
          </Text>
          {headerAccessory}
        </Row>
      }
      ListEmptyComponent={
        isFetching ? null : (
          <EmptyState
            isInline
            icon={SearchX}
            title="No matches"
            message="Try another word, or only part of one."
          />
        )
      }
      ListFooterComponent={
        excludedArchivedCount === 0 ? null : (
          <Button
            label={`Also search ${formatCount(excludedArchivedCount, 'archived patient')}`}
            icon={Archive}
            variant="secondary"
            isCompact
            onPress={onIncludeArchived}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginLeft: SPACING.xs, marginBottom: SPACING.xs },
});
