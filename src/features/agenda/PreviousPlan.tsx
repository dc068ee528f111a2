// SEAM: replaced by its feature.
import type { ReactNode } from 'react';

export function PreviousPlan(_props: { patientId: string; before: number }): ReactNode {
  return null;
}
