import type { PatientRoutes } from '../../navigation/routes/PatientRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';
import { PatientDetailScreen } from './PatientDetailScreen';
import { PatientFormScreen } from './PatientFormScreen';

export const PATIENT_SCREENS: ScreenMap<PatientRoutes> = {
  PatientDetail: { component: PatientDetailScreen },
  PatientForm: { component: PatientFormScreen, isFlow: true },
};
