import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../src/App';
import type { Database } from '../src/database/Database';
import { updateSettings } from '../src/database/settings';
import { createTestServices, openTestDatabase, type TestServices } from './createTestServices';

interface RenderAppOptions<Seeded> {
  /** Configure a fake before launch by creating the services first. */
  services?: TestServices;
  /** Fills the database before launch. Its result is returned as `seeded`. */
  seed?: (database: Database) => Promise<Seeded>;
}

/** Launches the app as it is, without waiting for any screen. */
export function launchApp(services: TestServices) {
  render(<App services={services} />);
  return userEvent.setup();
}

/** Launches the app past the disclaimer and the lock, on the Patients tab. `database` is a second connection. */
export async function renderApp<Seeded = undefined>({
  services = createTestServices(),
  seed,
}: RenderAppOptions<Seeded> = {}) {
  const database = await openTestDatabase(services);
  await updateSettings(database, { disclaimerAccepted: true });
  const seeded = (await seed?.(database)) as Seeded;
  const user = launchApp(services);
  await waitForPatientsTab();
  return { user, services, database, seeded };
}

async function waitForPatientsTab() {
  await screen.findByText(/^No patients yet$|^\d+ active/);
}

/** Ends the app like a killed process, which gets no chance to write on its way out, and launches it again. */
export async function restartApp(services: TestServices) {
  services.sqliteFaults.isDiskFull = true;
  await screen.unmountAsync();
  await new Promise((resolve) => setImmediate(resolve));
  services.sqliteFaults.isDiskFull = false;
  launchApp(services);
  await waitForPatientsTab();
}
