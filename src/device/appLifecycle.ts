import { AppState, BackHandler, type AppStateStatus } from 'react-native';
import type { AppStatus } from '../domain/lockState';
import type { AppLifecycleService } from '../services/AppLifecycleService';

function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appLifecycle: AppLifecycleService = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribeToStatus(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(toAppStatus(status)));
    return () => subscription.remove();
  },
  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
