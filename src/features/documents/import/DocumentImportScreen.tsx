import { usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { formatCount } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/routes/RootRoutes';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Header } from '../../../ui/Header';
import { LoadingState } from '../../../ui/LoadingState';
import { useToast } from '../../../ui/overlay/ToastProvider';
import { useDialogs } from '../../../ui/overlay/useDialogs';
import { Screen } from '../../../ui/Screen';
import { FileImport } from './FileImport';
import { countSavedFiles, isRefusal } from './importOutcome';
import { ImportSummary } from './ImportSummary';
import { useImportQueue } from './useImportQueue';

export function DocumentImportScreen({ navigation, route }: ScreenProps<'DocumentImport'>): ReactNode {
  const dialogs = useDialogs();
  const showToast = useToast();
  const { queue, pickFiles, finishFile } = useImportQueue();
  const { pickerStatus, files, outcomes } = queue;
  const fileIndex = outcomes.length;
  const file = files[fileIndex];
  const hasRefusal = outcomes.some(isRefusal);
  const shouldClose = pickerStatus === 'cancelled' || (pickerStatus === 'picked' && !file && !hasRefusal);

  const openPicker = useEffectEvent(pickFiles);
  useEffect(() => void openPicker(), []);

  usePreventRemove(file !== undefined, async ({ data }) => {
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Stop importing?',
      message: `${formatCount(files.length - fileIndex, 'file')} won’t be imported. You can import again at any time.`,
      confirmLabel: 'Stop importing',
      cancelLabel: 'Continue',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // After usePreventRemove, whose own effect must first release the guard.
  const closeScreen = useEffectEvent(() => {
    const savedCount = countSavedFiles(outcomes);
    if (savedCount > 0) showToast({ message: `${formatCount(savedCount, 'document')} imported` });
    navigation.goBack();
  });
  useEffect(() => {
    if (shouldClose) closeScreen();
  }, [shouldClose]);

  const title = file && files.length > 1 ? `File ${fileIndex + 1} of ${files.length}` : 'Import PDF';
  const header = <Header title={title} onBack={navigation.goBack} />;
  if (file) {
    return (
      <FileImport
        key={fileIndex}
        file={file}
        queue={queue}
        patientId={route.params.patientId}
        header={header}
        onFinish={(outcome) => finishFile(fileIndex, outcome)}
      />
    );
  }
  if (hasRefusal)
    return (
      <ImportSummary queue={queue} header={header} onPickFiles={pickFiles} onClose={navigation.goBack} />
    );
  return (
    <Screen>
      {header}
      {pickerStatus === 'open' && <LoadingState />}
      {pickerStatus === 'failed' && (
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="Couldn’t open your files"
          message="Nothing was imported."
        >
          <Button label="Try again" onPress={pickFiles} />
        </EmptyState>
      )}
    </Screen>
  );
}
