// SEAM: replaced by its feature.
import type { ReactNode } from 'react';

export function ProfileSettingsRow(): ReactNode {
  return null;
}
