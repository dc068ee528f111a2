import { useEffect, useRef, useState } from 'react';
import type { PickedFile } from '../../../services/FilePickerService';
import { useServices } from '../../../services/ServicesContext';
import type { ImportOutcome } from './importOutcome';
import { deletePickedCopies } from './loadPickedPdf';

/** Files are imported in order, so the current file is the first one without an outcome. */
export interface ImportQueue {
  pickerStatus: 'open' | 'cancelled' | 'failed' | 'picked';
  files: PickedFile[];
  outcomes: ImportOutcome[];
}

interface ImportQueueControls {
  queue: ImportQueue;
  /** Opens the picker and replaces the queue. Never rejects. */
  pickFiles(): Promise<void>;
  /** Does nothing when `fileIndex` already has an outcome. */
  finishFile(fileIndex: number, outcome: ImportOutcome): void;
}

const EMPTY_QUEUE: ImportQueue = { pickerStatus: 'open', files: [], outcomes: [] };

/** Holds the picked files, and deletes the copies of those that are still waiting when it unmounts. */
export function useImportQueue(): ImportQueueControls {
  const { filePicker } = useServices();
  const [queue, setQueue] = useState(EMPTY_QUEUE);
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);
  useEffect(() => () => void deletePickedCopies(queue.files), [queue.files]);

  async function pickFiles(): Promise<void> {
    setQueue(EMPTY_QUEUE);
    try {
      const files = await filePicker.pickFiles({ kind: 'pdf', allowsMultiple: true });
      if (!isMountedRef.current) return await deletePickedCopies(files);
      setQueue({ pickerStatus: files.length > 0 ? 'picked' : 'cancelled', files, outcomes: [] });
    } catch {
      setQueue({ ...EMPTY_QUEUE, pickerStatus: 'failed' });
    }
  }

  function finishFile(fileIndex: number, outcome: ImportOutcome): void {
    setQueue((current) =>
      fileIndex === current.outcomes.length
        ? { ...current, outcomes: [...current.outcomes, outcome] }
        : current,
    );
  }

  return { queue, pickFiles, finishFile };
}
