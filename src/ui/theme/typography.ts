import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Newsreader_500Medium };

export type FontWeight = 'regular' | 'medium' | 'semibold';

const TEXT_FONTS: Record<FontWeight, keyof typeof FONT_ASSETS> = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

const VARIANTS = {
  display: { fontSize: 34, lineHeight: 40, isSerif: true },
  title: { fontSize: 26, lineHeight: 32, isSerif: true },
  body: { fontSize: 16, lineHeight: 22, isSerif: false },
  notes: { fontSize: 16, lineHeight: 24, isSerif: false },
  secondary: { fontSize: 14, lineHeight: 20, isSerif: false },
  caption: { fontSize: 12, lineHeight: 16, isSerif: false },
};

export type TextVariant = keyof typeof VARIANTS;

// Headings are already large; at the full scale a single word would not fit a small phone.
const MAX_SERIF_SCALE = 1.25;

export function createTextStyle(variant: TextVariant, weight: FontWeight, fontScale: number): TextStyle {
  const { fontSize, lineHeight, isSerif } = VARIANTS[variant];
  const scale = isSerif ? Math.min(fontScale, MAX_SERIF_SCALE) : fontScale;
  return {
    fontFamily: isSerif ? 'Newsreader_500Medium' : TEXT_FONTS[weight],
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
  };
}
