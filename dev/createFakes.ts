import type { Clock } from '../src/services/Clock';
import type { ExternalFiles } from './ExternalFiles';
import { FakeAppLifecycleService } from './FakeAppLifecycleService';
import { FakeAuthenticationService } from './FakeAuthenticationService';
import { FakeCalendarService } from './FakeCalendarService';
import { FakeClipboardService } from './FakeClipboardService';
import { FakeClock } from './FakeClock';
import { FakeDisplayService } from './FakeDisplayService';
import { FakeFilePickerService } from './FakeFilePickerService';
import { FakeFileService } from './FakeFileService';
import { FakeLinkingService } from './FakeLinkingService';
import { FakeNetworkService } from './FakeNetworkService';
import { FakePrintService, type RenderPdf } from './FakePrintService';
import { FakeSecureStoreService } from './FakeSecureStoreService';
import { FakeSharingService } from './FakeSharingService';
import { FakeStructuringService } from './FakeStructuringService';
import type { KeyValueStorage } from './KeyValueStorage';
import { SqliteFaults } from './SqliteFaults';

export interface Fakes {
  appLifecycle: FakeAppLifecycleService;
  authentication: FakeAuthenticationService;
  calendar: FakeCalendarService;
  clipboard: FakeClipboardService;
  clock: FakeClock;
  createStructuringService: () => FakeStructuringService;
  display: FakeDisplayService;
  filePicker: FakeFilePickerService;
  files: FakeFileService;
  linking: FakeLinkingService;
  network: FakeNetworkService;
  print: FakePrintService;
  secureStore: FakeSecureStoreService;
  sharing: FakeSharingService;
  sqliteFaults: SqliteFaults;
  structuring: FakeStructuringService;
  ScreenProtection: () => null;
}

interface FakeEnvironment {
  baseClock: Clock;
  storage: KeyValueStorage;
  externalFiles: ExternalFiles;
  renderPdf: RenderPdf;
}

/** The fakes that the browser preview and the tests share. */
export function createFakes({ baseClock, storage, externalFiles, renderPdf }: FakeEnvironment): Fakes {
  const files = new FakeFileService();
  const structuring = new FakeStructuringService();
  return {
    appLifecycle: new FakeAppLifecycleService(),
    authentication: new FakeAuthenticationService(),
    calendar: new FakeCalendarService(storage),
    clipboard: new FakeClipboardService(),
    clock: new FakeClock(baseClock),
    createStructuringService: () => structuring,
    display: new FakeDisplayService(),
    filePicker: new FakeFilePickerService(files, externalFiles),
    files,
    linking: new FakeLinkingService(),
    network: new FakeNetworkService(),
    print: new FakePrintService(files, externalFiles, renderPdf),
    secureStore: new FakeSecureStoreService(storage),
    sharing: new FakeSharingService(files, externalFiles),
    sqliteFaults: new SqliteFaults(),
    structuring,
    ScreenProtection: () => null,
  };
}
