import type { FilePickerService, PickedFile, PickedFileKind } from '../src/services/FilePickerService';
import type { FileService } from '../src/services/FileService';
import type { ExternalFiles, NamedFile } from './ExternalFiles';

export class FakeFilePickerService implements FilePickerService {
  doesPickingFail = false;

  constructor(
    private readonly files: FileService,
    private readonly externalFiles: ExternalFiles,
  ) {}

  async pickFiles(options: { kind: PickedFileKind; allowsMultiple: boolean }): Promise<PickedFile[]> {
    if (this.doesPickingFail) throw new Error('UNABLE_TO_OPEN_FILE_TYPE');
    const chosenFiles = await this.externalFiles.chooseFiles(options);
    return Promise.all(chosenFiles.map((file) => this.createPickedFile(file)));
  }

  async saveFile({ uri, fileName }: { uri: string; fileName: string }): Promise<boolean> {
    return this.externalFiles.receiveFile(
      { name: fileName, bytes: await this.files.readBytes(uri) },
      'saveDialog',
    );
  }

  // Like iOS, picking already makes a copy, which the caller must delete.
  private async createPickedFile({ name, bytes }: NamedFile): Promise<PickedFile> {
    const uri = await this.files.writeTemporaryFile('import', bytes);
    return {
      name,
      byteCount: bytes.length,
      createLocalCopy: async () => uri,
      deleteCopies: () => this.files.deleteTemporaryFile(uri),
    };
  }
}
