import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TaskProgress } from '../../database/backup/TaskMonitor';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { IconGlyph } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen, ScreenFooter } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const STAGE_LABELS: Record<TaskProgress['stage'], string> = {
  copying: 'Copying records',
  verifying: 'Checking the file',
};

interface TaskProgressScreenProps {
  icon: IconGlyph;
  title: string;
  message: string;
  progress: TaskProgress;
  onCancel: () => void;
}

export function TaskProgressScreen({ progress, onCancel, ...texts }: TaskProgressScreenProps): ReactNode {
  // The running statement finishes first, which can take seconds.
  const [isCancelling, setIsCancelling] = useState(false);
  const stageLabel = STAGE_LABELS[progress.stage];
  return (
    <Screen>
      <EmptyState {...texts}>
        <Column gap="sm" style={styles.progress}>
          <ProgressBar label={stageLabel} fraction={progress.fraction} />
          <Text variant="secondary" color="textSecondary" isCentered isTabular>
            {`${stageLabel} · ${Math.round(progress.fraction * 100)}%`}
          </Text>
        </Column>
      </EmptyState>
      <ScreenFooter>
        <Button
          label={isCancelling ? 'Cancelling' : 'Cancel'}
          variant="neutral"
          isBusy={isCancelling}
          onPress={() => {
            setIsCancelling(true);
            onCancel();
          }}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 260, maxWidth: '100%', alignSelf: 'center' },
});
