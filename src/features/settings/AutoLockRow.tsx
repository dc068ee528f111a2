import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { formatCount } from '../../domain/text';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useSettings } from '../storage/StorageContext';
import { useUpdateSettings } from './useUpdateSettings';

// There is no zero delay: Android's file picker and permission dialogs count as the background.
const DELAYS_SEC = [15, 30, 60, 300, 900];

function formatDelay(delaySec: number): string {
  return delaySec < 60 ? formatCount(delaySec, 'second') : formatCount(delaySec / 60, 'minute');
}

export function AutoLockRow(): ReactNode {
  const { autoLockSec } = useSettings();
  const updateSettings = useUpdateSettings();
  const dialogs = useDialogs();

  async function chooseDelay(): Promise<void> {
    const delaySec = await dialogs.askOption({
      title: 'Lock when away for',
      options: DELAYS_SEC.map((value) => ({ value, label: formatDelay(value) })),
      selectedValue: autoLockSec,
    });
    if (delaySec !== null) await updateSettings({ autoLockSec: delaySec });
  }

  return (
    <ListRow
      leading={<IconTile glyph={Timer} />}
      title="Auto-lock"
      value={formatDelay(autoLockSec)}
      onPress={chooseDelay}
    />
  );
}
