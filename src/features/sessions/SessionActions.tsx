import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { moveSession } from '../../database/sessions';
import type { Session } from '../../domain/session';
import { CardGroup } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { usePatientPicker } from '../patients/usePatientPicker';
import { useWrite } from '../storage/useWrite';
import type { SessionFormController } from './useSessionForm';

interface SessionActionsProps {
  session: Session;
  controller: SessionFormController;
}

/** The less frequent actions of a saved session. */
export function SessionActions({ session, controller }: SessionActionsProps): ReactNode {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const showToast = useToast();
  const pickPatient = usePatientPicker();
  const executeWrite = useWrite();

  async function saveBeforeExport(): Promise<boolean> {
    if (controller.writer.getStatus() === 'unchanged') return true;
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Save your changes first?',
      message: 'An export contains only what is saved.',
      confirmLabel: 'Save and export',
      cancelLabel: 'Keep editing',
    });
    return isConfirmed && controller.saveForm();
  }

  const [exportSession] = useSingleFlight(async () => {
    if (await saveBeforeExport())
      navigation.navigate('ReportExport', { patientId: session.patientId, sessionId: session.id });
  });

  const [moveToPatient] = useSingleFlight(async () => {
    const patient = await pickPatient({ title: 'Move to', excludedPatientId: session.patientId });
    if (!patient) return;
    const isConfirmed = await dialogs.askConfirmation({
      title: `Move this session to ${patient.fullName}?`,
      message: `Its notes and records move with it.${session.seriesId === null ? '' : ' It leaves its series.'}`,
      confirmLabel: 'Move',
    });
    // The form restarts under the other patient, from its stored draft.
    if (!isConfirmed || !(await controller.storeDraft())) return;
    const isMoved = await executeWrite(
      (database, now) => moveSession(database, { id: session.id, patientId: patient.id }, now),
      { failureTitle: 'Couldn’t move the session' },
    );
    if (isMoved) showToast({ message: 'Session moved' });
  });

  return (
    <CardGroup>
      <ListRow leading={<Icon glyph={Share} />} title="Export this session" onPress={exportSession} />
      <ListRow
        leading={<Icon glyph={ArrowRightLeft} />}
        title="Move to another patient"
        onPress={moveToPatient}
      />
    </CardGroup>
  );
}
