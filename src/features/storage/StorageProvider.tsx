import { QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppStatusChange } from '../../services/useAppStatusChange';
import { StorageContext } from './StorageContext';
import { StorageController } from './StorageController';

export function StorageProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [controller] = useState(() => new StorageController(services));
  const state = useSyncExternalStore(controller.stateEvents.subscribe, controller.getState);

  useEffect(() => {
    // A recipient may read a shared file after the share sheet closes, so it is deleted at the next launch.
    // A failure must not block the launch, and the next launch tries again.
    void Promise.allSettled([controller.reopenStorage(), services.files.deleteAllTemporaryFiles()]);
    return () => void controller.closeStorage();
  }, [controller, services]);

  useAppStatusChange((status) => {
    // iOS can launch the app while the phone, and so the keychain, is still locked.
    const wasKeyUnavailable = state.status === 'failed' && state.failure === 'keyUnavailable';
    if (status === 'active' && wasKeyUnavailable) void controller.reopenStorage();
  });

  const storage = useMemo(() => {
    const { writeEvents, teardownEvents, refreshData, reopenStorage } = controller;
    return { state, writeEvents, teardownEvents, refreshData, reopenStorage };
  }, [controller, state]);

  return (
    <QueryClientProvider client={controller.queryClient}>
      <StorageContext value={storage}>{children}</StorageContext>
    </QueryClientProvider>
  );
}
