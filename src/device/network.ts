import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkService } from '../services/NetworkService';

// An unknown state counts as online: the request then reports its own failure.
export const network: NetworkService = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
};
