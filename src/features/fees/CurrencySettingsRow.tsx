// SEAM: replaced by its feature.
import type { ReactNode } from 'react';

export function CurrencySettingsRow(): ReactNode {
  return null;
}
