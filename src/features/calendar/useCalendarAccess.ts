import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CalendarPermission, CalendarService, DeviceCalendar } from '../../services/CalendarService';
import { useServices } from '../../services/ServicesContext';
import { useAppStatusChange } from '../../services/useAppStatusChange';

export const CALENDAR_ACCESS_KEY = ['calendarAccess'];

export interface CalendarAccess {
  permission: CalendarPermission;
  /** Empty without permission. */
  calendars: DeviceCalendar[];
}

export async function readCalendarAccess(calendar: CalendarService): Promise<CalendarAccess> {
  const permission = await calendar.getPermission();
  return { permission, calendars: permission === 'granted' ? await calendar.listCalendars() : [] };
}

/** Reads again on each return to the app, since the phone's settings can change both values. */
export function useCalendarAccess(): UseQueryResult<CalendarAccess> {
  const { calendar } = useServices();
  const query = useQuery({ queryKey: CALENDAR_ACCESS_KEY, queryFn: () => readCalendarAccess(calendar) });
  useAppStatusChange((status) => {
    if (status === 'active') void query.refetch();
  });
  return query;
}
