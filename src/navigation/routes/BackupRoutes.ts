// SEAM: replaced by its feature.
export type BackupRoutes = {
  Restore: undefined;
};
