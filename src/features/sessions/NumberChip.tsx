import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { TextInput, type TextInputProps } from '../../ui/TextInput';
import { createThemedStyles, useTheme } from '../../ui/theme/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens';
import { createTextStyle } from '../../ui/theme/typography';

const DIGITS_WIDTH = 28;
const UNIT_CHARACTER_WIDTH = 7;
const UNIT_GAP = 7;
const CHIP_PADDING = 10;

/** A chip-shaped input for a whole number of up to three digits, followed by its unit. */
export function NumberChip({
  unit,
  hasError,
  ...inputProps
}: TextInputProps & { unit: string; hasError: boolean }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useTheme();
  // The input covers the whole chip, unit included, so that its touch target has the minimum size.
  const paddingRight = (unit.length * UNIT_CHARACTER_WIDTH + UNIT_GAP) * fontScale + CHIP_PADDING;
  const width = paddingRight + DIGITS_WIDTH * fontScale + SPACING.xs;
  return (
    <Row style={styles.chip}>
      <View style={[styles.face, hasError && styles.invalidFace]} />
      <Text aria-hidden variant="secondary" weight="medium" style={styles.unit}>
        {unit}
      </Text>
      <TextInput
        inputMode="numeric"
        maxLength={3}
        selectTextOnFocus
        style={[styles.input, { width, paddingRight }]}
        {...inputProps}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  chip: { minHeight: Math.max(MIN_TOUCH_SIZE, 20 * fontScale + 24) },
  face: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: 10,
    backgroundColor: colors.surfaceMuted,
  },
  invalidFace: { backgroundColor: colors.dangerSubtle },
  unit: { position: 'absolute', right: CHIP_PADDING },
  input: {
    ...createTextStyle('secondary', 'medium', fontScale),
    lineHeight: undefined,
    alignSelf: 'stretch',
    textAlign: 'right',
  },
}));
