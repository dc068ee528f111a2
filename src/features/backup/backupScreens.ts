// SEAM: replaced by its feature.
import type { BackupRoutes } from '../../navigation/routes/BackupRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';

export const BACKUP_SCREENS: ScreenMap<BackupRoutes> = {
  Restore: {
    component: function Seam() {
      return null;
    },
  },
};
