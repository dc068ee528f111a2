import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../services/Services';
import { appLifecycle } from './appLifecycle';
import { authentication } from './authentication';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { DatePicker } from './DatePicker';
import { display } from './display';
import { filePicker } from './filePicker';
import { files } from './files';
import { linking } from './linking';
import { network } from './network';
import { PdfWebView } from './PdfWebView';
import { print } from './print';
import { random } from './random';
import { ScreenProtection } from './ScreenProtection';
import { createSecureStore } from './secureStore';
import { sharing } from './sharing';
import { createSqlite } from './sqlite';
import { createStructuringService } from './structuring/createStructuringService';

/** `storageName` names the database directory and prefixes the secure-store items. Changing it orphans stored data. */
export function createDeviceServices(storageName: string): Services {
  return {
    appLifecycle,
    authentication,
    calendar,
    clipboard,
    clock,
    createStructuringService,
    display,
    filePicker,
    files,
    linking,
    network,
    print,
    random,
    secureStore: createSecureStore(storageName),
    sharing,
    sqlite: createSqlite(storageName),
    DatePicker,
    PdfWebView,
    SafeAreaProvider,
    ScreenProtection,
  };
}
