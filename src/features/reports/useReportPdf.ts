import { useEffect, useMemo, useState } from 'react';
import type { StampedPdf } from '../../domain/reports/stampPageFooters';
import { useServices } from '../../services/ServicesContext';
import { createReportPdf } from './createReportPdf';

/** `exportLogId` is fixed for a PDF, so that sharing and then printing it makes one log entry. */
type RenderResult =
  { status: 'ready'; pdf: StampedPdf; exportLogId: string } | { status: 'failed'; error: unknown };

export type ReportPdfState = RenderResult | { status: 'rendering' };

/** Returns the PDF of the current `html`, never that of an earlier one. Null renders nothing. */
export function useReportPdf(html: string | null): { state: ReportPdfState; retryRendering: () => void } {
  const { print, files, random } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const request = useMemo(() => ({ html, attemptCount }), [html, attemptCount]);
  const [finished, setFinished] = useState<{ request: typeof request; result: RenderResult } | null>(null);

  useEffect(() => {
    if (request.html === null) return;
    const controller = new AbortController();
    function finishRequest(result: RenderResult): void {
      if (!controller.signal.aborted) setFinished({ request, result });
    }
    createReportPdf({ print, files }, request.html, controller.signal).then(
      (pdf) => finishRequest({ status: 'ready', pdf, exportLogId: random.createId() }),
      (error: unknown) => finishRequest({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [request, print, files, random]);

  return {
    state: finished?.request === request ? finished.result : { status: 'rendering' },
    retryRendering: () => setAttemptCount(attemptCount + 1),
  };
}
