import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Attendance } from '../../database/attendance';
import { SESSION_STATUS_LABELS } from '../../domain/session';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useSettings } from '../storage/StorageContext';

function Figure({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="title">{value}</Text>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

interface AttendanceFiguresProps {
  attendance: Attendance;
  /** Null for a patient with no fee. */
  unpaidCents: number | null;
}

export function AttendanceFigures({ attendance, unpaidCents }: AttendanceFiguresProps): ReactNode {
  const formatter = useFormatter();
  const { currencyCode } = useSettings();
  return (
    <Row isWrapping>
      <Figure label={SESSION_STATUS_LABELS.done} value={attendance.done} />
      <Figure label={SESSION_STATUS_LABELS.missed} value={attendance.missed} />
      {attendance.cancelled > 0 && (
        <Figure label={SESSION_STATUS_LABELS.cancelled} value={attendance.cancelled} />
      )}
      {unpaidCents !== null && (
        <Figure label="Unpaid" value={formatter.formatMoney(unpaidCents, currencyCode)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Without a fixed basis, a long amount widens its tile instead of breaking.
  figure: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', gap: 0, paddingVertical: SPACING.md },
});
