import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { PdfViewer } from '../documents/PdfViewer';
import { describeWriteFailure } from '../storage/useWrite';
import type { ReportPdfState } from './useReportPdf';

export function ReportPreview({ state, onRetry }: { state: ReportPdfState; onRetry: () => void }): ReactNode {
  const { colors } = useTheme();
  switch (state.status) {
    case 'rendering':
      return (
        <Column isFlexible gap="md" style={styles.progress}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <Text color="textSecondary" aria-live="polite">
            Preparing the PDF…
          </Text>
        </Column>
      );
    case 'failed':
      return (
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="Couldn’t make the PDF"
          message={describeWriteFailure(state.error)}
        >
          <Button label="Try again" variant="secondary" onPress={onRetry} />
        </EmptyState>
      );
    case 'ready':
      return <PdfViewer bytes={state.pdf.bytes} label="Preview of the report" />;
  }
}

const styles = StyleSheet.create({ progress: { alignItems: 'center', justifyContent: 'center' } });
