import { listUnpaidSessions, setSessionsPaid } from '../../database/fees';
import { formatCount } from '../../domain/text';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDoubleTapGuard } from '../../ui/useDoubleTapGuard';
import { useRead } from '../storage/useRead';
import { useWrite } from '../storage/useWrite';

interface MarkPaidActions {
  markSessionPaid(sessionId: string): Promise<void>;
  markPatientPaid(patientId: string): Promise<void>;
}

/** Both actions take one tap and offer an undo, which reverts only the sessions that they changed. */
export function useMarkPaid(): MarkPaidActions {
  const { display } = useServices();
  const showToast = useToast();
  const executeRead = useRead();
  const executeWrite = useWrite();
  const acceptTap = useDoubleTapGuard();

  function writePaid(sessionIds: string[], isPaid: boolean): Promise<boolean> {
    return executeWrite((database, now) => setSessionsPaid(database, sessionIds, isPaid, now));
  }

  async function markPaid(sessionIds: string[]): Promise<void> {
    if (sessionIds.length === 0 || !(await writePaid(sessionIds, true))) return;
    display.playSuccessHaptic();
    showToast({
      message: `${formatCount(sessionIds.length, 'session')} marked paid`,
      action: { label: 'Undo', onPress: () => void writePaid(sessionIds, false) },
    });
  }

  return {
    async markSessionPaid(sessionId) {
      if (acceptTap()) await markPaid([sessionId]);
    },

    async markPatientPaid(patientId) {
      if (!acceptTap()) return;
      const sessions = await executeRead((database) => listUnpaidSessions(database, [patientId]));
      if (sessions) await markPaid(sessions.map(({ id }) => id));
    },
  };
}
