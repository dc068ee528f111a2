import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Patient } from '../../domain/patient';
import { normalizeSearchText } from '../../domain/searchText';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { CardSegment } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { useOverlay } from '../../ui/overlay/OverlayProvider';
import { Sheet } from '../../ui/overlay/Sheet';
import { QueryFallback } from '../../ui/QueryFallback';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/theme/tokens';
import { usePatientSummaries } from './patientQueries';
import { PATIENT_ROW_INSET } from './PatientRow';

export type PickedPatient = Pick<Patient, 'id' | 'fullName'>;

interface PatientChoicesProps {
  excludedPatientId?: string;
  onPick: (patient: PickedPatient) => void;
}

function PatientChoices({ excludedPatientId, onPick }: PatientChoicesProps): ReactNode {
  const [query, setQuery] = useState('');
  const patientsQuery = usePatientSummaries(true);
  if (!patientsQuery.data) return <QueryFallback query={patientsQuery} />;

  const candidates = patientsQuery.data.filter((patient) => patient.id !== excludedPatientId);
  if (candidates.length === 0) {
    return (
      <EmptyState icon={Users} title="No patient to choose" message="Add one on the Patients tab first." />
    );
  }
  const normalizedQuery = normalizeSearchText(query);
  const patients =
    normalizedQuery === ''
      ? candidates
      : candidates.filter((patient) => normalizeSearchText(patient.fullName).includes(normalizedQuery));
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search patients" value={query} onChangeText={setQuery} />
      </View>
      <List
        data={patients}
        keyExtractor={(patient) => patient.id}
        ListEmptyComponent={
          <EmptyState isInline icon={Users} title="No matches" message="Try another part of the name." />
        }
        renderItem={({ item: { id, fullName, status }, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === patients.length - 1}
            dividerInset={PATIENT_ROW_INSET}
          >
            <ListRow
              leading={<Avatar name={fullName} />}
              title={fullName}
              value={status === 'archived' && <Badge label="Archived" />}
              trailing={null}
              onPress={() => onPick({ id, fullName })}
            />
          </CardSegment>
        )}
      />
    </>
  );
}

/** Returns the function that asks for a patient in a sheet, active patients first. It resolves null on cancel. */
export function usePatientPicker(): (options: {
  title: string;
  excludedPatientId?: string;
}) => Promise<PickedPatient | null> {
  const presentOverlay = useOverlay();
  return ({ title, excludedPatientId }) =>
    presentOverlay<PickedPatient>((close) => (
      <Sheet title={title} isFullHeight onDismiss={() => close(null)}>
        <PatientChoices excludedPatientId={excludedPatientId} onPick={close} />
      </Sheet>
    ));
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
