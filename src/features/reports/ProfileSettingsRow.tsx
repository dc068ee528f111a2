import { useNavigation } from '@react-navigation/native';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useSettings } from '../storage/StorageContext';

const LEADING_TITLE = /^(dra?|prof|mrs?|ms)\.?\s+/i;

export function ProfileSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const { practitionerName } = useSettings();
  const hasName = practitionerName !== '';
  return (
    <ListRow
      leading={
        hasName ? (
          <Avatar name={practitionerName.replace(LEADING_TITLE, '')} />
        ) : (
          <IconTile glyph={Signature} size={40} />
        )
      }
      title={hasName ? practitionerName : 'Your profile'}
      subtitle="Name and license on your reports"
      isEmphasized
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
