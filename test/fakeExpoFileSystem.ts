import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// The part of expo-file-system that `src/device/files.ts` uses, on a real directory laid out like an iOS container.

export const containerPath = mkdtempSync(path.join(tmpdir(), 'practice-container-'));

class Entry {
  readonly path: string;

  constructor(parent: Entry | string, name = '') {
    this.path = path.join(typeof parent === 'string' ? fileURLToPath(parent) : parent.path, name);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return existsSync(this.path);
  }

  get parentDirectory(): Directory {
    return new Directory(this, '..');
  }

  /** Throws for a missing entry, as the library does. */
  delete() {
    rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return statSync(this.path).size;
  }

  create() {
    writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(bytes: Uint8Array) {
    writeFileSync(this.path, bytes);
  }

  async base64() {
    return readFileSync(this.path, 'base64');
  }

  async bytes() {
    return new Uint8Array(readFileSync(this.path));
  }
}

export class Directory extends Entry {
  create() {
    mkdirSync(this.path);
  }

  list() {
    return readdirSync(this.path, { withFileTypes: true }).map((entry) =>
      entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name),
    );
  }
}

const containerUri = pathToFileURL(containerPath).href;

export const Paths = {
  cache: new Directory(containerUri, 'Library/Caches'),
  document: new Directory(containerUri, 'Documents'),
};
