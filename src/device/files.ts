import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileService } from '../services/FileService';

// The document picker and this module both put each file in a cache directory named by a UUID.
const UUID_NAME = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const PRINT_DIRECTORY_NAME = 'Print';

export function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, randomUUID());
  directory.create();
  return directory;
}

export const files: FileService = {
  async writeTemporaryFile(fileName, bytes) {
    const file = new File(createTemporaryDirectory(), fileName);
    file.create();
    await file.write(bytes);
    return file.uri;
  },
  readBytes: (uri) => new File(uri).bytes(),
  getByteCount: async (uri) => new File(uri).size,
  async deleteTemporaryFile(uri) {
    const file = new File(uri);
    const target = UUID_NAME.test(file.parentDirectory.name) ? file.parentDirectory : file;
    if (target.exists) target.delete();
  },
  async deleteAllTemporaryFiles() {
    // Other cache entries stay: on Android the fonts are loaded from there.
    for (const entry of Paths.cache.list()) {
      if (UUID_NAME.test(entry.name) || entry.name === PRINT_DIRECTORY_NAME) entry.delete();
    }
  },
};
