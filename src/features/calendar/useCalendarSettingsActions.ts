import { countUpcomingSessions, enableCalendarSync } from '../../database/calendarChanges';
import { formatCount } from '../../domain/text';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { useSettings } from '../storage/StorageContext';
import { useRead } from '../storage/useRead';
import { useWrite } from '../storage/useWrite';
import { useRetrySync } from './CalendarSyncContext';
import type { CalendarAccess } from './useCalendarAccess';
import { useCalendarSetup } from './useCalendarSetup';

interface CalendarSettingsActions {
  allowAccess(): Promise<void>;
  chooseCalendar(): Promise<void>;
  turnOnSync(): Promise<void>;
  turnOffSync(): Promise<void>;
}

/** The actions of the calendar settings screen, each with its question. */
export function useCalendarSettingsActions(access: CalendarAccess): CalendarSettingsActions {
  const executeRead = useRead();
  const executeWrite = useWrite();
  const { clock } = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const dialogs = useDialogs();
  const showToast = useToast();
  const setup = useCalendarSetup();
  const retrySync = useRetrySync();

  /** Resolves null when the user cancels or the read fails. */
  async function askToAddUpcomingSessions(): Promise<boolean | null> {
    const result = await executeRead(async (database) => ({
      sessionCount: await countUpcomingSessions(database, clock.getTime()),
    }));
    if (!result) return null;
    const { sessionCount } = result;
    if (sessionCount === 0) return false;
    return dialogs.askChoice({
      title: `Add ${formatCount(sessionCount, 'upcoming session')}?`,
      message: 'New sessions are added either way. Each session has its own switch.',
      choices: [
        { value: true, label: 'Add to calendar', variant: 'primary' },
        { value: false, label: 'Only new sessions' },
      ],
    });
  }

  return {
    async allowAccess() {
      if (access.permission === 'blocked') return setup.openPhoneSettings();
      if ((await setup.requestAccess())?.permission === 'granted') retrySync();
    },

    async chooseCalendar() {
      const chosenCalendar = await setup.askForCalendar(access.calendars);
      if (!chosenCalendar || chosenCalendar.id === settings.calendarId) return;
      const isConfirmed =
        !settings.calendarSync ||
        (await dialogs.askConfirmation({
          title: `Move events to ${chosenCalendar.title}?`,
          message: 'Upcoming events move to this calendar. Past events stay where they are.',
          confirmLabel: 'Move events',
        }));
      if (isConfirmed) await updateSettings({ calendarId: chosenCalendar.id });
    },

    async turnOnSync() {
      const includesUpcomingSessions = await askToAddUpcomingSessions();
      if (includesUpcomingSessions === null) return;
      const isSaved = await executeWrite((database, now) =>
        enableCalendarSync(database, includesUpcomingSessions, now),
      );
      if (isSaved) showToast({ message: 'Calendar sync is on' });
    },

    async turnOffSync() {
      const isConfirmed = await dialogs.askConfirmation({
        title: 'Turn off calendar sync?',
        message: 'Upcoming events are removed from your calendar. Past events and all your sessions stay.',
        confirmLabel: 'Turn off',
        isDestructive: true,
      });
      if (isConfirmed && (await updateSettings({ calendarSync: false })))
        showToast({ message: 'Calendar sync is off' });
    },
  };
}
