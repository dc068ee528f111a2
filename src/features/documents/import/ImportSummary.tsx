import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen, ScrollScreen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { ImportFileList } from './ImportFileList';
import { countSavedFiles, isRefusal, REFUSAL_TEXTS } from './importOutcome';
import type { ImportQueue } from './useImportQueue';

interface ImportSummaryProps {
  queue: ImportQueue;
  header: ReactNode;
  onPickFiles: () => void;
  onClose: () => void;
}

/** The end of an import in which at least one file was refused. */
export function ImportSummary({ queue, header, onPickFiles, onClose }: ImportSummaryProps): ReactNode {
  const { files, outcomes } = queue;
  const refusal = outcomes.find(isRefusal);
  if (refusal !== undefined && files.length === 1) {
    const { title, advice } = REFUSAL_TEXTS[refusal];
    return (
      <Screen>
        {header}
        <EmptyState
          icon={FileX}
          tone="danger"
          title={title}
          message={`${files[0]?.name} was not imported. ${advice}`}
        >
          <Button label="Choose another file" onPress={onPickFiles} />
          <Button label="Close" variant="plain" onPress={onClose} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header} footer={<Button label="Done" onPress={onClose} />}>
      <Text role="heading" variant="title" style={styles.title}>
        {`${countSavedFiles(outcomes)} of ${files.length} files imported`}
      </Text>
      <ImportFileList queue={queue} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ title: { marginHorizontal: SPACING.xs } });
