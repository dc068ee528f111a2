export type PrintOutcome = 'started' | 'cancelled';

export interface PrintService {
  /**
   * Lays `html` out on A4 pages with 20 mm margins, at 10 pt for each `rem`, and returns the URI of a temporary PDF.
   * Calls run one at a time. A call whose `signal` is aborted before its turn rejects without rendering.
   */
  renderPdf(html: string, signal: AbortSignal): Promise<string>;
  /** Opens the print dialog. Android reports no cancellation, and reads the file after this resolves. */
  printPdf(uri: string): Promise<PrintOutcome>;
}
