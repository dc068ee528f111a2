import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileService } from '../services/FileService';

// The document picker and this module both put each file in a cache directory named by a UUID.
const UUID_NAME = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const PRINT_DIRECTORY_NAME = 'Print';

export function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, randomUUID());
  directory.create();
  return directory;
}

/** iOS copies a picked file to `tmp/{bundle id}-Inbox`, where it stays if the app is killed during an import. */
function listPickerInboxEntries(): (Directory | File)[] {
  if (Platform.OS !== 'ios') return [];
  // expo-file-system has no constant for `tmp`, which is a sibling of `Documents`.
  const systemDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!systemDirectory.exists) return [];
  return systemDirectory
    .list()
    .flatMap((entry) => (entry instanceof Directory && entry.name.endsWith('-Inbox') ? entry.list() : []));
}

export const files: FileService = {
  async writeTemporaryFile(fileName, bytes) {
    const directory = createTemporaryDirectory();
    try {
      const file = new File(directory, fileName);
      file.create();
      await file.write(bytes);
      return file.uri;
    } catch (error) {
      // A full disk leaves part of the file.
      directory.delete();
      throw error;
    }
  },
  readBytes: (uri) => new File(uri).bytes(),
  readBase64: (uri) => new File(uri).base64(),
  getByteCount: async (uri) => new File(uri).size,
  async computeHash(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return toHex(new Uint8Array(hash));
  },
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
    for (const entry of listPickerInboxEntries()) entry.delete();
  },
};
