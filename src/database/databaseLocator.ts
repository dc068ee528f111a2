import { z } from 'zod';
import type { RandomService } from '../services/RandomService';
import type { SecureStoreService } from '../services/SecureStoreService';
import type { DatabaseFile } from './openDatabase';

const KEY_BYTE_COUNT = 32;

const databaseFileSchema = z.object({ fileName: z.string(), key: z.string() });
const databaseLocatorSchema = z.object({ active: databaseFileSchema });

/** One secure-store item, so that the file name and its key always change together. */
export type DatabaseLocator = z.infer<typeof databaseLocatorSchema>;

export async function readDatabaseLocator(secureStore: SecureStoreService): Promise<DatabaseLocator | null> {
  const json = await secureStore.getItem('databaseLocator');
  return json === null ? null : databaseLocatorSchema.parse(JSON.parse(json));
}

export function writeDatabaseLocator(
  secureStore: SecureStoreService,
  locator: DatabaseLocator,
): Promise<void> {
  return secureStore.setItem('databaseLocator', JSON.stringify(locator));
}

/** Returns an unused file name and a random raw key, for which SQLCipher skips key derivation. */
export async function generateDatabaseFile(random: RandomService): Promise<DatabaseFile> {
  const keyBytes = await random.getRandomBytes(KEY_BYTE_COUNT);
  const keyHex = Array.from(keyBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return { fileName: `${random.createId().slice(0, 8)}.db`, key: `x'${keyHex}'` };
}
