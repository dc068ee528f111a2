import { useRef } from 'react';
import { useServices } from '../services/ServicesContext';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns the function that records a tap and returns false for the second one of a double tap.
 * Share it between the rows of a list whose action removes a row, because the next row then takes the second tap.
 */
export function useDoubleTapGuard(): () => boolean {
  const { clock } = useServices();
  const acceptedAtRef = useRef(-Infinity);
  return () => {
    const tappedAt = clock.getMonotonicTime();
    if (tappedAt - acceptedAtRef.current < DOUBLE_TAP_INTERVAL_MS) return false;
    acceptedAtRef.current = tappedAt;
    return true;
  };
}
