import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PatientSummary } from '../../database/patientSummaries';
import { formatCount } from '../../domain/text';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/Layout';
import { List } from '../../ui/List';
import { QueryFallback } from '../../ui/QueryFallback';
import { ReloadFailureBanner } from '../../ui/ReloadFailureBanner';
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
  if (!search.data) return <QueryFallback query={search} />;

  const { query: answeredQuery } = search.data;
  const matchingIds = new Set(search.data.matchingIds);
  const matchingPatients = patients.filter((patient) => matchingIds.has(patient.id));
  const { isFetching, isError } = search;
  return (
    <List
      data={matchingPatients}
      keyExtractor={(patient) => patient.id}
      renderItem={({ item }) => <SearchResultCard patient={item} query={answeredQuery} />}
      ListHeaderComponent={
        <Column gap="xs" style={styles.header}>
          <Row isSpread isWrapping style={styles.summary}>
            <Text aria-live="polite" variant="secondary" weight="semibold" color="textSecondary">
              {isFetching ? 'Searching…' : formatCount(matchingPatients.length, 'patient')}
            </Text>
            {headerAccessory}
          </Row>
          <ReloadFailureBanner queries={[search]} />
        </Column>
      }
      ListEmptyComponent={
        isFetching || isError ? null : (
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
  header: { paddingBottom: SPACING.xs },
  summary: { minHeight: MIN_TOUCH_SIZE, marginLeft: SPACING.xs },
});
