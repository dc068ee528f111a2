import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { fillField, pressButton, simulateBackground } from '../../../test/actions';
import { addPatient } from '../../../test/builders';
import { createTestServices, openTestDatabase, type TestServices } from '../../../test/createTestServices';
import { launchApp } from '../../../test/renderApp';
import { closeDatabase } from '../../database/createDatabase';
import { updateSettings } from '../../database/settings';

function getDatabasePath({ databaseDirectory }: TestServices) {
  return path.join(
    databaseDirectory,
    readdirSync(databaseDirectory).find((name) => name.endsWith('.db'))!,
  );
}

async function createInstall() {
  const services = createTestServices();
  const database = await openTestDatabase(services);
  await updateSettings(database, { disclaimerAccepted: true });
  await addPatient(database);
  await closeDatabase(database);
  return services;
}

function loseKey(services: TestServices) {
  return services.secureStore.deleteItem('databaseLocator');
}

function lockKeychain(services: TestServices) {
  services.secureStore.isLocked = true;
}

function damageFile(services: TestServices) {
  writeFileSync(getDatabasePath(services), readFileSync(getDatabasePath(services)).fill(7, 100, 200));
}

async function raiseSchemaVersion(services: TestServices) {
  const database = await openTestDatabase(services);
  await sql`PRAGMA user_version = 99`.execute(database);
  await closeDatabase(database);
}

it.each([
  ['The key to your records is missing', loseKey],
  ['Your records can’t be opened yet', lockKeychain],
  ['Your records can’t be read', damageFile],
  ['Update the app', raiseSchemaVersion],
])('shows "%s" and leaves the file untouched', async (expectedTitle, injectFault) => {
  const services = await createInstall();
  await injectFault(services);
  const bytesBefore = readFileSync(getDatabasePath(services));

  launchApp(services);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(readFileSync(getDatabasePath(services)).equals(bytesBefore)).toBe(true);
});

it('generates no key for a file whose key is missing', async () => {
  const services = await createInstall();
  await loseKey(services);

  launchApp(services);
  await screen.findByRole('button', { name: 'Retry' });

  expect(await services.secureStore.getItem('databaseLocator')).toBeNull();
});

it('opens the records on Retry once the keychain is available', async () => {
  const services = await createInstall();
  lockKeychain(services);
  launchApp(services);
  await screen.findByRole('button', { name: 'Retry' });
  services.secureStore.isLocked = false;

  await pressButton('Retry');

  expect(await screen.findByText('Helena Duarte')).toBeOnTheScreen();
});

it('retries a locked keychain by itself when the app becomes active', async () => {
  const services = await createInstall();
  lockKeychain(services);
  launchApp(services);
  await screen.findByRole('button', { name: 'Retry' });
  services.secureStore.isLocked = false;

  await simulateBackground(services, 1_000);

  expect(await screen.findByText('Helena Duarte')).toBeOnTheScreen();
});

it('starts over after the typed erase', async () => {
  const services = await createInstall();
  await loseKey(services);
  launchApp(services);

  await pressButton('Erase all data');
  await fillField('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase everything');

  expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
});

it('deletes an AI key that survived an uninstall', async () => {
  const services = createTestServices();
  await services.secureStore.setItem('aiKey', 'left over');

  launchApp(services);
  await screen.findByText('I understand');

  expect(await services.secureStore.getItem('aiKey')).toBeNull();
});
