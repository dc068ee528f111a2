import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useSettings } from '../storage/StorageContext';
import { useSyncStatus } from './CalendarSyncContext';
import { useCalendarAccess } from './useCalendarAccess';

export function CalendarSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const { calendarSync, calendarId } = useSettings();
  const { data: access } = useCalendarAccess();
  const failure = useSyncStatus('failure');

  function getValue(): ReactNode {
    if (failure === 'noPermission') return <Badge label="No access" tone="danger" />;
    if (failure !== null) return <Badge label="Not up to date" tone="danger" />;
    if (!calendarSync) return 'Off';
    return access?.calendars.find(({ id }) => id === calendarId)?.title ?? 'On';
  }

  return (
    <ListRow
      leading={<IconTile glyph={CalendarDays} tone="info" />}
      title="Calendar"
      value={getValue()}
      onPress={() => navigation.navigate('CalendarSettings')}
    />
  );
}
