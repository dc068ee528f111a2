import { useQueryClient } from '@tanstack/react-query';
import type { DeviceCalendar } from '../../services/CalendarService';
import { useServices } from '../../services/ServicesContext';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useSettings } from '../storage/StorageContext';
import { CALENDAR_ACCESS_KEY, readCalendarAccess, type CalendarAccess } from './useCalendarAccess';

export const GRANT_ACCESS_HINT = 'Allow full calendar access in your phone’s settings.';

/** No function rejects. */
interface CalendarSetup {
  /** Shows the system prompt if the phone still allows it. Resolves null after reporting a failure. */
  requestAccess(): Promise<CalendarAccess | null>;
  openPhoneSettings(): Promise<void>;
  /** Resolves null when the user cancels, or when the phone has no calendar. */
  askForCalendar(calendars: DeviceCalendar[]): Promise<DeviceCalendar | null>;
}

export function describeAccount({ accountName }: DeviceCalendar): string {
  return accountName === null ? 'On this phone' : `Syncs with ${accountName}`;
}

/** The steps that Settings and the offer after a restore share. */
export function useCalendarSetup(): CalendarSetup {
  const { calendar, linking } = useServices();
  const settings = useSettings();
  const queryClient = useQueryClient();
  const dialogs = useDialogs();

  return {
    async requestAccess() {
      try {
        await calendar.requestPermission();
        const access = await readCalendarAccess(calendar);
        queryClient.setQueryData(CALENDAR_ACCESS_KEY, access);
        return access;
      } catch {
        await dialogs.showMessage({ title: 'Couldn’t reach the calendar', message: 'Please try again.' });
        return null;
      }
    },

    openPhoneSettings: () =>
      linking
        .openAppSettings()
        .catch(() => dialogs.showMessage({ title: 'Couldn’t open settings', message: GRANT_ACCESS_HINT })),

    async askForCalendar(calendars) {
      if (calendars.length === 0) {
        await dialogs.showMessage({
          title: 'No calendar found',
          message: 'Add a calendar in your phone’s calendar app, or show a hidden one, then try again.',
        });
        return null;
      }
      const calendarId = await dialogs.askOption({
        title: 'Choose a calendar',
        options: calendars.map((option) => ({
          value: option.id,
          label: option.title,
          description: describeAccount(option),
        })),
        selectedValue: settings.calendarId ?? '',
      });
      return calendars.find(({ id }) => id === calendarId) ?? null;
    },
  };
}
