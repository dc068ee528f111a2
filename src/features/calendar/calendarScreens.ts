import type { CalendarRoutes } from '../../navigation/routes/CalendarRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';
import { CalendarSettingsScreen } from './CalendarSettingsScreen';

export const CALENDAR_SCREENS: ScreenMap<CalendarRoutes> = {
  // A flow, because granting access in the phone's settings can outlast the auto-lock delay.
  CalendarSettings: { component: CalendarSettingsScreen, isFlow: true },
};
