import { BackupError } from './BackupError';

export interface TaskProgress {
  stage: 'copying' | 'verifying';
  /** Of the whole task, from 0 to 1. */
  fraction: number;
}

/** The caller's view of a long task. */
export interface TaskMonitor {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}

/** Also the point at which a task notices its cancellation: it then throws. */
export function reportProgress({ signal, onProgress }: TaskMonitor, progress: TaskProgress): void {
  if (signal?.aborted) throw new BackupError('cancelled', `Aborted in stage '${progress.stage}'`);
  onProgress?.(progress);
}
