import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../domain/calendarDate';
import { useServices } from './ServicesContext';
import { useAppStatusChange } from './useAppStatusChange';

/** The time for display. It updates at each full minute and on return from the background. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getTime());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      timer = setTimeout(
        () => {
          setNow(clock.getTime());
          scheduleUpdate();
        },
        MINUTE_MS - (clock.getTime() % MINUTE_MS),
      );
    }
    scheduleUpdate();
    return () => clearTimeout(timer);
  }, [clock]);

  useAppStatusChange((status) => {
    if (status === 'active') setNow(clock.getTime());
  });
  return now;
}
