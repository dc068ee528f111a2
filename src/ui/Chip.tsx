import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './theme/colors';
import { useTheme } from './theme/ThemeContext';
import { SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  tone?: Tone;
  trailingIcon?: IconGlyph;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  tone = 'neutral',
  trailingIcon,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={[styles.face, { backgroundColor: colors[background] }]}>
        <Text
          variant="secondary"
          weight="medium"
          color={tone === 'neutral' ? 'text' : foreground}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} size={14} color={foreground} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: SPACING.xs },
  face: { paddingHorizontal: 10, paddingVertical: SPACING.sm, borderRadius: 10 },
  label: { flexShrink: 1 },
});
