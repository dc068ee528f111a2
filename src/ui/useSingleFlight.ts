import { useRef, useState } from 'react';

/** Wraps an action so that calls made while it runs, such as the second tap of a double tap, are ignored. */
export function useSingleFlight<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): [runAction: (...parameters: Parameters) => Promise<void>, isRunning: boolean] {
  // State alone is too late: both taps can arrive before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }
  return [runAction, isRunning];
}
