// SEAM: replaced by its feature.
import type { ReactNode } from 'react';

export function BackupReminder(): ReactNode {
  return null;
}
