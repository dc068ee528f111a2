import { z } from 'zod';
import { parseJson } from '../../domain/structuring/parseJson';
import type { SecureStoreService } from '../../services/SecureStoreService';

// Settings can change without this form, for example by a restore. The stored host keeps the key from following them.
const keyItemSchema = z.object({ host: z.string(), apiKey: z.string() });

type KeyItem = z.infer<typeof keyItemSchema>;

/** Returns null unless a key was saved for `host`. Rejects while the secure store is unavailable. */
export async function findAiKey(
  secureStore: SecureStoreService,
  host: string | null,
): Promise<string | null> {
  const item = keyItemSchema.safeParse(parseJson((await secureStore.getItem('aiKey')) ?? '')).data;
  return item?.host === host ? item.apiKey : null;
}

export function saveAiKey(secureStore: SecureStoreService, item: KeyItem): Promise<void> {
  return secureStore.setItem('aiKey', JSON.stringify(item));
}

export function deleteAiKey(secureStore: SecureStoreService): Promise<void> {
  return secureStore.deleteItem('aiKey');
}
