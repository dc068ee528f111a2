import { useQuery } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import {
  listReplacedData,
  reactivateReplacedData,
  type ReplacedData,
} from '../../database/backup/replacedData';
import { formatCount } from '../../domain/text';
import { useServices } from '../../services/ServicesContext';
import { CardGroup, SectionTitle } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { IconTile } from '../../ui/Icon';
import { ICON_ROW_INSET, ListRow } from '../../ui/ListRow';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { formatDateTime } from './backupTexts';
import { Footnote } from './Footnote';
import { useDiscardReplacedData } from './useDiscardReplacedData';
import { useSwitchDatabase } from './useSwitchDatabase';

const BRING_BACK_OPTION = { value: 'bringBack', label: 'Bring back', icon: Undo2 } as const;
const DISCARD_OPTION = { value: 'discard', label: 'Discard', icon: Trash, isDestructive: true } as const;

function describeContent({ patientCount, hasKey }: ReplacedData): string {
  if (!hasKey) return 'Records without their key';
  return patientCount === null ? 'Records that didn’t open' : formatCount(patientCount, 'patient');
}

function ReplacedDataRow({
  entry,
  onDiscarded,
}: {
  entry: ReplacedData;
  onDiscarded: () => void;
}): ReactNode {
  const services = useServices();
  const formatter = useFormatter();
  const dialogs = useDialogs();
  const runSwitch = useSwitchDatabase();
  const discardReplacedData = useDiscardReplacedData();
  const replacedAtText = formatDateTime(formatter, entry.replacedAt);

  async function confirmBringBack(): Promise<void> {
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Bring back this data?',
      message: `The app returns to how it was on ${replacedAtText}. The data you have now is kept here in its place.`,
      confirmLabel: 'Bring back',
    });
    if (!isConfirmed) return;
    await runSwitch(() => reactivateReplacedData(services, entry.fileName), {
      successMessage: 'Data brought back',
      failureTitle: 'Couldn’t open the replaced data',
    });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Discard the replaced data?',
      message: `This deletes the data that was replaced on ${replacedAtText}. It can’t be undone.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardReplacedData([entry.fileName]);
    onDiscarded();
  }

  async function chooseAction(): Promise<void> {
    const action = await dialogs.askOption({
      title: 'Replaced data',
      options: entry.hasKey ? [BRING_BACK_OPTION, DISCARD_OPTION] : [DISCARD_OPTION],
    });
    if (action === 'bringBack') await confirmBringBack();
    if (action === 'discard') await confirmDiscard();
  }

  return (
    <ListRow
      leading={<IconTile glyph={Archive} tone="neutral" />}
      title={describeContent(entry)}
      subtitle={`Replaced ${replacedAtText}`}
      onPress={chooseAction}
    />
  );
}

/** Lists what restores have replaced. It works without an open database. */
export function ReplacedDataSection(): ReactNode {
  const { secureStore } = useServices();
  const query = useQuery({ queryKey: ['replacedData'], queryFn: () => listReplacedData(secureStore) });
  if (query.isError) {
    return (
      <CardGroup>
        <ListRow title="Couldn’t check for replaced data" value="Try again" onPress={() => query.refetch()} />
      </CardGroup>
    );
  }
  if (!query.data?.length) return null;
  return (
    <>
      <SectionTitle>Replaced data</SectionTitle>
      <CardGroup dividerInset={ICON_ROW_INSET}>
        {query.data.map((entry) => (
          <ReplacedDataRow key={entry.fileName} entry={entry} onDiscarded={() => query.refetch()} />
        ))}
      </CardGroup>
      <Footnote>What a restore replaces stays on this phone, encrypted, until you discard it.</Footnote>
    </>
  );
}
