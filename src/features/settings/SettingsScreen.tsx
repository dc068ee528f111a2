import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import type { Appearance } from '../../domain/settings';
import { CardGroup, SectionTitle } from '../../ui/Card';
import { TabHeader } from '../../ui/Header';
import { IconTile } from '../../ui/Icon';
import { ICON_ROW_INSET, ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/Screen';
import { SegmentedControl, type Option } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { BackupSettingsRow } from '../backup/BackupSettingsRow';
import { CalendarSettingsRow } from '../calendar/CalendarSettingsRow';
import { CurrencySettingsRow } from '../fees/CurrencySettingsRow';
import { useLock } from '../lock/LockContext';
import { AiSettingsRow } from '../records/AiSettingsRow';
import { ProfileSettingsRow } from '../reports/ProfileSettingsRow';
import { useSettings } from '../storage/StorageContext';
import { useEraseAllData } from '../storage/useEraseAllData';
import { AutoLockRow } from './AutoLockRow';
import { useUpdateSettings } from './useUpdateSettings';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const eraseAllData = useEraseAllData();
  const { lockApp } = useLock();

  return (
    <ScrollScreen header={<TabHeader title="Settings" />}>
      <CardGroup>
        <ProfileSettingsRow />
      </CardGroup>

      <SectionTitle>Appearance</SectionTitle>
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />

      <SectionTitle>Connections</SectionTitle>
      <CardGroup dividerInset={ICON_ROW_INSET}>
        <CalendarSettingsRow />
        <AiSettingsRow />
      </CardGroup>

      <SectionTitle>Privacy and data</SectionTitle>
      <CardGroup dividerInset={ICON_ROW_INSET}>
        <AutoLockRow />
        <ListRow leading={<IconTile glyph={Lock} />} title="Lock now" trailing={null} onPress={lockApp} />
        <BackupSettingsRow />
        <ListRow
          leading={<IconTile glyph={UserPlus} />}
          title="Import patients"
          onPress={() => navigation.navigate('PatientImport')}
        />
        <ListRow
          leading={<IconTile glyph={Trash} tone="danger" />}
          title="Erase all data"
          titleColor="danger"
          trailing={null}
          onPress={eraseAllData}
        />
      </CardGroup>

      <SectionTitle>General</SectionTitle>
      <CardGroup dividerInset={ICON_ROW_INSET}>
        <CurrencySettingsRow />
        <ListRow
          leading={<IconTile glyph={Info} tone="neutral" />}
          title="About this app"
          onPress={() => navigation.navigate('About')}
        />
      </CardGroup>

      <Text variant="secondary" color="textSecondary" isCentered>
        Your records are encrypted on this phone.
      </Text>
    </ScrollScreen>
  );
}
