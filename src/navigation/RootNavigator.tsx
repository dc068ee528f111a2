import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { AGENDA_SCREENS } from '../features/agenda/agendaScreens';
import { BACKUP_SCREENS } from '../features/backup/backupScreens';
import { CALENDAR_SCREENS } from '../features/calendar/calendarScreens';
import { DOCUMENT_SCREENS } from '../features/documents/documentScreens';
import { FEE_SCREENS } from '../features/fees/feeScreens';
import { useLock } from '../features/lock/LockContext';
import { PATIENT_IMPORT_SCREENS } from '../features/patientImport/patientImportScreens';
import { PATIENT_SCREENS } from '../features/patients/patientScreens';
import { PROGRESS_SCREENS } from '../features/progress/progressScreens';
import { RECORD_SCREENS } from '../features/records/recordScreens';
import { REPORT_SCREENS } from '../features/reports/reportScreens';
import { SESSION_SCREENS } from '../features/sessions/sessionScreens';
import { SETTINGS_SCREENS } from '../features/settings/settingsScreens';
import { useTheme } from '../ui/theme/ThemeContext';
import type { FeatureRoutes, RootRoutes, ScreenMap } from './routes/RootRoutes';
import { TabNavigator } from './TabNavigator';

const SCREENS: ScreenMap<FeatureRoutes> = {
  ...AGENDA_SCREENS,
  ...BACKUP_SCREENS,
  ...CALENDAR_SCREENS,
  ...DOCUMENT_SCREENS,
  ...FEE_SCREENS,
  ...PATIENT_IMPORT_SCREENS,
  ...PATIENT_SCREENS,
  ...PROGRESS_SCREENS,
  ...RECORD_SCREENS,
  ...REPORT_SCREENS,
  ...SESSION_SCREENS,
  ...SETTINGS_SCREENS,
};

const SCREEN_NAMES = Object.keys(SCREENS) as (keyof FeatureRoutes)[];
const FLOW_NAMES = new Set<string>(SCREEN_NAMES.filter((name) => SCREENS[name].isFlow));

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const { isLocked } = useLock();
  const navigation = useNavigationContainerRef<RootRoutes>();

  useEffect(() => {
    if (!isLocked || !navigation.isReady()) return;
    const isFlowOpen = navigation.getRootState()?.routes.some((route) => FLOW_NAMES.has(route.name));
    if (!isFlowOpen) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Patients' }));
  }, [isLocked, navigation]);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, background, surface: card, text, border } = colors;
  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text, border } }}
    >
      {/* Screens are pushed, never presented as modals, which would render above the lock screen. */}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {SCREEN_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} component={SCREENS[name].component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
