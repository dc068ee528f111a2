import type { AppStatus } from '../domain/lockState';

export interface AppLifecycleService {
  getStatus(): AppStatus;
  /** Returns the function that unsubscribes. */
  subscribeToStatus(listener: (status: AppStatus) => void): () => void;
  /** Gives the Android back button to `listener` until the returned function is called. The newest listener wins. */
  interceptBackButton(listener: () => void): () => void;
}
