import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { useSettings } from '../storage/StorageContext';
import { useSyncStatus } from './CalendarSyncContext';

/** Stays until sync succeeds, unlike the toast, and leads to the cause. */
export function CalendarFailureBanner(): ReactNode {
  const navigation = useNavigation();
  const { calendarSync } = useSettings();
  const failure = useSyncStatus('failure');
  if (failure === null || !calendarSync) return null;
  return (
    <Banner
      tone="danger"
      icon={CalendarX}
      message="Your calendar isn’t up to date"
      onPress={() => navigation.navigate('CalendarSettings')}
    />
  );
}
