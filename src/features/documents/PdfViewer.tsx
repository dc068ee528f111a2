// SEAM: replaced by its feature.
import type { ReactNode } from 'react';

export function PdfViewer(_props: { bytes: Uint8Array; label: string }): ReactNode {
  return null;
}
