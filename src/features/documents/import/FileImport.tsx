import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { PdfContent } from '../../../domain/pdfMessages';
import type { PickedFile } from '../../../services/FilePickerService';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen, ScrollScreen } from '../../../ui/Screen';
import { ImportFileList } from './ImportFileList';
import type { ImportOutcome } from './importOutcome';
import { ImportReview } from './ImportReview';
import { loadPickedPdf, type LoadedPdf } from './loadPickedPdf';
import { ReadingProgress } from './ReadingProgress';
import type { ImportQueue } from './useImportQueue';

type Reading = { status: 'running' } | { status: 'failed' } | { status: 'finished'; content: PdfContent };

interface FileImportProps {
  /** Give the component a new `key` for each file. */
  file: PickedFile;
  queue: ImportQueue;
  patientId: string | undefined;
  header: ReactNode;
  onFinish: (outcome: ImportOutcome) => void;
}

/** Takes one picked file through loading, text extraction and review. */
export function FileImport({ file, queue, patientId, header, onFinish }: FileImportProps): ReactNode {
  const { files } = useServices();
  const [pdf, setPdf] = useState<LoadedPdf | null>(null);
  const [reading, setReading] = useState<Reading>({ status: 'running' });
  const hasOtherFiles = queue.files.length > 1;
  const skipLabel = hasOtherFiles ? 'Skip' : 'Discard';

  const reportRefusal = useEffectEvent(onFinish);
  useEffect(() => {
    let isCurrent = true;
    void loadPickedPdf(files, file).then((result) => {
      if (!isCurrent) return;
      if ('pdf' in result) setPdf(result.pdf);
      else reportRefusal(result.refusal);
    });
    return () => void (isCurrent = false);
  }, [files, file]);

  if (pdf && reading.status === 'finished') {
    return (
      <Screen>
        {header}
        <ImportReview
          fileName={file.name}
          pdf={pdf}
          content={reading.content}
          patientId={patientId}
          skipLabel={skipLabel}
          onFinish={onFinish}
        />
      </Screen>
    );
  }
  if (reading.status === 'failed') {
    return (
      <Screen>
        {header}
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="Reading stopped"
          message={`The phone stopped reading ${file.name} before its end. Nothing was lost.`}
        >
          <Button label="Try again" onPress={() => setReading({ status: 'running' })} />
          <Button label={skipLabel} variant="plain" onPress={() => onFinish('skipped')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <ReadingProgress
        fileName={file.name}
        source={pdf}
        onExtracted={(content) => setReading({ status: 'finished', content })}
        onRefused={onFinish}
        onFailure={() => setReading({ status: 'failed' })}
        onCancel={() => onFinish('skipped')}
      />
      {hasOtherFiles && <ImportFileList queue={queue} />}
    </ScrollScreen>
  );
}
