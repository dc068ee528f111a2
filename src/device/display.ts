import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance, useWindowDimensions } from 'react-native';
import type { LocalePreferences } from '../domain/formatter';
import type { DisplayService } from '../services/DisplayService';

// Must run before the first render. The app hides the splash screen once the fonts and theme are ready.
void preventAutoHideAsync();

function getLocale(): LocalePreferences {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    currencyCode: locale.currencyCode ?? 'USD',
    decimalSeparator: locale.decimalSeparator ?? '.',
    uses24HourClock: calendar.uses24hourClock ?? true,
    // expo-localization numbers Sunday as 1.
    firstWeekday: ((calendar.firstWeekday ?? 2) - 1) as LocalePreferences['firstWeekday'],
  };
}

export const display: DisplayService = {
  getLocale,
  useFontScale: () => useWindowDimensions().fontScale,
  setNativeAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  hideSplashScreen: () => hide(),
  // A phone without a vibration motor rejects, which the user need not hear about.
  playSuccessHaptic: () => void Promise.allSettled([notificationAsync(NotificationFeedbackType.Success)]),
};
