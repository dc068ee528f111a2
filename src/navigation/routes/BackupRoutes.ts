export type BackupRoutes = {
  Backup: undefined;
  CreateBackup: undefined;
  Restore: undefined;
};
