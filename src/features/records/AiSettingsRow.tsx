import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useAiSetup, type KeyStatus } from '../ai/useAiSetup';

const KEY_STATUS_LABELS: Record<KeyStatus, string> = {
  loading: '',
  saved: 'Key saved',
  missing: 'No key',
  unreadable: 'Key unavailable',
};

export function AiSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const { endpoint, keyStatus } = useAiSetup();
  return (
    <ListRow
      leading={<IconTile glyph={Sparkles} tone="violet" />}
      title="AI structuring"
      value={endpoint ? KEY_STATUS_LABELS[keyStatus] : 'Not set up'}
      onPress={() => navigation.navigate('AiSettings')}
    />
  );
}
