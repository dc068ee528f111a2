import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import type { CalendarPermission } from '../../services/CalendarService';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CardGroup } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ScrollScreen } from '../../ui/Screen';
import type { Tone } from '../../ui/theme/colors';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useSettings } from '../storage/StorageContext';
import { EventTitleSection } from './EventTitleSection';
import { SyncStatusCard } from './SyncStatusCard';
import { useCalendarAccess, type CalendarAccess } from './useCalendarAccess';
import { useCalendarSettingsActions } from './useCalendarSettingsActions';
import { describeAccount, GRANT_ACCESS_HINT } from './useCalendarSetup';

const PERMISSION_BADGES: Record<CalendarPermission, { label: string; tone: Tone }> = {
  granted: { label: 'Allowed', tone: 'primary' },
  requestable: { label: 'Not allowed yet', tone: 'neutral' },
  blocked: { label: 'Denied', tone: 'danger' },
};

interface SetupStep {
  label: string;
  run: () => Promise<void>;
}

function CalendarSettings({ access, onBack }: { access: CalendarAccess; onBack: () => void }): ReactNode {
  const { calendarSync, calendarId } = useSettings();
  const actions = useCalendarSettingsActions(access);
  const [runAction] = useSingleFlight((action: () => Promise<void>) => action());
  const { permission, calendars } = access;
  const targetCalendar = calendars.find(({ id }) => id === calendarId);

  function getNextStep(): SetupStep | null {
    if (permission === 'blocked') return { label: 'Open phone settings', run: actions.allowAccess };
    if (permission === 'requestable') return { label: 'Allow calendar access', run: actions.allowAccess };
    if (!targetCalendar) return { label: 'Choose a calendar', run: actions.chooseCalendar };
    if (calendarSync) return null;
    return { label: 'Turn on calendar sync', run: actions.turnOnSync };
  }

  const nextStep = getNextStep();
  return (
    <ScrollScreen
      header={<Header title="Calendar" onBack={onBack} />}
      footer={nextStep && <Button label={nextStep.label} onPress={() => runAction(nextStep.run)} />}
    >
      <SyncStatusCard />
      <CardGroup>
        <ListRow
          title="Calendar access"
          subtitle={permission === 'blocked' ? GRANT_ACCESS_HINT : undefined}
          value={<Badge {...PERMISSION_BADGES[permission]} />}
        />
        {permission === 'granted' && (
          <ListRow
            title="Add events to"
            subtitle={targetCalendar && describeAccount(targetCalendar)}
            value={targetCalendar?.title ?? 'Not chosen'}
            onPress={() => runAction(actions.chooseCalendar)}
          />
        )}
      </CardGroup>
      <Banner
        tone="neutral"
        icon={Cloud}
        message="A calendar may sync titles and times to an account, such as iCloud or Google. Events hold no notes."
      />
      <EventTitleSection />
      {calendarSync && (
        <Button
          label="Turn off calendar sync"
          variant="plainDanger"
          onPress={() => runAction(actions.turnOffSync)}
        />
      )}
    </ScrollScreen>
  );
}

export function CalendarSettingsScreen({ navigation }: ScreenProps<'CalendarSettings'>): ReactNode {
  const query = useCalendarAccess();
  if (!query.data) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  return <CalendarSettings access={query.data} onBack={navigation.goBack} />;
}
