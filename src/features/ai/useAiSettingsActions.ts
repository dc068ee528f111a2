import { findHost, type AiConnection } from '../../domain/structuring/aiConnection';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { useStorage } from '../storage/StorageContext';
import { deleteAiKey, findAiKey, saveAiKey } from './aiKey';

interface AiSettingsActions {
  /** Resolves false after telling the user about a failure. */
  saveConnection(connection: AiConnection): Promise<boolean>;
  removeKey(): Promise<void>;
}

export function useAiSettingsActions(): AiSettingsActions {
  const { secureStore } = useServices();
  const { refreshData } = useStorage();
  const updateSettings = useUpdateSettings();
  const dialogs = useDialogs();
  const showToast = useToast();

  async function changeKey(failureTitle: string, operation: () => Promise<void>): Promise<boolean> {
    try {
      await operation();
    } catch {
      await dialogs.showMessage({
        title: failureTitle,
        message: 'The phone’s secure storage is unavailable. Please try again.',
      });
      return false;
    }
    await refreshData();
    return true;
  }

  async function saveConnection({ provider, baseUrl, model, apiKey }: AiConnection): Promise<boolean> {
    if (!(await updateSettings({ aiProvider: provider, aiBaseUrl: baseUrl, aiModel: model }))) return false;
    const host = findHost(baseUrl);
    return changeKey('Couldn’t save the key', async () => {
      if (apiKey !== '' && host !== null) await saveAiKey(secureStore, { host, apiKey });
      // A key of another host is cleared.
      else if ((await findAiKey(secureStore, host)) === null) await deleteAiKey(secureStore);
    });
  }

  async function removeKey(): Promise<void> {
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Remove the AI key?',
      message: 'Nothing can be sent until you enter a key again. Your records stay as they are.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed && (await changeKey('Couldn’t remove the key', () => deleteAiKey(secureStore))))
      showToast({ message: 'Key removed' });
  }

  return { saveConnection, removeKey };
}
