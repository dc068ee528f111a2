import { useSyncExternalStore } from 'react';
import { Emitter } from '../src/domain/Emitter';
import type { LocalePreferences } from '../src/domain/formatter';
import type { Appearance } from '../src/domain/settings';
import type { DisplayService } from '../src/services/DisplayService';

export class FakeDisplayService implements DisplayService {
  locale: LocalePreferences = {
    languageTag: 'en-US',
    regionCode: 'US',
    currencyCode: 'USD',
    decimalSeparator: '.',
    uses24HourClock: true,
    firstWeekday: 1,
  };
  nativeAppearance: Appearance = 'system';
  isSplashScreenVisible = true;
  hapticCount = 0;
  private fontScale = 1;
  readonly changeEvents = new Emitter();

  readonly useFontScale = createFontScaleHook(this.changeEvents, () => this.fontScale);

  getLocale(): LocalePreferences {
    return this.locale;
  }

  setFontScale(fontScale: number): void {
    this.fontScale = fontScale;
    this.changeEvents.emit();
  }

  setNativeAppearance(appearance: Appearance): void {
    this.nativeAppearance = appearance;
    this.changeEvents.emit();
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  playSuccessHaptic(): void {
    this.hapticCount++;
  }
}

function createFontScaleHook(changeEvents: Emitter, getFontScale: () => number): () => number {
  return function useFontScale() {
    return useSyncExternalStore(changeEvents.subscribe, getFontScale);
  };
}
