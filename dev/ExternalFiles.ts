import type { PickedFileKind } from '../src/services/FilePickerService';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

/** The files outside the app: a browser's file input and downloads, or a test's arrays. */
export interface ExternalFiles {
  /** An empty array cancels. */
  chooseFiles(options: { kind: PickedFileKind; allowsMultiple: boolean }): Promise<NamedFile[]>;
  /** False cancels. */
  receiveFile(file: NamedFile, destination: 'saveDialog' | 'shareSheet' | 'printer'): Promise<boolean>;
}
