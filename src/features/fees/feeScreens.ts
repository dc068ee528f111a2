import type { FeeRoutes } from '../../navigation/routes/FeeRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';
import { UnpaidSessionsScreen } from './UnpaidSessionsScreen';

export const FEE_SCREENS: ScreenMap<FeeRoutes> = {
  UnpaidSessions: { component: UnpaidSessionsScreen },
};
