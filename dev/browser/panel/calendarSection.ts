import type { CalendarPermission } from '../../../src/services/CalendarService';
import type { Fakes } from '../../createFakes';
import { FAKE_CALENDARS } from '../../FakeCalendarService';
import type { PanelSection } from './PanelSection';

const LISTED_EVENT_COUNT = 20;

export function createCalendarSection({ appLifecycle, calendar }: Fakes): PanelSection {
  /** The user makes these changes in another app, and then returns. */
  function changeInBackground(applyChange: () => void): void {
    appLifecycle.setStatus('background');
    applyChange();
    appLifecycle.setStatus('active');
  }

  function setPermission(permission: CalendarPermission): void {
    changeInBackground(() => calendar.setPermission(permission));
  }

  function deleteFirstEvent(): void {
    const [firstEvent] = calendar.events;
    if (firstEvent) changeInBackground(() => calendar.deleteEventExternally(firstEvent.id));
  }

  function showEvents(): void {
    const { events } = calendar;
    const lines = events
      .slice(0, LISTED_EVENT_COUNT)
      .map((event) => `${new Date(event.startsAt).toLocaleString()}  ${event.title} (${event.calendarId})`);
    alert([`Events: ${events.length}`, ...lines].join('\n'));
  }

  return {
    title: 'Calendar',
    controls: [
      { kind: 'button', label: 'Show calendar events', onPress: showEvents },
      { kind: 'button', label: 'Delete the first event', onPress: deleteFirstEvent },
      { kind: 'button', label: 'Revoke calendar access', onPress: () => setPermission('blocked') },
      { kind: 'button', label: 'Grant calendar access', onPress: () => setPermission('granted') },
      {
        kind: 'checkbox',
        label: 'Calendar writes fail',
        onChange: (doFail) => (calendar.doWritesFail = doFail),
      },
      {
        kind: 'checkbox',
        label: 'No calendars',
        onChange: (isEmpty) => changeInBackground(() => (calendar.calendars = isEmpty ? [] : FAKE_CALENDARS)),
      },
    ],
  };
}
