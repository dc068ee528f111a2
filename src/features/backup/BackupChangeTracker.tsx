// SEAM: replaced by its feature.
import type { ReactNode } from 'react';

export function BackupChangeTracker(): ReactNode {
  return null;
}
