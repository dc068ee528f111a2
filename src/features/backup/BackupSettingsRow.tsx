import { useNavigation } from '@react-navigation/native';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactNode } from 'react';
import { useCurrentTime } from '../../services/useCurrentTime';
import { useFormatter } from '../../ui/FormatterProvider';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useSettings } from '../storage/StorageContext';
import { formatBackupAge } from './backupTexts';

export function BackupSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();
  const now = useCurrentTime();
  const formatter = useFormatter();
  return (
    <ListRow
      leading={<IconTile glyph={HardDriveDownload} />}
      title="Backup"
      value={lastBackupAt === null ? 'Never' : formatBackupAge(formatter, lastBackupAt, now)}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
