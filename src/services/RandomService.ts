export interface RandomService {
  createId(): string;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
}
