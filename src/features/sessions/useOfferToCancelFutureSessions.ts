import { cancelSessions, listFutureScheduledSessionIds } from '../../database/sessions';
import { formatCount } from '../../domain/text';
import { useServices } from '../../services/ServicesContext';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useRead } from '../storage/useRead';
import { useWrite } from '../storage/useWrite';

/** Returns the function to call after archiving a patient. It asks only when sessions are scheduled. */
export function useOfferToCancelFutureSessions(): (patientId: string) => Promise<void> {
  const { clock } = useServices();
  const dialogs = useDialogs();
  const executeRead = useRead();
  const executeWrite = useWrite();

  return async (patientId) => {
    const sessionIds = await executeRead((database) =>
      listFutureScheduledSessionIds(database, patientId, clock.getTime()),
    );
    if (!sessionIds || sessionIds.length === 0) return;
    const sessionsText = formatCount(sessionIds.length, 'upcoming session');
    const isConfirmed = await dialogs.askConfirmation({
      title: `Cancel ${sessionsText}?`,
      message: 'The patient is now archived. Cancelling frees your agenda and keeps anything you wrote.',
      confirmLabel: `Cancel ${formatCount(sessionIds.length, 'session')}`,
      cancelLabel: 'Keep scheduled',
    });
    if (!isConfirmed) return;
    await executeWrite((database, now) => cancelSessions(database, sessionIds, now), {
      failureTitle: 'Couldn’t cancel the sessions',
    });
  };
}
