import { addPageStyle } from '../src/domain/reports/pageLayout';
import type { FileService } from '../src/services/FileService';
import type { PrintOutcome, PrintService } from '../src/services/PrintService';
import type { ExternalFiles } from './ExternalFiles';

export type RenderPdf = (html: string) => Promise<Uint8Array>;

export class FakePrintService implements PrintService {
  doesRenderingFail = false;
  printDialogResult: PrintOutcome | 'failed' = 'started';

  constructor(
    private readonly files: FileService,
    private readonly externalFiles: ExternalFiles,
    private readonly renderBytes: RenderPdf,
  ) {}

  async renderPdf(html: string): Promise<string> {
    if (this.doesRenderingFail) throw new Error('ERR_PDF_NOT_RENDERED');
    return this.files.writeTemporaryFile('Print.pdf', await this.renderBytes(addPageStyle(html, 'blink')));
  }

  async printPdf(uri: string): Promise<PrintOutcome> {
    if (this.printDialogResult === 'failed') throw new Error('ERR_PRINTING_JOB_FAILED');
    if (this.printDialogResult === 'started') {
      const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      await this.externalFiles.receiveFile({ name, bytes: await this.files.readBytes(uri) }, 'printer');
    }
    return this.printDialogResult;
  }
}
