import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './theme/colors';
import { useTheme } from './theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone: Tone;
  icon: IconGlyph;
  /** Makes the whole banner a button. */
  onPress?: () => void;
  /** A control at the end of a banner without `onPress`. */
  action?: ReactNode;
}

export function Banner({ message, tone, icon, onPress, action }: BannerProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const style = [styles.banner, isLargeText && styles.wrapping, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon glyph={icon} color={foreground} />
      <Text
        variant="secondary"
        weight="semibold"
        color={foreground}
        style={[styles.message, isLargeText && styles.wideMessage]}
      >
        {message}
      </Text>
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={onPress} style={style}>
        {content}
        <Icon glyph={ChevronRight} size={18} color={foreground} />
      </Touchable>
    );
  }
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  message: { flex: 1, paddingVertical: SPACING.md },
  wideMessage: { minWidth: '70%' },
});
