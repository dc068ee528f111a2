// SEAM: replaced by its feature.
import type { ReactNode } from 'react';

export function PatientUnpaidBanner(_props: { patientId: string }): ReactNode {
  return null;
}
