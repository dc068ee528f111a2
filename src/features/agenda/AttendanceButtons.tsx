import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AgendaSession } from '../../database/agenda';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { SPACING } from '../../ui/theme/tokens';
import type { MarkAttendance } from './useMarkAttendance';

interface AttendanceButtonsProps {
  session: AgendaSession;
  onMark: MarkAttendance;
}

export function AttendanceButtons({ session, onMark }: AttendanceButtonsProps): ReactNode {
  return (
    <Row style={styles.row}>
      <Button
        label="Done"
        accessibilityLabel={`Done: ${session.fullName}`}
        icon={Check}
        variant="secondary"
        isCompact
        onPress={() => onMark(session.id, 'done')}
        style={styles.button}
      />
      <Button
        label="Missed"
        accessibilityLabel={`Missed: ${session.fullName}`}
        icon={X}
        variant="neutral"
        isCompact
        onPress={() => onMark(session.id, 'missed')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  button: { flex: 1 },
});
