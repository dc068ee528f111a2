// SEAM: replaced by its feature.
import type { ReactNode } from 'react';

export function AgendaScreen(): ReactNode {
  return null;
}
