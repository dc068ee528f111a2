// SEAM: replaced by its feature.
import type { ReactNode } from 'react';
import type { Session } from '../../domain/session';
import type { SessionForm } from '../sessions/sessionForm';

export function CalendarSwitchRow(_props: { form: SessionForm; session: Session | null }): ReactNode {
  return null;
}
