import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { parseCalendarDate } from '../../domain/calendarDate';
import type { PatientFields } from '../../domain/patient';
import type { PreviewRowData } from '../../domain/patientImport/importPreview';
import { Badge } from '../../ui/Badge';
import { useFormatter } from '../../ui/FormatterProvider';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/tokens';
import { useSettings } from '../storage/StorageContext';

function DetailLines({ lines, color }: { lines: readonly string[]; color: ColorName }): ReactNode {
  return lines.map((line) => (
    <Text key={line} variant="secondary" color={color}>
      {line}
    </Text>
  ));
}

function PatientSummary({ fields }: { fields: PatientFields }): ReactNode {
  const formatter = useFormatter();
  const { currencyCode } = useSettings();
  const { birthDate, feeCents, phone, email } = fields;
  const lines = [
    [
      birthDate !== null && `Born ${formatter.formatDate(parseCalendarDate(birthDate), 'medium')}`,
      feeCents !== null && `${formatter.formatMoney(feeCents, currencyCode)} a session`,
    ],
    [phone, email],
  ].map((parts) => parts.filter(Boolean).join(' · '));
  return <DetailLines lines={lines.filter(Boolean)} color="textSecondary" />;
}

export function PreviewRow({ row }: { row: PreviewRowData }): ReactNode {
  const fullName = row.status === 'valid' ? row.fields.fullName : row.fullName;
  return (
    <Column accessible style={styles.row}>
      <Row>
        <Text
          weight="semibold"
          color={fullName ? 'text' : 'textSecondary'}
          numberOfLines={3}
          style={styles.name}
        >
          {fullName || 'No name'}
        </Text>
        {row.status === 'valid' && row.fields.status === 'archived' && <Badge label="Archived" />}
        <Text variant="caption" color="textSecondary" isTabular maxScale={1.5}>
          Row {row.rowNumber}
        </Text>
      </Row>
      {row.status === 'valid' && <PatientSummary fields={row.fields} />}
      {row.status === 'valid' && <DetailLines lines={row.warnings} color="warning" />}
      {row.status === 'duplicate' && <DetailLines lines={[row.reason]} color="textSecondary" />}
      {row.status === 'invalid' && (
        <DetailLines lines={row.errors.map(({ message }) => message)} color="danger" />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  name: { flex: 1 },
});
