// SEAM: replaced by its feature.
import type { Database } from '../../database/Database';
import type { CalendarService } from '../../services/CalendarService';

/** Removes every event that the app made. Resolves false when some could not be removed. Never rejects. */
export async function removeAllCalendarEvents(
  _database: Database,
  _calendar: CalendarService,
): Promise<boolean> {
  return true;
}
