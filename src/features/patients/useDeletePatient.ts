import {
  countPatientContent,
  deletePatient,
  setPatientStatus,
  type PatientContentCounts,
} from '../../database/patients';
import type { Patient } from '../../domain/patient';
import { formatCount, formatList } from '../../domain/text';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useOfferToDiscardReplacedData } from '../backup/useOfferToDiscardReplacedData';
import { useOfferToCancelFutureSessions } from '../sessions/useOfferToCancelFutureSessions';
import { useDatabase } from '../storage/StorageContext';
import { useRead } from '../storage/useRead';
import { useWrite } from '../storage/useWrite';

type DeleteOutcome = 'deleted' | 'archived' | 'cancelled';

function createDeleteTitle(
  fullName: string,
  { sessionCount, documentCount, reportCount }: PatientContentCounts,
): string {
  const countsByNoun = Object.entries({
    session: sessionCount,
    document: documentCount,
    report: reportCount,
  });
  const contents = countsByNoun
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return `Delete ${formatList([fullName, ...contents])}?`;
}

/** Runs the confirmation that fits what would be lost, then deletes or archives. */
export function useDeletePatient(): (patient: Patient) => Promise<DeleteOutcome> {
  const database = useDatabase();
  const executeRead = useRead();
  const executeWrite = useWrite();
  const dialogs = useDialogs();
  const showToast = useToast();
  const offerToCancelFutureSessions = useOfferToCancelFutureSessions();
  const offerToDiscardReplacedData = useOfferToDiscardReplacedData();

  async function askForDecision(patient: Patient): Promise<'delete' | 'archive' | null> {
    const counts = await executeRead(() => countPatientContent(database, patient.id));
    if (counts === null) return null;
    const title = createDeleteTitle(patient.fullName, counts);
    const confirmation = { title, message: 'This can’t be undone.', confirmLabel: 'Delete' };
    if (counts.sessionCount === 0) {
      return (await dialogs.askConfirmation({ ...confirmation, isDestructive: true })) ? 'delete' : null;
    }
    if (patient.status === 'active') {
      const choice = await dialogs.askChoice({
        title,
        message: 'Archiving takes the patient off your list and keeps every record.',
        choices: [
          { value: 'archive', label: 'Archive instead', variant: 'primary' },
          { value: 'delete', label: 'Delete permanently', variant: 'danger' },
        ],
      });
      if (choice !== 'delete') return choice;
    }
    return (await dialogs.askTypedConfirmation({ ...confirmation, expectedText: patient.fullName }))
      ? 'delete'
      : null;
  }

  async function archiveConfirmedPatient(patientId: string): Promise<DeleteOutcome> {
    if (!(await executeWrite((_database, now) => setPatientStatus(database, patientId, 'archived', now))))
      return 'cancelled';
    await offerToCancelFutureSessions(patientId);
    showToast({ message: 'Patient archived' });
    return 'archived';
  }

  async function deleteConfirmedPatient(patientId: string): Promise<DeleteOutcome> {
    if (!(await executeWrite(() => deletePatient(database, patientId), { failureTitle: 'Couldn’t delete' })))
      return 'cancelled';
    showToast({ message: 'Patient deleted' });
    // Not awaited, so that the deleted patient's screens close behind the dialog.
    void offerToDiscardReplacedData();
    return 'deleted';
  }

  return async (patient) => {
    const decision = await askForDecision(patient);
    if (decision === null) return 'cancelled';
    return decision === 'archive' ? archiveConfirmedPatient(patient.id) : deleteConfirmedPatient(patient.id);
  };
}
