import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DEFAULT_AUTO_LOCK_SEC } from './domain/settings';
import { BackupChangeTracker } from './features/backup/BackupChangeTracker';
import { CalendarSyncProvider } from './features/calendar/CalendarSyncProvider';
import { LockGate } from './features/lock/LockGate';
import { DisclaimerScreen } from './features/onboarding/DisclaimerScreen';
import { RecoveryScreen } from './features/storage/RecoveryScreen';
import { useStorage } from './features/storage/StorageContext';
import { StorageProvider } from './features/storage/StorageProvider';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { ServicesContext, useServices } from './services/ServicesContext';
import { FormatterProvider } from './ui/FormatterProvider';
import { LoadingState } from './ui/LoadingState';
import { Screen } from './ui/Screen';
import { ThemeProvider } from './ui/theme/ThemeProvider';
import { FONT_ASSETS } from './ui/theme/typography';

function UnlockedContent(): ReactNode {
  const { state } = useStorage();
  if (state.status === 'opening') {
    return (
      <Screen>
        <LoadingState message={state.progressMessage} />
      </Screen>
    );
  }
  if (state.status === 'failed') return <RecoveryScreen failure={state.failure} />;
  if (!state.settings.disclaimerAccepted) return <DisclaimerScreen />;
  return (
    <CalendarSyncProvider key={state.openCount}>
      <BackupChangeTracker />
      <RootNavigator />
    </CalendarSyncProvider>
  );
}

function ThemedContent(): ReactNode {
  const { display } = useServices();
  const { state } = useStorage();
  const settings = state.status === 'ready' ? state.settings : undefined;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // The system font is better than no app.
  const canRender = areFontsLoaded || fontError !== null;
  const isStarting = !canRender || state.status === 'opening';

  useEffect(() => {
    if (!isStarting) display.hideSplashScreen();
  }, [display, isStarting]);

  if (!canRender) return null;
  return (
    <ThemeProvider appearance={settings?.appearance ?? 'system'}>
      <LockGate autoLockSec={settings?.autoLockSec ?? DEFAULT_AUTO_LOCK_SEC}>
        <UnlockedContent />
      </LockGate>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const { SafeAreaProvider, ScreenProtection } = services;
  return (
    <ServicesContext value={services}>
      <ScreenProtection />
      <SafeAreaProvider>
        <KeyboardProvider>
          <FormatterProvider>
            <StorageProvider>
              <ThemedContent />
            </StorageProvider>
          </FormatterProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
