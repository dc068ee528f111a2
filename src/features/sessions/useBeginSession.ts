import { useNavigation } from '@react-navigation/native';
import { findOpenSessionOfToday, type AgendaSession } from '../../database/agenda';
import { findUnsavedSession, type UnsavedSession } from '../../database/drafts';
import { toCalendarDate } from '../../domain/calendarDate';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../ui/FormatterProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useRead } from '../storage/useRead';

/**
 * Returns the action of "New session", for now or for `startsAt`.
 * It asks first when the patient has another session that the user may mean or must finish.
 */
export function useBeginSession(): (patientId: string, startsAt?: number) => Promise<void> {
  const navigation = useNavigation();
  const { clock } = useServices();
  const formatter = useFormatter();
  const dialogs = useDialogs();
  const executeRead = useRead();

  async function resumeUnsavedSession(
    patientId: string,
    { sessionId, startsAt }: UnsavedSession,
    requestedStartsAt: number,
  ): Promise<void> {
    const isConfirmed =
      toCalendarDate(startsAt) === toCalendarDate(requestedStartsAt) ||
      (await dialogs.askConfirmation({
        title: 'Finish the unsaved session first',
        message: `This patient’s session of ${formatter.formatShortDate(startsAt, clock.getTime())} is still a draft. Save or delete it, then add the new one.`,
        confirmLabel: 'Open the draft',
      }));
    if (isConfirmed) navigation.navigate('SessionEditor', { patientId, sessionId });
  }

  async function offerOpenSession({ id, patientId, startsAt }: AgendaSession): Promise<void> {
    const choice = await dialogs.askChoice({
      title: 'Write in today’s session?',
      message: `This patient already has a session today at ${formatter.formatTime(startsAt)}.`,
      choices: [
        { value: 'open', label: 'Open today’s session', variant: 'primary' },
        { value: 'add', label: 'Add another session' },
      ],
    });
    if (choice === 'open')
      navigation.navigate('SessionEditor', { patientId, sessionId: id, focusesNotes: true });
    if (choice === 'add') navigation.navigate('SessionEditor', { patientId });
  }

  const [beginSession] = useSingleFlight(async (patientId: string, startsAt?: number) => {
    const now = clock.getTime();
    const result = await executeRead(async (database) => ({
      unsavedSession: await findUnsavedSession(database, patientId),
      openSession: await findOpenSessionOfToday(database, patientId, now),
    }));
    if (!result) return;
    if (result.unsavedSession) return resumeUnsavedSession(patientId, result.unsavedSession, startsAt ?? now);
    if (result.openSession && startsAt === undefined) return offerOpenSession(result.openSession);
    navigation.navigate('SessionEditor', { patientId, startsAt });
  });
  return beginSession;
}
