import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Column } from '../../ui/Layout';
import { List } from '../../ui/List';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ReloadFailureBanner } from '../../ui/ReloadFailureBanner';
import { Screen } from '../../ui/Screen';
import { SegmentedControl, type Option } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/theme/tokens';
import { PatientUnpaidBanner } from '../fees/PatientUnpaidBanner';
import { ProgressView } from '../progress/ProgressView';
import { SeriesEndingBanner } from '../recurrence/SeriesEndingBanner';
import { TimelineRow } from '../timeline/TimelineRow';
import { TimelineStatus } from '../timeline/TimelineStatus';
import { useTimeline } from '../timeline/useTimeline';
import { PatientActions } from './PatientActions';
import { PatientDetails } from './PatientDetails';
import { PatientHeader } from './PatientHeader';
import { usePatient } from './patientQueries';

type PatientView = 'timeline' | 'progress' | 'details';

const VIEW_OPTIONS: Option<PatientView>[] = [
  { value: 'timeline', label: 'Timeline' },
  { value: 'progress', label: 'Progress' },
  { value: 'details', label: 'Details' },
];

export function PatientDetailScreen({ navigation, route }: ScreenProps<'PatientDetail'>): ReactNode {
  const { patientId, highlightQuery } = route.params;
  const [view, setView] = useState<PatientView>(highlightQuery === undefined ? 'timeline' : 'details');
  const patientQuery = usePatient(patientId);
  const timeline = useTimeline(patientId);

  const patient = patientQuery.data;
  if (!patient) return <QueryFallbackScreen query={patientQuery} onBack={navigation.goBack} />;

  // All three views share one list, so that switching between them keeps the header and its scroll position.
  const listHeader = (
    <Column gap="md" style={styles.listHeader}>
      <PatientHeader patient={patient} />
      <PatientActions patientId={patientId} />
      <ReloadFailureBanner queries={[patientQuery, timeline.query]} />
      <PatientUnpaidBanner patientId={patientId} />
      {patient.status === 'active' && <SeriesEndingBanner patientId={patientId} />}
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === 'timeline' && <TimelineStatus timeline={timeline} />}
      {view === 'progress' && <ProgressView patient={patient} />}
      {view === 'details' && <PatientDetails patient={patient} highlightQuery={highlightQuery} />}
    </Column>
  );

  return (
    <Screen>
      <Header
        onBack={navigation.goBack}
        action={
          <Button
            label="Edit"
            variant="plain"
            onPress={() => navigation.navigate('PatientForm', { patientId })}
          />
        }
      />
      <List
        data={view === 'timeline' ? timeline.query.data?.entries : []}
        keyExtractor={(entry) => entry.id}
        ListHeaderComponent={listHeader}
        onEndReached={timeline.loadOlderEntries}
        onEndReachedThreshold={1}
        renderItem={({ item }) => <TimelineRow entry={item} patientId={patientId} now={timeline.now} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.md },
});
