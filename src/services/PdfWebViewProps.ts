import type { Ref } from 'react';

export interface PdfWebViewHandle {
  postMessage(message: string): void;
}

/** A view that fills its parent with the pdf.js page. `src/domain/pdfMessages.ts` defines the messages. */
export interface PdfWebViewProps {
  ref: Ref<PdfWebViewHandle>;
  label: string;
  onMessage: (message: string) => void;
  /** The page failed to load or the system ended its process. The view is unusable until it is remounted. */
  onCrash: () => void;
}
