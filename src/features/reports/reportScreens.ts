import type { ReportRoutes } from '../../navigation/routes/ReportRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';
import { ProfileScreen } from './ProfileScreen';
import { ReportExportScreen } from './ReportExportScreen';
import { ReportTextScreen } from './ReportTextScreen';
import { SavedReportScreen } from './SavedReportScreen';

export const REPORT_SCREENS: ScreenMap<ReportRoutes> = {
  ReportExport: { component: ReportExportScreen, isFlow: true },
  ReportText: { component: ReportTextScreen, isFlow: true },
  SavedReport: { component: SavedReportScreen },
  Profile: { component: ProfileScreen, isFlow: true },
};
