export class NewerSchemaError extends Error {
  constructor(foundVersion: number, supportedVersion: number) {
    super(`Database schema version ${foundVersion} exceeds supported version ${supportedVersion}`);
  }
}

// expo-sqlite exposes SQLite's result only inside the message, so these functions match SQLite's text.

export function isDiskFullError(error: unknown): boolean {
  return /disk is full|no space left|not enough space|ENOSPC/i.test(String(error));
}

/** Also true for a wrong key, which SQLCipher cannot tell from damage. */
export function isCorruptionError(error: unknown): boolean {
  return /file is not a database|disk image is malformed/i.test(String(error));
}

export function isNoTransactionError(error: unknown): boolean {
  return /no transaction is active/i.test(String(error));
}
