import { useEffect, useEffectEvent } from 'react';
import { useStorage } from '../storage/StorageContext';

/** Calls `listener` after each user write while the calling component is mounted. */
export function useWriteListener(listener: () => void): void {
  const { writeEvents } = useStorage();
  const handleWrite = useEffectEvent(listener);
  useEffect(() => writeEvents.subscribe(() => handleWrite()), [writeEvents]);
}
