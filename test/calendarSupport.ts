import { waitFor } from '@testing-library/react-native';
import type { Database } from '../src/database/Database';
import { updateSettings } from '../src/database/settings';
import type { SessionFields } from '../src/domain/session';
import { addPatient, addSession, parseLocalTime } from './builders';
import { createTestServices, type TestServices } from './createTestServices';
import { renderApp } from './renderApp';

/** The day after `TEST_NOW`. */
export const TUESDAY_AT_15 = parseLocalTime('2027-03-16T15:00');

export function seedCalendarSettings(database: Database) {
  return updateSettings(database, { calendarSync: true, calendarId: 'practice' });
}

export function addCalendarSession(
  database: Database,
  patientId: string,
  overrides: Partial<SessionFields> = {},
) {
  return addSession(database, patientId, { startsAt: TUESDAY_AT_15, isCalendarEnabled: true, ...overrides });
}

export function waitForEventCount({ calendar }: TestServices, expectedCount: number) {
  return waitFor(() => expect(calendar.events).toHaveLength(expectedCount));
}

/** Launches the app with permission, sync on, and Helena ("Lena") with a session and an event at each of `starts`. */
export async function renderAppWithSync(starts = [TUESDAY_AT_15]) {
  const services = createTestServices();
  services.calendar.setPermission('granted');
  const app = await renderApp({
    services,
    seed: async (database) => {
      await seedCalendarSettings(database);
      const patientId = await addPatient(database, { preferredName: 'Lena' });
      for (const startsAt of starts) await addCalendarSession(database, patientId, { startsAt });
    },
  });
  await waitForEventCount(services, starts.length);
  return app;
}
