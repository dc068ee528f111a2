import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { ScrollScreen } from '../../ui/Screen';
import { BackupContents } from './BackupContents';
import { ErrorBanner } from './ErrorBanner';
import { Footnote } from './Footnote';
import { NewPassphraseForm, type PassphraseValues } from './NewPassphraseForm';
import { TaskProgressScreen } from './TaskProgressScreen';
import { useCreateBackup } from './useCreateBackup';

export function CreateBackupScreen({ navigation }: ScreenProps<'CreateBackup'>): ReactNode {
  const { step, progress, isSaving, startBackup, cancelTask, clearError, saveBackup } = useCreateBackup();
  // Not a draft form: a passphrase is never stored.
  const [values, setValues] = useState<PassphraseValues>({ passphrase: '', confirmation: '' });

  if (progress) {
    return (
      <TaskProgressScreen
        icon={HardDriveDownload}
        title="Creating your backup"
        message="Keep the app open until it’s done."
        progress={progress}
        onCancel={cancelTask}
      />
    );
  }
  if (step.name === 'passphrase') {
    return (
      <NewPassphraseForm
        values={values}
        errorMessage={step.errorMessage}
        onChange={(nextValues) => {
          clearError();
          setValues(nextValues);
        }}
        onSubmit={() => startBackup(values.passphrase)}
        onClose={navigation.goBack}
      />
    );
  }

  const header = <Header title="Back up" onBack={navigation.goBack} />;
  if (step.name === 'unsaved') {
    const footer = (
      <>
        <ErrorBanner message={step.errorMessage} />
        <Button label="Save backup" isBusy={isSaving} onPress={() => saveBackup(step.file)} />
      </>
    );
    return (
      <ScrollScreen header={header} footer={footer}>
        <EmptyState
          isInline
          icon={HardDriveDownload}
          tone="warning"
          title="Not saved yet"
          message="Your backup is ready. Save it somewhere away from this phone, such as a cloud drive or a USB drive."
        />
        <BackupContents rowCounts={step.file.rowCounts} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <EmptyState
        isInline
        icon={ShieldCheck}
        title="Backup saved"
        message="The file was checked and opens with your passphrase."
      />
      <BackupContents rowCounts={step.file.rowCounts} />
      <Footnote>If you saved it on this phone, copy it somewhere else too. Your AI key isn’t in it.</Footnote>
    </ScrollScreen>
  );
}
