import type { ScreenMap, SettingsRoutes } from '../../navigation/routes/RootRoutes';
import { AboutScreen } from './AboutScreen';

export const SETTINGS_SCREENS: ScreenMap<SettingsRoutes> = { About: { component: AboutScreen } };
