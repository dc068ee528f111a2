import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import type { StagedRestore } from '../../database/backup/stageRestore';
import { hasUserContent, type RowCounts } from '../../database/backup/tableCatalog';
import { formatCount } from '../../domain/text';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useFormatter } from '../../ui/FormatterProvider';
import { Header } from '../../ui/Header';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { ScrollScreen } from '../../ui/Screen';
import { BackupContents } from './BackupContents';
import { Footnote } from './Footnote';

interface RestoreReviewProps {
  staged: StagedRestore;
  currentRowCounts: RowCounts | null;
  onConfirm: () => void;
  onClose: () => void;
}

function createReplaceTitle(rowCounts: RowCounts | null): string {
  if (!rowCounts?.patients) return 'Replace the data on this phone?';
  const { patients, sessions } = rowCounts;
  return `Replace ${formatCount(patients, 'patient')} and ${formatCount(sessions, 'session')}?`;
}

export function RestoreReview({
  staged,
  currentRowCounts,
  onConfirm,
  onClose,
}: RestoreReviewProps): ReactNode {
  const formatter = useFormatter();
  const dialogs = useDialogs();
  const isPhoneEmpty = currentRowCounts !== null && !hasUserContent(currentRowCounts);

  async function confirmRestore(): Promise<void> {
    const isConfirmed =
      isPhoneEmpty ||
      (await dialogs.askConfirmation({
        title: createReplaceTitle(currentRowCounts),
        message:
          'The backup takes the place of everything in the app. What it replaces is kept in Settings, under Backup, until you discard it.',
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (isConfirmed) onConfirm();
  }

  return (
    <ScrollScreen
      header={<Header title="Restore" onBack={onClose} />}
      footer={<Button label="Restore this backup" onPress={confirmRestore} />}
    >
      <EmptyState
        isInline
        icon={ShieldCheck}
        title={`Backup of ${formatter.formatDate(staged.createdAt, 'medium')}`}
        message={`Made at ${formatter.formatTime(staged.createdAt)}. The file is intact.`}
      />
      <BackupContents
        rowCounts={staged.rowCounts}
        currentRowCounts={isPhoneEmpty ? null : currentRowCounts}
      />
      <Footnote>
        Your settings and profile come from the backup too. You may need to enter your AI key again.
      </Footnote>
    </ScrollScreen>
  );
}
