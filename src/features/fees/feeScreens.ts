// SEAM: replaced by its feature.
import type { FeeRoutes } from '../../navigation/routes/FeeRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';

export const FEE_SCREENS: ScreenMap<FeeRoutes> = {
  UnpaidSessions: {
    component: function Seam() {
      return null;
    },
  },
};
