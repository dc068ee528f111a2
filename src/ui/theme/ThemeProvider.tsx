import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Appearance } from '../../domain/settings';
import { useServices } from '../../services/ServicesContext';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { ThemeContext } from './ThemeContext';

const LARGE_TEXT_SCALE = 1.3;
const MAX_FONT_SCALE = 2;

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>): ReactNode {
  const { display } = useServices();
  const systemScheme = useColorScheme();
  const fontScale = Math.min(display.useFontScale(), MAX_FONT_SCALE);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => display.setNativeAppearance(appearance), [display, appearance]);

  const theme = useMemo(
    () => ({
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
      isDark,
      fontScale,
      isLargeText: fontScale > LARGE_TEXT_SCALE,
    }),
    [isDark, fontScale],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
