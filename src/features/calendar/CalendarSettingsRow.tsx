// SEAM: replaced by its feature.
import type { ReactNode } from 'react';

export function CalendarSettingsRow(): ReactNode {
  return null;
}
