import { setSessionStatus } from '../../database/sessions';
import type { SessionStatus } from '../../domain/session';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDoubleTapGuard } from '../../ui/useDoubleTapGuard';
import { useWrite } from '../storage/useWrite';

export type MarkAttendance = (sessionId: string, status: 'done' | 'missed') => Promise<void>;

/** Returns the function that marks a scheduled session in one tap and offers an undo. */
export function useMarkAttendance(): MarkAttendance {
  const { display } = useServices();
  const executeWrite = useWrite();
  const showToast = useToast();
  const acceptTap = useDoubleTapGuard();

  function saveStatus(sessionId: string, status: SessionStatus): Promise<boolean> {
    return executeWrite((database, now) => setSessionStatus(database, sessionId, status, now));
  }

  return async (sessionId, status) => {
    if (!acceptTap() || !(await saveStatus(sessionId, status))) return;
    display.playSuccessHaptic();
    showToast({
      message: `Marked as ${status}`,
      action: { label: 'Undo', onPress: () => void saveStatus(sessionId, 'scheduled') },
    });
  };
}
