import type { LocalePreferences } from '../domain/formatter';
import type { Appearance } from '../domain/settings';

export interface DisplayService {
  getLocale(): LocalePreferences;
  /** A React hook that returns the system text size as a multiplier. */
  useFontScale(): number;
  /** Makes native views, such as the keyboard and date picker, follow the app's appearance. */
  setNativeAppearance(appearance: Appearance): void;
  hideSplashScreen(): void;
  playSuccessHaptic(): void;
}
