import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { IconTile } from '../../ui/Icon';
import { ListRow, type ListRowProps } from '../../ui/ListRow';

interface DocumentPatientRowProps extends Pick<ListRowProps, 'onPress'> {
  patientName: string | null;
}

export function DocumentPatientRow({ patientName, onPress }: DocumentPatientRowProps): ReactNode {
  if (patientName === null) {
    return (
      <ListRow
        leading={<IconTile glyph={UserPlus} tone="warning" />}
        title="Attach to a patient"
        subtitle="Not attached"
        aria-label="Attach to a patient"
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={patientName} size={32} />}
      title={patientName}
      aria-label={`Patient, ${patientName}`}
      onPress={onPress}
    />
  );
}
