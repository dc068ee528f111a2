import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AgendaSession } from '../../database/agenda';
import { setSessionStatus } from '../../database/sessions';
import type { SessionStatus } from '../../domain/session';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { useToast } from '../../ui/overlay/ToastProvider';
import { SPACING } from '../../ui/theme/tokens';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useWrite } from '../storage/useWrite';

export function AttendanceButtons({ session }: { session: AgendaSession }): ReactNode {
  const { display } = useServices();
  const executeWrite = useWrite();
  const showToast = useToast();

  function saveStatus(status: SessionStatus): Promise<boolean> {
    return executeWrite((database, now) => setSessionStatus(database, session.id, status, now));
  }

  const [markAttendance] = useSingleFlight(async (status: 'done' | 'missed') => {
    if (!(await saveStatus(status))) return;
    display.playSuccessHaptic();
    showToast({
      message: `Marked as ${status}`,
      action: { label: 'Undo', onPress: () => void saveStatus('scheduled') },
    });
  });

  return (
    <Row style={styles.row}>
      <Button
        label="Done"
        accessibilityLabel={`Done: ${session.fullName}`}
        icon={Check}
        variant="secondary"
        isCompact
        onPress={() => markAttendance('done')}
        style={styles.button}
      />
      <Button
        label="Missed"
        accessibilityLabel={`Missed: ${session.fullName}`}
        icon={X}
        variant="neutral"
        isCompact
        onPress={() => markAttendance('missed')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  button: { flex: 1 },
});
