import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactNode } from 'react';
import type { StorageFailure } from '../../database/openStorage';
import { useBackButton } from '../../services/useBackButton';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { Screen, ScreenFooter } from '../../ui/Screen';
import { ReplacedDataSection } from '../backup/ReplacedDataSection';
import { RestoreFlow } from '../backup/RestoreFlow';
import { useStorage } from './StorageContext';
import { useEraseAllData } from './useEraseAllData';

const FAILURE_TEXTS: Record<StorageFailure, { title: string; message: string }> = {
  keyUnavailable: {
    title: 'Your records can’t be opened yet',
    message: 'The phone didn’t hand over the key to your records. Try again, or restart the phone.',
  },
  keyMissing: {
    title: 'The key to your records is missing',
    message:
      'Your records are encrypted, and this phone doesn’t have their key. This can happen after moving to a new phone.',
  },
  damaged: {
    title: 'Your records can’t be read',
    message: 'The file that holds them appears to be damaged.',
  },
  newerSchema: {
    title: 'Update the app',
    message: 'Your records were saved by a newer version. Update the app to open them.',
  },
  openFailed: {
    title: 'Your records didn’t open',
    message: 'Check that the phone has free storage, then try again.',
  },
};

/** No navigator is mounted here to handle the Android back button. */
function StandaloneRestoreFlow({ onClose }: { onClose: () => void }): ReactNode {
  useBackButton(onClose);
  return (
    <RestoreFlow currentRowCounts={null} onClose={onClose}>
      <ReplacedDataSection />
    </RestoreFlow>
  );
}

export function RecoveryScreen({ failure }: { failure: StorageFailure }): ReactNode {
  const { reopenStorage } = useStorage();
  const eraseAllData = useEraseAllData();
  const dialogs = useDialogs();
  const [isRestoring, setIsRestoring] = useState(false);
  if (isRestoring) return <StandaloneRestoreFlow onClose={() => setIsRestoring(false)} />;

  async function startRestore(): Promise<void> {
    // A restore would overwrite the secure-store item, and with it a key that may only be locked.
    if (failure !== 'keyUnavailable') return setIsRestoring(true);
    await dialogs.showMessage({
      title: 'Restart the phone first',
      message:
        'Your records may still be fine, and a restore needs the phone’s key storage too. If they still don’t open after a restart, erase all data, then restore your backup.',
    });
  }

  const { title, message } = FAILURE_TEXTS[failure];
  return (
    <Screen>
      <EmptyState
        icon={ShieldAlert}
        tone="warning"
        title={title}
        message={`${message} Nothing has been changed or deleted.`}
      />
      <ScreenFooter>
        <Button label="Retry" onPress={() => reopenStorage()} />
        <Button label="Restore a backup" variant="secondary" onPress={startRestore} />
        <Button label="Erase all data" variant="plainDanger" onPress={eraseAllData} />
      </ScreenFooter>
    </Screen>
  );
}
