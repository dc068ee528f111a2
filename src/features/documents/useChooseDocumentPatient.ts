import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Unlink from 'lucide-react-native/icons/unlink';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { usePatientPicker, type PickedPatient } from '../patients/usePatientPicker';

/** Resolves null when the user cancels, and `{ patient: null }` to detach the document. */
type ChooseDocumentPatient = (
  currentPatientId: string | null,
) => Promise<{ patient: PickedPatient | null } | null>;

export function useChooseDocumentPatient(): ChooseDocumentPatient {
  const dialogs = useDialogs();
  const pickPatient = usePatientPicker();

  return async (currentPatientId) => {
    if (currentPatientId !== null) {
      const action = await dialogs.askOption({
        title: 'Patient',
        options: [
          { value: 'move', label: 'Move to another patient', icon: ArrowRightLeft },
          { value: 'detach', label: 'Detach from this patient', icon: Unlink },
        ],
      });
      if (action !== 'move') return action === 'detach' ? { patient: null } : null;
    }
    const patient = await pickPatient({
      title: currentPatientId === null ? 'Attach to' : 'Move to',
      excludedPatientId: currentPatientId ?? undefined,
    });
    return patient && { patient };
  };
}
