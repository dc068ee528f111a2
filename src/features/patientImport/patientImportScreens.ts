import type { PatientImportRoutes } from '../../navigation/routes/PatientImportRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';
import { PatientImportScreen } from './PatientImportScreen';

export const PATIENT_IMPORT_SCREENS: ScreenMap<PatientImportRoutes> = {
  PatientImport: { component: PatientImportScreen, isFlow: true },
};
