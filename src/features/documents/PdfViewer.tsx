import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PdfEvent } from '../../domain/pdfMessages';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/Layout';
import { LoadingState } from '../../ui/LoadingState';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens';
import { PdfRunner, type PdfRunnerHandle } from './PdfRunner';

const MIN_ZOOM = 1;
const MAX_ZOOM = 3;
const ZOOM_STEP = 0.5;

interface PdfViewerProps {
  bytes: Uint8Array;
  /** Names the pages for a screen reader. */
  label: string;
}

function ViewerAttempt({ bytes, label, onRetry }: PdfViewerProps & { onRetry: () => void }): ReactNode {
  const runnerRef = useRef<PdfRunnerHandle>(null);
  const [status, setStatus] = useState<'loading' | 'displayed' | 'failed'>('loading');
  const [pageLabel, setPageLabel] = useState('');
  const [zoom, setZoom] = useState(MIN_ZOOM);

  function handleEvent(event: PdfEvent): void {
    if (event.type === 'pageChanged') setPageLabel(`Page ${event.pageIndex + 1} of ${event.pageCount}`);
    if (event.type === 'displayed') setStatus('displayed');
    if (event.type === 'refused') setStatus('failed');
  }

  function changeZoom(newZoom: number): void {
    setZoom(newZoom);
    runnerRef.current?.sendRequest({ type: 'setZoom', zoom: newZoom });
  }

  if (status === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Couldn’t show the pages"
        message="The PDF is unchanged."
      >
        <Button label="Try again" variant="secondary" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <Column isFlexible>
      <Column isFlexible>
        <PdfRunner
          ref={runnerRef}
          source={{ bytes }}
          task="view"
          label={label}
          onEvent={handleEvent}
          onFailure={() => setStatus('failed')}
        />
        {status === 'loading' && (
          <View style={StyleSheet.absoluteFill}>
            <LoadingState />
          </View>
        )}
      </Column>
      <Row gap="xs" style={styles.toolbar}>
        {status === 'displayed' && (
          <>
            <Text
              variant="secondary"
              weight="medium"
              color="textSecondary"
              isTabular
              maxScale={1.3}
              style={styles.pageLabel}
            >
              {pageLabel}
            </Text>
            <IconButton
              label="Zoom out"
              icon={ZoomOut}
              isDisabled={zoom === MIN_ZOOM}
              onPress={() => changeZoom(zoom - ZOOM_STEP)}
            />
            <Text variant="secondary" weight="medium" color="textSecondary" isTabular maxScale={1.3}>
              {`${zoom * 100}%`}
            </Text>
            <IconButton
              label="Zoom in"
              icon={ZoomIn}
              isDisabled={zoom === MAX_ZOOM}
              onPress={() => changeZoom(zoom + ZOOM_STEP)}
            />
          </>
        )}
      </Row>
    </Column>
  );
}

/** Draws a PDF's pages, with zoom. It fills its parent, and loads again when `bytes` is another array. */
export function PdfViewer({ bytes, label }: PdfViewerProps): ReactNode {
  const [attempt, setAttempt] = useState({ bytes, index: 0 });
  const startAttempt = (): void => setAttempt({ bytes, index: attempt.index + 1 });
  if (attempt.bytes !== bytes) startAttempt();
  return <ViewerAttempt key={attempt.index} bytes={bytes} label={label} onRetry={startAttempt} />;
}

const styles = StyleSheet.create({
  toolbar: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.lg + SPACING.xs, paddingRight: SPACING.sm },
  pageLabel: { flex: 1 },
});
