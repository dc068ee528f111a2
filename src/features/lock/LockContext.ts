import { createContext } from 'react';
import { useRequiredContext } from '../../services/useRequiredContext';

interface Lock {
  isLocked: boolean;
  lockApp(): void;
}

export const LockContext = createContext<Lock | null>(null);
LockContext.displayName = 'LockContext';

export function useLock(): Lock {
  return useRequiredContext(LockContext);
}
