import type { ComponentType, PropsWithChildren } from 'react';
import type { AppLifecycleService } from './AppLifecycleService';
import type { AuthenticationService } from './AuthenticationService';
import type { CalendarService } from './CalendarService';
import type { ClipboardService } from './ClipboardService';
import type { Clock } from './Clock';
import type { DatePickerProps } from './DatePickerProps';
import type { DisplayService } from './DisplayService';
import type { FilePickerService } from './FilePickerService';
import type { FileService } from './FileService';
import type { LinkingService } from './LinkingService';
import type { NetworkService } from './NetworkService';
import type { PdfWebViewProps } from './PdfWebViewProps';
import type { PrintService } from './PrintService';
import type { RandomService } from './RandomService';
import type { SecureStoreService } from './SecureStoreService';
import type { SharingService } from './SharingService';
import type { SqliteService } from './SqliteService';
import type { StructuringServiceFactory } from './StructuringService';

/** Everything outside the app. `src/device` implements it for a phone, and `dev` for the preview and tests. */
export interface Services {
  appLifecycle: AppLifecycleService;
  authentication: AuthenticationService;
  calendar: CalendarService;
  clipboard: ClipboardService;
  clock: Clock;
  createStructuringService: StructuringServiceFactory;
  display: DisplayService;
  filePicker: FilePickerService;
  files: FileService;
  linking: LinkingService;
  network: NetworkService;
  print: PrintService;
  random: RandomService;
  secureStore: SecureStoreService;
  sharing: SharingService;
  sqlite: SqliteService;
  /** Open while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  PdfWebView: ComponentType<PdfWebViewProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  /** Hides the app's content in the app switcher while mounted. */
  ScreenProtection: ComponentType;
}
