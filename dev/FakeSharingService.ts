import type { FileService } from '../src/services/FileService';
import type { SharingService } from '../src/services/SharingService';
import type { ExternalFiles } from './ExternalFiles';

export class FakeSharingService implements SharingService {
  doesSharingFail = false;

  constructor(
    private readonly files: FileService,
    private readonly externalFiles: ExternalFiles,
  ) {}

  async sharePdf(uri: string): Promise<void> {
    if (this.doesSharingFail) throw new Error('Another share request is being processed now.');
    const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    await this.externalFiles.receiveFile({ name, bytes: await this.files.readBytes(uri) }, 'shareSheet');
  }
}
