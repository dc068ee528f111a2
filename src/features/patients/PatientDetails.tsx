import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { parseCalendarDate } from '../../domain/calendarDate';
import type { Patient } from '../../domain/patient';
import { findMatchRanges } from '../../domain/searchText';
import { CardGroup } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { HighlightedText } from '../../ui/HighlightedText';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { ExportHistory } from '../reports/ExportHistory';
import { useSettings } from '../storage/StorageContext';

export function PatientDetails({
  patient,
  highlightQuery = '',
}: {
  patient: Patient;
  highlightQuery?: string;
}): ReactNode {
  const formatter = useFormatter();
  const { currencyCode } = useSettings();
  const { birthDate, feeCents } = patient;
  const details: [label: string, text: string | null][] = [
    ['General notes', patient.notes],
    ['Birth date', birthDate && formatter.formatDate(parseCalendarDate(birthDate), 'long')],
    ['Emergency contact', patient.emergencyContact],
    ['Session fee', feeCents === null ? null : formatter.formatMoney(feeCents, currencyCode)],
    ['Start date', formatter.formatDate(parseCalendarDate(patient.startDate), 'long')],
    ['Status', patient.status === 'active' ? 'Active' : 'Archived'],
  ];
  return (
    <Column gap="md">
      <CardGroup>
        {details.map(([label, text]) =>
          text ? (
            <Column key={label} style={styles.detail}>
              <Text variant="secondary" color="textSecondary">
                {label}
              </Text>
              <HighlightedText
                selectable
                variant="notes"
                text={text}
                ranges={findMatchRanges(text, highlightQuery)}
              />
            </Column>
          ) : null,
        )}
      </CardGroup>
      <ExportHistory patientId={patient.id} />
    </Column>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
