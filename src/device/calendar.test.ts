import * as Calendar from 'expo-calendar/legacy';
import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local' },
  getCalendarPermissionsAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getEventsAsync: jest.fn(),
  getEventAsync: jest.fn(),
  createEventAsync: jest.fn(),
  updateEventAsync: jest.fn(),
  deleteEventAsync: jest.fn(),
}));

const native = Calendar as unknown as Record<keyof typeof Calendar, jest.Mock>;

const START = '2027-03-16T15:00:00.000Z';
const END = '2027-03-16T15:50:00.000Z';
const DETAILS = { title: 'Session – HD', startsAt: Date.parse(START), endsAt: Date.parse(END) };
const NATIVE_DETAILS = { title: 'Session – HD', startDate: new Date(START), endDate: new Date(END) };
const NATIVE_CALENDAR = {
  id: '1',
  title: 'Work',
  allowsModifications: true,
  source: { name: 'iCloud', type: 'caldav' },
};

function createNativeError(code: string) {
  return Object.assign(new Error('Could not save Session – Lena'), { code });
}

beforeEach(() => jest.resetAllMocks());

describe('permission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('maps %j to %s', async (response, expectedPermission) => {
    native.getCalendarPermissionsAsync.mockResolvedValue(response);

    expect(await calendar.getPermission()).toBe(expectedPermission);
  });

  it.each(['ERR_MISSION_PERMISSIONS', 'ERR_MISSING_PERMISSIONS', 'E_MISSING_PERMISSIONS'])(
    'reports %s as noPermission, not as a missing event',
    async (code) => {
      native.getEventAsync.mockRejectedValue(createNativeError(code));

      await expect(calendar.hasEvent('7')).rejects.toMatchObject({ failure: 'noPermission' });
    },
  );
});

describe('listCalendars', () => {
  it('passes the event entity type, so that iOS needs no Reminders permission', async () => {
    native.getCalendarsAsync.mockResolvedValue([]);

    await calendar.listCalendars();

    expect(native.getCalendarsAsync).toHaveBeenCalledWith('event');
  });

  it('omits read-only calendars and those that Android hides', async () => {
    native.getCalendarsAsync.mockResolvedValue([
      NATIVE_CALENDAR,
      { ...NATIVE_CALENDAR, id: '2', allowsModifications: false },
      { ...NATIVE_CALENDAR, id: '3', isVisible: false },
    ]);

    expect(await calendar.listCalendars()).toEqual([{ id: '1', title: 'Work', accountName: 'iCloud' }]);
  });

  it.each([
    ['iOS', { name: 'Default', type: 'local' }],
    ['Android', { name: 'Phone', type: 'LOCAL', isLocalAccount: true }],
  ])('gives a local %s calendar no account', async (_platform, source) => {
    native.getCalendarsAsync.mockResolvedValue([{ ...NATIVE_CALENDAR, source }]);

    expect(await calendar.listCalendars()).toMatchObject([{ accountName: null }]);
  });
});

describe('reading events', () => {
  it.each(['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'])('treats %s as a missing event', async (code) => {
    native.getEventAsync.mockRejectedValue(createNativeError(code));

    expect(await calendar.hasEvent('7')).toBe(false);
  });

  it('rejects on any other code', async () => {
    native.getEventAsync.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    await expect(calendar.hasEvent('7')).rejects.toMatchObject({ failure: 'unknown' });
  });

  it.each([
    ['an iOS UUID', '9F1C2A6E-51B7-4C0D-8E3A-7D2B6F4A1C90'],
    ['an Android row number', '42'],
  ])('lists an event whose id is %s', async (_description, id) => {
    native.getEventsAsync.mockResolvedValue([{ id, title: 'Session – HD', startDate: START, endDate: END }]);

    expect(await calendar.listEvents('1', DETAILS)).toEqual([{ id, ...DETAILS }]);
  });
});

describe('createEvent', () => {
  it('passes only the title and two Date objects', async () => {
    native.createEventAsync.mockResolvedValue('7');

    await calendar.createEvent('1', DETAILS);

    expect(native.createEventAsync).toHaveBeenCalledWith('1', NATIVE_DETAILS);
  });

  it('reports the iOS code for an unknown calendar id as calendarMissing', async () => {
    native.createEventAsync.mockRejectedValue(createNativeError('ERR_CALENDAR_ID_NOT_FOUND'));

    await expect(calendar.createEvent('9', DETAILS)).rejects.toMatchObject({ failure: 'calendarMissing' });
  });

  it('keeps the native message out of the error', async () => {
    native.createEventAsync.mockRejectedValue(createNativeError('E_EVENT_NOT_SAVED'));

    await expect(calendar.createEvent('1', DETAILS)).rejects.toThrow(/^Calendar call failed with 'unknown'$/);
  });
});

describe('updateEvent', () => {
  it('resolves false for a deleted event although Android resolves the update', async () => {
    native.getEventAsync.mockRejectedValue(createNativeError('E_EVENT_NOT_FOUND'));
    native.updateEventAsync.mockResolvedValue('7');

    expect(await calendar.updateEvent('7', DETAILS)).toBe(false);
  });

  it('resolves false when iOS rejects the update of a deleted event', async () => {
    native.getEventAsync.mockResolvedValue({});
    native.updateEventAsync.mockRejectedValue(createNativeError('ERR_EVENT_NOT_FOUND'));

    expect(await calendar.updateEvent('7', DETAILS)).toBe(false);
  });

  it('repeats the fields that an update clears, and passes neither timeZone nor calendarId', async () => {
    const userFields = { location: 'Room 2', notes: 'Bring keys', alarms: [{ relativeOffset: -15 }] };
    native.getEventAsync.mockResolvedValue({ ...userFields, timeZone: 'EDT', calendarId: '1' });
    native.updateEventAsync.mockResolvedValue('7');

    await calendar.updateEvent('7', DETAILS);

    expect(native.updateEventAsync).toHaveBeenCalledWith('7', { ...NATIVE_DETAILS, ...userFields });
  });

  it('passes empty strings for null fields, which iOS declares as non-optional', async () => {
    native.getEventAsync.mockResolvedValue({ location: null, notes: null });
    native.updateEventAsync.mockResolvedValue('7');

    await calendar.updateEvent('7', DETAILS);

    expect(native.updateEventAsync.mock.calls[0][1]).toMatchObject({ location: '', notes: '', alarms: [] });
  });
});

describe('deleteEvent', () => {
  it('resolves when iOS resolves for a deleted event', async () => {
    native.deleteEventAsync.mockResolvedValue(undefined);

    await expect(calendar.deleteEvent('7')).resolves.toBeUndefined();
  });

  it('resolves when Android rejects because the event is already deleted', async () => {
    native.deleteEventAsync.mockRejectedValue(createNativeError('E_EVENT_NOT_DELETED'));
    native.getEventAsync.mockRejectedValue(createNativeError('E_EVENT_NOT_FOUND'));

    await expect(calendar.deleteEvent('7')).resolves.toBeUndefined();
  });

  it('rejects when Android rejects and the event still exists', async () => {
    native.deleteEventAsync.mockRejectedValue(createNativeError('E_EVENT_NOT_DELETED'));
    native.getEventAsync.mockResolvedValue({ id: '7' });

    await expect(calendar.deleteEvent('7')).rejects.toMatchObject({ failure: 'unknown' });
  });
});
