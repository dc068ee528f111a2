export class NewerSchemaError extends Error {
  constructor(foundVersion: number, supportedVersion: number) {
    super(`Database schema version ${foundVersion} exceeds supported version ${supportedVersion}`);
  }
}

export class MissingSchemaError extends Error {
  constructor(fileName: string) {
    super(`Database file ${fileName} has user_version 0, expected at least 1`);
  }
}

// expo-sqlite exposes SQLite's result only inside the message, so these functions match SQLite's text.

export function isDiskFullError(error: unknown): boolean {
  return /disk is full|no space left|not enough space|ENOSPC/i.test(String(error));
}

/** Also true for a wrong key, which SQLCipher cannot tell from damage. */
export function isCorruptionError(error: unknown): boolean {
  return isWrongKeyError(error) || /disk image is malformed/i.test(String(error));
}

/** True when copied rows do not fit the schema that receives them. */
export function isSchemaMismatchError(error: unknown): boolean {
  return /constraint failed|datatype mismatch|malformed JSON|no such (table|column)/i.test(String(error));
}

export function isNoTransactionError(error: unknown): boolean {
  return /no transaction is active/i.test(String(error));
}

/** On a file's first read this means a wrong key, a damaged first page or another kind of file. */
export function isWrongKeyError(error: unknown): boolean {
  return /file is not a database/i.test(String(error));
}
