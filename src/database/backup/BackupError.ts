import {
  isCorruptionError,
  isDiskFullError,
  isSchemaMismatchError,
  NewerSchemaError,
} from '../databaseErrors';

export type BackupFailure =
  'cancelled' | 'wrongPassphrase' | 'notBackup' | 'damaged' | 'newerVersion' | 'diskFull' | 'unknown';

export class BackupError extends Error {
  constructor(
    readonly failure: BackupFailure,
    message: string,
  ) {
    super(message);
  }
}

export function classifyBackupError(error: unknown): BackupFailure {
  if (error instanceof BackupError) return error.failure;
  if (error instanceof NewerSchemaError) return 'newerVersion';
  if (isDiskFullError(error)) return 'diskFull';
  return isCorruptionError(error) || isSchemaMismatchError(error) ? 'damaged' : 'unknown';
}
