import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

/** An unknown state counts as online: the request then reports its own failure. */
export function useIsOnline(): boolean {
  const { appLifecycle, network } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    const readState = (): void => void network.isOnline().then(setIsOnline, () => setIsOnline(true));
    readState();
    const unsubscribeFromNetwork = network.subscribeToConnectivity(setIsOnline);
    // No connectivity event arrives while the app is suspended.
    const unsubscribeFromStatus = appLifecycle.subscribeToStatus((status) => {
      if (status === 'active') readState();
    });
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromStatus();
    };
  }, [appLifecycle, network]);
  return isOnline;
}
