import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { SecureItemName, SecureStoreService } from '../services/SecureStoreService';

export function createSecureStore(storageName: string): SecureStoreService {
  function getItemKey(name: SecureItemName): string {
    return `${storageName}.${name}`;
  }

  return {
    getItem: (name) => getItemAsync(getItemKey(name)),
    setItem: (name, value) =>
      setItemAsync(getItemKey(name), value, {
        // The database key must follow its file in a direct transfer to a new iPhone. The AI key must not.
        keychainAccessible: name === 'databaseLocator' ? WHEN_UNLOCKED : WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      }),
    async deleteItem(name) {
      await deleteItemAsync(getItemKey(name));
      // Before SDK 58, a failed delete still resolves on iOS.
      if ((await getItemAsync(getItemKey(name))) !== null)
        throw new Error(`Secure-store item '${name}' still exists after deleteItemAsync`);
    },
  };
}
