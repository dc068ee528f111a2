import { discardReplacedData } from '../../database/backup/replacedData';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';

/** Discards after the caller's confirmation, and reports the outcome. Never rejects. */
export function useDiscardReplacedData(): (fileNames: string[]) => Promise<void> {
  const services = useServices();
  const dialogs = useDialogs();
  const showToast = useToast();
  return async (fileNames) => {
    try {
      await discardReplacedData(services, fileNames);
      showToast({ message: 'Replaced data discarded' });
    } catch {
      await dialogs.showMessage({
        title: 'Couldn’t discard',
        message: 'The replaced data is still on this phone. Try again in Settings, under Backup.',
      });
    }
  };
}
