import { useCallback, useState } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import { useLock } from '../lock/LockContext';

/** The agenda's day. It follows `today` across midnight until the user picks another, and again after a lock. */
export function useSelectedDate(today: CalendarDate): [CalendarDate, (date: CalendarDate) => void] {
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);
  const { isLocked } = useLock();
  if (isLocked && pickedDate !== null) setPickedDate(null);
  const selectDate = useCallback(
    (date: CalendarDate) => setPickedDate(date === today ? null : date),
    [today],
  );
  return [pickedDate ?? today, selectDate];
}
