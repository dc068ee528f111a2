import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { importPatients } from '../../database/patientImport';
import { toCalendarDate } from '../../domain/calendarDate';
import type { ColumnMapping } from '../../domain/patientImport/columnMapping';
import type { DateOrder } from '../../domain/patientImport/dateCell';
import { buildImportPreview, type ExistingPatient } from '../../domain/patientImport/importPreview';
import { parsePatientRows } from '../../domain/patientImport/parsePatientRows';
import type { Spreadsheet } from '../../domain/patientImport/spreadsheet';
import { formatCount } from '../../domain/text';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useToast } from '../../ui/overlay/ToastProvider';
import { Screen, ScreenFooter, ScrollScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useWrite } from '../storage/useWrite';
import { DateOrderCard } from './DateOrderCard';
import { PreviewList } from './PreviewList';

interface PreviewStepProps {
  spreadsheet: Spreadsheet;
  mapping: ColumnMapping;
  existingPatients: readonly ExistingPatient[];
}

export function PreviewStep(props: PreviewStepProps): ReactNode {
  const { spreadsheet, mapping } = props;
  const navigation = useNavigation();
  const { clock, display, random } = useServices();
  const executeWrite = useWrite();
  const showToast = useToast();
  // The import reloads the query before the screen closes, which would turn every row into a duplicate.
  const [existingPatients] = useState(props.existingPatients);
  const [dateOrder, setDateOrder] = useState<DateOrder | null>(null);
  const today = toCalendarDate(clock.getTime());

  const { preview, dateQuestion } = useMemo(() => {
    const parsed = parsePatientRows(spreadsheet, mapping, { today, dateOrder });
    return { preview: buildImportPreview(parsed.rows, existingPatients), dateQuestion: parsed.dateQuestion };
  }, [spreadsheet, mapping, today, dateOrder, existingPatients]);
  const patientCountText = formatCount(preview.newRows.length, 'patient');

  function showPatientList(): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Patients' }));
  }

  const [importNewRows, isImporting] = useSingleFlight(async () => {
    const patients = preview.newRows.map((row) => row.fields);
    const isImported = await executeWrite(
      (database, now) => importPatients(database, patients, () => random.createId(), now),
      { failureTitle: 'Couldn’t import the list' },
    );
    if (!isImported) return;
    display.playSuccessHaptic();
    showToast({ message: `${patientCountText} imported` });
    showPatientList();
  });

  const header = <Header title="Check the rows" onBack={navigation.goBack} />;
  const dateOrderCard = dateQuestion && (
    <DateOrderCard question={dateQuestion} order={dateOrder} onChange={setDateOrder} />
  );

  if (dateQuestion && dateOrder === null) {
    const footer = (
      <>
        <Text variant="secondary" color="textSecondary" isCentered>
          Choose a date above to see the rows.
        </Text>
        <Button label="Import patients" isDisabled onPress={importNewRows} />
      </>
    );
    return (
      <ScrollScreen header={header} footer={footer}>
        {dateOrderCard}
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      {header}
      <PreviewList preview={preview} header={dateOrderCard} />
      <ScreenFooter>
        {preview.newRows.length > 0 ? (
          <Button label={`Import ${patientCountText}`} isBusy={isImporting} onPress={importNewRows} />
        ) : (
          <Button label="Close without importing" variant="secondary" onPress={showPatientList} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
