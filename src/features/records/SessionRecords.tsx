// SEAM: replaced by its feature.
import type { ReactNode } from 'react';

export function SessionRecords(_props: {
  patientId: string;
  sessionId: string;
  prepareForRecord: () => Promise<boolean>;
}): ReactNode {
  return null;
}
