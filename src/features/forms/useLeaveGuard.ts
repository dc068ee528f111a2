import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useStorage } from '../storage/StorageContext';
import type { DraftWriter } from './DraftWriter';

export const DRAFT_FAILURE_TEXT = {
  title: 'Couldn’t keep the draft',
  message: 'Your text is still here. Check the phone’s free storage, then try again.',
};

/** Asks before a screen with unsaved changes closes, by its button, a swipe or the Android back button. */
export function useLeaveGuard<Values extends object>(writer: DraftWriter<Values>): void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { refreshData } = useStorage();
  const hasChanges = useSyncExternalStore(
    writer.statusEvents.subscribe,
    () => writer.getStatus() !== 'unchanged',
  );

  async function confirmLeaving(): Promise<boolean> {
    const choice = await dialogs.askChoice({
      title: 'Leave without saving?',
      message: 'A draft keeps your changes until you come back.',
      choices: [
        { value: 'keep', label: 'Keep as draft' },
        { value: 'discard', label: 'Discard changes', variant: 'danger' },
      ],
      cancelLabel: 'Keep editing',
    });
    if (choice === null) return false;
    if (choice === 'discard') await writer.discardChanges();
    if (choice === 'keep' && !(await writer.flushDraft())) {
      await dialogs.showMessage(DRAFT_FAILURE_TEXT);
      return false;
    }
    // Lists mark items that have a draft.
    await refreshData();
    return true;
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    // After a save, `hasChanges` is one render behind the writer.
    if (writer.getStatus() === 'unchanged' || (await confirmLeaving())) navigation.dispatch(data.action);
  });
}
