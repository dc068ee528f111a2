import { eraseStorage } from '../../src/database/eraseStorage';
import type { Services } from '../../src/services/Services';
import type { Fakes } from '../createFakes';
import { seedNewInstall } from '../sample/seedNewInstall';

const SCENARIO_PARAMETER = 'start';
const KEYCHAIN_LOCK_DURATION_MS = 1_000;

export type StartScenario = 'empty' | 'sample' | 'keychainLocked' | 'keyLost';

export function restartPreview(scenario: StartScenario): void {
  location.assign(`?${SCENARIO_PARAMETER}=${scenario}`);
}

/** Applies the scenario in the URL once, so that a later reload is a plain restart of the app. */
export async function prepareStorage(services: Services & Fakes): Promise<void> {
  const scenario = new URLSearchParams(location.search).get(SCENARIO_PARAMETER);
  history.replaceState(null, '', location.pathname);

  if (scenario === 'empty' || scenario === 'sample') await eraseStorage(services);
  if (scenario !== 'empty') await seedNewInstall(services);
  if (scenario === 'keyLost') await services.secureStore.deleteItem('databaseLocator');
  if (scenario === 'keychainLocked') {
    services.secureStore.isLocked = true;
    setTimeout(() => (services.secureStore.isLocked = false), KEYCHAIN_LOCK_DURATION_MS);
  }
}
