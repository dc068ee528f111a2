import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RowCounts } from '../../database/backup/tableCatalog';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { ScrollScreen } from '../../ui/Screen';
import { RESTORE_FAILURE_MESSAGES } from './backupTexts';
import { ErrorBanner } from './ErrorBanner';
import { RestorePassphraseForm } from './RestorePassphraseForm';
import { RestoreReview } from './RestoreReview';
import { TaskProgressScreen } from './TaskProgressScreen';
import { useRestore } from './useRestore';

interface RestoreFlowProps extends PropsWithChildren {
  /** Null when the data on the phone cannot be read. */
  currentRowCounts: RowCounts | null;
  onClose: () => void;
}

/** Needs neither a navigator nor an open database. `children` appear on the first step. */
export function RestoreFlow({ currentRowCounts, onClose, children }: RestoreFlowProps): ReactNode {
  const {
    step,
    progress,
    isPickingFile,
    pickBackupFile,
    openBackup,
    cancelTask,
    clearFailure,
    applyRestore,
  } = useRestore();
  const [passphrase, setPassphrase] = useState('');

  if (progress) {
    return (
      <TaskProgressScreen
        icon={HardDriveUpload}
        title="Opening your backup"
        message="Nothing on this phone changes until you confirm."
        progress={progress}
        onCancel={cancelTask}
      />
    );
  }
  if (step.name === 'review') {
    return (
      <RestoreReview
        staged={step.staged}
        currentRowCounts={currentRowCounts}
        onConfirm={() => applyRestore(step.staged)}
        onClose={onClose}
      />
    );
  }
  if (step.name === 'passphrase') {
    return (
      <RestorePassphraseForm
        displayName={step.backup.displayName}
        passphrase={passphrase}
        failure={step.failure}
        onChange={(text) => {
          clearFailure();
          setPassphrase(text);
        }}
        onChangeFile={() => pickBackupFile()}
        onSubmit={() => openBackup(step.backup, passphrase)}
        onClose={onClose}
      />
    );
  }
  const footer = (
    <>
      <ErrorBanner message={step.failure && RESTORE_FAILURE_MESSAGES[step.failure]} />
      <Button label="Choose backup file" isBusy={isPickingFile} onPress={() => pickBackupFile()} />
    </>
  );
  return (
    <ScrollScreen header={<Header title="Restore" onBack={onClose} />} footer={footer}>
      <View style={styles.introduction}>
        <EmptyState
          isInline
          icon={HardDriveUpload}
          title="Restore from a backup"
          message="You’ll need the backup file and its passphrase. You’ll see what it holds before anything is replaced."
        />
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center' },
});
