import { isDiskFullError } from '../../database/databaseErrors';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useStorage } from '../storage/StorageContext';
import { RESTORE_FAILURE_MESSAGES } from './backupTexts';

type RunSwitch = (
  switchOperation: () => Promise<void>,
  texts: { successMessage: string; failureTitle: string },
) => Promise<void>;

/** Runs `switchOperation` with storage closed, which unmounts every screen, and reports the outcome. */
export function useSwitchDatabase(): RunSwitch {
  const { reopenStorage } = useStorage();
  const dialogs = useDialogs();
  const showToast = useToast();
  return async (switchOperation, { successMessage, failureTitle }) => {
    try {
      await reopenStorage(switchOperation);
      showToast({ message: successMessage });
    } catch (error) {
      await dialogs.showMessage({
        title: failureTitle,
        message: isDiskFullError(error)
          ? RESTORE_FAILURE_MESSAGES.diskFull
          : 'Your records weren’t changed. If it happens again, restart the phone and try once more.',
      });
    }
  };
}
