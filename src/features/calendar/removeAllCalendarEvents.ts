import { listAllEventIds, listUnconfirmedEventStates } from '../../database/calendarLinks';
import type { Database } from '../../database/Database';
import type { CalendarService } from '../../services/CalendarService';
import { findUnlinkedEvent } from './CalendarEventWriter';
import { stopCalendarSync } from './CalendarReconciler';

async function deleteUnconfirmedEvent(
  database: Database,
  calendar: CalendarService,
  serializedState: string,
): Promise<void> {
  const event = await findUnlinkedEvent(database, calendar, serializedState);
  if (event) await calendar.deleteEvent(event.id);
}

async function listDeletions(
  database: Database,
  calendar: CalendarService,
): Promise<(() => Promise<void>)[]> {
  const eventIds = await listAllEventIds(database);
  const unconfirmedStates = await listUnconfirmedEventStates(database);
  return [
    ...eventIds.map((eventId) => () => calendar.deleteEvent(eventId)),
    ...unconfirmedStates.map((state) => () => deleteUnconfirmedEvent(database, calendar, state)),
  ];
}

/**
 * Removes every event that the app made, and stops calendar sync until the database is reopened.
 * It writes nothing, so it works on a full disk. Resolves false when some events remain. Never rejects.
 */
export async function removeAllCalendarEvents(
  database: Database,
  calendar: CalendarService,
): Promise<boolean> {
  await stopCalendarSync(database);
  const deletions = await listDeletions(database, calendar).catch(() => null);
  if (!deletions) return false;
  let failureCount = 0;
  for (const runDeletion of deletions) await runDeletion().catch(() => failureCount++);
  return failureCount === 0;
}
