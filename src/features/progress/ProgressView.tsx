// SEAM: replaced by its feature.
import type { ReactNode } from 'react';
import type { Patient } from '../../domain/patient';

export function ProgressView(_props: { patient: Patient }): ReactNode {
  return null;
}
