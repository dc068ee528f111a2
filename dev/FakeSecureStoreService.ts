import type { SecureItemName, SecureStoreService } from '../src/services/SecureStoreService';
import type { KeyValueStorage } from './KeyValueStorage';

export class FakeSecureStoreService implements SecureStoreService {
  /** Rejects every call, as the iOS keychain does while the phone is locked. */
  isLocked = false;

  constructor(private readonly storage: KeyValueStorage) {}

  async getItem(name: SecureItemName): Promise<string | null> {
    return this.storage.getItem(this.getStorageKey(name));
  }

  async setItem(name: SecureItemName, value: string): Promise<void> {
    this.storage.setItem(this.getStorageKey(name), value);
  }

  async deleteItem(name: SecureItemName): Promise<void> {
    this.storage.removeItem(this.getStorageKey(name));
  }

  private getStorageKey(name: SecureItemName): string {
    if (this.isLocked) throw new Error('User interaction is not allowed');
    return `secureStore.${name}`;
  }
}
