/** Temporary files, which exist outside the encrypted database only while an import or export needs them. */
export interface FileService {
  /** Writes `bytes` under `fileName` in a new temporary directory and returns the file's URI. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Encodes in native code, which is much faster than Hermes. */
  readBase64(uri: string): Promise<string>;
  getByteCount(uri: string): Promise<number>;
  /** Returns the SHA-256 digest of `bytes` in hexadecimal. */
  computeHash(bytes: Uint8Array): Promise<string>;
  /** Deletes the file and the temporary directory made for it. Does nothing when the file is absent. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes every temporary file, including those that the picker and print libraries leave behind. */
  deleteAllTemporaryFiles(): Promise<void>;
}
