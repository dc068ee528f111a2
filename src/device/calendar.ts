// The root import is the object API, whose iOS lookup uses a different identifier than the one it returns.
import * as Calendar from 'expo-calendar/legacy';
import type { CalendarEventDetails } from '../domain/calendarEvent';
import {
  CalendarError,
  type CalendarFailure,
  type CalendarPermission,
  type CalendarService,
  type DeviceCalendar,
} from '../services/CalendarService';

const NOT_FOUND_CODES = new Set(['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND']);

const FAILURES_BY_CODE: Record<string, CalendarFailure> = {
  // iOS misspells this code until SDK 58.
  ERR_MISSION_PERMISSIONS: 'noPermission',
  ERR_MISSING_PERMISSIONS: 'noPermission',
  E_MISSING_PERMISSIONS: 'noPermission',
  ERR_CALENDAR_ID_NOT_FOUND: 'calendarMissing',
};

function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

/** Drops the native message, which can quote an event's title. */
async function mapErrors<Result>(nativeCall: Promise<Result>): Promise<Result> {
  try {
    return await nativeCall;
  } catch (error) {
    throw new CalendarError(FAILURES_BY_CODE[getErrorCode(error)] ?? 'unknown');
  }
}

/** Resolves null when `nativeCall` reports that its event does not exist. */
function allowMissingEvent<Result>(nativeCall: Promise<Result>): Promise<Result | null> {
  return mapErrors(
    nativeCall.catch((error: unknown) => {
      if (NOT_FOUND_CODES.has(getErrorCode(error))) return null;
      throw error;
    }),
  );
}

function toPermission({ granted, canAskAgain }: Calendar.PermissionResponse): CalendarPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

function toDeviceCalendar({ id, title, source }: Calendar.Calendar): DeviceCalendar {
  const isLocal = source.isLocalAccount === true || source.type === Calendar.SourceType.LOCAL;
  return { id, title, accountName: isLocal ? null : source.name };
}

function toNativeDetails({ title, startsAt, endsAt }: CalendarEventDetails): Partial<Calendar.Event> {
  return { title, startDate: new Date(startsAt), endDate: new Date(endsAt) };
}

/**
 * An update clears the fields that it omits, so it repeats what the user added in the calendar app.
 * It cannot repeat the whole event: iOS returns `timeZone` as an abbreviation that it does not accept.
 */
function getUserFields({ location, notes, alarms }: Calendar.Event): Partial<Calendar.Event> {
  return {
    location: location ?? '',
    notes: notes ?? '',
    alarms: (alarms ?? [])
      .filter((alarm) => !alarm.absoluteDate)
      .map(({ relativeOffset, method }) => (method ? { relativeOffset, method } : { relativeOffset })),
  };
}

function findEvent(eventId: string): Promise<Calendar.Event | null> {
  return allowMissingEvent(Calendar.getEventAsync(eventId));
}

export const calendar: CalendarService = {
  getPermission: async () => toPermission(await mapErrors(Calendar.getCalendarPermissionsAsync())),
  requestPermission: async () => toPermission(await mapErrors(Calendar.requestCalendarPermissionsAsync())),

  async listCalendars() {
    // Without the entity type, iOS also requires the Reminders permission.
    const calendars = await mapErrors(Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT));
    // Android lists no events of a hidden calendar, so duplicates in it could not be detected.
    return calendars
      .filter(({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false)
      .map(toDeviceCalendar);
  },

  async listEvents(calendarId, { startsAt, endsAt }) {
    const events = await mapErrors(
      Calendar.getEventsAsync([calendarId], new Date(startsAt), new Date(endsAt)),
    );
    return events.map(({ id, title, startDate, endDate }) => ({
      id,
      title,
      startsAt: new Date(startDate).getTime(),
      endsAt: new Date(endDate).getTime(),
    }));
  },

  hasEvent: async (eventId) => (await findEvent(eventId)) !== null,

  createEvent: (calendarId, details) =>
    mapErrors(Calendar.createEventAsync(calendarId, toNativeDetails(details))),

  async updateEvent(eventId, details) {
    // Android resolves updateEventAsync for a deleted eventId, so read the event first.
    const event = await findEvent(eventId);
    if (!event) return false;
    const fields = { ...getUserFields(event), ...toNativeDetails(details) };
    return (await allowMissingEvent(Calendar.updateEventAsync(eventId, fields))) !== null;
  },

  async deleteEvent(eventId) {
    try {
      await mapErrors(Calendar.deleteEventAsync(eventId));
    } catch (error) {
      // Android rejects with E_EVENT_NOT_DELETED both for a missing event and for a real failure.
      if (await findEvent(eventId)) throw error;
    }
  },
};
