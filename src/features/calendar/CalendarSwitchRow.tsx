import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { toCalendarDate } from '../../domain/calendarDate';
import type { Session } from '../../domain/session';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../../ui/Icon';
import { SwitchRow } from '../../ui/Switch';
import type { SessionForm } from '../sessions/sessionForm';
import { useSettings } from '../storage/StorageContext';
import { useCalendarAccess } from './useCalendarAccess';
import { GRANT_ACCESS_HINT } from './useCalendarSetup';

interface CalendarSwitchRowProps {
  form: SessionForm;
  session: Session | null;
}

export function CalendarSwitchRow({ form, session }: CalendarSwitchRowProps): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { calendarSync } = useSettings();
  const permission = useCalendarAccess().data?.permission;
  const [isEnabled, status, startsAt] = useWatch({
    control: form.control,
    name: ['isCalendarEnabled', 'status', 'startsAt'],
  });

  // An unknown permission counts as granted, so that the switch does not flicker while it loads.
  const isAvailable = calendarSync && (permission ?? 'granted') === 'granted';
  const isAwaitingSetupRef = useRef(false);
  useEffect(() => {
    if (!isAvailable || !isAwaitingSetupRef.current) return;
    isAwaitingSetupRef.current = false;
    form.setValue('isCalendarEnabled', true);
  }, [form, isAvailable]);

  function changeSwitch(isOn: boolean): void {
    if (isAvailable) return form.setValue('isCalendarEnabled', isOn);
    isAwaitingSetupRef.current = true;
    navigation.navigate('CalendarSettings');
  }

  function getExplanation(): string | undefined {
    if (permission === 'blocked') return GRANT_ACCESS_HINT;
    if (!isAvailable) return calendarSync ? 'Tap to allow calendar access.' : undefined;
    if (!isEnabled) return undefined;
    if (status === 'cancelled') return 'A cancelled session has no event.';
    const isUpcoming = status === 'scheduled' && toCalendarDate(startsAt) >= toCalendarDate(clock.getTime());
    return isUpcoming || session?.calendarEventId ? undefined : 'Only upcoming sessions are added.';
  }

  return (
    <SwitchRow
      label="Add to calendar"
      leading={<Icon glyph={CalendarCheck} />}
      subtitle={getExplanation()}
      isOn={isAvailable && isEnabled}
      onChange={changeSwitch}
    />
  );
}
