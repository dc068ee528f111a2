import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getInitials } from '../domain/text';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './theme/colors';
import { useTheme } from './theme/ThemeContext';

const AVATAR_TONES: Tone[] = ['info', 'warning', 'primary', 'violet'];

function getNameTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[getNameTone(name)];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colors[background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text weight="semibold" color={foreground} style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
