// SEAM: replaced by its feature.
import type { PropsWithChildren, ReactNode } from 'react';

export function CalendarSyncProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
