// SEAM: replaced by its feature.
import type { RecordRoutes } from '../../navigation/routes/RecordRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';

export const RECORD_SCREENS: ScreenMap<RecordRoutes> = {
  AiSheet: {
    component: function Seam() {
      return null;
    },
  },
  RecordDetail: {
    component: function Seam() {
      return null;
    },
  },
};
