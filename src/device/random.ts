import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import type { RandomService } from '../services/RandomService';

export const random: RandomService = {
  createId: () => randomUUID(),
  // The synchronous getRandomBytes can use Math.random in a development build.
  getRandomBytes: (byteCount) => getRandomBytesAsync(byteCount),
};
