import type { CalendarChange } from '../../database/calendarChanges';
import {
  deleteOrphanedEventId,
  insertOrphanedEventId,
  isEventLinked,
  saveEventLink,
  unlinkDeletedEvent,
  type LinkedEvent,
} from '../../database/calendarLinks';
import type { Database } from '../../database/Database';
import { MINUTE_MS } from '../../domain/calendarDate';
import { buildEventDetails, parseEventState } from '../../domain/calendarEvent';
import { getSessionEnd } from '../../domain/session';
import type { CalendarEvent, CalendarService } from '../../services/CalendarService';

// Android lists only events that end inside the range, and an existing event can have another duration.
const LOOKUP_RANGE_MS = 12 * 60 * MINUTE_MS;
// iOS drops the milliseconds of a start.
const START_TOLERANCE_MS = 1_000;

/** Finds an event with the title and start of `serializedState` that belongs to no session. */
export async function findUnlinkedEvent(
  database: Database,
  calendar: CalendarService,
  serializedState: string,
): Promise<CalendarEvent | null> {
  const state = parseEventState(serializedState);
  const { title, startsAt } = buildEventDetails(state);
  const range = { startsAt: startsAt - START_TOLERANCE_MS, endsAt: startsAt + LOOKUP_RANGE_MS };
  for (const event of await calendar.listEvents(state.calendarId, range)) {
    const isMatch = event.title === title && Math.abs(event.startsAt - startsAt) < START_TOLERANCE_MS;
    if (isMatch && !(await isEventLinked(database, event.id))) return event;
  }
  return null;
}

function getCalendarId(serializedState: string | null): string | null {
  return serializedState === null ? null : parseEventState(serializedState).calendarId;
}

/** The steps of calendar sync. Each one can be interrupted at any point and repeated without a duplicate. */
export class CalendarEventWriter {
  constructor(
    private readonly database: Database,
    private readonly calendar: CalendarService,
    /** Called after a session's switch is turned off because its event was deleted outside the app. */
    private readonly onSwitchTurnedOff: () => void,
  ) {}

  async removeOrphanedEvent(eventId: string): Promise<void> {
    await this.calendar.deleteEvent(eventId);
    await deleteOrphanedEventId(this.database, eventId);
  }

  async applyChange(change: CalendarChange): Promise<void> {
    const { sessionId, writtenState, expectedState } = change;
    const eventId = change.eventId ?? (await this.recoverEventId(change));
    // Android cannot move an event, so a change of calendar deletes it and creates another.
    const isInExpectedCalendar = getCalendarId(writtenState) === getCalendarId(expectedState);
    if (eventId !== null && expectedState !== null && isInExpectedCalendar)
      return this.updateEvent(sessionId, eventId, expectedState);

    if (eventId !== null) await this.calendar.deleteEvent(eventId);
    if (expectedState === null) await saveEventLink(this.database, sessionId, null, null);
    else await this.createEvent(sessionId, expectedState);
  }

  /** Unlinks those of `links` that were deleted outside the app. */
  async verifyEvents(calendarId: string, links: LinkedEvent[]): Promise<void> {
    const listedEvents = await this.calendar.listEvents(calendarId, {
      startsAt: Math.min(...links.map((link) => link.startsAt)),
      endsAt: Math.max(...links.map(getSessionEnd)),
    });
    const listedIds = new Set(listedEvents.map((event) => event.id));
    // One listing proves that most events exist. Only a lookup by id proves that one does not.
    for (const { eventId } of links) {
      if (!listedIds.has(eventId) && !(await this.calendar.hasEvent(eventId)))
        await this.handleDeletedEvent(eventId);
    }
  }

  /** Links the event that an interrupted `createEvent` left behind, if there is one. */
  private async recoverEventId({ sessionId, writtenState }: CalendarChange): Promise<string | null> {
    if (writtenState === null) return null;
    const event = await findUnlinkedEvent(this.database, this.calendar, writtenState);
    if (event) await this.linkEvent(sessionId, event.id, writtenState);
    return event?.id ?? null;
  }

  private async createEvent(sessionId: string, serializedState: string): Promise<void> {
    // Stored first, so that the event can be found after a kill even if the session changes meanwhile.
    if (!(await saveEventLink(this.database, sessionId, null, serializedState))) return;
    const state = parseEventState(serializedState);
    const existingEvent = await findUnlinkedEvent(this.database, this.calendar, serializedState);
    if (existingEvent) return this.updateEvent(sessionId, existingEvent.id, serializedState);
    const eventId = await this.calendar.createEvent(state.calendarId, buildEventDetails(state));
    await this.linkEvent(sessionId, eventId, serializedState);
  }

  private async updateEvent(sessionId: string, eventId: string, serializedState: string): Promise<void> {
    if (await this.calendar.updateEvent(eventId, buildEventDetails(parseEventState(serializedState))))
      await this.linkEvent(sessionId, eventId, serializedState);
    else await this.handleDeletedEvent(eventId);
  }

  private async linkEvent(sessionId: string, eventId: string, serializedState: string): Promise<void> {
    // The session can be deleted during the calendar call. That deletion requests the run that removes the event.
    if (!(await saveEventLink(this.database, sessionId, eventId, serializedState)))
      await insertOrphanedEventId(this.database, eventId);
  }

  private async handleDeletedEvent(eventId: string): Promise<void> {
    await unlinkDeletedEvent(this.database, eventId);
    this.onSwitchTurnedOff();
  }
}
