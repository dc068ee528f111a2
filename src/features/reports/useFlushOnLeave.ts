import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useSingleFlight } from '../../ui/useSingleFlight';
import type { DraftWriter } from '../forms/DraftWriter';
import { useStorage } from '../storage/StorageContext';

/** For a form that has no Save because its draft is the stored value: leaving writes the draft and reloads the screens. */
export function useFlushOnLeave<Values extends object>(writer: DraftWriter<Values>): void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { refreshData } = useStorage();

  const [flushAndLeave] = useSingleFlight(async (leaveScreen: () => void) => {
    const canLeave =
      (await writer.flushDraft()) ||
      (await dialogs.askConfirmation({
        title: 'Couldn’t keep your text',
        message: 'It is still on this screen. Check the phone’s free storage, then try again.',
        confirmLabel: 'Leave without it',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (!canLeave) return;
    await refreshData();
    leaveScreen();
  });

  usePreventRemove(true, ({ data }) => void flushAndLeave(() => navigation.dispatch(data.action)));
}
