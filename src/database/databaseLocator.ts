import { z } from 'zod';
import type { RandomService } from '../services/RandomService';
import type { SecureStoreService } from '../services/SecureStoreService';
import { generateFileName } from './databaseFiles';
import type { DatabaseFile } from './openDatabase';

const KEY_BYTE_COUNT = 32;

const databaseFileSchema = z.object({ fileName: z.string(), key: z.string() });
const replacedDatabaseSchema = z.object({
  fileName: z.string(),
  /** Null when the key was already lost at `replacedAt`. */
  key: z.string().nullable(),
  replacedAt: z.number(),
  /** Null when the file was unreadable at `replacedAt`. */
  patientCount: z.number().nullable(),
});
const databaseLocatorSchema = z.object({
  active: databaseFileSchema,
  replaced: z.array(replacedDatabaseSchema).default([]),
  /** Set until the first launch has created the schema. Afterwards a file without one has lost its content. */
  isSchemaPending: z.boolean().optional(),
});

/** A database that a restore took out of use. It stays on disk until the user discards it. */
export type ReplacedDatabase = z.infer<typeof replacedDatabaseSchema>;

/** One secure-store item, so that the file name and its key always change together. */
export type DatabaseLocator = z.infer<typeof databaseLocatorSchema>;

export async function readDatabaseLocator(secureStore: SecureStoreService): Promise<DatabaseLocator | null> {
  const json = await secureStore.getItem('databaseLocator');
  return json === null ? null : databaseLocatorSchema.parse(JSON.parse(json));
}

export async function getDatabaseLocator(secureStore: SecureStoreService): Promise<DatabaseLocator> {
  const locator = await readDatabaseLocator(secureStore);
  if (locator === null) throw new Error("Secure-store item 'databaseLocator' is absent");
  return locator;
}

export function isFileReferenced({ active, replaced }: DatabaseLocator, fileName: string): boolean {
  return [active, ...replaced].some((file) => file.fileName === fileName);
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
  return { fileName: generateFileName(random, 'database'), key: `x'${keyHex}'` };
}
