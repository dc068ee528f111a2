import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { SESSION_STATUS_LABELS, type SessionStatus } from '../../domain/session';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/theme/colors';

export const SESSION_STATUS_TONES: Record<SessionStatus, Tone> = {
  scheduled: 'info',
  done: 'primary',
  missed: 'danger',
  cancelled: 'neutral',
};

export function SessionStatusBadge({ status }: { status: SessionStatus }): ReactNode {
  return (
    <Badge
      label={SESSION_STATUS_LABELS[status]}
      tone={SESSION_STATUS_TONES[status]}
      icon={status === 'done' ? Check : undefined}
    />
  );
}
