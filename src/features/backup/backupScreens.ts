import type { BackupRoutes } from '../../navigation/routes/BackupRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';
import { BackupScreen } from './BackupScreen';
import { CreateBackupScreen } from './CreateBackupScreen';
import { RestoreScreen } from './RestoreScreen';

export const BACKUP_SCREENS: ScreenMap<BackupRoutes> = {
  Backup: { component: BackupScreen },
  CreateBackup: { component: CreateBackupScreen, isFlow: true },
  Restore: { component: RestoreScreen, isFlow: true },
};
