import { useEffect, useEffectEvent } from 'react';
import type { AppStatus } from '../domain/lockState';
import { useServices } from './ServicesContext';

export function useAppStatusChange(listener: (status: AppStatus) => void): void {
  const { appLifecycle } = useServices();
  const handleStatus = useEffectEvent(listener);
  useEffect(() => appLifecycle.subscribeToStatus((status) => handleStatus(status)), [appLifecycle]);
}
