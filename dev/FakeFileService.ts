import { toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import type { FileService } from '../src/services/FileService';

export class FakeFileService implements FileService {
  readonly bytesByUri = new Map<string, Uint8Array>();
  isDiskFull = false;
  private directoryCount = 0;

  async writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string> {
    if (this.isDiskFull) throw new Error('ENOSPC: No space left on device');
    const uri = `file:///cache/${++this.directoryCount}/${encodeURIComponent(fileName)}`;
    this.bytesByUri.set(uri, bytes);
    return uri;
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) throw new Error(`No file exists at ${uri}`);
    return bytes;
  }

  async readBase64(uri: string): Promise<string> {
    return toBase64(await this.readBytes(uri));
  }

  async getByteCount(uri: string): Promise<number> {
    return (await this.readBytes(uri)).length;
  }

  async computeHash(bytes: Uint8Array): Promise<string> {
    return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>)));
  }

  async deleteTemporaryFile(uri: string): Promise<void> {
    this.bytesByUri.delete(uri);
  }

  async deleteAllTemporaryFiles(): Promise<void> {
    this.bytesByUri.clear();
  }
}
