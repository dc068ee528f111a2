import { stampPageFooters, type StampedPdf } from '../../domain/reports/stampPageFooters';
import type { Services } from '../../services/Services';

/** Keeps the PDF in memory: the print service's unencrypted file is deleted as soon as it has been read. */
export async function createReportPdf(
  { print, files }: Pick<Services, 'print' | 'files'>,
  html: string,
  signal: AbortSignal,
): Promise<StampedPdf> {
  const uri = await print.renderPdf(html, signal);
  const bytes = await files.readBytes(uri).finally(() => files.deleteTemporaryFile(uri));
  if (signal.aborted) throw new Error('signal was aborted before the footers were stamped');
  return stampPageFooters(bytes);
}
