import type { TimeRange } from '../src/domain/calendarDate';
import type { CalendarEventDetails } from '../src/domain/calendarEvent';
import {
  CalendarError,
  type CalendarEvent,
  type CalendarPermission,
  type CalendarService,
  type DeviceCalendar,
} from '../src/services/CalendarService';
import type { KeyValueStorage } from './KeyValueStorage';

const STORAGE_KEY = 'calendar';

export const FAKE_CALENDARS: readonly DeviceCalendar[] = [
  { id: 'practice', title: 'Practice', accountName: null },
  { id: 'personal', title: 'Personal', accountName: 'sofia@example.com' },
];

export interface FakeCalendarEvent extends CalendarEvent {
  calendarId: string;
}

interface PersistedState {
  permission: CalendarPermission;
  events: FakeCalendarEvent[];
  nextEventNumber: number;
}

/** Keeps its permission and events in `storage`, so that they outlive a restart as a phone's do. */
export class FakeCalendarService implements CalendarService {
  calendars = FAKE_CALENDARS;
  /** The user's answer to the permission prompt. */
  grantsRequests = true;
  doWritesFail = false;
  private readonly state: PersistedState;

  constructor(private readonly storage: KeyValueStorage) {
    const storedState = storage.getItem(STORAGE_KEY);
    this.state = storedState
      ? (JSON.parse(storedState) as PersistedState)
      : { permission: 'requestable', events: [], nextEventNumber: 1 };
  }

  /** Every event of every calendar, by start. */
  get events(): FakeCalendarEvent[] {
    return [...this.state.events].sort((first, second) => first.startsAt - second.startsAt);
  }

  setPermission(permission: CalendarPermission): void {
    this.updateState({ permission });
  }

  /** Deletes as the user does in the calendar app, which needs no permission. */
  deleteEventExternally(eventId: string): void {
    this.updateState({ events: this.state.events.filter((event) => event.id !== eventId) });
  }

  async getPermission(): Promise<CalendarPermission> {
    return this.state.permission;
  }

  async requestPermission(): Promise<CalendarPermission> {
    if (this.state.permission === 'requestable')
      this.setPermission(this.grantsRequests ? 'granted' : 'blocked');
    return this.state.permission;
  }

  async listCalendars(): Promise<DeviceCalendar[]> {
    this.assertReadable();
    return [...this.calendars];
  }

  async listEvents(calendarId: string, { startsAt, endsAt }: TimeRange): Promise<CalendarEvent[]> {
    this.assertReadable();
    return this.state.events.filter(
      (event) => event.calendarId === calendarId && event.startsAt >= startsAt && event.endsAt <= endsAt,
    );
  }

  async hasEvent(eventId: string): Promise<boolean> {
    this.assertReadable();
    return this.containsEvent(eventId);
  }

  async createEvent(calendarId: string, details: CalendarEventDetails): Promise<string> {
    this.assertWritable();
    if (!this.containsCalendar(calendarId)) throw new CalendarError('calendarMissing');
    const { events, nextEventNumber } = this.state;
    const id = `event-${nextEventNumber}`;
    this.updateState({
      events: [...events, { ...details, id, calendarId }],
      nextEventNumber: nextEventNumber + 1,
    });
    return id;
  }

  async updateEvent(eventId: string, details: CalendarEventDetails): Promise<boolean> {
    this.assertWritable();
    this.updateState({
      events: this.state.events.map((event) => (event.id === eventId ? { ...event, ...details } : event)),
    });
    return this.containsEvent(eventId);
  }

  async deleteEvent(eventId: string): Promise<void> {
    this.assertWritable();
    this.deleteEventExternally(eventId);
  }

  private containsCalendar(calendarId: string): boolean {
    return this.calendars.some((calendar) => calendar.id === calendarId);
  }

  /** The events of a calendar that was removed from the phone cannot be found. */
  private containsEvent(eventId: string): boolean {
    return this.state.events.some((event) => event.id === eventId && this.containsCalendar(event.calendarId));
  }

  private assertReadable(): void {
    if (this.state.permission !== 'granted') throw new CalendarError('noPermission');
  }

  private assertWritable(): void {
    this.assertReadable();
    if (this.doWritesFail) throw new CalendarError('unknown');
  }

  private updateState(changes: Partial<PersistedState>): void {
    this.storage.setItem(STORAGE_KEY, JSON.stringify(Object.assign(this.state, changes)));
  }
}
