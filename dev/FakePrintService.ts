// SEAM: replaced by its feature.
import type { FileService } from '../src/services/FileService';
import type { ExternalFiles } from './ExternalFiles';

export type RenderPdf = (html: string) => Promise<Uint8Array>;

export class FakePrintService {
  constructor(
    readonly files: FileService,
    readonly externalFiles: ExternalFiles,
    readonly renderPdf: RenderPdf,
  ) {}
}
