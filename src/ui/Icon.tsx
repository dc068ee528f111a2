import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type ColorName, type Tone } from './theme/colors';
import { useTheme } from './theme/ThemeContext';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ glyph: Glyph, size = 20, color = 'textSecondary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
}

export function IconTile({
  glyph,
  tone = 'primary',
  size = 32,
}: {
  glyph: IconGlyph;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors[background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon glyph={glyph} size={Math.max(18, size * 0.45)} color={foreground} />
    </View>
  );
}
