import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'plain' | 'plainDanger';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primarySubtle' },
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
  plain: { foreground: 'primary' },
  plainDanger: { foreground: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconGlyph;
  isCompact?: boolean;
  /** Show the reason next to a disabled button. */
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For a label that is ambiguous without its surroundings, such as "Undo". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    isCompact,
    isDisabled,
    isBusy,
    accessibilityLabel,
    style,
  } = props;
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const color = isDisabled ? 'textSecondary' : foreground;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        background && styles.filled,
        background && !isCompact && styles.large,
        background && { backgroundColor: colors[isDisabled ? 'surfaceMuted' : background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon glyph={icon} size={isCompact ? 16 : 20} color={color} />}
      <Text
        variant={isCompact ? 'secondary' : 'body'}
        weight="semibold"
        color={color}
        isCentered
        maxScale={1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Overrides the variant's icon color. */
  color?: ColorName;
  /** Matches the shape of a `Button` next to it. */
  isSquare?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  color,
  isSquare,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.iconButton,
        isSquare && styles.square,
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon glyph={icon} size={22} color={isDisabled ? 'textSecondary' : (color ?? foreground)} />
    </Touchable>
  );
}

const LARGE_BUTTON_HEIGHT = 50;

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  filled: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  large: { minHeight: LARGE_BUTTON_HEIGHT },
  label: { flexShrink: 1 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { width: LARGE_BUTTON_HEIGHT, height: LARGE_BUTTON_HEIGHT, borderRadius: RADIUS.button },
});
