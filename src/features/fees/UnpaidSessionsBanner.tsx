// SEAM: replaced by its feature.
import type { ReactNode } from 'react';

export function UnpaidSessionsBanner(): ReactNode {
  return null;
}
