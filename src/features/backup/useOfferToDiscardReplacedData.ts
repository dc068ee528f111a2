import { listReplacedData } from '../../database/backup/replacedData';
import { useServices } from '../../services/ServicesContext';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useDiscardReplacedData } from './useDiscardReplacedData';

/** For use after deleting a patient, of whom replaced data may hold a copy. Never rejects. */
export function useOfferToDiscardReplacedData(): () => Promise<void> {
  const { secureStore } = useServices();
  const dialogs = useDialogs();
  const discardReplacedData = useDiscardReplacedData();
  return async () => {
    // While the secure store is unavailable nothing could be discarded, and Settings still lists the data.
    const replacedData = await listReplacedData(secureStore).catch(() => []);
    if (replacedData.length === 0) return;
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Discard the replaced data too?',
      message:
        'This phone still holds the data that a restore replaced, which may include this patient. Discarding deletes all of it, and can’t be undone.',
      confirmLabel: 'Discard replaced data',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await discardReplacedData(replacedData.map((entry) => entry.fileName));
  };
}
