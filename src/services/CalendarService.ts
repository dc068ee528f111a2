import type { TimeRange } from '../domain/calendarDate';
import type { CalendarEventDetails } from '../domain/calendarEvent';

/** After 'blocked', only the phone's settings can grant access. */
export type CalendarPermission = 'granted' | 'requestable' | 'blocked';

export type CalendarFailure = 'noPermission' | 'calendarMissing' | 'unknown';

export class CalendarError extends Error {
  constructor(readonly failure: CalendarFailure) {
    super(`Calendar call failed with '${failure}'`);
  }
}

export interface DeviceCalendar {
  id: string;
  title: string;
  /** The account that the calendar syncs to, or null for a calendar kept on the phone. */
  accountName: string | null;
}

export interface CalendarEvent extends CalendarEventDetails {
  id: string;
}

/** Every method rejects with a `CalendarError`. Only `requestPermission` prompts the user. */
export interface CalendarService {
  getPermission(): Promise<CalendarPermission>;
  requestPermission(): Promise<CalendarPermission>;
  /** The calendars that accept events. */
  listCalendars(): Promise<DeviceCalendar[]>;
  /** The events inside `range`. An event that is absent from the result may still exist. */
  listEvents(calendarId: string, range: TimeRange): Promise<CalendarEvent[]>;
  hasEvent(eventId: string): Promise<boolean>;
  /** Returns the new event's id. */
  createEvent(calendarId: string, details: CalendarEventDetails): Promise<string>;
  /** Resolves false when the event no longer exists. */
  updateEvent(eventId: string, details: CalendarEventDetails): Promise<boolean>;
  /** Also resolves when the event no longer exists. */
  deleteEvent(eventId: string): Promise<void>;
}
