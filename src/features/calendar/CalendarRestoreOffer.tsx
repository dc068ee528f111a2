import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { DeviceCalendar } from '../../services/CalendarService';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useLock } from '../lock/LockContext';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { useSettings } from '../storage/StorageContext';
import { GRANT_ACCESS_HINT, useCalendarSetup } from './useCalendarSetup';

/** A restore keeps `calendarSync` and clears `calendarId`. This asks for a calendar, or turns sync off. */
export function CalendarRestoreOffer(): ReactNode {
  const { calendarSync, calendarId } = useSettings();
  const { isLocked } = useLock();
  const updateSettings = useUpdateSettings();
  const dialogs = useDialogs();
  const showToast = useToast();
  const setup = useCalendarSetup();

  async function askForCalendar(signal: AbortSignal): Promise<DeviceCalendar | null> {
    const isAccepted = await dialogs.askConfirmation({
      title: 'Add sessions to your calendar?',
      message:
        'Calendar sync was on in this backup. Choose a calendar for your upcoming sessions. Events that are already in it aren’t added twice.',
      confirmLabel: 'Choose a calendar',
      cancelLabel: 'Turn sync off',
    });
    const access = isAccepted ? await setup.requestAccess() : null;
    if (!access || signal.aborted) return null;
    if (access.permission === 'granted') return setup.askForCalendar(access.calendars);
    await dialogs.showMessage({
      title: 'Calendar sync is off',
      message: `${GRANT_ACCESS_HINT} Then turn sync on in this app’s Settings.`,
    });
    return null;
  }

  const runOffer = useEffectEvent(async (signal: AbortSignal) => {
    const chosenCalendar = await askForCalendar(signal);
    // A lock dismisses the dialog too. That is no answer, so the offer returns after the unlock.
    if (signal.aborted) return;
    // Each session keeps its restored switch, so one that the user kept out of the calendar stays out.
    const isSaved = await updateSettings(
      chosenCalendar ? { calendarId: chosenCalendar.id } : { calendarSync: false },
    );
    if (isSaved) showToast({ message: `Calendar sync is ${chosenCalendar ? 'on' : 'off'}` });
  });

  const isOfferDue = calendarSync && calendarId === null && !isLocked;
  useEffect(() => {
    if (!isOfferDue) return;
    const controller = new AbortController();
    void runOffer(controller.signal);
    return () => controller.abort();
  }, [isOfferDue]);
  return null;
}
