import type { ExternalFiles, NamedFile } from '../dev/ExternalFiles';

export class FakeExternalFiles implements ExternalFiles {
  /** What the next picker returns. Empty cancels it. */
  filesToPick: NamedFile[] = [];
  isSaveCancelled = false;
  readonly receivedFiles: (NamedFile & { destination: string })[] = [];

  async chooseFiles() {
    return this.filesToPick;
  }

  async receiveFile(file: NamedFile, destination: string) {
    if (destination === 'saveDialog' && this.isSaveCancelled) return false;
    this.receivedFiles.push({ ...file, destination });
    return true;
  }
}
