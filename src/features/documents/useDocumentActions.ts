import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { getDocumentBytes, type DocumentSummary } from '../../database/documentQueries';
import { deleteDocument, updateDocument } from '../../database/documents';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useDatabase } from '../storage/StorageContext';
import { useWrite } from '../storage/useWrite';
import { useChooseDocumentPatient } from './useChooseDocumentPatient';
import { useDeliverPdf } from './useDeliverPdf';

interface DocumentActions {
  changePatient(): Promise<void>;
  openMenu(): Promise<void>;
  shareDocument(): Promise<unknown>;
}

export function useDocumentActions({
  id: documentId,
  fileName,
  patientId,
}: DocumentSummary): DocumentActions {
  const navigation = useNavigation();
  const database = useDatabase();
  const executeWrite = useWrite();
  const dialogs = useDialogs();
  const showToast = useToast();
  const chooseDocumentPatient = useChooseDocumentPatient();
  const deliverPdf = useDeliverPdf();

  async function changePatient(): Promise<void> {
    const choice = await chooseDocumentPatient(patientId);
    if (!choice) return;
    const changes = { patientId: choice.patient?.id ?? null };
    if (!(await executeWrite((_database, now) => updateDocument(database, documentId, changes, now)))) return;
    if (choice.patient === null) showToast({ message: 'Document detached' });
    else showToast({ message: patientId === null ? 'Document attached' : 'Document moved' });
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await dialogs.askConfirmation({
      title: `Delete ${fileName}?`,
      message: 'The PDF and its text are removed from this app. This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep document',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (
      !(await executeWrite(() => deleteDocument(database, documentId), { failureTitle: 'Couldn’t delete' }))
    )
      return;
    showToast({ message: 'Document deleted' });
    navigation.goBack();
  }

  async function openMenu(): Promise<void> {
    const action = await dialogs.askOption({
      title: 'Document',
      options: [
        { value: 'edit', label: 'Edit name and date', icon: Pencil },
        { value: 'delete', label: 'Delete document', icon: Trash, isDestructive: true },
      ],
    });
    if (action === 'edit') navigation.navigate('DocumentForm', { documentId });
    if (action === 'delete') await confirmAndDelete();
  }

  return {
    changePatient,
    openMenu,
    shareDocument: () => deliverPdf('share', fileName, () => getDocumentBytes(database, documentId)),
  };
}
