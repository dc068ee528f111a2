import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PdfRefusal } from '../../../domain/pdfFile';
import type { PdfContent, PdfEvent, PdfSource } from '../../../domain/pdfMessages';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { PdfRunner } from '../PdfRunner';

interface ReadingProgressProps {
  fileName: string;
  /** Null while the file is still being copied. */
  source: PdfSource | null;
  onExtracted: (content: PdfContent) => void;
  onRefused: (refusal: PdfRefusal) => void;
  onFailure: () => void;
  onCancel: () => void;
}

/** Extracts the text in a hidden WebView, and shows the page that is being read. */
export function ReadingProgress(props: ReadingProgressProps): ReactNode {
  const { fileName, source, onExtracted, onRefused, onFailure, onCancel } = props;
  const [progress, setProgress] = useState({ label: 'Opening…', fraction: 0 });

  function handleEvent(event: PdfEvent): void {
    if (event.type === 'extracted') onExtracted(event.content);
    if (event.type === 'refused') onRefused(event.refusal);
    if (event.type === 'pageChanged') {
      const pageNumber = event.pageIndex + 1;
      setProgress({
        label: `Page ${pageNumber} of ${event.pageCount}`,
        fraction: pageNumber / event.pageCount,
      });
    }
  }

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Text variant="secondary" weight="semibold" numberOfLines={2} style={styles.title}>
          {`Reading ${fileName}`}
        </Text>
        <Button label="Cancel" variant="plain" isCompact onPress={onCancel} />
      </Row>
      <ProgressBar label="Reading progress" fraction={progress.fraction} />
      <Text variant="caption" color="textSecondary" isTabular>
        {progress.label}
      </Text>
      {source && (
        <View aria-hidden style={styles.hiddenPage}>
          <PdfRunner
            source={source}
            task="extract"
            label="PDF reader"
            onEvent={handleEvent}
            onFailure={onFailure}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  title: { flex: 1 },
  // iOS never loads a WebView that has no size or `display: none`.
  hiddenPage: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
