// SEAM: replaced by its feature.
import type { PatientImportRoutes } from '../../navigation/routes/PatientImportRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';

export const PATIENT_IMPORT_SCREENS: ScreenMap<PatientImportRoutes> = {
  PatientImport: {
    component: function Seam() {
      return null;
    },
  },
};
