import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import { useSyncExternalStore, type ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import type { DraftWriter } from './DraftWriter';

const STATUS_LABELS = { pending: 'Saving draft…', saved: 'Draft saved', failed: 'Draft not saved' };

export function DraftStatusLabel<Values extends object>({
  writer,
}: {
  writer: DraftWriter<Values>;
}): ReactNode {
  const status = useSyncExternalStore(writer.statusEvents.subscribe, writer.getStatus);
  if (status === 'unchanged') return null;
  const color = status === 'failed' ? 'danger' : 'textSecondary';
  return (
    <Row gap="xs" role={status === 'failed' ? 'alert' : undefined}>
      {status !== 'pending' && (
        <Icon glyph={status === 'failed' ? CircleAlert : Check} size={14} color={color} />
      )}
      <Text variant="caption" color={color}>
        {STATUS_LABELS[status]}
      </Text>
    </Row>
  );
}

export function RestoredDraftBanner(): ReactNode {
  return <Banner tone="info" icon={History} message="Your unsaved changes were restored." />;
}
