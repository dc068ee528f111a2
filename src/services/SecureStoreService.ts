export type SecureItemName = 'databaseLocator' | 'aiKey';

export interface SecureStoreService {
  /** Resolves null for an absent item. Rejects while the store is unavailable, which does not mean absent. */
  getItem(name: SecureItemName): Promise<string | null>;
  setItem(name: SecureItemName, value: string): Promise<void>;
  /** Rejects when the item is still readable afterwards. */
  deleteItem(name: SecureItemName): Promise<void>;
}
