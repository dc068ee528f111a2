import { useNavigation } from '@react-navigation/native';
import type { AgendaSession } from '../../database/agenda';
import { isAttendanceDue } from '../../domain/session';
import { useServices } from '../../services/ServicesContext';

/** Opens the editor, with the cursor in the notes when a note is due. */
export function useOpenSession(): (session: AgendaSession) => void {
  const navigation = useNavigation();
  const { clock } = useServices();
  return (session) =>
    navigation.navigate('SessionEditor', {
      patientId: session.patientId,
      sessionId: session.id,
      focusesNotes: session.needsNote || isAttendanceDue(session, clock.getTime()),
    });
}
