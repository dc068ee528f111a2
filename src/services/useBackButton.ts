import { useEffect, useEffectEvent } from 'react';
import { useServices } from './ServicesContext';

/** Takes over the Android back button while the calling component is mounted. */
export function useBackButton(listener: () => void): void {
  const { appLifecycle } = useServices();
  const handlePress = useEffectEvent(listener);
  useEffect(() => appLifecycle.interceptBackButton(() => handlePress()), [appLifecycle]);
}
