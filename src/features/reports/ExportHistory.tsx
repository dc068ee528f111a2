// SEAM: replaced by its feature.
import type { ReactNode } from 'react';

export function ExportHistory(_props: { patientId: string }): ReactNode {
  return null;
}
