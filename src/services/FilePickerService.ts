export type PickedFileKind = 'pdf' | 'spreadsheet' | 'backup';

export interface PickedFile {
  name: string;
  /** Null when the file's provider does not report a size. */
  byteCount: number | null;
  /** Makes the file readable through `FileService` and returns its URI. Call at most once. */
  createLocalCopy(): Promise<string>;
  /** Deletes every copy that picking made. Call in every outcome, also without `createLocalCopy`. */
  deleteCopies(): Promise<void>;
}

export interface FilePickerService {
  /** Resolves an empty array when the user cancels. */
  pickFiles(options: { kind: PickedFileKind; allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Opens the system's save dialog for a temporary file. Resolves false when the user cancels. */
  saveFile(file: { uri: string; fileName: string; mimeType: string }): Promise<boolean>;
}
