// SEAM: replaced by its feature.
import type { AgendaRoutes } from '../../navigation/routes/AgendaRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';

export const AGENDA_SCREENS: ScreenMap<AgendaRoutes> = {
  SessionsNeedingNotes: {
    component: function Seam() {
      return null;
    },
  },
};
