// SEAM: replaced by its feature.
import type { ReportRoutes } from '../../navigation/routes/ReportRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';

export const REPORT_SCREENS: ScreenMap<ReportRoutes> = {
  ReportExport: {
    component: function Seam() {
      return null;
    },
  },
};
