// SEAM: replaced by its feature.
import type { ReactNode } from 'react';

export function DocumentListScreen(): ReactNode {
  return null;
}
