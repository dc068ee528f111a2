import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countPatients } from '../../database/patients';
import { normalizeSearchText } from '../../domain/searchText';
import { useCurrentTime } from '../../services/useCurrentTime';
import { CardSegment } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/Header';
import { Column, Row } from '../../ui/Layout';
import { List } from '../../ui/List';
import { QueryFallback } from '../../ui/QueryFallback';
import { ReloadFailureBanner } from '../../ui/ReloadFailureBanner';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { InlineSwitch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { BackupReminder } from '../backup/BackupReminder';
import { SearchResults } from '../search/SearchResults';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { NoPatientsState } from './NoPatientsState';
import { usePatientSummaries } from './patientQueries';
import { PATIENT_ROW_INSET, PatientRow } from './PatientRow';

function PatientListContent(): ReactNode {
  const now = useCurrentTime();
  const [query, setQuery] = useState('');
  const [showsArchived, setShowsArchived] = useState(false);
  const patientsQuery = usePatientSummaries(showsArchived);
  const archivedCountQuery = useDatabaseQuery(['archivedPatientCount'], (database) =>
    countPatients(database, 'archived'),
  );

  if (!patientsQuery.data) return <QueryFallback query={patientsQuery} />;
  if (archivedCountQuery.data === undefined) return <QueryFallback query={archivedCountQuery} />;
  const patients = patientsQuery.data;
  const archivedCount = archivedCountQuery.data;
  if (patients.length === 0 && archivedCount === 0)
    return patientsQuery.isError ? <QueryFallback query={patientsQuery} /> : <NoPatientsState />;

  const activeCount = patients.filter((patient) => patient.status === 'active').length;
  const archivedSwitch = (
    <InlineSwitch label="Show archived" isOn={showsArchived} onChange={setShowsArchived} />
  );
  const listHeader = (
    <Column gap="sm" style={styles.listHeader}>
      <Row isSpread isWrapping>
        <Text variant="secondary" weight="semibold" color="textSecondary" style={styles.count}>
          {showsArchived ? `${activeCount} active · ${archivedCount} archived` : `${activeCount} active`}
        </Text>
        {archivedSwitch}
      </Row>
      <ReloadFailureBanner queries={[patientsQuery, archivedCountQuery]} />
      <BackupReminder />
    </Column>
  );

  return (
    <>
      <Column style={styles.search}>
        <SearchField label="Search names, notes, documents" value={query} onChangeText={setQuery} />
      </Column>
      {normalizeSearchText(query) === '' ? (
        <List
          data={patients}
          keyExtractor={(patient) => patient.id}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={
            <EmptyState
              isInline
              icon={Archive}
              title="No active patients"
              message="Turn on “Show archived” to see the others."
            />
          }
          renderItem={({ item, index }) => (
            <CardSegment
              isFirst={index === 0}
              isLast={index === patients.length - 1}
              dividerInset={PATIENT_ROW_INSET}
            >
              <PatientRow patient={item} now={now} />
            </CardSegment>
          )}
        />
      ) : (
        <SearchResults
          query={query}
          patients={patients}
          headerAccessory={archivedCount > 0 && archivedSwitch}
          excludedArchivedCount={showsArchived ? 0 : archivedCount}
          onIncludeArchived={() => setShowsArchived(true)}
        />
      )}
    </>
  );
}

export function PatientListScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader
        title="Patients"
        addAction={{ label: 'New patient', onPress: () => navigation.navigate('PatientForm', {}) }}
      />
      <PatientListContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  listHeader: { paddingBottom: SPACING.sm },
  count: { marginLeft: SPACING.xs },
});
