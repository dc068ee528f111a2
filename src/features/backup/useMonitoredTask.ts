import { useEffect, useRef, useState } from 'react';
import type { TaskMonitor, TaskProgress } from '../../database/backup/TaskMonitor';

interface MonitoredTask {
  /** Null while no task runs. */
  progress: TaskProgress | null;
  runTask<Result>(
    firstStage: TaskProgress['stage'],
    task: (monitor: TaskMonitor) => Promise<Result>,
  ): Promise<Result>;
  cancelTask(): void;
}

/** Tracks the progress of one task at a time, and cancels it when the calling component unmounts. */
export function useMonitoredTask(): MonitoredTask {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    async runTask(firstStage, task) {
      controllerRef.current = new AbortController();
      setProgress({ stage: firstStage, fraction: 0 });
      try {
        return await task({ signal: controllerRef.current.signal, onProgress: setProgress });
      } finally {
        setProgress(null);
      }
    },
    cancelTask: () => controllerRef.current?.abort(),
  };
}
