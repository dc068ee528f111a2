// SEAM: replaced by its feature.
import type { CalendarRoutes } from '../../navigation/routes/CalendarRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';

export const CALENDAR_SCREENS: ScreenMap<CalendarRoutes> = {
  CalendarSettings: {
    component: function Seam() {
      return null;
    },
  },
};
