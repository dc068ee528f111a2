import type { RandomService } from '../services/RandomService';
import type { SqliteService } from '../services/SqliteService';

/** A scratch file is a backup on its way in or out, so it is never the only copy of anything. */
const FILE_EXTENSIONS = { database: '.db', scratch: '.tmp' };

type FileKind = keyof typeof FILE_EXTENSIONS;

const SIDECAR_SUFFIX = /-(wal|shm|journal)$/;

export function generateFileName(random: RandomService, kind: FileKind): string {
  return random.createId().slice(0, 8) + FILE_EXTENSIONS[kind];
}

/** Omits `-wal`, `-shm` and `-journal` files. */
export async function listDatabaseFileNames(sqlite: SqliteService, kind: FileKind): Promise<string[]> {
  return (await sqlite.listFileNames()).filter((fileName) => fileName.endsWith(FILE_EXTENSIONS[kind]));
}

/** Deletes a closed file with its sidecar files. Does nothing when it is absent. */
export async function deleteDatabaseFile(sqlite: SqliteService, fileName: string): Promise<void> {
  const fileNames = (await sqlite.listFileNames()).filter(
    (name) => name.replace(SIDECAR_SUFFIX, '') === fileName,
  );
  // Reverse order deletes the main file last, so that an interrupted deletion is found again.
  for (const name of fileNames.sort().reverse()) await sqlite.deleteFile(name);
}
